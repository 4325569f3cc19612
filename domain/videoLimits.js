import { VIDEO } from './limits.js';
import { MINUTE, SECOND } from './time.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_VIDEO_MEGABYTES = VIDEO.maxBytes / BYTES_PER_MEGABYTE;
export const MAX_VIDEO_MINUTES = VIDEO.maxDurationMs / MINUTE;

/** Compares to the nearest second, because a clip trimmed to 3:00 runs a few frames over. */
export const isVideoTooLong = (durationMs) =>
  Math.round(durationMs / SECOND) * SECOND > VIDEO.maxDurationMs;
