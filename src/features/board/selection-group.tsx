import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Selection } from "@/domain/session";
import { type Step, STEP_BY_DECK } from "@/domain/steps";

import { useBoard } from "./board-context";
import { BoardFigure } from "./board-figure";
import { BoardPhrase } from "./board-phrase";
import { SelectionChip } from "./selection-chip";
import { SelectionTile } from "./selection-tile";

const LONG_NOTE_LENGTH = 60;

interface SelectionGroupProps {
  step: Step;
  selections: Selection[];
  /** The number of participants side by side. */
  columnCount: number;
  isNarrow?: boolean;
  hasTiles?: boolean;
}

/** One participant's selections at one step, in the list layout. */
export function SelectionGroup({
  step,
  selections,
  columnCount,
  isNarrow = false,
  hasTiles = false,
}: SelectionGroupProps): ReactNode {
  const { isStatic } = useBoard();
  if (step === STEP_BY_DECK.phrase) {
    return selections.map((selection) => (
      <BoardPhrase key={selection.id} selection={selection} isCompact={isNarrow || columnCount > 2} />
    ));
  }
  const figure = step === STEP_BY_DECK.sensation && <BoardFigure selections={selections} />;
  if (hasTiles) {
    return (
      <View className="flex-row flex-wrap gap-2">
        {selections.map(renderTile)}
        {figure && <View className="pl-3">{figure}</View>}
      </View>
    );
  }
  // The shared image gives each column more width than a screen does.
  const isFigureBelow = isNarrow || (columnCount > 2 && !isStatic);
  // Between two columns, a figure on the right would seem to belong to the next participant.
  const rowDirection = columnCount > 1 ? "flex-row-reverse" : "flex-row";
  return (
    <View className={isFigureBelow ? "items-start gap-2" : `items-start gap-2 ${rowDirection}`}>
      <View className={`flex-row flex-wrap gap-1.5 ${isFigureBelow ? "self-stretch" : "flex-1"}`}>
        {selections.map((selection) => (
          <SelectionChip key={selection.id} selection={selection} />
        ))}
      </View>
      {figure}
    </View>
  );
}

/** A tile with a long note takes two columns. */
function renderTile(selection: Selection): ReactElement {
  return (
    <View
      key={selection.id}
      className={(selection.note?.length ?? 0) > LONG_NOTE_LENGTH ? "w-[48%]" : "w-[23.5%]"}
    >
      <SelectionTile selection={selection} />
    </View>
  );
}
