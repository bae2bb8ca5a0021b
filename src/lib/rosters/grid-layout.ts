export interface MonthGridLayout {
  nameWidth: number;
  cellWidth: number;
  rowHeight: number;
  /** The width of all columns, which may exceed the screen's. */
  contentWidth: number;
}

const NAME_WIDTH = 118;
const WIDE_NAME_WIDTH = 160;
const ROW_HEIGHT = 44;
const CELL_WIDTH = 36;
// Narrower cells are accepted only if they put the whole month on the screen.
const MIN_FITTED_CELL_WIDTH = 28;
const MAX_FONT_SCALE = 1.3;

export function getMonthGridLayout(
  availableWidth: number,
  dateCount: number,
  fontScale: number,
): MonthGridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const nameWidth = (availableWidth > 600 ? WIDE_NAME_WIDTH : NAME_WIDTH) * scale;
  const fittedWidth = (availableWidth - nameWidth) / dateCount;
  const cellWidth = fittedWidth >= MIN_FITTED_CELL_WIDTH * scale ? fittedWidth : CELL_WIDTH * scale;
  return {
    nameWidth,
    cellWidth,
    rowHeight: ROW_HEIGHT * scale,
    contentWidth: nameWidth + cellWidth * dateCount,
  };
}
