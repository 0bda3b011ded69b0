import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium";
import ioniconsFont from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";

import { fontFamilies } from "./tokens";

export const FONT_FILES = {
  [fontFamilies.serif]: Fraunces_500Medium,
  [fontFamilies.serifItalic]: Fraunces_400Regular_Italic,
  [fontFamilies.regular]: Figtree_400Regular,
  [fontFamilies.semibold]: Figtree_600SemiBold,
  [fontFamilies.bold]: Figtree_700Bold,
  // Otherwise the first icon would load it, after the first screen has been laid out.
  Ionicons: ioniconsFont,
};
