import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { PANE_GAP, SIDE_PANE_WIDTH, useLayout } from "@/design-system/layout";

import { ScreenBody, type ScreenBodyProps } from "./screen-body";
import { ScreenFooter } from "./screen-footer";

interface SplitBodyProps extends Omit<ScreenBodyProps, "width"> {
  /** Beside `children` on a wide screen, and above them on any other. */
  side?: ReactNode;
}

export function SplitBody({ header, side, isCentered = false, children }: SplitBodyProps): ReactElement {
  const { hasSidePane } = useLayout();
  const rowClasses = isCentered ? "flex-row items-center" : "flex-row items-start pt-10";
  return (
    <ScreenBody header={header} width={hasSidePane ? "split" : "narrow"} isCentered={isCentered}>
      <View className={hasSidePane ? rowClasses : "gap-4"}>
        {side !== undefined && (
          <View className="gap-4" style={hasSidePane && { width: SIDE_PANE_WIDTH, marginRight: PANE_GAP }}>
            {side}
          </View>
        )}
        <View className={hasSidePane ? "flex-1 gap-4" : "gap-4"}>{children}</View>
      </View>
    </ScreenBody>
  );
}

/** Aligns the main button with the main pane of a `SplitBody`. */
export function SplitFooter({ children }: { children: ReactNode }): ReactElement {
  const { hasSidePane } = useLayout();
  return (
    <ScreenFooter width={hasSidePane ? "split" : "narrow"}>
      <View className="gap-2" style={hasSidePane && { marginLeft: SIDE_PANE_WIDTH + PANE_GAP }}>
        {children}
      </View>
    </ScreenFooter>
  );
}
