import { type ReactElement, type ReactNode } from "react";
import { Pressable, type Role } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { PRESS_DURATION_MS, PRESSED_SCALE } from "@/design-system/motion";

import { LONG_PRESS_DURATION_MS } from "./long-press-area";

export interface AccessibilityAction {
  name: string;
  label: string;
  run: () => void;
}

interface CardPressableProps {
  label: string;
  role: Role;
  isChecked?: boolean;
  /** For screen readers, which cannot long-press. */
  actions: AccessibilityAction[];
  onPress: () => void;
  children: ReactNode;
}

export function CardPressable({
  label,
  role,
  isChecked,
  actions,
  onPress,
  children,
}: CardPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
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
        // `LongPressArea` handles the long press. Without a handler here, the release would also count as a press.
        onLongPress={() => undefined}
      >
        {children}
      </Pressable>
    </Animated.View>
  );
}
