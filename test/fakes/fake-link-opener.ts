import type { LinkOpener } from "@/services/services";

export interface FakeLinkOpener extends LinkOpener {
  dialedNumbers: string[];
  settingsOpenCount: number;
  shouldFailDial: boolean;
  shouldFailOpenSettings: boolean;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    async dial(phoneNumber) {
      if (linkOpener.shouldFailDial)
        throw new Error(`Simulated dial failure for phoneNumber "${phoneNumber}".`);
      linkOpener.dialedNumbers.push(phoneNumber);
    },
    async openAppSettings() {
      if (linkOpener.shouldFailOpenSettings) throw new Error("Simulated openAppSettings failure.");
      linkOpener.settingsOpenCount += 1;
    },

    dialedNumbers: [],
    settingsOpenCount: 0,
    shouldFailDial: false,
    shouldFailOpenSettings: false,
  };
  return linkOpener;
}
