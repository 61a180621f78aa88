/** The PDF host holds a whole file in memory, and an export holds it several times over. */
export const PDF_MAX_MEGABYTES = 300;
export const PDF_MAX_PAGES = 20_000;
/** The longest side that PDF allows without UserUnit. Larger pages are scaled down to it. */
export const PDF_PAGE_MAX_SIDE = 14_400;
/** Import measures this many pages before the notebook opens. The rest are measured behind the open notebook. */
export const PAGES_MEASURED_AT_IMPORT = 32;
export const OUTLINE_MAX = { items: 10_000, depth: 32 } as const;
export const JUMPS_REMEMBERED = 50;
export const URL_MAX_LENGTH = 2048;
export const PAGE_RANGE_MAX_LENGTH = 1000;
