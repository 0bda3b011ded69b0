import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { announceMessage } from "@/components/hooks/accessibility";
import { IconButton } from "@/components/icon-button";
import { SegmentedControl } from "@/components/segmented-control";
import { addMinutes, getHour } from "@/domain/time-of-day";
import { formatTime } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

const MINUTES_PER_STEP = { hour: 60, minute: 5 } as const;
const MINUTES_PER_PERIOD = 12 * 60;
const PERIOD_OPTIONS = [
  { value: "AM", label: "AM" },
  { value: "PM", label: "PM" },
];

interface TimeControlProps {
  /** "HH:mm". */
  time: string;
  uses24HourClock: boolean;
  onChange: (time: string) => void;
}

export function TimeControl({ time, uses24HourClock, onChange }: TimeControlProps): ReactElement {
  const { t } = useTranslator();
  const [hourText, minuteText] = formatTime(time, uses24HourClock).split(/[: ]/);
  const period = getHour(time) < 12 ? "AM" : "PM";

  function shiftTime(minuteCount: number): void {
    const shiftedTime = addMinutes(time, minuteCount);
    onChange(shiftedTime);
    announceMessage(formatTime(shiftedTime, uses24HourClock));
  }

  function renderStepper(unit: keyof typeof MINUTES_PER_STEP, text: string | undefined): ReactElement {
    const minuteCount = MINUTES_PER_STEP[unit];
    return (
      <View className="min-w-16 items-center gap-1">
        <IconButton
          label={t(unit === "hour" ? "reminders.laterHour" : "reminders.laterMinute")}
          icon="chevron-up"
          onPress={() => shiftTime(minuteCount)}
        />
        <AppText variant="display">{text}</AppText>
        <IconButton
          label={t(unit === "hour" ? "reminders.earlierHour" : "reminders.earlierMinute")}
          icon="chevron-down"
          onPress={() => shiftTime(-minuteCount)}
        />
      </View>
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-3 pb-3">
      <View className="flex-row items-center">
        {renderStepper("hour", hourText)}
        <AppText aria-hidden variant="display" tone="muted">
          :
        </AppText>
        {renderStepper("minute", minuteText)}
      </View>
      {!uses24HourClock && (
        <View className="w-36">
          <SegmentedControl
            label={t("reminders.period")}
            options={PERIOD_OPTIONS}
            value={period}
            onChange={(chosenPeriod) => shiftTime(chosenPeriod === period ? 0 : MINUTES_PER_PERIOD)}
          />
        </View>
      )}
    </View>
  );
}
