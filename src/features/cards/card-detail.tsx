import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { getArtwork } from "@/components/card/card-appearance";
import { CardArtwork } from "@/components/card/card-artwork";
import { usePinAction } from "@/components/card/use-pin-action";
import { usePins } from "@/components/card/use-pins";
import { Panel } from "@/components/panel";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { SectionLabel } from "@/components/section-label";
import type { Card, CardGroup } from "@/content/card";
import { useLayout } from "@/design-system/layout";
import { hues } from "@/design-system/tokens";
import { useTranslator } from "@/i18n/use-translator";

const ARTWORK_HEIGHTS = { short: 140, regular: 270, tablet: 320 };

export function CardDetail({ card, group }: { card: Card; group: CardGroup }): ReactElement {
  const { t, language } = useTranslator();
  const { sizeClass, isCompact, isTablet } = useLayout();
  const { pinnedCardIds, setPinned } = usePins();
  const isPinned = pinnedCardIds.has(card.id);
  const pinAction = usePinAction(card, isPinned, setPinned);
  const headingVariant = isCompact ? "title" : "display";
  const labelVariant = card.deck === "phrase" ? "phrase" : headingVariant;
  return (
    <ScreenFrame hue={group.hue}>
      <ScreenBody header={<ScreenHeader />} isCentered>
        <Panel className={`w-full self-center p-2 ${isTablet ? "" : "max-w-[400px]"}`}>
          <CardArtwork {...getArtwork(card.id)} height={ARTWORK_HEIGHTS[sizeClass]} />
          <View className="gap-2 px-2 py-5">
            <AppText variant="overline" className="text-center" style={{ color: hues[group.hue].deep }}>
              {t(`decks.${card.deck}`)} · {group.name[language]}
            </AppText>
            <AppText role="heading" variant={labelVariant} className="text-center">
              {card.label[language]}
            </AppText>
            <AppText tone="secondary" className="text-center">
              {card.description[language]}
            </AppText>
          </View>
        </Panel>
        <View className="max-w-[400px] items-center gap-2 self-center">
          <SectionLabel label={t("cards.askYourself")} />
          <AppText variant="phrase" className="text-center">
            {group.question[language]}
          </AppText>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={pinAction.label}
          icon={isPinned ? "bookmark" : "bookmark-outline"}
          variant={isPinned ? "outline" : "primary"}
          onPress={pinAction.run}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
