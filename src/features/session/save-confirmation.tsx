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
import { getColumnWidth, useLayout } from "@/design-system/layout";
import { FADE_DURATION_MS } from "@/design-system/motion";
import { type CompletedSession, getSelections } from "@/domain/session";
import { isSkipCardId, STEP_BY_DECK } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import type { SessionNavigation } from "./use-session-navigation";

const ORB_DIAMETERS = { short: 140, regular: 230, tablet: 300 };

interface SaveConfirmationProps {
  session: CompletedSession;
  navigation: SessionNavigation;
}

export function SaveConfirmation({ session, navigation }: SaveConfirmationProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { sizeClass, isTablet, phraseColumnCount } = useLayout();
  useAnnouncement(t("saved.label"));
  const isCollective = session.mode === "collective";
  const phrases = session.participants.flatMap((participant) =>
    getSelections(session, STEP_BY_DECK.phrase, participant.id)
      .filter(({ cardId }) => !isSkipCardId(cardId))
      .map((selection) => ({ participant, selection })),
  );
  const columnCount = isTablet ? Math.min(phraseColumnCount, phrases.length) : 1;
  const individualTitleKey = phrases.length > 0 ? "saved.title" : "saved.titleWithoutPhrase";

  function openHistory(): void {
    navigation.runUnlessDoubleTap(() => navigation.exitToHistory(session.id));
  }

  return (
    <ScreenFrame hue="iris">
      <ScreenBody width={columnCount > 1 ? "wide" : "narrow"} isCentered>
        <Orb size={ORB_DIAMETERS[sizeClass]} />
        <View className="gap-2">
          <AppText variant="overline" tone="primary" className="text-center">
            {t("saved.label")}
          </AppText>
          <ScreenTitle title={t(isCollective ? "saved.collectiveTitle" : individualTitleKey)} isCentered />
        </View>
        <FadeInView delayMs={FADE_DURATION_MS}>
          <View className="-m-1.5 flex-row flex-wrap justify-center">
            {phrases.map(({ participant, selection }) => (
              <View
                key={selection.id}
                className="gap-1.5 p-1.5"
                style={{ width: getColumnWidth(columnCount) }}
              >
                {isCollective && (
                  <ParticipantTag participant={participant} participants={session.participants} />
                )}
                <PhraseFace cardId={selection.cardId} text={getSelectionLabel(selection, translator)} />
              </View>
            ))}
          </View>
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
