import { router, useNavigation } from "expo-router";

import { useStores } from "@/store/stores-provider";

/** Returns a function that closes this screen. A second call, as from a double tap, leaves the screen below open. */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  const navigateHome = useNavigateHome();
  return () => {
    if (!navigation.isFocused()) return;
    // A screen opened by a deep link has nothing behind it.
    if (router.canGoBack()) router.back();
    else navigateHome();
  };
}

/** Until the disclaimer is acknowledged, Home's route is guarded and the disclaimer replaces it. */
export function useNavigateHome(): () => void {
  const { preferences } = useStores();
  return () => router.dismissTo(preferences.getState().value.disclaimerAcknowledged ? "/" : "/disclaimer");
}
