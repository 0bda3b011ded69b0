import { addDays, getDayNumber, getMonth, getWeekStart } from "./local-date";
import type { CompletedSession } from "./session";
import { type CardStep, isSkipCardId } from "./steps";

const CHART_WEEK_COUNT = 12;
const RANKING_LENGTH = 5;

export interface WeekTotal {
  weekStart: string;
  sessionCount: number;
}

export interface MonthGroup {
  /** YYYY-MM. */
  month: string;
  sessions: CompletedSession[];
}

export interface CardTotal {
  cardId: string;
  selectionCount: number;
}

/** Returns the last 12 weeks, oldest first, empty ones included. `firstWeekday` is ISO (1 = Monday). */
export function countSessionsByWeek(
  sessions: CompletedSession[],
  today: string,
  firstWeekday: number,
): WeekTotal[] {
  const chartStart = addDays(getWeekStart(today, firstWeekday), -7 * (CHART_WEEK_COUNT - 1));
  const totals = Array.from({ length: CHART_WEEK_COUNT }, (_, weekIndex) => ({
    weekStart: addDays(chartStart, 7 * weekIndex),
    sessionCount: 0,
  }));
  const startNumber = getDayNumber(chartStart);
  const todayNumber = getDayNumber(today);
  for (const { completedLocalDate } of sessions) {
    if (completedLocalDate < chartStart) continue;
    const dayNumber = getDayNumber(completedLocalDate);
    // A session dated tomorrow, after travelling west, counts in the current week.
    const countedDayNumber = dayNumber === todayNumber + 1 ? todayNumber : dayNumber;
    const total = totals[Math.floor((countedDayNumber - startNumber) / 7)];
    if (total) total.sessionCount += 1;
  }
  return totals;
}

/** Returns the months that have a session, newest first. Each month keeps the order of `sessions`. */
export function groupSessionsByMonth(sessions: CompletedSession[]): MonthGroup[] {
  const groups = new Map<string, MonthGroup>();
  for (const session of sessions) {
    const month = getMonth(session.completedLocalDate);
    const group = groups.get(month);
    if (group) group.sessions.push(session);
    else groups.set(month, { month, sessions: [session] });
  }
  return [...groups.values()].sort((first, second) => (first.month < second.month ? 1 : -1));
}

/** Returns the five most chosen cards of `step`. Ties sort by card id, which no language changes. */
export function rankCards(sessions: CompletedSession[], step: CardStep): CardTotal[] {
  const counts = new Map<string, number>();
  for (const session of sessions) {
    for (const { step: selectionStep, cardId } of session.selections) {
      if (selectionStep === step && cardId !== undefined) counts.set(cardId, (counts.get(cardId) ?? 0) + 1);
    }
  }
  return [...counts]
    .filter(([cardId]) => !isSkipCardId(cardId))
    .map(([cardId, selectionCount]) => ({ cardId, selectionCount }))
    .sort(
      (first, second) =>
        second.selectionCount - first.selectionCount || (first.cardId < second.cardId ? -1 : 1),
    )
    .slice(0, RANKING_LENGTH);
}
