import type { ReactElement } from "react";
import { View } from "react-native";

import { getDistinctName } from "@/domain/participants";
import type { Participant } from "@/domain/session";

import { AppText } from "./app-text";
import { ParticipantAvatar } from "./participant-avatar";

interface ParticipantTagProps {
  participant: Participant;
  participants: Participant[];
}

export function ParticipantTag({ participant, participants }: ParticipantTagProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <ParticipantAvatar participant={participant} isSmall />
      <AppText variant="small" tone="secondary" className="shrink">
        {getDistinctName(participant, participants)}
      </AppText>
    </View>
  );
}
