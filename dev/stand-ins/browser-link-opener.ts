import type { LinkOpener } from "@/services/services";

/** Behaves like a tablet without telephony. */
export function createBrowserLinkOpener(): LinkOpener {
  return {
    async dial(phoneNumber) {
      throw new Error(`The browser preview cannot dial phoneNumber "${phoneNumber}".`);
    },
    openAppSettings: async () => console.info("A device would open the app's system settings."),
  };
}
