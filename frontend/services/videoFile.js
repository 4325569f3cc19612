import { getThumbnailAsync } from 'expo-video-thumbnails';

const FRAME_QUALITY = 0.8;

export const getDurationMs = async (asset) => asset.duration;

/** Resolves to `{ uri, mimeType, width, height }` for the frame at `timeMs`. */
export async function captureFrame(uri, timeMs) {
  const frame = await getThumbnailAsync(uri, { time: timeMs, quality: FRAME_QUALITY });
  return { ...frame, mimeType: 'image/jpeg' };
}

/** A native player reports an unsupported codec itself, once it has loaded the source. */
export const canPlayVideo = () => true;
