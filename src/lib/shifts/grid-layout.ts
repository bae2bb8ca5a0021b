/** The day column is pinned while the others scroll, so both take their sizes from here. */
export interface GridLayout {
  dayWidth: number;
  headerHeight: number;
  cellWidth: number;
  cellHeight: number;
  /** Shifts that share a day and times differ only by location. */
  hasLocations: boolean;
}

export const GRID_GAP = 6;
const DAY_WIDTH = 36;
const HEADER_HEIGHT = 44;
const MIN_CELL_WIDTH = 86;
const CELL_HEIGHT_WITHOUT_TEXT = 40;
const TEXT_LINE_HEIGHT = 14;
const MAX_FONT_SCALE = 2;

export function getGridLayout(options: {
  availableWidth: number;
  columnCount: number;
  fontScale: number;
  hasLocations: boolean;
}): GridLayout {
  const { availableWidth, columnCount, hasLocations } = options;
  const fontScale = Math.min(Math.max(options.fontScale, 1), MAX_FONT_SCALE);
  const dayWidth = DAY_WIDTH * fontScale;
  const fittedWidth = (availableWidth - dayWidth) / Math.max(columnCount, 1) - GRID_GAP;
  return {
    dayWidth,
    headerHeight: HEADER_HEIGHT * fontScale,
    cellWidth: Math.max(fittedWidth, MIN_CELL_WIDTH * fontScale),
    cellHeight: CELL_HEIGHT_WITHOUT_TEXT + TEXT_LINE_HEIGHT * fontScale * (hasLocations ? 2 : 1),
    hasLocations,
  };
}

/** Includes the gap under the row. */
export function getRowHeight({ cellHeight }: GridLayout, stackSize: number): number {
  return (cellHeight + GRID_GAP) * stackSize;
}
