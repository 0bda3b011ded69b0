import { type ReactElement, useCallback, useMemo } from "react";

import { useToday } from "@/components/hooks/use-today";
import { ScreenList } from "@/components/screen/screen-list";
import { SectionLabel } from "@/components/section-label";
import { SessionRow } from "@/components/session-row";
import { useLayout } from "@/design-system/layout";
import { groupSessionsByMonth } from "@/domain/progress";
import type { CompletedSession } from "@/domain/session";
import { formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

const MIN_ROW_HEIGHT = 76;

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

  const items = useMemo(
    () => groupSessionsByMonth(sessions).flatMap((group) => [group.month, ...group.sessions]),
    [sessions],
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
      minRowHeight={MIN_ROW_HEIGHT}
      getSpan={getSpan}
      renderItem={renderItem}
      header={header}
      footer={footer}
    />
  );
}
