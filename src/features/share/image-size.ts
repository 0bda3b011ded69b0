/** iOS can return a blank image above about 8,000 px, and Android allocates the whole bitmap. */
const MAX_IMAGE_HEIGHT_PX = 7800;
const MAX_IMAGE_WIDTH_PX = 2100;

const SINGLE_COLUMN_WIDTH = 420;
const EXTRA_COLUMN_WIDTH = 260;
const MAX_PARTICIPANTS_PER_ROW = 4;
/** With this many characters of notes, a wider image is shorter and so keeps larger text. */
const LONG_TEXT_LENGTH = 1500;

export interface ImageLayout {
  /** In points, before scaling. */
  width: number;
  participantsPerRow: number;
}

export function getImageLayout(participantCount: number, textLength: number): ImageLayout {
  const rowCount = Math.ceil(participantCount / MAX_PARTICIPANTS_PER_ROW);
  const participantsPerRow = Math.ceil(participantCount / rowCount);
  const extraColumnCount = Math.max(participantsPerRow - 1, textLength > LONG_TEXT_LENGTH ? 1 : 0);
  return { width: SINGLE_COLUMN_WIDTH + extraColumnCount * EXTRA_COLUMN_WIDTH, participantsPerRow };
}

/** Returns the scale, at most 1, at which content of `width` × `height` points can be captured. */
export function getCaptureScale(width: number, height: number, pixelRatio: number): number {
  return Math.min(1, MAX_IMAGE_WIDTH_PX / (width * pixelRatio), MAX_IMAGE_HEIGHT_PX / (height * pixelRatio));
}
