import { router } from "expo-router";
import type { ReactElement } from "react";

import { TextButton } from "@/components/text-button";
import { useTranslator } from "@/i18n/use-translator";

/** Without its icon the link shares a header with other controls, and uses the shorter label. */
export function HelpLink({ hasIcon = false }: { hasIcon?: boolean }): ReactElement {
  const { t } = useTranslator();
  return (
    <TextButton
      label={t(hasIcon ? "help.link" : "help.headerLink")}
      icon={hasIcon ? "call-outline" : undefined}
      onPress={() => router.navigate("/help")}
    />
  );
}
