import { useCalendars } from "expo-localization";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Panel } from "@/components/panel";
import { SwitchRow } from "@/components/switch-row";
import { useLayout } from "@/design-system/layout";
import { formatTime } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

import { ReminderProblemNotice } from "./reminder-problem-notice";
import { SettingsRow } from "./settings-row";
import { TimeControl } from "./time-control";
import { WeekdayPicker } from "./weekday-picker";

export function RemindersPanel(): ReactElement {
  const { t } = useTranslator();
  const { reminders } = useStores();
  const { enabled, weekdays, time } = useStore(reminders, ({ value }) => value);
  const problem = useStore(reminders.problem);
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const { hasSidePane } = useLayout();
  const [isEditingTime, setIsEditingTime] = useState(hasSidePane);
  return (
    <Panel className="gap-0.5 p-1">
      <SwitchRow
        label={t("reminders.title")}
        icon="notifications-outline"
        isOn={enabled}
        onChange={(isOn) => void reminders.update({ enabled: isOn })}
      />
      {problem !== null && (
        <View className="px-3 pb-1">
          <ReminderProblemNotice problem={problem} />
        </View>
      )}
      <WeekdayPicker
        weekdays={weekdays}
        onChange={(chosenWeekdays) => void reminders.update({ weekdays: chosenWeekdays })}
      />
      <SettingsRow
        label={t("reminders.time")}
        value={formatTime(time, uses24HourClock)}
        icon="time-outline"
        isExpanded={isEditingTime}
        onPress={() => setIsEditingTime(!isEditingTime)}
      />
      {isEditingTime && (
        <TimeControl
          time={time}
          uses24HourClock={uses24HourClock}
          onChange={(chosenTime) => void reminders.update({ time: chosenTime })}
        />
      )}
    </Panel>
  );
}
