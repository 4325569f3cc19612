import { open } from 'node:fs/promises';
import { SECOND } from '@levelpitch/domain/time.js';
import { isVideoTooLong } from '@levelpitch/domain/videoLimits.js';
import {
  Conversion,
  FilePathSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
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

/** mediabunny's `FilePathTarget` ignores a partial write, so a full disk would truncate the video. */
function createFileTarget(file) {
  async function write({ data, position }) {
    const { bytesWritten } = await file.write(data, { position });
    if (bytesWritten === data.length) return;
    await write({ data: data.subarray(bytesWritten), position: position + bytesWritten });
  }
  const options = { chunked: true, chunkSize: BUFFER_BYTES };
  return new StreamTarget(new WritableStream({ write }), options);
}

/** Copies the primary tracks' packets and nothing else. Returns false if a track would be lost. */
async function copyTracks(input, format, outputPath) {
  const file = await open(outputPath, 'w');
  const output = new Output({ format, target: createFileTarget(file) });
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
    await file.close();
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

/**
 * Rewrites the video at `inputPath` to `outputPath`. Returns `{ metadata }`, `{ errorCode }` for a bad
 * upload, or `{ systemError }`, because a thrown error loses its `code` between threads.
 */
export default async function remuxVideo({ inputPath, outputPath }) {
  const source = new FilePathSource(inputPath, { maxCacheSize: BUFFER_BYTES });
  const input = new Input({ formats: INPUT_FORMATS, source });
  try {
    return await validateAndCopy(input, outputPath);
  } catch (error) {
    if (error.syscall) return { systemError: { message: error.message, code: error.code } };
    return { errorCode: 'unreadable_video' };
  } finally {
    input.dispose();
  }
}
