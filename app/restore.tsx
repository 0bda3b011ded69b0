import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import type { ReactElement } from "react";

import { Button } from "@/components/button";
import type { Artwork } from "@/components/card/card-artwork";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { useNavigateBack } from "@/components/hooks/use-navigate-back";
import { FormBody } from "@/components/screen/form-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { SplitFooter } from "@/components/screen/split-layout";
import { ScreenTitle } from "@/components/screen-title";
import { RestoreStatus } from "@/features/settings/restore-status";
import { useRestore } from "@/features/settings/use-restore";
import { useTranslator } from "@/i18n/use-translator";
import { isRestorePlanEmpty } from "@/store/restore-actions";

const ARTWORK: Artwork = { hue: "mint", deck: "resource", order: 0, glyph: TrayArrowDownIcon };

export default function RestoreScreen(): ReactElement {
  const { t } = useTranslator();
  const navigateBack = useNavigateBack();
  const { state, chooseFile, applyPlan } = useRestore();
  const choosingFile = useAsyncAction(chooseFile);
  const isBusy = choosingFile.isRunning || state.stage === "restoring";
  const plan = state.stage === "preview" && !isRestorePlanEmpty(state.plan) ? state.plan : undefined;
  return (
    <ScreenFrame hue="mint">
      <FormBody artwork={ARTWORK} header={<ScreenHeader />}>
        <ScreenTitle
          title={t("restore.title")}
          body={state.stage === "idle" ? t("restore.body") : undefined}
        />
        <RestoreStatus state={state} />
      </FormBody>
      <SplitFooter>
        {plan && <Button label={t("restore.action")} onPress={() => void applyPlan(plan)} />}
        {state.stage === "done" ? (
          <Button label={t("common.done")} onPress={navigateBack} />
        ) : (
          <Button
            label={t(
              state.stage === "preview" || state.stage === "rejected"
                ? "restore.chooseAnother"
                : "restore.choose",
            )}
            variant={plan ? "outline" : "primary"}
            icon="document-outline"
            isDisabled={isBusy}
            onPress={choosingFile.run}
          />
        )}
      </SplitFooter>
    </ScreenFrame>
  );
}
