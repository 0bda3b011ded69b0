import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { colors } from "@/design-system/tokens";
import { TabBar } from "@/features/shell/tab-bar";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
