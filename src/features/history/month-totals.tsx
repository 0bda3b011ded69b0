import { type ReactElement, useMemo, useState } from "react";

import { AppText } from "@/components/app-text";
import { ChipGroup } from "@/components/chip-group";
import { Panel } from "@/components/panel";
import { groupSessionsByMonth } from "@/domain/progress";
import type { CompletedSession } from "@/domain/session";
import { capitalizeFirstLetter, formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

import { TotalRow } from "./total-row";

/** Up to this many months are listed together; beyond it, one year at a time. */
const MAX_MONTH_ROW_COUNT = 12;

export function MonthTotals({ sessions }: { sessions: CompletedSession[] }): ReactElement {
  const { t, language } = useTranslator();
  const groups = useMemo(() => groupSessionsByMonth(sessions), [sessions]);
  const years = [...new Set(groups.map(({ month }) => month.slice(0, 4)))];
  const [chosenYear, setChosenYear] = useState<string>();
  const year = years.find((candidate) => candidate === chosenYear) ?? years[0] ?? "";
  const isSplitByYear = groups.length > MAX_MONTH_ROW_COUNT;
  const shownGroups = isSplitByYear ? groups.filter(({ month }) => month.startsWith(year)) : groups;
  const maxCount = Math.max(...groups.map((group) => group.sessions.length));
  return (
    <Panel className="gap-3 p-4">
      <AppText role="heading" variant="heading">
        {t("progress.months")}
      </AppText>
      {isSplitByYear && (
        <ChipGroup
          label={t("progress.year")}
          options={years.map((value) => ({ value, label: value }))}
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
