import { calculateLayout } from "@/design-system/layout";
import { colors, hues } from "@/design-system/tokens";

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe("contrast", () => {
  const hueColors = Object.values(hues).flatMap(({ light, deep }) => [light, deep]);
  const textColors = [colors.text, colors.textSecondary, colors.textMuted, colors.primary, colors.danger];

  test("the formula gives WCAG's reference values", () => {
    expect(calculateContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
    expect(calculateContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
  });

  test.each(["background", "surface", "surfaceRaised", "surfaceSelected"] as const)(
    "every text colour and hue has 4.5:1 on %s",
    (name) => {
      expect(
        [...textColors, ...hueColors].filter((color) => calculateContrast(color, colors[name]) < 4.5),
      ).toEqual([]);
    },
  );

  test("onPrimary has 4.5:1 on primary, danger and both ends of every hue", () => {
    const backgrounds = [colors.primary, colors.danger, ...hueColors];
    expect(backgrounds.filter((color) => calculateContrast(colors.onPrimary, color) < 4.5)).toEqual([]);
  });

  test.each(["background", "surface"] as const)("a control's border has 3:1 on %s", (name) => {
    expect(calculateContrast(colors.controlBorder, colors[name])).toBeGreaterThanOrEqual(3);
  });
});

describe("calculateLayout", () => {
  test.each([
    ["a small phone", 320, 568, 1, { cardColumnCount: 2, hasCompactCardLabels: true, isLargeText: false }],
    [
      "a small phone at font scale 2",
      320,
      568,
      2,
      { cardColumnCount: 1, isLargeText: true, hasScrollingHeader: true },
    ],
    ["a phone", 390, 844, 1, { cardColumnCount: 2, phraseColumnCount: 1, hasScrollingHeader: false }],
    ["a phone in landscape", 844, 390, 1, { hasScrollingHeader: true, isWide: false }],
    ["a tablet in portrait", 820, 1180, 1, { cardColumnCount: 4, isTablet: true, isWide: false }],
    ["a tablet in landscape", 1180, 820, 1, { cardColumnCount: 5, phraseColumnCount: 3, isWide: true }],
    ["a tablet at font scale 2", 1180, 820, 2, { cardColumnCount: 3, isTablet: false, isWide: false }],
  ])("on %s", (_, width, height, fontScale, expectedLayout) => {
    expect(calculateLayout(width, height, fontScale)).toMatchObject(expectedLayout);
  });

  test("small text keeps the layout of font scale 1", () => {
    expect(calculateLayout(820, 1180, 0.8)).toEqual(calculateLayout(820, 1180, 1));
  });
});
