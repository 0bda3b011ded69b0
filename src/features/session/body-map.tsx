import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { BodyFigure, FIGURE_ASPECT_RATIO, getBodyRegions } from "@/components/body-figure";
import { useLayout } from "@/design-system/layout";
import { getCurrentSelections } from "@/domain/selections";
import { useDraft } from "@/store/stores-provider";

const FIGURE_HEIGHTS = { short: 96, regular: 200 };

/** Touch areas over the figure, back to front: the limbs take whatever the others leave. */
const REGION_AREAS = [
  { region: "limbs", className: "bottom-0 left-0 right-0 top-[20%]" },
  { region: "head", className: "left-0 right-0 top-0 h-[14%]" },
  { region: "throat", className: "left-0 right-0 top-[14%] h-[8%]" },
  { region: "chest", className: "left-[26%] right-[26%] top-[22%] h-[14%]" },
  { region: "belly", className: "left-[28%] right-[28%] top-[36%] h-[18%]" },
];

interface BodyMapProps {
  filter: string;
  onFilter: (region: string) => void;
  /** The question and the chips, which are the figure's accessible equivalent. */
  children: ReactNode;
}

export function BodyMap({ filter, onFilter, children }: BodyMapProps): ReactElement {
  const { isLargeText, isShort } = useLayout();
  const height = isShort && !isLargeText ? FIGURE_HEIGHTS.short : FIGURE_HEIGHTS.regular;
  const highlightedRegions =
    useDraft(useShallow((draft) => getBodyRegions(getCurrentSelections(draft)))) ?? [];
  return (
    <View className={isLargeText ? "flex-col-reverse gap-2" : "flex-row items-center gap-3"}>
      {/* Yoga resolves the percentages of the touch areas only against an explicit size. */}
      <View aria-hidden className="self-center" style={{ width: height * FIGURE_ASPECT_RATIO, height }}>
        <BodyFigure height={height} highlightedRegions={highlightedRegions} filterRegion={filter} />
        {REGION_AREAS.map(({ region, className }) => (
          <Pressable
            key={region}
            testID={`body-region-${region}`}
            tabIndex={-1}
            className={`absolute ${className}`}
            onPress={() => onFilter(region)}
          />
        ))}
      </View>
      <View className={isLargeText ? "gap-2" : "flex-1 gap-1"}>{children}</View>
    </View>
  );
}
