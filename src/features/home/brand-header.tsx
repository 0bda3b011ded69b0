import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { ContentColumn } from "@/components/screen/content-column";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";

export function BrandHeader(): ReactElement {
  const { t } = useTranslator();
  return (
    <ContentColumn width="wide" className="flex-row flex-wrap items-center justify-between pt-2">
      <AppText variant="heading">{t("common.appName")}</AppText>
      <HelpLink hasIcon />
    </ContentColumn>
  );
}
