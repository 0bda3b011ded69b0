import { type ReactElement, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/button";
import { ChipGroup } from "@/components/chip-group";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { InfoRow } from "@/components/info-row";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { SplitBody, SplitFooter } from "@/components/screen/split-layout";
import { SwitchRow } from "@/components/switch-row";
import { PARTICIPANT_HUES } from "@/design-system/tokens";
import { getDistinctName } from "@/domain/participants";
import { filterByParticipant, omitNotesAndDescription, type Session } from "@/domain/session";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

import { ScaledBoardImage } from "./scaled-board-image";

const EVERYONE = "everyone";

interface SharePreviewProps {
  session: Session;
  localDate: string;
}

export function SharePreview({ session, localDate }: SharePreviewProps): ReactElement {
  const { t } = useTranslator();
  const { imageCapturer, fileSharer } = useStores().services;
  const imageRef = useRef<View>(null);
  const [participantId, setParticipantId] = useState(EVERYONE);
  const [includesNotes, setIncludesNotes] = useState(false);
  const isSinglePerson = session.mode === "individual" || participantId !== EVERYONE;

  const sharedSession = useMemo(() => {
    const shownSession = participantId === EVERYONE ? session : filterByParticipant(session, participantId);
    return includesNotes ? shownSession : omitNotesAndDescription(shownSession);
  }, [session, participantId, includesNotes]);

  const sharing = useAsyncAction(async () => {
    if (imageRef.current === null) return;
    const image = await imageCapturer.capturePng(imageRef.current);
    try {
      await fileSharer.sharePng(`sentiero-${localDate}.png`, image.uri);
    } finally {
      image.release();
    }
  });

  function chooseParticipant(chosenId: string): void {
    setParticipantId(chosenId);
    // One person's consent to show notes does not carry over to another.
    setIncludesNotes(false);
  }

  const participantOptions = session.participants.map((participant) => ({
    value: participant.id,
    label: getDistinctName(participant, session.participants),
    hue: PARTICIPANT_HUES[participant.colorIndex],
  }));
  const controls = (
    <>
      {session.mode === "collective" && (
        <ChipGroup
          label={t("share.whose")}
          options={[{ value: EVERYONE, label: t("share.everyone") }, ...participantOptions]}
          value={participantId}
          onChange={chooseParticipant}
        />
      )}
      {isSinglePerson && (
        <Panel className="p-1">
          <SwitchRow
            label={t("share.includeNotes")}
            icon="document-text-outline"
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </Panel>
      )}
      <View className="px-1">
        <InfoRow icon="eye-outline" body={t("share.privacy")} />
      </View>
    </>
  );
  return (
    <ScreenFrame>
      <SplitBody side={controls} header={<ScreenHeader title={t("share.title")} />}>
        <ScaledBoardImage ref={imageRef} session={sharedSession} localDate={localDate} />
      </SplitBody>
      <SplitFooter>
        {sharing.hasFailed && <Notice message={t("share.failed")} />}
        <Button
          label={t("share.action")}
          icon="share-outline"
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
      </SplitFooter>
    </ScreenFrame>
  );
}
