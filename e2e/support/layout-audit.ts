import type { Page } from "@playwright/test";

import { SAMPLE_TEXTS } from "../../dev/samples/sample-texts";

/** The longest user texts of the samples repeat these sentences. */
const USER_TEXTS = Object.values(SAMPLE_TEXTS).map(({ description }) => description);

/**
 * Returns one line for each layout problem of the displayed screen: horizontal overflow, truncated text,
 * a word that is broken across lines, or a touch target under 48 px.
 */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(auditDocument, USER_TEXTS);
}

/** Runs in the page, so it cannot refer to anything outside its own body. */
function auditDocument(userTexts: string[]): string[] {
  const MIN_TARGET_SIZE = 48;
  /** Absorbs subpixel rounding and the overhang of italic glyphs. */
  const TOLERANCE = 1;
  const CONTROL_ROLES = ["button", "checkbox", "radio", "switch", "tab", "link"];
  const CONTROL_SELECTOR = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();
  const problems = new Set<string>();

  /** `aria-hidden` covers inactive screens and decoration such as icons and the body figure. */
  function isDisplayed(element: Element): boolean {
    return (
      element.closest("[aria-hidden=true]") === null &&
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
    );
  }

  function getRectangles(node: Text, startOffset: number, endOffset: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isOutsideHorizontally(inner: DOMRect, outer: DOMRect): boolean {
    return inner.left < outer.left - TOLERANCE || inner.right > outer.right + TOLERANCE;
  }

  /** Tests `rectangle` against `element` and its ancestors. Above a scroll view only the width can clip. */
  function isClipped(rectangle: DOMRect, element: Element): boolean {
    const middle = (rectangle.top + rectangle.bottom) / 2;
    const coreHalfHeight = rectangle.height / 4;
    let isScrollable = false;
    for (let ancestor: Element | null = element; ancestor !== null; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      isScrollable ||= overflowY === "auto" || overflowY === "scroll";
      if (overflowX !== "visible" && isOutsideHorizontally(rectangle, bounds)) return true;
      // A font's box is taller than its line, so only its middle half has to be inside.
      const isOutsideVertically =
        middle - coreHalfHeight < bounds.top || middle + coreHalfHeight > bounds.bottom;
      if (!isScrollable && overflowY !== "visible" && isOutsideVertically) return true;
      if (position === "fixed") break;
    }
    return false;
  }

  function auditText(node: Text, element: Element): void {
    const words = [...node.data.matchAll(/[\p{L}\p{N}’]+/gu)];
    const excerpt = node.data.slice(0, 60);
    const wordRectangles = words.flatMap(({ 0: word, index }) => {
      const rectangles = getRectangles(node, index, index + word.length);
      if (new Set(rectangles.map(({ top }) => top)).size > 1)
        problems.add(`broken word "${word}" in "${excerpt}"`);
      return rectangles;
    });
    // Text that is wider than its container overlaps its neighbours even where nothing clips it.
    const containerBounds = (element.parentElement ?? element).getBoundingClientRect();
    if (wordRectangles.some((rectangle) => isOutsideHorizontally(rectangle, containerBounds)))
      problems.add(`overflowing text "${excerpt}"`);
    // A preview of the user's own text may end in an ellipsis; the app's text may not.
    const hasLineLimit = getComputedStyle(element).webkitLineClamp !== "none";
    if (hasLineLimit && userTexts.some((text) => node.data.startsWith(text))) return;
    const lineEnds = wordRectangles.filter(
      ({ top }, index) => top !== wordRectangles[index + 1]?.top || index === 0,
    );
    if (lineEnds.some((rectangle) => isClipped(rectangle, element)))
      problems.add(`truncated text "${excerpt}"`);
  }

  function auditControl(control: Element): void {
    const bounds = control.getBoundingClientRect();
    const name = control.getAttribute("aria-label") ?? control.textContent;
    if (Math.round(Math.min(bounds.width, bounds.height)) < MIN_TARGET_SIZE) {
      problems.add(
        `small touch target "${name}": ${Math.round(bounds.width)} × ${Math.round(bounds.height)}`,
      );
    }
    if (isOutsideHorizontally(bounds, new DOMRect(0, 0, innerWidth, innerHeight)))
      problems.add(`control "${name}" is outside the viewport`);
    if (control instanceof HTMLInputElement && control.value === "") auditPlaceholder(control);
  }

  function auditPlaceholder(input: HTMLInputElement): void {
    const { fontFamily, fontSize, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    if (context === null) throw new Error("OffscreenCanvas has no 2d context.");
    context.font = `${fontSize} ${fontFamily}`;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (context.measureText(input.placeholder).width > availableWidth + TOLERANCE)
      problems.add(`truncated placeholder "${input.placeholder}"`);
  }

  if (document.documentElement.scrollWidth > innerWidth) problems.add("the page overflows horizontally");
  for (const element of document.querySelectorAll("body *:not(svg *, script, style, textarea)")) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    if (textNodes.length > 0 && isDisplayed(element)) textNodes.forEach((node) => auditText(node, element));
    const isScrollView = getComputedStyle(element).overflowY === "auto";
    if (isScrollView && isDisplayed(element) && element.scrollWidth > element.clientWidth + TOLERANCE) {
      problems.add(`a scroll view overflows horizontally by ${element.scrollWidth - element.clientWidth} px`);
    }
  }
  [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isDisplayed).forEach(auditControl);
  return [...problems].map((problem) => `at ${innerWidth} px: ${problem}`);
}
