import { SECOND } from '@levelpitch/domain/time.js';

const FRAME_MIME_TYPE = 'image/jpeg';
const EVENT_TIMEOUT_MS = 10 * SECOND;

const waitForEvent = (video, eventName) =>
  new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.addEventListener('error', () => reject(video.error), { once: true });
    setTimeout(
      () => reject(new Error(`No ${eventName} event within the timeout.`)),
      EVENT_TIMEOUT_MS,
    );
  });

async function loadVideo(uri) {
  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: uri });
  await waitForEvent(video, 'loadedmetadata');
  return video;
}

/** Resolves to null if the browser cannot tell, as with a WebM file that it recorded itself. */
export async function getDurationMs({ uri }) {
  const video = await loadVideo(uri).catch(() => null);
  return Number.isFinite(video?.duration) ? video.duration * SECOND : null;
}

export async function captureFrame(uri, timeMs) {
  const video = await loadVideo(uri);
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) throw new Error('The browser cannot decode the video track.');

  video.currentTime = timeMs / SECOND;
  await waitForEvent(video, 'seeked');
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(video, 0, 0, width, height);
  return { uri: canvas.toDataURL(FRAME_MIME_TYPE), mimeType: FRAME_MIME_TYPE, width, height };
}

/** Asked first, because without the codec a browser plays the sound over a black picture. */
export const canPlayVideo = ({ contentType, videoCodec }) =>
  document.createElement('video').canPlayType(`${contentType}; codecs="${videoCodec}"`) !== '';
