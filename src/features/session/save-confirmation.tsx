import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { getSelectionLabel } from "@/components/card/card-appearance";
import { PhraseFace } from "@/components/card/phrase-face";
import { FadeInView } from "@/components/fade-in-view";
import { useAnnouncement } from "@/components/hooks/accessibility";
import { Orb } from "@/components/orb/orb";
import { ParticipantTag } from "@/components/participant-tag";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenTitle } from "@/components/screen-title";
import { useLayout } from "@/design-system/layout";
import { FADE_DURATION_MS } from "@/design-system/motion";
import { type CompletedSession, getSelections } from "@/domain/session";
import { isSkipCardId, STEP_BY_DECK } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import type { SessionNavigation } from "./use-session-navigation";

interface SaveConfirmationProps {
  session: CompletedSession;
  navigation: SessionNavigation;
}

export function SaveConfirmation({ session, navigation }: SaveConfirmationProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isShort } = useLayout();
  useAnnouncement(t("saved.label"));
  const isCollective = session.mode === "collective";
  const phrases = session.participants.flatMap((participant) =>
    getSelections(session, STEP_BY_DECK.phrase, participant.id)
      .filter(({ cardId }) => !isSkipCardId(cardId))
      .map((selection) => ({ participant, selection })),
  );
  const individualTitleKey = phrases.length > 0 ? "saved.title" : "saved.titleWithoutPhrase";

  function openHistory(): void {
    navigation.runUnlessDoubleTap(() => navigation.exitToHistory(session.id));
  }

  return (
    <ScreenFrame hue="iris">
      <ScreenBody isCentered>
        <Orb size={isShort ? 140 : 230} />
        <View className="gap-2">
          <AppText variant="overline" tone="primary" className="text-center">
            {t("saved.label")}
          </AppText>
          <ScreenTitle title={t(isCollective ? "saved.collectiveTitle" : individualTitleKey)} isCentered />
        </View>
        <FadeInView delayMs={FADE_DURATION_MS} style={{ gap: 12 }}>
          {phrases.map(({ participant, selection }) => (
            <View key={selection.id} className="gap-1.5">
              {isCollective && (
                <ParticipantTag participant={participant} participants={session.participants} />
              )}
              <PhraseFace cardId={selection.cardId} text={getSelectionLabel(selection, translator)} />
            </View>
          ))}
        </FadeInView>
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow>
          <Button label={t("common.goHome")} variant="outline" onPress={navigation.exitToHome} />
          <Button label={t("saved.openHistory")} onPress={openHistory} />
        </ButtonRow>
      </ScreenFooter>
    </ScreenFrame>
  );
}
