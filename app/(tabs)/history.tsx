import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScreenFrame } from "@/components/screen/screen-frame";
import { HistoryBrowser } from "@/features/history/history-browser";

export default function HistoryScreen(): ReactElement {
  const { savedId } = useLocalSearchParams<{ savedId?: string }>();
  return (
    <ScreenFrame>
      {/* The key clears the segment, filter and search, so that a session just saved shows at the top. */}
      <HistoryBrowser key={savedId} />
    </ScreenFrame>
  );
}
