import { type ReactElement, type ReactNode } from "react";
import { Pressable, type Role } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { PRESS_DURATION_MS, PRESSED_SCALE } from "@/design-system/motion";

const LONG_PRESS_DURATION_MS = 450;

export interface AccessibilityAction {
  name: string;
  label: string;
  run: () => void;
}

interface CardPressableProps {
  label: string;
  role: Role;
  isChecked?: boolean;
  cardId: string;
  /** Runs on a long press, and as an accessibility action for people who cannot long-press. */
  longPressAction: AccessibilityAction;
  extraAction?: AccessibilityAction;
  onPress: () => void;
  children: ReactNode;
}

export function CardPressable({
  label,
  role,
  isChecked,
  cardId,
  longPressAction,
  extraAction,
  onPress,
  children,
}: CardPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .withTestId(cardId)
    .onStart(longPressAction.run);
  const actions = extraAction ? [longPressAction, extraAction] : [longPressAction];

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>
        <Pressable
          role={role}
          aria-label={label}
          aria-checked={isChecked}
          accessibilityActions={actions.map(({ name, label: actionLabel }) => ({ name, label: actionLabel }))}
          className="grow rounded-card"
          delayLongPress={LONG_PRESS_DURATION_MS}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: PRESS_DURATION_MS }))}
          onPressOut={() => scale.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
          onPress={onPress}
          // The gesture above runs the action. Without a handler here, the release would also count as a press.
          onLongPress={() => undefined}
        >
          {children}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
