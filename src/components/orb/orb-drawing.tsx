import { Fragment, memo, type ReactElement, useId } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { colors, hues, STEP_HUES } from "@/design-system/tokens";
import { STEPS } from "@/domain/steps";

const VIEW_BOX = "-100 -100 200 200";
const RING_RADIUS = 80;
const DEGREES_PER_STEP = 40;

export const OrbSphere = memo(function OrbSphere({ size }: { size: number }): ReactElement {
  const haloId = useId();
  const sphereId = useId();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={haloId} cx="0" cy="0" r="98" gradientUnits="userSpaceOnUse">
          <Stop offset="0.45" stopColor={hues.lilac.deep} stopOpacity={0.5} />
          <Stop offset="0.72" stopColor={hues.lilac.deep} stopOpacity={0.14} />
          <Stop offset="1" stopColor={hues.lilac.deep} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={sphereId} cx="-16" cy="-24" r="84" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.text} />
          <Stop offset="0.38" stopColor={hues.rose.light} />
          <Stop offset="0.78" stopColor={hues.lilac.deep} />
          <Stop offset="1" stopColor={hues.iris.deep} />
        </RadialGradient>
      </Defs>
      <Circle r="98" fill={`url(#${haloId})`} />
      <Circle r="52" fill={`url(#${sphereId})`} />
      <Path
        d="M-51.4 8C-30 0-14 12 8 12S40 8 51.8 4A52 52 0 0 1-51.4 8Z"
        fill={hues.lilac.deep}
        opacity={0.55}
      />
      <Path
        d="M-45 26C-24 30-8 22 12 20S40 20 47.6 21A52 52 0 0 1-45 26Z"
        fill={hues.iris.deep}
        opacity={0.85}
      />
      <Path d="M-33 40C-14 36 4 42 36 37.5A52 52 0 0 1-33 40Z" fill={hues.aqua.deep} opacity={0.35} />
    </Svg>
  );
});

/** An arc with one point per step, in the step's hue. */
export const OrbRing = memo(function OrbRing({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path d="M-69.3 40A80 80 0 1 1 69.3 40" fill="none" stroke={colors.primary} strokeOpacity={0.25} />
      {STEPS.map((step) => {
        const angle = ((step - 4) * DEGREES_PER_STEP * Math.PI) / 180;
        const point = { cx: RING_RADIUS * Math.sin(angle), cy: -RING_RADIUS * Math.cos(angle) };
        const { deep } = hues[STEP_HUES[step]];
        return (
          <Fragment key={step}>
            <Circle {...point} r="7" fill={deep} opacity={0.2} />
            <Circle {...point} r="3.4" fill={deep} />
          </Fragment>
        );
      })}
    </Svg>
  );
});
