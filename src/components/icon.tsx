import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactElement } from "react";

import { colors } from "@/design-system/tokens";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} aria-hidden />;
}
