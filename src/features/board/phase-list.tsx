import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { ParticipantTag } from "@/components/participant-tag";
import { getColumnWidth } from "@/design-system/layout";
import { getSelections } from "@/domain/session";
import { SITUATION_STEP, type Step, STEPS } from "@/domain/steps";
import { isBlank } from "@/domain/text";

import { useBoard } from "./board-context";
import { PhaseHeading } from "./phase-heading";
import { PhaseReveal, useRevealedPhaseCount } from "./phase-reveal";
import { SelectionGroup } from "./selection-group";

export interface PhaseListProps {
  participantsPerRow: number;
  /** Gives the cards the whole width: no indent, and the figure goes below them. */
  isNarrow?: boolean;
  /** Shows the cards with their artwork instead of as chips. */
  hasTiles?: boolean;
}

export function PhaseList(props: PhaseListProps): ReactElement {
  const revealedPhaseCount = useRevealedPhaseCount();
  return (
    <View>
      {STEPS.slice(0, revealedPhaseCount).map((step) => (
        <PhaseRow key={step} step={step} {...props} />
      ))}
    </View>
  );
}

const PhaseRow = memo(function PhaseRow({ step, ...props }: PhaseListProps & { step: Step }): ReactElement {
  const { session } = useBoard();
  const isLast = step === STEPS.length;
  return (
    <PhaseReveal>
      <View testID={`phase-${step}`}>
        <PhaseHeading step={step} />
        {!isLast && !props.isNarrow && (
          <View className="absolute bottom-1 left-3.5 top-9 w-0.5 rounded-pill bg-surfaceSelected" />
        )}
        <View className={`gap-1 pt-1.5 ${props.isNarrow ? "" : "pl-[42px]"} ${isLast ? "" : "pb-5"}`}>
          {step === SITUATION_STEP ? (
            <>
              <AppText variant="title">{session.title}</AppText>
              {!isBlank(session.description) && <AppText tone="secondary">{session.description}</AppText>}
            </>
          ) : (
            <ParticipantGroups step={step} {...props} />
          )}
        </View>
      </View>
    </PhaseReveal>
  );
});

function ParticipantGroups({
  step,
  participantsPerRow,
  ...cardOptions
}: PhaseListProps & { step: Step }): ReactElement {
  const { session } = useBoard();
  const { participants } = session;
  const columnCount = Math.min(participantsPerRow, participants.length);
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {participants.map((participant) => (
        <View key={participant.id} className="gap-1.5 px-2" style={{ width: getColumnWidth(columnCount) }}>
          {session.mode === "collective" && (
            <ParticipantTag participant={participant} participants={participants} />
          )}
          <SelectionGroup
            step={step}
            selections={getSelections(session, step, participant.id)}
            columnCount={columnCount}
            {...cardOptions}
          />
        </View>
      ))}
    </View>
  );
}
