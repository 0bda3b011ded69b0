import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { ThumbnailStack } from "@/components/card/thumbnail-stack";
import { ScreenTitle } from "@/components/screen-title";
import { TextButton } from "@/components/text-button";
import { useLayout } from "@/design-system/layout";
import { useTranslator } from "@/i18n/use-translator";

import { StartButton } from "./start-button";

const SHOWCASE_CARD_IDS = [
  "feeling-overwhelmed",
  "sensation-tight-chest",
  "emotion-fear",
  "need-to-be-heard",
  "resource-short-walk",
];

export function Welcome(): ReactElement {
  const { t } = useTranslator();
  const { isShort } = useLayout();
  return (
    <>
      <ScreenTitle title={t("home.emptyTitle")} body={t("home.emptyBody")} isCentered />
      {!isShort && (
        <View className="pb-5 pt-2">
          <ThumbnailStack cardIds={SHOWCASE_CARD_IDS} size={54} overlap={0.12} />
        </View>
      )}
      <StartButton label={t("home.startFirst")} />
      <AppText variant="small" tone="secondary" className="max-w-[320px] self-center text-center">
        {t("care.disclaimer")}
      </AppText>
      <TextButton
        label={t("restore.title")}
        icon="download-outline"
        onPress={() => router.navigate("/restore")}
      />
    </>
  );
}
