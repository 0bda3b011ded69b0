import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { useStore } from "zustand";

import { paperTheme } from "@/design-system/paper-theme";
import { LanguageContext } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const { preferences } = useStores();
  const language = useStore(preferences, preferences.getLanguage);
  useEffect(() => hideSplashScreen(), []);
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <ThemeProvider theme={paperTheme}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
