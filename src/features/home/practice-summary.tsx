import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/components/app-text";
import { useToday } from "@/components/hooks/use-today";
import { Panel } from "@/components/panel";
import { SessionRow } from "@/components/session-row";
import { useLayout } from "@/design-system/layout";
import { calculateStreak } from "@/domain/streak";
import { formatCount } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";
import { getCompletedLocalDates, RECENT_SESSION_COUNT } from "@/store/history-store";
import { useHistory } from "@/store/stores-provider";

export function PracticeSummary(): ReactElement {
  const { t, language } = useTranslator();
  const { isLargeText } = useLayout();
  const today = useToday();
  const sessionKeys = useHistory((history) => history.sessionKeys);
  const recentSessions = useHistory(useShallow(({ sessions }) => sessions.slice(0, RECENT_SESSION_COUNT)));
  const streak = useMemo(
    () => calculateStreak(getCompletedLocalDates(sessionKeys), today),
    [sessionKeys, today],
  );
  return (
    <View className="gap-2">
      <View className={isLargeText ? "gap-2" : "flex-row gap-2"}>
        <Statistic
          value={formatCount(sessionKeys.length, language)}
          label={t("home.completed", { count: sessionKeys.length })}
        />
        <Statistic value={t("home.dayCount", { count: streak })} label={t("home.streak")} />
      </View>
      {recentSessions.length > 0 && (
        <AppText role="heading" variant="heading" className="pb-1 pt-3">
          {t("home.recent")}
        </AppText>
      )}
      {recentSessions.map((session) => (
        <SessionRow key={session.id} session={session} today={today} />
      ))}
    </View>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Panel accessible className={`px-4 py-3 ${isLargeText ? "" : "flex-1"}`}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="small" tone="secondary">
        {label}
      </AppText>
    </Panel>
  );
}
