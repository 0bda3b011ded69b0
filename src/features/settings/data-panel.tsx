import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useAsyncAction } from "@/components/hooks/use-async-action";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { useTranslator } from "@/i18n/use-translator";
import { type ExportOmissions, shareExport } from "@/store/export-actions";
import { useStores } from "@/store/stores-provider";

import { SettingsRow } from "./settings-row";

export function DataPanel(): ReactElement {
  const { t } = useTranslator();
  const stores = useStores();
  const [omissions, setOmissions] = useState<ExportOmissions>();
  const exporting = useAsyncAction(async () => {
    setOmissions(undefined);
    setOmissions(await shareExport(stores));
  });
  const { unreadableSessionCount = 0, hasUnreadableDraftOrPins } = omissions ?? {};
  const problemMessage = [
    exporting.hasFailed && t("export.failed"),
    unreadableSessionCount > 0 && t("export.missingSessions", { count: unreadableSessionCount }),
    hasUnreadableDraftOrPins && t("export.missingOther"),
    (unreadableSessionCount > 0 || hasUnreadableDraftOrPins) && t("export.missingAdvice"),
  ]
    .filter(Boolean)
    .join(" ");
  return (
    <Panel className="gap-0.5 p-1">
      <SettingsRow
        label={t("export.title")}
        hint={t("export.body")}
        icon="share-outline"
        isBusy={exporting.isRunning}
        onPress={exporting.run}
      />
      {problemMessage !== "" && (
        <View className="px-3">
          <Notice message={problemMessage} />
        </View>
      )}
      <SettingsRow
        label={t("restore.title")}
        hint={t("restore.hint")}
        icon="download-outline"
        onPress={() => router.navigate("/restore")}
      />
      <SettingsRow
        label={t("deleteAll.title")}
        icon="trash-outline"
        isDestructive
        onPress={() => router.navigate("/delete-data")}
      />
    </Panel>
  );
}
