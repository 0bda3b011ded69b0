import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { useFirstWeekday } from "@/components/hooks/use-first-weekday";
import { useToday } from "@/components/hooks/use-today";
import { Panel } from "@/components/panel";
import { useLayout } from "@/design-system/layout";
import { colors, fontFamilies, hues } from "@/design-system/tokens";
import { countSessionsByWeek } from "@/domain/progress";
import type { CompletedSession } from "@/domain/session";
import { formatLocalDate } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

import { WeekLabels } from "./week-labels";

const CHART_HEIGHTS = { short: 170, regular: 170, tablet: 250 };
/** The panel's borders, plus the 11 points by which the library pads the plot more on the left than on the right. */
const CHART_INSET = 13;
const EMPTY_BAR_HEIGHT = 4;
const MIN_AXIS_MAXIMUM = 3;
const VALUE_LABEL_HEADROOM = 1.2;

const CHART_THEME = {
  background: colors.transparent,
  plotBackground: colors.transparent,
  axis: colors.transparent,
  text: colors.textSecondary,
  mutedText: colors.textSecondary,
  typography: { fontFamily: fontFamilies.semibold, axisLabelSize: 12 },
};

export function WeekChart({ sessions }: { sessions: CompletedSession[] }): ReactElement {
  const { t, language } = useTranslator();
  const { contentWidth, sizeClass } = useLayout();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const weeks = useMemo(
    () => countSessionsByWeek(sessions, today, firstWeekday),
    [sessions, today, firstWeekday],
  );
  const counts = weeks.map(({ sessionCount }) => sessionCount);
  const dates = weeks.map(({ weekStart }) => formatLocalDate(weekStart, "dayMonth", language));
  const textEquivalent = counts
    .map((count, index) =>
      t("progress.weekTotal", { date: dates[index] ?? "", sessions: t("common.sessionCount", { count }) }),
    )
    .join(". ");

  return (
    <Panel className="py-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4">
        <AppText role="heading" variant="heading">
          {t("progress.weeks")}
        </AppText>
        <AppText variant="small" tone="secondary">
          {t("common.sessionCount", { count: counts.reduce((sum, count) => sum + count) })}
        </AppText>
      </View>
      <View accessible role="img" aria-label={textEquivalent}>
        <View aria-hidden className="-mb-4 -mt-2">
          <BarChart
            data={weeks.map(({ weekStart, sessionCount }) => ({ weekStart, sessionCount }))}
            xKey="weekStart"
            yKey="sessionCount"
            width={contentWidth - CHART_INSET}
            height={CHART_HEIGHTS[sizeClass]}
            theme={CHART_THEME}
            yDomain={[0, Math.max(MIN_AXIS_MAXIMUM, ...counts) * VALUE_LABEL_HEADROOM]}
            showValuesOnTopOfBars
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            formatYLabel={(count) => (count === 0 ? "" : String(count))}
            renderBar={({ bar }) => {
              const height = Math.max(bar.height, EMPTY_BAR_HEIGHT);
              const { deep } = bar.dataIndex === weeks.length - 1 ? hues.gold : hues.lilac;
              const fill = bar.value === 0 ? colors.figure : deep;
              return (
                <Rect
                  x={bar.x}
                  y={bar.baselineY - height}
                  width={bar.width}
                  height={height}
                  rx={Math.min(7, height / 2)}
                  fill={fill}
                />
              );
            }}
          />
        </View>
        <WeekLabels dates={dates} />
      </View>
    </Panel>
  );
}
