import { type ReactElement, useId } from "react";
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";

import { findCard } from "@/content/cards";
import { colors, hues } from "@/design-system/tokens";
import type { Selection } from "@/domain/session";

export const FIGURE_ASPECT_RATIO = 100 / 220;

/** The right half of the body; the left half is its mirror image. */
const HALF_BODY_PATH =
  "M49.5 28H55C55 36 56 39 60 40.5C66 42.5 72 43 75 49C78 56 79 68 81 78C83 88 86 100 88 110C90 114 92 120 90 125C88 128 84 126 83 121C82 117 82 113 81 111C78 102 74 92 72 82C71 76 70 70 68.5 65C67.5 74 66 82 66 90C66 98 70 106 70 118C70 132 67 146 66 158C66 168 67 174 65 186C64 194 62 200 62 205C63 209 67 212 66 215C63 217 56 217 55 214C54 208 55 203 55 198C54 186 53 176 54 164C54 150 52 136 50.8 124L49.5 123Z";

type FigureCircle = [x: number, y: number, radius: number];

const HAND_CIRCLES = mirrorCircle(14, 118, 14);

/** The groups of the sensation deck. The whole body is highlighted as an outline instead. */
const REGION_CIRCLES: Record<string, FigureCircle[]> = {
  head: [[50, 18, 18]],
  throat: [[50, 38, 13]],
  chest: [[50, 62, 23]],
  belly: [[50, 97, 22]],
  limbs: [...HAND_CIRCLES, ...mirrorCircle(40, 166, 15)],
};

const HIGHLIGHT_CIRCLES: Record<string, FigureCircle[]> = {
  ...REGION_CIRCLES,
  shoulders: mirrorCircle(31, 50, 15),
  hands: HAND_CIRCLES,
  legs: mirrorCircle(40, 166, 17),
  feet: mirrorCircle(40, 207, 13),
};

function mirrorCircle(x: number, y: number, radius: number): FigureCircle[] {
  return [
    [x, y, radius],
    [100 - x, y, radius],
  ];
}

const WHOLE_BODY_REGION = "whole-body";

/** Returns the regions and body parts that the sensations in `selections` highlight. */
export function getBodyRegions(selections: Selection[]): string[] {
  const regions = selections.flatMap(({ cardId }) => {
    const card = findCard(cardId);
    return card?.bodyParts ?? card?.group?.id ?? [];
  });
  return [...new Set(regions)];
}

interface BodyFigureProps {
  height: number;
  highlightedRegions: string[];
  /** Marks every region with a dot, and rings the one whose id this is. */
  filterRegion?: string;
}

export function BodyFigure({ height, highlightedRegions, filterRegion }: BodyFigureProps): ReactElement {
  const glowId = useId();
  const isWholeBodyHighlighted = highlightedRegions.includes(WHOLE_BODY_REGION);
  const idleColor = filterRegion === WHOLE_BODY_REGION ? colors.controlBorder : colors.figure;
  return (
    <Svg aria-hidden width={height * FIGURE_ASPECT_RATIO} height={height} viewBox="0 0 100 220">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={hues.gold.light} />
          <Stop offset="0.35" stopColor={hues.coral.deep} stopOpacity={0.85} />
          <Stop offset="1" stopColor={hues.coral.deep} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isWholeBodyHighlighted && <Silhouette color={hues.coral.deep} outlineWidth={8} opacity={0.25} />}
      {isWholeBodyHighlighted && <Silhouette color={hues.coral.deep} outlineWidth={3} />}
      <Silhouette color={idleColor} />
      {highlightedRegions
        .flatMap((region) => HIGHLIGHT_CIRCLES[region] ?? [])
        .map(([cx, cy, radius]) => (
          <Circle key={`${cx}/${cy}`} cx={cx} cy={cy} r={radius} fill={`url(#${glowId})`} />
        ))}
      {filterRegion !== undefined &&
        Object.entries(REGION_CIRCLES).flatMap(([region, circles]) =>
          circles.map(([cx, cy]) => (
            <G key={`${cx}/${cy}`}>
              <Circle cx={cx} cy={cy} r={2.2} fill={colors.textSecondary} />
              {filterRegion === region && (
                <Circle cx={cx} cy={cy} r={7.5} fill="none" stroke={colors.text} strokeWidth={1.5} />
              )}
            </G>
          )),
        )}
    </Svg>
  );
}

interface SilhouetteProps {
  color: string;
  outlineWidth?: number;
  opacity?: number;
}

function Silhouette({ color, outlineWidth = 0, opacity = 1 }: SilhouetteProps): ReactElement {
  return (
    <G fill={color} stroke={color} strokeWidth={outlineWidth} strokeLinejoin="round" opacity={opacity}>
      <Ellipse cx="50" cy="18" rx="11.5" ry="14" />
      <Path d={HALF_BODY_PATH} />
      <Path d={HALF_BODY_PATH} transform="matrix(-1 0 0 1 100 0)" />
    </G>
  );
}
