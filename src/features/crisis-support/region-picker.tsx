import type { ReactElement } from "react";
import { View } from "react-native";

import { ChipGroup } from "@/components/chip-group";
import { SectionLabel } from "@/components/section-label";
import { SUPPORT_REGIONS } from "@/content/support-lines";
import { useTranslator } from "@/i18n/use-translator";

const UNLISTED_REGION = "unlisted";

interface RegionPickerProps {
  regionCode: string | undefined;
  onChange: (regionCode: string) => void;
}

export function RegionPicker({ regionCode = UNLISTED_REGION, onChange }: RegionPickerProps): ReactElement {
  const { t, language } = useTranslator();
  const options = SUPPORT_REGIONS.map(({ code, name }) => ({ value: code, label: name[language] })).sort(
    (first, second) => first.label.localeCompare(second.label, language),
  );
  return (
    <View className="gap-2">
      <SectionLabel label={t("help.region")} />
      <ChipGroup
        label={t("help.region")}
        options={[...options, { value: UNLISTED_REGION, label: t("help.otherRegion") }]}
        value={regionCode}
        onChange={onChange}
      />
    </View>
  );
}
