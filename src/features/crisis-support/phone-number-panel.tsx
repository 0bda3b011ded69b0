import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

/** The longest number stays on one line of a 320-point screen, so that no part of it looks complete. */
const MAX_NUMBER_FONT_SCALE = 1.25;
const NO_BREAK_SPACE = "\u00A0";

interface PhoneNumberPanelProps {
  name: string;
  hint?: string;
  phoneNumber: string;
  isEmergency?: boolean;
}

export function PhoneNumberPanel({
  name,
  hint,
  phoneNumber,
  isEmergency,
}: PhoneNumberPanelProps): ReactElement {
  const { t } = useTranslator();
  const { linkOpener } = useStores().services;
  const dialing = useAsyncAction(() => linkOpener.dial(phoneNumber));
  return (
    <Panel className="gap-2 p-4">
      <AppText role="heading" variant="bodyStrong">
        {name}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" tone="secondary">
          {hint}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {/* The number takes the spare width; a button that wraps onto its own line fills that line. */}
        <AppText
          selectable
          variant="title"
          className="grow-[100]"
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        >
          {phoneNumber}
        </AppText>
        <View className="grow">
          <Button
            label={t("help.call")}
            accessibleName={t("help.callNumber", { name, number: phoneNumber })}
            icon="call"
            variant={isEmergency ? "danger" : "primary"}
            onPress={dialing.run}
          />
        </View>
      </View>
      {dialing.hasFailed && (
        <Notice message={t("help.dialFailed", { number: phoneNumber.replaceAll(" ", NO_BREAK_SPACE) })} />
      )}
    </Panel>
  );
}
