import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { ParticipantTag } from "@/components/participant-tag";
import { getColumnWidth } from "@/design-system/layout";
import { getSelections } from "@/domain/session";
import { SITUATION_STEP, type Step, STEP_BY_DECK, STEPS } from "@/domain/steps";
import { isBlank } from "@/domain/text";

import { useBoard } from "./board-context";
import { BoardFigure } from "./board-figure";
import { BoardPhrase } from "./board-phrase";
import { PhaseHeading } from "./phase-heading";
import { PhaseReveal, useRevealedPhaseCount } from "./phase-reveal";
import { SelectionChip } from "./selection-chip";

export interface PhaseListProps {
  participantsPerRow: number;
  /** Gives the cards the whole width: no indent, and the figure goes below them. */
  isNarrow?: boolean;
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
  isNarrow,
}: PhaseListProps & { step: Step }): ReactElement {
  const { session } = useBoard();
  const { participants } = session;
  const columnCount = Math.min(participantsPerRow, participants.length);
  // Between two columns, a figure on the right would seem to belong to the next participant.
  const rowDirection = columnCount > 1 ? "flex-row-reverse" : "flex-row";
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {participants.map((participant) => {
        const selections = getSelections(session, step, participant.id);
        return (
          <View key={participant.id} className="gap-1.5 px-2" style={{ width: getColumnWidth(columnCount) }}>
            {session.mode === "collective" && (
              <ParticipantTag participant={participant} participants={participants} />
            )}
            {step === STEP_BY_DECK.phrase ? (
              selections.map((selection) => (
                <BoardPhrase
                  key={selection.id}
                  selection={selection}
                  isCompact={isNarrow || columnCount > 2}
                />
              ))
            ) : (
              <View className={isNarrow ? "gap-2" : `items-start gap-2 ${rowDirection}`}>
                <View className={`flex-row flex-wrap gap-1.5 ${isNarrow ? "" : "flex-1"}`}>
                  {selections.map((selection) => (
                    <SelectionChip key={selection.id} selection={selection} />
                  ))}
                </View>
                {step === STEP_BY_DECK.sensation && <BoardFigure selections={selections} />}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
