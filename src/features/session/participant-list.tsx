import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import type { Artwork } from "@/components/card/card-artwork";
import { IconButton } from "@/components/icon-button";
import { InfoRow } from "@/components/info-row";
import { Panel } from "@/components/panel";
import { FormBody } from "@/components/screen/form-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { SplitFooter } from "@/components/screen/split-layout";
import { ScreenTitle } from "@/components/screen-title";
import { addParticipant } from "@/domain/participants";
import { MAX_PARTICIPANT_COUNT } from "@/domain/session";
import { canGoForward } from "@/domain/turns";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";
import { createId } from "@/store/ids";
import { useDraft, useStores } from "@/store/stores-provider";

import { ParticipantRow } from "./participant-row";
import type { SessionNavigation } from "./use-session-navigation";

const ARTWORK: Artwork = { hue: "coral", deck: "emotion", order: 0, glyph: UsersThreeIcon };

export function ParticipantList({ navigation }: { navigation: SessionNavigation }): ReactElement {
  const { t } = useTranslator();
  const { draft } = useStores();
  const participants = useDraft((value) => value.participants) ?? [];
  const canContinue = useDraft(canGoForward);
  const [addedParticipantId, setAddedParticipantId] = useState<string>();

  function addRow(): void {
    const participantId = createId();
    setAddedParticipantId(participantId);
    draft.update((value) => addParticipant(value, participantId));
  }

  return (
    <ScreenFrame>
      <FormBody
        artwork={ARTWORK}
        header={
          <ScreenHeader onBack={navigation.goBack}>
            <HelpLink />
            <IconButton label={t("common.close")} icon="close" onPress={navigation.exitToHome} />
          </ScreenHeader>
        }
      >
        <ScreenTitle title={t("participants.title")} body={t("participants.body")} />
        <View className="gap-2">
          {participants.map((participant) => (
            <ParticipantRow
              key={participant.id}
              participant={participant}
              participants={participants}
              autoFocus={participant.id === addedParticipantId}
            />
          ))}
          {participants.length < MAX_PARTICIPANT_COUNT ? (
            <Button label={t("participants.add")} variant="dashed" icon="add" onPress={addRow} />
          ) : (
            <AppText variant="small" tone="muted" className="pt-1 text-center">
              {t("participants.limit")}
            </AppText>
          )}
        </View>
        <Panel className="p-4">
          <InfoRow icon="chatbubbles-outline" body={t("participants.safety")} />
        </Panel>
      </FormBody>
      <SplitFooter>
        <Button
          label={t("common.continue")}
          trailingIcon="arrow-forward"
          isDisabled={!canContinue}
          onPress={navigation.goForward}
        />
      </SplitFooter>
    </ScreenFrame>
  );
}
