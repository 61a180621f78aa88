const MEGABYTE = 1024 * 1024;

/** A 12-megapixel photo keeps its size. Larger images are scaled down as they are added. */
export const IMAGE_MAX_SIDE = 4096;
/** Images with transparency that the app makes itself, which are stored without loss. */
export const CUTOUT_MAX_SIDE = 2048;
export const GIF_MAX_SIDE = 2048;
export const IMAGE_MAX_BYTES = 64 * MEGABYTE;
export const MEDIA_MAX_BYTES = 500 * MEGABYTE;
export const JPEG_QUALITY = 0.9;
/** Decoded images held in memory, over all pages. */
export const IMAGE_CACHE_BYTES = 128 * MEGABYTE;
export const STICKER_NAME_MAX_LENGTH = 40;

/** A recording stops, and is kept, at these lengths, which stay under `MEDIA_MAX_BYTES`. */
export const RECORDING_MAX_MS = { audio: 4 * 3_600_000, video: 20 * 60_000 } as const;
export const VIDEO_BITS_PER_SECOND = 2_500_000;

/** What stands on a page for a clip, or for an image that cannot be read. The theme never changes these. */
export const PLACEHOLDER_TONES = {
  audio: '#EEEDFC',
  video: '#1F2937',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  missing: '#E2E8F0',
  onMissing: '#8A93A3',
} as const;

/** Behind images with transparency, so that both dark and light ones show in either theme. */
export const IMAGE_BACKING = '#D4D7DE';
