import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "@/design-system/layout";
import { colors, cornerRadii } from "@/design-system/tokens";
import { getDayNumber } from "@/domain/local-date";
import type { CompletedSession } from "@/domain/session";
import { STEP_BY_DECK } from "@/domain/steps";
import { formatLocalDate } from "@/i18n/format";
import type { Translator } from "@/i18n/translator";
import { useTranslator } from "@/i18n/use-translator";

import { AppText } from "./app-text";
import { ThumbnailStack } from "./card/thumbnail-stack";
import { Icon } from "./icon";
import { Panel } from "./panel";
import { Touchable } from "./touchable";

const MAX_AGE_IN_DAYS_WITHOUT_YEAR = 300;
const THUMBNAIL_STEPS = [STEP_BY_DECK.feeling, STEP_BY_DECK.need, STEP_BY_DECK.emotion];

interface SessionRowProps {
  session: CompletedSession;
  today: string;
}

export const SessionRow = memo(function SessionRow({ session, today }: SessionRowProps): ReactElement {
  const translator = useTranslator();
  const { isCompact, isLargeText } = useLayout();
  const details = `${formatSessionDate(session.completedLocalDate, today, translator)} · ${translator.t(`modes.${session.mode}`)}`;
  const cardIds = THUMBNAIL_STEPS.map(
    (step) => session.selections.find((selection) => selection.step === step)?.cardId,
  );
  return (
    <Touchable
      label={`${session.title}, ${details}`}
      radius={cornerRadii.panel}
      style={{ flexGrow: 1 }}
      onPress={() => router.navigate(`/board/${session.id}`)}
    >
      <Panel className="min-h-[68px] grow flex-row items-center gap-3 p-3">
        {!isLargeText && (
          <ThumbnailStack cardIds={isCompact ? cardIds.slice(-1) : cardIds} size={36} overlap={0.45} />
        )}
        <View className="flex-1">
          <AppText variant="bodyStrong">{session.title}</AppText>
          <AppText variant="small" tone="secondary">
            {details}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Panel>
    </Touchable>
  );
});

function formatSessionDate(localDate: string, today: string, { t, language }: Translator): string {
  const ageInDays = getDayNumber(today) - getDayNumber(localDate);
  if (ageInDays === 0) return t("common.today");
  if (ageInDays === 1) return t("common.yesterday");
  return formatLocalDate(
    localDate,
    ageInDays < MAX_AGE_IN_DAYS_WITHOUT_YEAR ? "dayMonth" : "dayMonthYear",
    language,
  );
}
