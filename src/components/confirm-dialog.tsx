import { type ReactElement, useEffect } from "react";
import { Keyboard, Modal as NativeModal, ScrollView, useWindowDimensions, View } from "react-native";
import { Modal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslator } from "@/i18n/use-translator";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";

const MAX_WIDTH = 420;
const MARGIN = 16;
const RADIUS = 28;

interface ConfirmDialogProps {
  title: string;
  body: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
}

/**
 * Open while it is mounted. The native modal confines the screen reader; Paper's Modal replaces
 * its Dialog, whose backdrop label cannot be translated.
 */
export function ConfirmDialog({
  title,
  body,
  actions,
  cancelLabel,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslator();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // The dialog does not avoid the keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  // In points, because Paper splits this style over two views on iOS, where percentages would refer to each other.
  const size = {
    width: Math.min(MAX_WIDTH, width - 2 * MARGIN),
    maxHeight: height - top - bottom - 2 * MARGIN,
  };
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
        contentContainerStyle={{ alignSelf: "center", borderRadius: RADIUS, ...size }}
        onDismiss={onCancel}
      >
        <View
          className="shrink overflow-hidden border border-surfaceSelected bg-surfaceRaised"
          style={{ borderRadius: RADIUS }}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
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
