import { SECOND } from '@levelpitch/domain/time.js';
import { isVideoTooLong } from '@levelpitch/domain/videoLimits.js';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

// Chromium records H.264 as Matroska, and names the file .webm.
const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA];
const BUFFER_BYTES = 1024 * 1024;
// A complete file's declared duration can differ from its packets' by a few frames.
const DURATION_TOLERANCE_SECONDS = 0.3;

async function selectOutputFormat(tracks) {
  const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
  const webm = new WebMOutputFormat();
  return codecs.every((codec) => webm.getSupportedCodecs().includes(codec))
    ? webm
    : new Mp4OutputFormat({ fastStart: 'reserve' });
}

/** Copies the primary tracks' packets and nothing else. Returns false if a track would be lost. */
async function copyTracks(input, format, outputPath) {
  const target = new FilePathTarget(outputPath, { chunkSize: BUFFER_BYTES });
  const output = new Output({ format, target });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: { creationTime: null },
      showWarnings: false,
    });
    if (conversion.discardedTracks.length > 0) return false;
    // `tags` does not cover a track's own metadata, which can name a device or a person.
    for (const { metadata } of output.tracks)
      Object.assign(metadata, { name: undefined, languageCode: undefined });
    await conversion.execute();
    return true;
  } finally {
    if (output.state === 'pending') await output.cancel();
  }
}

async function validateAndCopy(input, outputPath) {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) return { errorCode: 'unreadable_video' };
  const tracks = [videoTrack, await input.getPrimaryAudioTrack()].filter(Boolean);

  const seconds = await input.computeDuration(tracks);
  const declaredSeconds = (await input.getDurationFromMetadata(tracks)) ?? seconds;
  const durationMs = Math.round(seconds * SECOND);
  if (isVideoTooLong(durationMs)) return { errorCode: 'video_too_long' };
  const isTruncated = durationMs <= 0 || declaredSeconds - seconds > DURATION_TOLERANCE_SECONDS;
  if (isTruncated) return { errorCode: 'unreadable_video' };

  const format = await selectOutputFormat(tracks);
  if (!(await copyTracks(input, format, outputPath))) return { errorCode: 'unreadable_video' };
  return {
    metadata: {
      contentType: format.mimeType,
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationMs,
      videoCodec: await videoTrack.getCodecParameterString(),
    },
  };
}

/** Rewrites the video at `inputPath` to `outputPath`. Returns `{ metadata }` or `{ errorCode }`. */
export default async function remuxVideo({ inputPath, outputPath }) {
  const source = new FilePathSource(inputPath, { maxCacheSize: BUFFER_BYTES });
  const input = new Input({ formats: INPUT_FORMATS, source });
  try {
    return await validateAndCopy(input, outputPath);
  } catch (error) {
    // A file-system error is the server's fault; any other comes from parsing the upload.
    if (error.syscall) throw error;
    return { errorCode: 'unreadable_video' };
  } finally {
    input.dispose();
  }
}
