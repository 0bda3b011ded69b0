import type { ReactElement } from "react";
import { Modal as NativeModal, ScrollView, View } from "react-native";
import { Modal } from "react-native-paper";

import { useTranslator } from "@/i18n/use-translator";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";

interface ConfirmDialogProps {
  title: string;
  body: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
}

/**
 * Open while it is mounted. The native modal confines the screen reader; Paper's Modal stands in
 * for its Dialog, whose backdrop label cannot be translated.
 */
export function ConfirmDialog({
  title,
  body,
  actions,
  cancelLabel,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslator();
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Modal
        visible
        overlayAccessibilityLabel={t("common.closeDialog")}
        contentContainerStyle={{ alignSelf: "center", width: "90%", maxWidth: 420, maxHeight: "92%" }}
        onDismiss={onCancel}
      >
        <View className="shrink overflow-hidden rounded-[28px] border border-surfaceSelected bg-surfaceRaised">
          <ScrollView contentContainerClassName="gap-2 p-5">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText tone="secondary" className="mb-3">
              {body}
            </AppText>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={cancelLabel ?? t("common.cancel")} variant="outline" onPress={onCancel} />
          </ScrollView>
        </View>
      </Modal>
    </NativeModal>
  );
}
