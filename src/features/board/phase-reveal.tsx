import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { FadeInView } from "@/components/fade-in-view";
import { PHASE_DELAY_MS } from "@/design-system/motion";
import { STEPS } from "@/domain/steps";

import { useBoard } from "./board-context";

/**
 * Returns how many phases show their cards. Mounting one phase at a time makes them appear in
 * sequence, and lets a board of 200 cards open as quickly as a small one.
 */
export function useRevealedPhaseCount(): number {
  const { isStatic } = useBoard();
  const isMotionReduced = useReducedMotion();
  const [phaseCount, setPhaseCount] = useState(isStatic ? STEPS.length : 1);
  useEffect(() => {
    if (phaseCount === STEPS.length) return;
    const timeout = setTimeout(() => setPhaseCount(phaseCount + 1), isMotionReduced ? 0 : PHASE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [phaseCount, isMotionReduced]);
  return phaseCount;
}

export function PhaseReveal({ children }: { children: ReactElement }): ReactNode {
  return useBoard().isStatic ? children : <FadeInView>{children}</FadeInView>;
}
