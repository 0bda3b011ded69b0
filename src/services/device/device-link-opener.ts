import { Linking, Platform } from "react-native";

import type { LinkOpener } from "@/services/services";

export function createDeviceLinkOpener(): LinkOpener {
  return {
    async dial(phoneNumber) {
      // iOS may accept a tel: URL with "*" and then not dial it.
      if (Platform.OS === "ios" && phoneNumber.includes("*")) {
        throw new Error(`iOS cannot dial phoneNumber "${phoneNumber}" because it contains "*".`);
      }
      await Linking.openURL(`tel:${phoneNumber.replaceAll(" ", "")}`);
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
