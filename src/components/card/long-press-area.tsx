import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

export const LONG_PRESS_DURATION_MS = 450;

interface LongPressAreaProps {
  testId: string;
  onLongPress: () => void;
  children: ReactNode;
}

/** Every render reconfigures the native gesture handler, so keep it below a memoized component. */
export function LongPressArea({ testId, onLongPress, children }: LongPressAreaProps): ReactElement {
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .withTestId(testId)
    .onStart(onLongPress);
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} style={{ flexGrow: 1 }}>
        {children}
      </View>
    </GestureDetector>
  );
}
