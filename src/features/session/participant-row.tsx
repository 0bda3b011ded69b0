import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { FieldError } from "@/components/field-error";
import { announceMessage } from "@/components/hooks/accessibility";
import { useAutosavedText } from "@/components/hooks/use-autosaved-text";
import { IconButton } from "@/components/icon-button";
import { ParticipantAvatar } from "@/components/participant-avatar";
import { PlainTextInput } from "@/components/plain-text-input";
import { useLayout } from "@/design-system/layout";
import {
  getDistinctName,
  moveParticipant,
  removeParticipant,
  renameParticipant,
} from "@/domain/participants";
import { hasSelections, MAX_TEXT_LENGTHS, MIN_PARTICIPANT_COUNT, type Participant } from "@/domain/session";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft, useStores } from "@/store/stores-provider";

interface ParticipantRowProps {
  participant: Participant;
  participants: Participant[];
  autoFocus: boolean;
}

export function ParticipantRow({ participant, participants, autoFocus }: ParticipantRowProps): ReactElement {
  const { t } = useTranslator();
  const { draft } = useStores();
  const { isCompact, isLargeText } = useLayout();
  const hasChosenCards = useDraft((value) => hasSelections(value, participant.id));
  const [isFocused, setIsFocused] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { errorMessage, ...nameInput } = useAutosavedText({
    initialValue: participant.name,
    maxLength: MAX_TEXT_LENGTHS.name,
    blankMessage: t("participants.blankName"),
    onSave: (text) => draft.update((value) => renameParticipant(value, participant.id, text)),
  });
  const validBorderClass = isFocused ? "border-primary" : "border-controlBorder";
  const index = participants.indexOf(participant);
  const name = isBlank(participant.name)
    ? t("participants.unnamed", { number: index + 1 })
    : getDistinctName(participant, participants);

  function moveRow(toIndex: number): void {
    draft.update((value) => moveParticipant(value, index, toIndex));
    announceMessage(t("participants.moved", { name, number: toIndex + 1, total: participants.length }));
  }

  function removeRow(): void {
    draft.update((value) => removeParticipant(value, participant.id));
  }

  return (
    <View className="gap-1">
      <View
        className={`rounded-field border bg-surface p-1 ${isLargeText ? "" : "flex-row"} ${errorMessage === undefined ? validBorderClass : "border-danger"}`}
      >
        <View className={`flex-row items-center gap-2 pl-1.5 ${isLargeText ? "" : "flex-1"}`}>
          <ParticipantAvatar participant={participant} isSmall={isCompact && !isLargeText} />
          <PlainTextInput
            aria-label={t("participants.nameLabel", { number: index + 1 })}
            placeholder={t("participants.placeholder")}
            autoCapitalize="words"
            autoFocus={autoFocus}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...nameInput}
          />
        </View>
        <View className="flex-row justify-end">
          <IconButton
            label={t("participants.moveUp", { name })}
            icon="arrow-up"
            isFilled={false}
            isDisabled={index === 0}
            onPress={() => moveRow(index - 1)}
          />
          <IconButton
            label={t("participants.moveDown", { name })}
            icon="arrow-down"
            isFilled={false}
            isDisabled={index === participants.length - 1}
            onPress={() => moveRow(index + 1)}
          />
          <IconButton
            label={t("participants.remove", { name })}
            icon="close"
            isFilled={false}
            isDisabled={participants.length <= MIN_PARTICIPANT_COUNT}
            onPress={hasChosenCards ? () => setIsConfirmingRemoval(true) : removeRow}
          />
        </View>
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t("participants.removeTitle", { name })}
          body={t("participants.removeBody")}
          actions={[{ label: t("common.remove"), variant: "danger", onPress: removeRow }]}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}
