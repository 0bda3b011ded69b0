import { PersonSimpleTaiChiIcon } from "phosphor-react-native/src/icons/PersonSimpleTaiChi";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { type Artwork, CardArtwork } from "@/components/card/card-artwork";
import { Icon } from "@/components/icon";
import { Panel } from "@/components/panel";
import { ReadProblemNotice } from "@/components/read-problem-notice";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { ScreenTitle } from "@/components/screen-title";
import { Touchable } from "@/components/touchable";
import { useLayout } from "@/design-system/layout";
import { colors, cornerRadii } from "@/design-system/tokens";
import { SESSION_MODES, type SessionMode } from "@/domain/session";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

import type { SessionNavigation } from "./use-session-navigation";

const ARTWORK_HEIGHTS = { short: 92, regular: 150, tablet: 340 };

const MODE_ARTWORKS: Record<SessionMode, Artwork> = {
  individual: { hue: "lilac", glyph: PersonSimpleTaiChiIcon, deck: "sensation", order: 0 },
  collective: { hue: "coral", glyph: UsersThreeIcon, deck: "need", order: 2 },
};

export function ModeChoice({ navigation }: { navigation: SessionNavigation }): ReactElement {
  const { t } = useTranslator();
  const { draft } = useStores();
  const { isTablet, sizeClass } = useLayout();
  return (
    <ScreenFrame>
      <ScreenBody
        header={
          <ScreenHeader onBack={navigation.goBack}>
            <HelpLink />
          </ScreenHeader>
        }
        width={isTablet ? "wide" : "narrow"}
        isCentered={isTablet}
      >
        <ReadProblemNotice />
        <ScreenTitle title={t("modeChoice.title")} isCentered={isTablet} />
        <View className={isTablet ? "w-full max-w-[900px] flex-row gap-6 self-center pt-4" : "gap-4"}>
          {SESSION_MODES.map((mode) => (
            <Touchable
              key={mode}
              label={`${t(`modes.${mode}`)}. ${t(`modeChoice.descriptions.${mode}`)}`}
              radius={cornerRadii.panel}
              style={isTablet && { flex: 1 }}
              onPress={() => navigation.runUnlessDoubleTap(() => draft.start(mode))}
            >
              <Panel className="grow p-2">
                <CardArtwork {...MODE_ARTWORKS[mode]} height={ARTWORK_HEIGHTS[sizeClass]} />
                <View className="gap-0.5 p-3">
                  <View className="flex-row items-center gap-3">
                    <AppText variant="heading" className="flex-1">
                      {t(`modes.${mode}`)}
                    </AppText>
                    <Icon name="arrow-forward" size={22} color={colors.primary} />
                  </View>
                  <AppText variant="small" tone="secondary">
                    {t(`modeChoice.descriptions.${mode}`)}
                  </AppText>
                </View>
              </Panel>
            </Touchable>
          ))}
        </View>
      </ScreenBody>
    </ScreenFrame>
  );
}
