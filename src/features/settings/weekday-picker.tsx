import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { useFirstWeekday } from "@/components/hooks/use-first-weekday";
import { Touchable } from "@/components/touchable";
import { getColumnWidth, useLayout } from "@/design-system/layout";
import { formatWeekday } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

/** Seven 48-point touch targets and the panel around them. */
const MIN_SINGLE_ROW_WIDTH = 346;
const INSET = 8;

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t, language } = useTranslator();
  const firstWeekday = useFirstWeekday();
  const { contentWidth, isLargeText } = useLayout();
  const regularColumnCount = contentWidth < MIN_SINGLE_ROW_WIDTH ? 4 : 7;
  const columnCount = isLargeText ? 3 : regularColumnCount;
  const canFitInset = columnCount < 7 || contentWidth >= MIN_SINGLE_ROW_WIDTH + 2 * INSET;
  const orderedWeekdays = Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
  return (
    <View
      role="group"
      collapsable={false}
      aria-label={t("reminders.weekdays")}
      className="flex-row flex-wrap justify-center pt-1"
      style={canFitInset && { paddingHorizontal: INSET }}
    >
      {orderedWeekdays.map((weekday) => {
        const isChecked = weekdays.includes(weekday);
        const toggledWeekdays = isChecked
          ? weekdays.filter((other) => other !== weekday)
          : [...weekdays, weekday].sort();
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, "long", language)}
            aria-checked={isChecked}
            style={{ width: getColumnWidth(columnCount) }}
            onPress={() => onChange(toggledWeekdays)}
          >
            <View
              className={`items-center justify-center rounded-pill ${canFitInset ? "m-1 min-h-10" : "mx-[5px] my-1 min-h-10"} ${isChecked ? "bg-primary" : "bg-surfaceRaised"}`}
            >
              <AppText variant="caption" tone={isChecked ? "onPrimary" : "secondary"}>
                {formatWeekday(weekday, "short", language)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
