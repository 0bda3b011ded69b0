/** Fills rows of `columnCount` columns in order. An item that does not fit in the current row starts the next. */
export function packRows<Item>(
  items: Item[],
  columnCount: number,
  getSpan: (item: Item) => number,
): Item[][] {
  const rows: Item[][] = [];
  let freeColumnCount = 0;
  for (const item of items) {
    const span = getSpan(item);
    if (span > freeColumnCount) {
      rows.push([item]);
      freeColumnCount = columnCount;
    } else {
      rows.at(-1)?.push(item);
    }
    freeColumnCount -= span;
  }
  return rows;
}
