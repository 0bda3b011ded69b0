import type { Browser, ViewportSize } from "@playwright/test";

const SHEET_WIDTH = 1600;
const MAX_SHEET_HEIGHT = 1800;
const GAP = 8;
const CAPTION_HEIGHT = 24;
/** Below this scale, 12-point text is no longer legible. */
const MIN_SCALE = { phone: 0.95, tablet: 0.62 };

export interface Capture {
  caption: string;
  png: Buffer;
}

interface SheetGrid {
  columnCount: number;
  rowCount: number;
}

export function calculateSheetGrid({ width, height }: ViewportSize): SheetGrid {
  const minCellWidth = width * MIN_SCALE[width < 768 ? "phone" : "tablet"];
  const columnCount = Math.floor((SHEET_WIDTH - GAP) / (minCellWidth + GAP));
  const cellHeight = (SHEET_WIDTH / columnCount) * (height / width) + CAPTION_HEIGHT;
  return { columnCount, rowCount: Math.floor(MAX_SHEET_HEIGHT / cellHeight) };
}

/** Lays `captures` out under their captions in a page of its own, and writes its screenshot to `outputPath`. */
export async function writeContactSheet(
  browser: Browser,
  {
    title,
    captures,
    columnCount,
    outputPath,
  }: { title: string; captures: Capture[]; columnCount: number; outputPath: string },
): Promise<void> {
  const figures = captures.map(
    ({ caption, png }) =>
      `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${png.toString("base64")}"></figure>`,
  );
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: CAPTION_HEIGHT } });
  await page.setContent(`
    <style>
      body { display: grid; grid-template-columns: repeat(${columnCount}, minmax(0, 1fr)); gap: 0 ${GAP}px; }
      body { margin: ${GAP}px; background: #eee; font: bold 14px/${CAPTION_HEIGHT}px sans-serif; }
      h1 { grid-column: 1 / -1; margin: 0; font-size: 18px; }
      figure { margin: 0; }
      img { display: block; max-width: 100%; }
    </style>
    <h1>${title}</h1>${figures.join("")}`);
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
}
