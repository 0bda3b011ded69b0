import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/icon-button";
import { useTranslator } from "@/i18n/use-translator";

export function ShareButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslator();
  return (
    <IconButton
      label={t("share.title")}
      icon="share-outline"
      onPress={() => router.navigate(`/share/${sessionId}`)}
    />
  );
}
