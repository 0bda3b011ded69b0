import type { ReactElement } from "react";

import { useLayout } from "@/design-system/layout";
import { colors } from "@/design-system/tokens";

import { Icon, type IconName } from "./icon";

interface RowIconProps {
  name: IconName;
  color?: string;
}

/** The leading icon of a row. With large text it is omitted, because the words need its width. */
export function RowIcon({ name, color = colors.primary }: RowIconProps): ReactElement | null {
  return useLayout().isLargeText ? null : <Icon name={name} size={22} color={color} />;
}
