import { type ErrorBoundaryProps, Stack } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { colors } from "@/design-system/tokens";
import { isCardStep, STEP_BY_DECK } from "@/domain/steps";
import { BackgroundTasks } from "@/features/shell/background-tasks";
import { RecoveryScreen } from "@/features/shell/recovery-screen";
import { UiProvider } from "@/features/shell/ui-provider";
import { useDraft, useStores } from "@/store/stores-provider";

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <UiProvider>
      <RecoveryScreen onRetry={() => void retry()} />
    </UiProvider>
  );
}

export default function RootLayout(): ReactElement {
  const isAcknowledged = useStore(useStores().preferences, ({ value }) => value.disclaimerAcknowledged);
  const isAtCardStep = useDraft((draft) => draft.screen === "step" && isCardStep(draft.currentStep)) ?? false;
  const isAtPhraseStep =
    useDraft((draft) => draft.screen === "step" && draft.currentStep === STEP_BY_DECK.phrase) ?? false;
  return (
    <UiProvider>
      <BackgroundTasks />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Protected guard={isAcknowledged}>
          <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
          {/* A swipe would leave the flow without going back one turn or showing the exit dialog. */}
          <Stack.Screen name="session/index" options={{ gestureEnabled: false }} />
          <Stack.Protected guard={isAtCardStep}>
            <Stack.Screen name="session/notes" />
          </Stack.Protected>
          <Stack.Protected guard={isAtPhraseStep}>
            <Stack.Screen name="session/custom-phrase" />
          </Stack.Protected>
          <Stack.Screen name="board/[id]" />
          <Stack.Screen name="share/[id]" />
          <Stack.Screen name="card/[id]" />
          <Stack.Screen name="restore" />
          <Stack.Screen name="delete-data" />
        </Stack.Protected>
        <Stack.Protected guard={!isAcknowledged}>
          <Stack.Screen name="disclaimer" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Screen name="help" />
      </Stack>
    </UiProvider>
  );
}
