import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { useToday } from "@/components/hooks/use-today";
import { IconButton } from "@/components/icon-button";
import { Notice } from "@/components/notice";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { TextButton } from "@/components/text-button";
import { triggerHaptic } from "@/design-system/haptics";
import type { CompletedSession } from "@/domain/session";
import { ShareButton } from "@/features/board/share-button";
import { TitledBoard } from "@/features/board/titled-board";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft, useStores } from "@/store/stores-provider";

import type { SessionNavigation } from "./use-session-navigation";

interface DraftBoardProps {
  navigation: SessionNavigation;
  onSaved: (session: CompletedSession) => void;
}

export function DraftBoard({ navigation, onSaved }: DraftBoardProps): ReactElement | null {
  const { t } = useTranslator();
  const { draft } = useStores();
  const today = useToday();
  const session = useDraft((value) => value);
  const saving = useAsyncAction(() =>
    draft.save((savedSession) => {
      triggerHaptic();
      onSaved(savedSession);
    }),
  );
  if (session === undefined) return null;

  return (
    <ScreenFrame>
      <ScreenBody
        width="wide"
        header={
          <ScreenHeader onBack={navigation.goBack}>
            <HelpLink />
            <View className="flex-row gap-1.5">
              <ShareButton sessionId={session.id} />
              <IconButton label={t("common.close")} icon="close" onPress={navigation.exitToHome} />
            </View>
          </ScreenHeader>
        }
      >
        <TitledBoard session={session} localDate={today} />
      </ScreenBody>
      <ScreenFooter>
        {saving.hasFailed && (
          <Notice message={t("board.saveFailed")}>
            <TextButton label={t("common.retry")} onPress={saving.run} />
          </Notice>
        )}
        <ButtonRow>
          <Button label={t("board.backToEdit")} variant="outline" onPress={navigation.goBack} />
          <Button
            label={t("board.save")}
            isBusy={saving.isRunning}
            onPress={() => navigation.runUnlessDoubleTap(saving.run)}
          />
        </ButtonRow>
      </ScreenFooter>
    </ScreenFrame>
  );
}
