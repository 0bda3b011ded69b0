import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { colors } from "@/design-system/tokens";
import type { Deck } from "@/domain/steps";

/** Each function returns the paths of one motif in a 160 × 160 box; `variation` is from 0 to 1. */
const MOTIF_PATH_BUILDERS: Record<Deck, (variation: number) => string[]> = {
  feeling: (variation) => [70, 90, 108].map((top, index) => getWavePath(top, (variation + index * 0.35) % 1)),
  sensation: (variation) => [38, 54, 72].map((radius) => getCirclePath(80, 80, radius + variation * 9)),
  emotion: (variation) => [0, 30].map((offset) => getPetalsPath(offset + variation * 60)),
  need: (variation) => {
    const sunPath = getCirclePath(variation < 0.5 ? 18 + variation * 30 : 112 + variation * 30, 66, 9);
    return [
      getCirclePath(variation * 50, 206, 112),
      getCirclePath(120 + variation * 40, 218, 112),
      sunPath,
      sunPath,
    ];
  },
  resource: (variation) => [34, 52, 70].map((radius) => getArchPath(radius + variation * 8)),
  phrase: () => [getStarPath(22, 58, 9), getStarPath(138, 100, 11), getStarPath(128, 54, 5)],
};

interface MotifProps {
  deck: Deck;
  order: number;
}

/** The deck's pattern in translucent white. A card's `order` varies it. */
export function Motif({ deck, order }: MotifProps): ReactElement[] {
  const variation = ((order * 7) % 11) / 11;
  return MOTIF_PATH_BUILDERS[deck](variation).map((path, index) => (
    <Path key={index} d={path} fill={colors.highlight} fillOpacity={0.19} />
  ));
}

export function getStarPath(x: number, y: number, radius: number): string {
  const center = `Q${x} ${y}`;
  return `M${x} ${y - radius}${center} ${x + radius} ${y}${center} ${x} ${y + radius}${center} ${x - radius} ${y}${center} ${x} ${y - radius}Z`;
}

function getWavePath(top: number, phase: number): string {
  return `M${-phase * 140} ${top}q35 -13 70 0t70 0t70 0t70 0t70 0V160H-140Z`;
}

function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function getArchPath(radius: number): string {
  return `M${80 - radius} 160V88a${radius} ${radius} 0 0 1 ${2 * radius} 0V160Z`;
}

function getPetalsPath(startDegrees: number): string {
  const getPoint = (degrees: number, radius: number): string => {
    const angle = (degrees * Math.PI) / 180;
    return `${(80 + radius * Math.cos(angle)).toFixed(1)} ${(80 + radius * Math.sin(angle)).toFixed(1)}`;
  };
  return [0, 60, 120, 180, 240, 300]
    .map((offset) => offset + startDegrees)
    .map(
      (degrees) =>
        `M80 80Q${getPoint(degrees - 34, 62)} ${getPoint(degrees, 86)}Q${getPoint(degrees + 34, 62)} 80 80Z`,
    )
    .join("");
}
