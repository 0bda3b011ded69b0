import { type ReactElement, useMemo, useState } from "react";

import { AppText } from "@/components/app-text";
import { ChipGroup } from "@/components/chip-group";
import { Panel } from "@/components/panel";
import { groupSessionsByMonth } from "@/domain/progress";
import type { CompletedSession } from "@/domain/session";
import { capitalizeFirstLetter, formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

import { TotalRow } from "./total-row";

/** The latest months are listed first; earlier ones are reached by year. */
const LATEST_MONTH_COUNT = 12;
const LATEST = "latest";

export function MonthTotals({ sessions }: { sessions: CompletedSession[] }): ReactElement {
  const { t, language } = useTranslator();
  const groups = useMemo(() => groupSessionsByMonth(sessions), [sessions]);
  const years = [...new Set(groups.map(({ month }) => month.slice(0, 4)))];
  const [chosenYear, setChosenYear] = useState(LATEST);
  const hasYearFilter = groups.length > LATEST_MONTH_COUNT;
  // The mode filter can remove the chosen year.
  const year = hasYearFilter && years.includes(chosenYear) ? chosenYear : LATEST;
  const shownGroups =
    year === LATEST
      ? groups.slice(0, LATEST_MONTH_COUNT)
      : groups.filter(({ month }) => month.startsWith(year));
  const maxCount = Math.max(...groups.map((group) => group.sessions.length));
  return (
    <Panel className="gap-3 p-4">
      <AppText role="heading" variant="heading">
        {t("progress.months")}
      </AppText>
      {hasYearFilter && (
        <ChipGroup
          label={t("progress.year")}
          options={[
            { value: LATEST, label: t("progress.latestMonths") },
            ...years.map((value) => ({ value, label: value })),
          ]}
          value={year}
          onChange={setChosenYear}
        />
      )}
      {shownGroups.map((group) => (
        <TotalRow
          key={group.month}
          label={capitalizeFirstLetter(formatLocalDate(group.month, "monthYear", language))}
          count={group.sessions.length}
          maxCount={maxCount}
          spokenCount={t("common.sessionCount", { count: group.sessions.length })}
        />
      ))}
    </Panel>
  );
}
