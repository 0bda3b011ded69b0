import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { type Artwork, CardArtwork } from "@/components/card/card-artwork";
import { Panel } from "@/components/panel";
import { useLayout } from "@/design-system/layout";

import { SplitBody } from "./split-layout";

const ARTWORK_HEIGHTS = { beside: 440, above: 240 };

interface FormBodyProps {
  header?: ReactNode;
  /** Shown on tablets only: beside the form in landscape and above it in portrait. */
  artwork: Artwork;
  children: ReactNode;
}

export function FormBody({ header, artwork, children }: FormBodyProps): ReactElement {
  const { sizeClass, hasSidePane } = useLayout();
  const illustration = (
    <View className={hasSidePane ? "" : "pb-4 pt-8"}>
      <Panel className="p-2">
        <CardArtwork {...artwork} height={ARTWORK_HEIGHTS[hasSidePane ? "beside" : "above"]} />
      </Panel>
    </View>
  );
  return (
    <SplitBody header={header} side={sizeClass === "tablet" ? illustration : undefined}>
      {children}
    </SplitBody>
  );
}
