import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Hue } from "@/design-system/tokens";

import { BackgroundGradient } from "./background-gradient";
import { WriteFailureNotice } from "./write-failure-notice";

interface ScreenFrameProps {
  hue?: Hue;
  children: ReactNode;
}

/** The root of every screen: background, safe areas, keyboard avoidance and the autosave warning. */
export function ScreenFrame({ hue = "lilac", children }: ScreenFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <BackgroundGradient hue={hue} />
      {/* Android is edge-to-edge and does not resize for the keyboard, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <WriteFailureNotice />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
