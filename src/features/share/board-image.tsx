import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText, FontScalingContext } from "@/components/app-text";
import { OrbSphere } from "@/components/orb/orb-drawing";
import { BackgroundGradient } from "@/components/screen/background-gradient";
import type { Session } from "@/domain/session";
import { Board } from "@/features/board/board";
import { formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

interface BoardImageProps {
  session: Session;
  localDate: string;
  participantsPerRow: number;
}

/** The content of the shared PNG. */
export const BoardImage = memo(function BoardImage({
  session,
  localDate,
  participantsPerRow,
}: BoardImageProps): ReactElement {
  const { t, language } = useTranslator();
  return (
    <FontScalingContext value={false}>
      <BackgroundGradient hue="lilac" />
      <View className="gap-5 p-7">
        <View className="flex-row items-center">
          <View className="-my-3 -ml-3">
            <OrbSphere size={56} />
          </View>
          <AppText variant="heading" className="flex-1">
            {t("common.appName")}
          </AppText>
          <AppText variant="overline" tone="secondary">
            {formatLocalDate(localDate, "long", language)}
          </AppText>
        </View>
        <Board session={session} layout="list" participantsPerRow={participantsPerRow} isStatic />
        <AppText variant="small" tone="muted" className="pt-2 text-center">
          {t("care.title")}
        </AppText>
      </View>
    </FontScalingContext>
  );
});
