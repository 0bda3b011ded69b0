import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { useAnnouncement } from "@/components/hooks/accessibility";
import { getParticipantColor, ParticipantAvatar } from "@/components/participant-avatar";
import { applyOpacity } from "@/design-system/color";
import { getDistinctName } from "@/domain/participants";
import { getCurrentParticipantIndex } from "@/domain/turns";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

/** Renders nothing in an individual session. */
export function TurnBar(): ReactElement | null {
  const { t } = useTranslator();
  const participants =
    useDraft((draft) => (draft.mode === "collective" ? draft.participants : undefined)) ?? [];
  const participantIndex = useDraft(getCurrentParticipantIndex) ?? 0;
  const participant = participants[participantIndex];
  const turn = participant && t("session.turn", { name: getDistinctName(participant, participants) });
  const turnCounter = t("session.turnCounter", { number: participantIndex + 1, total: participants.length });
  useAnnouncement(turn && `${turn}, ${turnCounter}`);
  if (participant === undefined) return null;

  const color = getParticipantColor(participant);
  return (
    <View
      accessible
      className="mt-1 flex-row items-center gap-2.5 rounded-panel border p-1 pr-4"
      style={{ backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.6) }}
    >
      <ParticipantAvatar participant={participant} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="bodyStrong" className="shrink">
          {turn}
        </AppText>
        <AppText variant="small" tone="secondary">
          {turnCounter}
        </AppText>
      </View>
    </View>
  );
}
