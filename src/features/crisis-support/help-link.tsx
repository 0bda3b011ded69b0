import { router } from "expo-router";
import type { ReactElement } from "react";

import { TextButton } from "@/components/text-button";
import { useTranslator } from "@/i18n/use-translator";

export function HelpLink({ hasIcon = false }: { hasIcon?: boolean }): ReactElement {
  const { t } = useTranslator();
  return (
    <TextButton
      label={t("help.link")}
      icon={hasIcon ? "call-outline" : undefined}
      onPress={() => router.navigate("/help")}
    />
  );
}
