import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { applyOpacity } from "@/design-system/color";
import { colors, hues, STEP_HUES } from "@/design-system/tokens";
import { STEPS } from "@/domain/steps";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft, useStores } from "@/store/stores-provider";

export function DraftBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { draft } = useStores();
  // Separate selectors keep Home, which stays mounted below the session, from rendering on every card tap.
  const title = useDraft((value) => value.title);
  const currentStep = useDraft((value) => value.currentStep);
  const screen = useDraft((value) => value.screen);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (currentStep === undefined || screen === undefined) return null;

  function discardDraft(): void {
    setIsConfirmingDiscard(false);
    void draft.discard();
  }

  const hue = hues[STEP_HUES[currentStep]];
  const positionLabels = {
    participants: t("home.addingPeople"),
    step: `${t("session.stepCounter", { step: currentStep })} · ${t(`phases.${currentStep}`)}`,
    board: t("home.readyToSave"),
  };
  return (
    <View
      className="gap-2 rounded-panel border bg-surface p-4"
      style={{ borderColor: applyOpacity(hue.deep, 0.5) }}
    >
      <AppText variant="overline" style={{ color: hue.deep }}>
        {positionLabels[screen]}
      </AppText>
      <AppText variant="heading">{isBlank(title) ? t("home.untitled") : title}</AppText>
      <View className="mb-2 flex-row gap-1">
        {STEPS.map((step) => (
          <View
            key={step}
            className="h-1 flex-1 rounded-pill"
            style={{
              backgroundColor: step <= currentStep ? hues[STEP_HUES[step]].deep : colors.surfaceSelected,
            }}
          />
        ))}
      </View>
      <ButtonRow>
        <Button label={t("common.discard")} variant="outline" onPress={() => setIsConfirmingDiscard(true)} />
        <Button label={t("common.continue")} onPress={() => router.navigate("/session")} />
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t("home.discardTitle")}
          body={t("home.discardBody")}
          actions={[{ label: t("home.discardConfirm"), variant: "danger", onPress: discardDraft }]}
          cancelLabel={t("common.keep")}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}
