import "../global.css";

import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { FONT_FILES } from "@/design-system/fonts";
import type { Services } from "@/services/services";
import { StoresProvider } from "@/store/stores-provider";

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routeContext = require.context("../app");

  function App(): ReactElement {
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    return (
      <StoresProvider services={services}>
        {(areFontsLoaded || fontError !== null) && <ExpoRoot context={routeContext} />}
      </StoresProvider>
    );
  }
  registerRootComponent(App);
}
