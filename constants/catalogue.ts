/** A download is held in memory until it is stored. */
export const DOWNLOAD_MAX_MEGABYTES = 256;

export const GIF_SEARCH = { pauseMs: 250, maxLength: 100, pictureSide: 96 } as const;
