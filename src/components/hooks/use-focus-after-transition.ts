import { type NativeStackNavigationProp, useNavigation } from "expo-router";
import { type RefObject, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

/**
 * Returns a ref for an input that takes the focus once its screen has opened. With `autoFocus`, a keyboard
 * left open by the previous screen sends no event on Android, and so covers the main button.
 */
export function useFocusAfterTransition(): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  useEffect(
    () =>
      navigation.addListener("transitionEnd", ({ data }) => {
        if (!data.closing) inputRef.current?.focus();
      }),
    [navigation],
  );
  return inputRef;
}
