import { type ReactElement, useCallback, useMemo, useState } from "react";

import { ScreenList } from "@/components/screen/screen-list";
import { SectionLabel } from "@/components/section-label";
import { SessionRow } from "@/components/session-row";
import { useToday } from "@/components/use-today";
import { useLayout } from "@/design-system/layout";
import { groupSessionsByMonth } from "@/domain/progress";
import type { CompletedSession } from "@/domain/session";
import { formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

/** The list keeps a layout for every item that it is given, so it gets them a page at a time. */
const PAGE_SIZE = 100;

/** A string is a month heading, as YYYY-MM. */
type ListItem = CompletedSession | string;

interface SessionListProps {
  sessions: CompletedSession[];
  header: ReactElement;
  footer?: ReactElement;
}

export function SessionList({ sessions, header, footer }: SessionListProps): ReactElement {
  const { language } = useTranslator();
  const today = useToday();
  const columnCount = useLayout().isTablet ? 2 : 1;
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const items = useMemo(
    () =>
      groupSessionsByMonth(sessions.slice(0, listedCount)).flatMap((group) => [
        group.month,
        ...group.sessions,
      ]),
    [sessions, listedCount],
  );
  const getSpan = useCallback(
    (item: ListItem) => (typeof item === "string" ? columnCount : 1),
    [columnCount],
  );
  const renderItem = useCallback(
    (item: ListItem) =>
      typeof item === "string" ? (
        <SectionLabel label={formatLocalDate(item, "monthYear", language)} />
      ) : (
        <SessionRow session={item} today={today} />
      ),
    [language, today],
  );
  return (
    <ScreenList<ListItem>
      items={items}
      columnCount={columnCount}
      getKey={getItemKey}
      getType={getItemType}
      getSpan={getSpan}
      renderItem={renderItem}
      header={header}
      footer={footer}
      onEndReached={listedCount < sessions.length ? () => setListedCount(listedCount + PAGE_SIZE) : undefined}
    />
  );
}

function getItemKey(item: ListItem): string {
  return typeof item === "string" ? item : item.id;
}

function getItemType(item: ListItem): string {
  return typeof item === "string" ? "month" : "session";
}
