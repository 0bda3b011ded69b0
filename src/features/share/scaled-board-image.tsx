import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { PixelRatio, View } from "react-native";

import { useLayout } from "@/design-system/layout";
import type { Session } from "@/domain/session";
import { useTranslator } from "@/i18n/use-translator";

import { BoardImage } from "./board-image";
import { getCaptureScale, getImageLayout } from "./image-size";

const BORDER_WIDTH = 1;

interface ScaledBoardImageProps {
  /** Receives the view to capture. */
  ref: Ref<View>;
  session: Session;
  localDate: string;
}

/** Scales the image twice: to a size that the platform can capture, and from there to the preview's width. */
export function ScaledBoardImage({ ref, session, localDate }: ScaledBoardImageProps): ReactElement {
  const { t } = useTranslator();
  const { mainPaneWidth } = useLayout();
  const textLength = session.selections.reduce(
    (length, { note = "" }) => length + note.length,
    session.description.length,
  );
  const { width, participantsPerRow } = getImageLayout(session.participants.length, textLength);
  const [height, setHeight] = useState(width);
  const captureScale = getCaptureScale(width, height, PixelRatio.get());
  const previewScale = Math.min(1, (mainPaneWidth - 2 * BORDER_WIDTH) / width);
  return (
    <View
      accessible
      role="img"
      aria-label={t("share.preview")}
      className="self-center overflow-hidden rounded-panel border border-surfaceSelected"
    >
      <View style={{ width: width * previewScale, height: height * previewScale }}>
        <ScaledView scale={previewScale / captureScale} width={width * captureScale}>
          <View
            ref={ref}
            collapsable={false}
            className="overflow-hidden bg-background"
            style={{ height: height * captureScale }}
          >
            <ScaledView scale={captureScale} width={width}>
              <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
                <BoardImage session={session} localDate={localDate} participantsPerRow={participantsPerRow} />
              </View>
            </ScaledView>
          </View>
        </ScaledView>
      </View>
    </View>
  );
}

/** Lays `children` out at `width`, whatever the parent's size, and draws them at `scale`. */
function ScaledView({
  scale,
  width,
  children,
}: {
  scale: number;
  width: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className="absolute left-0 top-0"
      style={{ width, transformOrigin: "top left", transform: [{ scale }] }}
    >
      {children}
    </View>
  );
}
