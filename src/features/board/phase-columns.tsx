import { memo, type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Panel } from "@/components/panel";
import { ParticipantTag } from "@/components/participant-tag";
import { StepBadge } from "@/components/step-badge";
import { getSelections, type Participant } from "@/domain/session";
import { SITUATION_STEP, type Step, STEP_BY_DECK, STEPS } from "@/domain/steps";
import { isBlank } from "@/domain/text";

import { useBoard } from "./board-context";
import { BoardFigure } from "./board-figure";
import { BoardPhrase } from "./board-phrase";
import { PhaseHeading } from "./phase-heading";
import { PhaseReveal, useRevealedPhaseCount } from "./phase-reveal";
import { SelectionTile } from "./selection-tile";

type HeightListener = (participantId: string, step: Step, height: number) => void;

/** Seven columns. Each participant's cards start at the same height in all of them, so they also read as a row. */
export function PhaseColumns(): ReactElement {
  const { session } = useBoard();
  const revealedPhaseCount = useRevealedPhaseCount();
  const [cellHeights, setCellHeights] = useState<Record<string, Partial<Record<Step, number>>>>({});
  const recordHeight = useCallback<HeightListener>((participantId, step, height) => {
    setCellHeights((heights) => ({
      ...heights,
      [participantId]: { ...heights[participantId], [step]: height },
    }));
  }, []);

  function renderCells(step: Step): ReactElement[] {
    return session.participants.map((participant, participantIndex) => (
      <View key={participant.id} className="gap-1">
        {participantIndex > 0 && <RowDivider step={step} />}
        <View style={{ minHeight: Math.max(0, ...Object.values(cellHeights[participant.id] ?? {})) }}>
          <ParticipantCell step={step} participant={participant} onHeight={recordHeight} />
        </View>
      </View>
    ));
  }

  return (
    <View className="grow flex-row gap-1.5">
      {STEPS.map((step) => (
        <Panel key={step} testID={`phase-${step}`} className="flex-1 gap-2 p-1.5 pb-2">
          <PhaseHeading step={step} isInColumn />
          {step <= revealedPhaseCount && (
            <PhaseReveal>
              {step === SITUATION_STEP ? (
                <AppText variant="small" tone="secondary" className="px-1">
                  {isBlank(session.description) ? session.title : session.description}
                </AppText>
              ) : (
                <View className="gap-1">{renderCells(step)}</View>
              )}
            </PhaseReveal>
          )}
        </Panel>
      ))}
    </View>
  );
}

/** Repeats the phase number, because on a long board the heading scrolls out of view. */
function RowDivider({ step }: { step: Step }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5 pt-1.5">
      <View className="h-px flex-1 bg-surfaceSelected" />
      <StepBadge step={step} size={20} isMuted />
      <View className="h-px flex-1 bg-surfaceSelected" />
    </View>
  );
}

interface ParticipantCellProps {
  step: Step;
  participant: Participant;
  onHeight: HeightListener;
}

const ParticipantCell = memo(function ParticipantCell({
  step,
  participant,
  onHeight,
}: ParticipantCellProps): ReactElement {
  const { session } = useBoard();
  const selections = getSelections(session, step, participant.id);
  return (
    <View
      className="gap-1.5"
      onLayout={({ nativeEvent }) => onHeight(participant.id, step, nativeEvent.layout.height)}
    >
      {session.mode === "collective" && (
        <View className="pl-[3px]">
          <ParticipantTag participant={participant} participants={session.participants} />
        </View>
      )}
      {selections.map((selection) =>
        step === STEP_BY_DECK.phrase ? (
          <BoardPhrase key={selection.id} selection={selection} isCompact />
        ) : (
          <SelectionTile key={selection.id} selection={selection} />
        ),
      )}
      {step === STEP_BY_DECK.sensation && <BoardFigure selections={selections} />}
    </View>
  );
});
