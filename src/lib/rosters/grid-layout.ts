export interface MonthGridLayout {
  isOverview: boolean;
  nameWidth: number;
  cellWidth: number;
  rowHeight: number;
  headerHeight: number;
  /** The width of all columns, which may exceed the screen's. */
  contentWidth: number;
}

interface WindowSize {
  width: number;
  height: number;
  fontScale: number;
}

const TARGET_SIZE = 44;
const MIN_NAME_WIDTH = 96;
const WIDE_NAME_WIDTH = 160;
const WIDE_WINDOW_WIDTH = 640;
// Cells are narrower than a touch target only if that puts every date on the screen.
const MIN_FITTED_CELL_WIDTH = 28;
const OVERVIEW_CELL_WIDTH = 18.5;
const OVERVIEW_ROW_HEIGHT = 20;
// With the rows drawn beyond each edge, a tall window still mounts fewer than 40.
const MAX_OVERVIEW_ROW_COUNT = 32;
// The least that a screen's header and the date row take of the window.
const MIN_BARS_HEIGHT = 160;
const MAX_FONT_SCALE = 1.3;

/** Whole columns fill the width, and the names take what is left. */
export function getMonthGridLayout(
  { width, height, fontScale }: WindowSize,
  dateCount: number,
  isOverview: boolean,
): MonthGridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const daysWidth = width - (width > WIDE_WINDOW_WIDTH ? WIDE_NAME_WIDTH : MIN_NAME_WIDTH) * scale;
  const scrollingWidth = isOverview ? OVERVIEW_CELL_WIDTH : TARGET_SIZE;
  const isFitted = daysWidth / dateCount >= Math.min(scrollingWidth, MIN_FITTED_CELL_WIDTH * scale);
  const cellWidth = isFitted ? daysWidth / dateCount : scrollingWidth;
  const nameWidth = width - daysWidth + (isFitted ? 0 : daysWidth % cellWidth);
  const overviewRowHeight = Math.max(
    OVERVIEW_ROW_HEIGHT * scale,
    Math.ceil((height - MIN_BARS_HEIGHT) / MAX_OVERVIEW_ROW_COUNT),
  );
  return {
    isOverview,
    nameWidth,
    cellWidth,
    rowHeight: isOverview ? overviewRowHeight : TARGET_SIZE * scale,
    headerHeight: TARGET_SIZE * scale,
    contentWidth: nameWidth + cellWidth * dateCount,
  };
}
