import type { GridRow } from "@/lib/shifts/week-grid";

/** The day column is pinned while the others scroll, so both take their sizes from here. */
export interface GridLayout {
  dayWidth: number;
  headerHeight: number;
  cellWidth: number;
  lineHeight: number;
  /** How many names share a line. */
  namesPerLine: number;
  /** Shifts that share a day and times differ only by location. */
  hasLocations: boolean;
}

export const GRID_GAP = 6;
const DAY_WIDTH = 36;
const HEADER_HEIGHT = 44;
const MIN_CELL_WIDTH = 86;
const MIN_NAME_WIDTH = 76;
const CELL_PADDING = 14;
const MAX_NAME_LINES = 10;
const TEXT_LINE_HEIGHT = 14;
const MAX_FONT_SCALE = 1.5;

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
  const cellWidth = Math.max(fittedWidth, MIN_CELL_WIDTH * fontScale);
  return {
    dayWidth,
    headerHeight: HEADER_HEIGHT * fontScale,
    cellWidth,
    lineHeight: TEXT_LINE_HEIGHT * fontScale,
    namesPerLine: Math.max(
      Math.floor((cellWidth - CELL_PADDING) / (MIN_NAME_WIDTH * fontScale)),
      1,
    ),
    hasLocations,
  };
}

export function getMaxNameCount({ namesPerLine }: GridLayout): number {
  return MAX_NAME_LINES * namesPerLine;
}

/** The cells of a day are as tall as its fullest shift's names need. */
export function getCellHeight(layout: GridLayout, { shifts }: GridRow): number {
  const nameCount = Math.max(0, ...shifts.map(({ assignments }) => assignments.length));
  const nameLineCount = Math.min(
    Math.max(Math.ceil(nameCount / layout.namesPerLine), 2),
    MAX_NAME_LINES,
  );
  return CELL_PADDING + layout.lineHeight * (nameLineCount + (layout.hasLocations ? 2 : 1));
}

/** Includes the gap under the row. */
export function getRowHeight(layout: GridLayout, row: GridRow): number {
  return (getCellHeight(layout, row) + GRID_GAP) * row.stackSize;
}
