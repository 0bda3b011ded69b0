import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Meter } from "@/components/meter";
import type { Hue } from "@/design-system/tokens";
import { formatCount } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

interface TotalRowProps {
  label: string;
  count: number;
  maxCount: number;
  /** `count` with its unit, for screen readers. */
  spokenCount: string;
  hue?: Hue;
}

export function TotalRow({ label, count, maxCount, spokenCount, hue }: TotalRowProps): ReactElement {
  const { language } = useTranslator();
  return (
    <View accessible role="img" aria-label={`${label}: ${spokenCount}`} className="gap-1.5">
      <View className="flex-row justify-between gap-2">
        <AppText variant="smallStrong" className="shrink">
          {label}
        </AppText>
        <AppText variant="small" tone="secondary">
          {formatCount(count, language)}
        </AppText>
      </View>
      <Meter fraction={count / maxCount} hue={hue} />
    </View>
  );
}
