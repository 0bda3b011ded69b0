import { router, useNavigation } from "expo-router";

/** Returns a function that closes this screen. A second call, as from a double tap, leaves the screen below open. */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // A screen opened by a deep link has nothing behind it.
    if (router.canGoBack()) router.back();
    else router.replace("/");
  };
}
