import type { ReactElement } from "react";

import { useAsyncAction } from "@/components/hooks/use-async-action";
import { Notice } from "@/components/notice";
import { TextButton } from "@/components/text-button";
import { useTranslator } from "@/i18n/use-translator";
import type { ReminderProblem } from "@/store/reminders-store";
import { retryAllReads } from "@/store/storage-actions";
import { useStores } from "@/store/stores-provider";

export function ReminderProblemNotice({ problem }: { problem: ReminderProblem }): ReactElement {
  const { t } = useTranslator();
  const stores = useStores();
  const openingSettings = useAsyncAction(() => stores.services.linkOpener.openAppSettings());
  const message = t(`reminders.problems.${problem}`);
  switch (problem) {
    case "permissionDenied":
      return (
        <Notice message={openingSettings.hasFailed ? t("reminders.openSettingsFailed") : message}>
          <TextButton label={t("reminders.openSettings")} onPress={openingSettings.run} />
        </Notice>
      );
    case "readFailed":
      return (
        <Notice message={message}>
          <TextButton label={t("common.retry")} onPress={() => void retryAllReads(stores)} />
        </Notice>
      );
    case "scheduleFailed":
      return (
        <Notice message={message}>
          <TextButton
            label={t("common.retry")}
            onPress={() => void stores.reminders.update({ enabled: true })}
          />
        </Notice>
      );
    default:
      return <Notice message={message} />;
  }
}
