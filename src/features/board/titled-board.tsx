import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { useInitialFocus } from "@/components/hooks/accessibility";
import { useLayout } from "@/design-system/layout";
import type { Session } from "@/domain/session";
import { formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

import { Board } from "./board";

interface TitledBoardProps {
  session: Session;
  localDate: string;
}

/** The board in the layout that fits the screen, under its heading. */
export function TitledBoard({ session, localDate }: TitledBoardProps): ReactElement {
  const { t, language } = useTranslator();
  const { isWide, isTablet, isLargeText } = useLayout();
  // Four participants fill two rows of two.
  const tabletColumnCount = session.participants.length === 4 ? 2 : 3;
  const headingRef = useInitialFocus();
  return (
    <>
      <View className="gap-1">
        <AppText variant="overline" tone="muted">
          {formatLocalDate(localDate, "long", language)}
        </AppText>
        <AppText ref={headingRef} role="heading" variant={isWide ? "display" : "heading"}>
          {isWide
            ? session.title
            : t(session.mode === "collective" ? "board.collectiveTitle" : "board.title")}
        </AppText>
      </View>
      <Board
        session={session}
        layout={isWide ? "columns" : "list"}
        participantsPerRow={isTablet ? tabletColumnCount : 1}
        isNarrow={isLargeText}
        hasTiles={isTablet && session.mode === "individual"}
      />
    </>
  );
}
