import type { Page } from "@playwright/test";
import type Axe from "axe-core";

declare const axe: typeof Axe;

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  return page.evaluate(async () => {
    const { violations } = await axe.run("body", {
      resultTypes: ["violations"],
      selectors: false,
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
  });
}
