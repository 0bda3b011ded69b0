import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { useLayout } from "@/design-system/layout";
import { colors } from "@/design-system/tokens";
import { useTranslator } from "@/i18n/use-translator";

const TABS = [
  { routeName: "index", labelKey: "tabs.home", icon: "home" },
  { routeName: "cards", labelKey: "tabs.cards", icon: "albums" },
  { routeName: "history", labelKey: "tabs.history", icon: "time" },
  { routeName: "settings", labelKey: "tabs.settings", icon: "options" },
] as const;

/** iOS has no trait for "tab": VoiceOver announces buttons inside a tab bar as tabs. */
const ROLES =
  Platform.OS === "ios"
    ? ({ bar: "tabbar", tab: "button" } as const)
    : ({ bar: "tablist", tab: "tab" } as const);

const MIN_BOTTOM_MARGIN = 12;
/** The bar is this much wider than the content on each side. */
const HORIZONTAL_OUTSET = 10;

/** A pill that overlaps the content by half its height. With large text its labels take two rows. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslator();
  const { contentWidth, isLargeText, isTablet } = useLayout();
  return (
    <View
      accessibilityRole={ROLES.bar}
      collapsable={false}
      className="-mt-8 flex-row flex-wrap self-center rounded-[32px] border border-surfaceSelected bg-surfaceRaised p-1"
      style={{
        width: contentWidth + 2 * HORIZONTAL_OUTSET,
        marginBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN),
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role={ROLES.tab}
            label={t(labelKey)}
            aria-selected={isSelected}
            style={isLargeText ? { width: "50%" } : { flexGrow: 1, minWidth: "20%" }}
            onPress={() => navigation.navigate(routeName)}
          >
            <View
              className={`items-center justify-center px-1.5 ${isLargeText ? "min-h-12" : "min-h-[54px]"} ${isTablet ? "flex-row gap-2" : "gap-0.5"} ${isSelected ? "bg-primary/15" : "bg-transparent"}`}
            >
              {!isLargeText && (
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  size={22}
                  color={isSelected ? colors.text : colors.textMuted}
                />
              )}
              <AppText variant={isTablet ? "bodyStrong" : "caption"} tone={isSelected ? "default" : "muted"}>
                {t(labelKey)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
