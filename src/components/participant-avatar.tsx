import type { ReactElement } from "react";
import { View } from "react-native";

import { colors, hues, PARTICIPANT_HUES } from "@/design-system/tokens";
import type { Participant } from "@/domain/session";
import { getInitial } from "@/domain/text";

import { AppText } from "./app-text";
import { Icon } from "./icon";

export function getParticipantColor({ colorIndex }: Participant): string {
  return hues[PARTICIPANT_HUES[colorIndex] ?? "lilac"].deep;
}

interface ParticipantAvatarProps {
  participant: Participant;
  isSmall?: boolean;
}

export function ParticipantAvatar({ participant, isSmall = false }: ParticipantAvatarProps): ReactElement {
  const initial = getInitial(participant.name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-pill ${isSmall ? "h-[22px] w-[22px]" : "h-9 w-9"}`}
      style={{ backgroundColor: getParticipantColor(participant) }}
    >
      {initial === "" ? (
        <Icon name="person" size={16} color={colors.onPrimary} />
      ) : (
        <AppText variant={isSmall ? "caption" : "button"} tone="onPrimary" allowFontScaling={false}>
          {initial}
        </AppText>
      )}
    </View>
  );
}
