import { createContext, type ReactElement, type Ref, use } from "react";
import { Text, type TextProps } from "react-native";

const VARIANT_CLASSES = {
  display: "font-serif text-[32px] leading-[38px] tracking-[-0.4px]",
  title: "font-serif text-[26px] leading-[32px] tracking-[-0.3px]",
  heading: "font-serif text-[20px] leading-[26px]",
  cardLabel: "font-serif text-[18px] leading-[23px]",
  compactCardLabel: "font-serif text-[16px] leading-[21px]",
  phrase: "font-serifItalic text-[21px] leading-[28px]",
  compactPhrase: "font-serifItalic text-[16px] leading-[22px]",
  body: "font-regular text-[16px] leading-[23px]",
  bodyStrong: "font-semibold text-[16px] leading-[22px]",
  button: "font-bold text-[16px] leading-[22px]",
  small: "font-regular text-[14px] leading-[20px]",
  smallStrong: "font-semibold text-[14px] leading-[19px]",
  caption: "font-semibold text-[12px] leading-[16px]",
  overline: "font-bold text-[12px] uppercase leading-[16px] tracking-[1.2px]",
} as const;

const TONE_CLASSES = {
  default: "text-text",
  secondary: "text-textSecondary",
  muted: "text-textMuted",
  primary: "text-primary",
  onPrimary: "text-onPrimary",
  danger: "text-danger",
} as const;

type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextTone = keyof typeof TONE_CLASSES;

/** Large styles scale less than body text, so that their longest word still fits a 320-point screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
  phrase: 1.4,
};
const DEFAULT_MAX_FONT_SCALE = 2;

/** `false` inside the shared image, which looks the same at every system font size. */
export const FontScalingContext = createContext(true);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  ref?: Ref<Text>;
}

export function AppText({
  variant = "body",
  tone = "default",
  className = "",
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
