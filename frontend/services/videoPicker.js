import { VIDEO } from '@levelpitch/domain/limits.js';
import {
  isVideoTooLong,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_MINUTES,
} from '@levelpitch/domain/videoLimits.js';
import { VideoExportPreset } from 'expo-image-picker';
import { createFileError, pickAsset } from './mediaLibrary';
import { captureFrame, getDurationMs } from './videoFile';

// The very first frame is often black.
const POSTER_TIME_MS = 500;

/** Opens the video library. Resolves to a file within the limits, or null if the user cancels. */
export async function pickVideo() {
  // Without a preset iOS returns the original HEVC, which many other devices cannot decode.
  const asset = await pickAsset({
    mediaTypes: 'videos',
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  if (!asset) return null;
  if (asset.fileSize > VIDEO.maxBytes)
    throw createFileError('video_too_large', MAX_VIDEO_MEGABYTES);

  const durationMs = await getDurationMs(asset);
  if (durationMs && isVideoTooLong(durationMs))
    throw createFileError('video_too_long', MAX_VIDEO_MINUTES);

  // A clip that this device cannot decode may still play on others, so it goes without a poster.
  const poster = await captureFrame(asset.uri, POSTER_TIME_MS).catch(() => null);
  return {
    kind: 'video',
    uri: asset.uri,
    mimeType: asset.mimeType ?? 'video/mp4',
    durationMs,
    poster,
  };
}
