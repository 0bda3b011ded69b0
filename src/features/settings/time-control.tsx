import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { ChipGroup } from "@/components/chip-group";
import { announceMessage } from "@/components/hooks/accessibility";
import { IconButton } from "@/components/icon-button";
import { SegmentedControl } from "@/components/segmented-control";
import { addMinutes, parseTime } from "@/domain/time-of-day";
import { formatTime } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

const MINUTES_PER_STEP = { hour: 60, minute: 5 } as const;
const MINUTES_PER_PERIOD = 12 * 60;
const PRESET_TIMES = ["08:00", "13:00", "18:00", "21:00"];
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
  const { hour, minute } = parseTime(time);
  const hourText = uses24HourClock ? String(hour).padStart(2, "0") : String(hour % 12 || 12);
  const minuteText = String(minute).padStart(2, "0");
  const period = hour < 12 ? "AM" : "PM";

  function shiftTime(minuteCount: number): void {
    const shiftedTime = addMinutes(time, minuteCount);
    onChange(shiftedTime);
    announceMessage(formatTime(shiftedTime, uses24HourClock));
  }

  function renderStepper(unit: keyof typeof MINUTES_PER_STEP, text: string): ReactElement {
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
    <View className="items-center gap-2 px-2 pb-2">
      <View className="flex-row flex-wrap items-center justify-center gap-3">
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
      <ChipGroup
        label={t("reminders.presets")}
        options={PRESET_TIMES.map((value) => ({ value, label: formatTime(value, uses24HourClock) }))}
        value={time}
        onChange={onChange}
        isCentered
      />
    </View>
  );
}
