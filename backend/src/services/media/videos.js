import { invalidField } from '@levelpitch/domain/refusals.js';
import { MAX_VIDEO_MINUTES } from '@levelpitch/domain/videoLimits.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { storeMedia } from './store.js';

export function storeVideo(ctx, viewer, inputPath) {
  // Only posts use videos, and an unconfirmed account cannot publish one.
  requireConfirmedEmail(viewer);
  return storeMedia(ctx, viewer, async (outputPath) => {
    const { metadata, errorCode } = await ctx.videos.remux(inputPath, outputPath);
    if (errorCode === 'video_too_long') throw invalidField('file', errorCode, MAX_VIDEO_MINUTES);
    if (errorCode) throw invalidField('file', errorCode);
    return metadata;
  });
}
