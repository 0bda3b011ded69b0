import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { ChipGroup, type Option } from "@/components/chip-group";
import { LoadingIndicator } from "@/components/loading-indicator";
import { NoMatchState } from "@/components/no-match-state";
import { ReadProblemNotice } from "@/components/read-problem-notice";
import { ContentColumn } from "@/components/screen/content-column";
import { ScreenTitle } from "@/components/screen-title";
import { SearchField } from "@/components/search-field";
import { SegmentedControl } from "@/components/segmented-control";
import { useLayout } from "@/design-system/layout";
import { SESSION_MODES, type SessionMode } from "@/domain/session";
import { searchSessions } from "@/domain/session-search";
import { useTranslator } from "@/i18n/use-translator";
import { useHistory } from "@/store/stores-provider";

import { EmptyHistory } from "./empty-history";
import { ProgressPanels } from "./progress-panels";
import { SessionList } from "./session-list";

const SEGMENTS = ["sessions", "progress"] as const;

export function HistoryBrowser(): ReactElement {
  const { t } = useTranslator();
  const allSessions = useHistory((history) => history.sessions);
  const isLoading = useHistory((history) => history.isLoading);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("sessions");
  const [mode, setMode] = useState<SessionMode | "all">("all");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const { isTablet } = useLayout();
  const hasSessions = allSessions.length > 0;
  const isProgress = segment === "progress";

  const sessions = useMemo(
    () => (mode === "all" ? allSessions : allSessions.filter((session) => session.mode === mode)),
    [allSessions, mode],
  );
  const listedSessions = useMemo(
    () => (isProgress ? [] : searchSessions(sessions, deferredQuery)),
    [isProgress, sessions, deferredQuery],
  );

  function renderFooter(): ReactElement | undefined {
    // Totals and "no match" would be wrong while sessions are still missing.
    if (isLoading) return <LoadingIndicator label={t("history.loading")} />;
    if (sessions.length === 0)
      return (
        <EmptyHistory isProgress={isProgress} isFiltered={hasSessions} onClearFilter={() => setMode("all")} />
      );
    if (isProgress) return <ProgressPanels sessions={sessions} />;
    return listedSessions.length === 0 ? (
      <NoMatchState
        title={t("history.noMatchTitle")}
        body={t("history.noMatchBody")}
        onClear={() => setQuery("")}
      />
    ) : undefined;
  }

  const modeOptions: Option<SessionMode | "all">[] = [
    { value: "all", label: t("history.all") },
    ...SESSION_MODES.map((value) => ({ value, label: t(`modes.${value}`) })),
  ];
  const header = (
    <ContentColumn width="wide" className="gap-3 pt-5">
      <ScreenTitle title={t("tabs.history")} />
      <ReadProblemNotice />
      <View className={isTablet ? "flex-row items-center justify-between gap-4" : "gap-3"}>
        <View className={isTablet ? "min-w-[260px]" : ""}>
          <SegmentedControl
            label={t("tabs.history")}
            options={SEGMENTS.map((value) => ({ value, label: t(`history.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </View>
        {hasSessions && !isProgress && (
          <View className={isTablet ? "flex-1" : ""}>
            <SearchField label={t("history.search")} query={query} onChange={setQuery} />
          </View>
        )}
        {hasSessions && (
          <ChipGroup label={t("history.filter")} options={modeOptions} value={mode} onChange={setMode} />
        )}
      </View>
    </ContentColumn>
  );
  return <SessionList sessions={listedSessions} header={header} footer={renderFooter()} />;
}
