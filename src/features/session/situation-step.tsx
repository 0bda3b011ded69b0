import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Artwork } from "@/components/card/card-artwork";
import { Chip } from "@/components/chip";
import { ChipRow } from "@/components/chip-row";
import { useAutosavedText } from "@/components/hooks/use-autosaved-text";
import { FormBody } from "@/components/screen/form-body";
import { ScreenTitle } from "@/components/screen-title";
import { TextField } from "@/components/text-field";
import { MAX_TEXT_LENGTHS } from "@/domain/session";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft, useStores } from "@/store/stores-provider";

import { useIsCollective } from "./use-is-collective";

const SUGGESTIONS = ["work", "family", "partner", "health", "hardToSay"] as const;

const ARTWORK: Artwork = { hue: "lilac", deck: "feeling", order: 0, glyph: SignpostIcon };

export function SituationStep({ header }: { header?: ReactElement }): ReactElement {
  const { t } = useTranslator();
  const { draft } = useStores();
  const isCollective = useIsCollective();
  const title = useAutosavedText({
    initialValue: useDraft((value) => value.title) ?? "",
    maxLength: MAX_TEXT_LENGTHS.title,
    blankMessage: t("situation.blankTitle"),
    onSave: (text) => draft.update((value) => ({ ...value, title: text })),
  });
  const description = useAutosavedText({
    initialValue: useDraft((value) => value.description) ?? "",
    maxLength: MAX_TEXT_LENGTHS.description,
    onSave: (text) => draft.update((value) => ({ ...value, description: text })),
  });
  return (
    <FormBody artwork={ARTWORK} header={header}>
      <ScreenTitle
        title={t("questions.1")}
        body={t(isCollective ? "situation.collectiveBody" : "situation.body")}
      />
      <View className="gap-2">
        <TextField
          label={t("situation.titleLabel")}
          placeholder={t("situation.titlePlaceholder")}
          {...title}
        />
        {isBlank(title.value) && (
          <ChipRow>
            {SUGGESTIONS.map((suggestion) => {
              const label = t(`situation.suggestions.${suggestion}`);
              return (
                <Chip
                  key={suggestion}
                  role="button"
                  label={label}
                  onPress={() => title.onChangeText(label)}
                />
              );
            })}
          </ChipRow>
        )}
      </View>
      <TextField
        label={t("situation.descriptionLabel")}
        placeholder={t("situation.descriptionPlaceholder")}
        multiline
        {...description}
      />
    </FormBody>
  );
}
