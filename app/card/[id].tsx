import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/screen/not-found-screen";
import { findCard } from "@/content/cards";
import { CardDetail } from "@/features/cards/card-detail";

export default function CardScreen(): ReactElement {
  const card = findCard(useLocalSearchParams<{ id: string }>().id);
  return card?.group ? <CardDetail card={card} group={card.group} /> : <NotFoundScreen />;
}
