import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { Notice } from "@/components/notice";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { ScreenTitle } from "@/components/screen-title";
import { TextField } from "@/components/text-field";
import { useTranslator } from "@/i18n/use-translator";
import { deleteAllData } from "@/store/storage-actions";
import { useStores } from "@/store/stores-provider";

/** A successful deletion resets the disclaimer, and the root layout's guard then leaves this route. */
export default function DeleteDataScreen(): ReactElement {
  const { t } = useTranslator();
  const stores = useStores();
  const [typedWord, setTypedWord] = useState("");
  const deletion = useAsyncAction(() => deleteAllData(stores));
  const expectedWord = t("deleteAll.word");
  return (
    <ScreenFrame hue="rose">
      <ScreenBody header={<ScreenHeader />}>
        <ScreenTitle title={t("deleteAll.title")} body={t("deleteAll.body")} />
        <TextField
          label={t("deleteAll.label", { word: expectedWord })}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedWord}
          onChangeText={setTypedWord}
        />
      </ScreenBody>
      <ScreenFooter>
        {deletion.hasFailed && <Notice message={t("deleteAll.failed")} />}
        <Button
          label={t("deleteAll.action")}
          variant="danger"
          icon="trash-outline"
          isDisabled={typedWord.trim().toUpperCase() !== expectedWord}
          isBusy={deletion.isRunning}
          onPress={deletion.run}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
