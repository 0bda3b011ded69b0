import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import type { Artwork } from "@/components/card/card-artwork";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { InfoRow } from "@/components/info-row";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { FormBody } from "@/components/screen/form-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { SplitFooter } from "@/components/screen/split-layout";
import { ScreenTitle } from "@/components/screen-title";
import { TextField } from "@/components/text-field";
import { useTranslator } from "@/i18n/use-translator";
import { deleteAllData } from "@/store/storage-actions";
import { useStores } from "@/store/stores-provider";

const ARTWORK: Artwork = { hue: "rose", deck: "feeling", order: 1, glyph: TrashIcon };

/** A successful deletion resets the disclaimer, and the root layout's guard then leaves this route. */
export default function DeleteDataScreen(): ReactElement {
  const { t } = useTranslator();
  const stores = useStores();
  const [typedWord, setTypedWord] = useState("");
  const deletion = useAsyncAction(() => deleteAllData(stores));
  const expectedWord = t("deleteAll.word");
  return (
    <ScreenFrame hue="rose">
      <FormBody artwork={ARTWORK} header={<ScreenHeader />}>
        <ScreenTitle title={t("deleteAll.title")} body={t("deleteAll.body")} />
        <TextField
          label={t("deleteAll.label", { word: expectedWord })}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedWord}
          onChangeText={setTypedWord}
        />
        <Panel className="p-4">
          <InfoRow icon="share-outline" title={t("deleteAll.copyTitle")} body={t("deleteAll.copyBody")} />
        </Panel>
      </FormBody>
      <SplitFooter>
        {deletion.hasFailed && <Notice message={t("deleteAll.failed")} />}
        <Button
          label={t("deleteAll.action")}
          variant="danger"
          icon="trash-outline"
          isDisabled={typedWord.trim().toUpperCase() !== expectedWord}
          isBusy={deletion.isRunning}
          onPress={deletion.run}
        />
      </SplitFooter>
    </ScreenFrame>
  );
}
