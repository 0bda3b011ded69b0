import type { ReactElement } from "react";
import { View } from "react-native";

import { colors } from "@/design-system/tokens";
import { useTranslator } from "@/i18n/use-translator";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { PlainTextInput } from "./plain-text-input";

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View className="flex-row items-center gap-2 rounded-pill bg-highlight/[0.07] pl-4">
      <Icon name="search-outline" color={colors.textMuted} />
      <PlainTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        value={query}
        onChangeText={onChange}
      />
      {query !== "" && (
        <IconButton
          label={t("common.clearText")}
          icon="close"
          isFilled={false}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
