import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/icon";
import { hues } from "@/design-system/tokens";
import { useTranslator } from "@/i18n/use-translator";

export function SharedBadge(): ReactElement {
  const { t } = useTranslator();
  return (
    <View role="img" aria-label={t("board.sharedBadge")}>
      <Icon name="link" size={15} color={hues.gold.light} />
    </View>
  );
}
