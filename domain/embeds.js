import getVideoId from 'get-video-id';
import { HOUR, MINUTE, SECOND } from './time.js';

const START_TIME = /^(?:(\d{1,2})h)?(?:(\d{1,4})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/;
// These paths end in what looks like a video id, but name a playlist, a live stream or a collection.
const YOUTUBE_NON_VIDEO_PATH = /^\/embed\/(videoseries|live_stream)/;
const VIMEO_NON_VIDEO_PATH = /^\/(event\/|(album|channels|groups|showcase)\/[^/]+\/?$)/;
const VIMEO_PATH_HASH = /^\/\d+\/([\da-f]{6,})\/?$/;
const TIKTOK_PATH = /^\/@[^/]*\/video\/(\d+)/;
const HUDL_PATH = /^(?:\/embed)?\/video\/(\d+\/\d+\/[\da-f]+)(?:\/|$)/;

/** get-video-id matches substrings of the whole URL, so it only gets the parts that hold an id. */
function extractVideoId({ origin, pathname, searchParams }) {
  const query = buildQuery({ v: searchParams.get('v'), video: searchParams.get('video') });
  return getVideoId(origin + pathname + query).id;
}

/** Seconds in a start time such as `?t=90`, `?start=90` or `#t=1m30s`; 0 if there is none. */
function parseStartSeconds({ searchParams, hash }) {
  const value =
    searchParams.get('t') ??
    searchParams.get('start') ??
    new URLSearchParams(hash.slice(1)).get('t');
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME.exec(value ?? '') ?? [];
  return (hours * HOUR + minutes * MINUTE + seconds * SECOND) / SECOND;
}

function buildQuery(parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => value);
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

/** `buildPath(id, url)` returns the player's address relative to `origin`. */
export const EMBED_PROVIDERS = {
  youtube: {
    name: 'YouTube',
    hostPattern: /^((www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)$/,
    extractId: (url) =>
      YOUTUBE_NON_VIDEO_PATH.test(url.pathname) ? undefined : extractVideoId(url),
    idPattern: /^[\w-]{11}$/,
    origin: 'https://www.youtube-nocookie.com',
    buildPath: (id, url) => `/embed/${id}${buildQuery({ start: parseStartSeconds(url) })}`,
  },
  vimeo: {
    name: 'Vimeo',
    hostPattern: /^((www|player)\.)?vimeo\.com$/,
    extractId: (url) => (VIMEO_NON_VIDEO_PATH.test(url.pathname) ? undefined : extractVideoId(url)),
    idPattern: /^\d+$/,
    origin: 'https://player.vimeo.com',
    buildPath(id, url) {
      const unlistedHash = url.searchParams.get('h') ?? VIMEO_PATH_HASH.exec(url.pathname)?.[1];
      const startSeconds = parseStartSeconds(url);
      const fragment = startSeconds > 0 ? `#t=${startSeconds}s` : '';
      return `/video/${id}${buildQuery({ h: unlistedHash })}${fragment}`;
    },
  },
  dailymotion: {
    name: 'Dailymotion',
    hostPattern: /^(((www|geo)\.)?dailymotion\.com|dai\.ly)$/,
    extractId: extractVideoId,
    idPattern: /^[a-z\d]+$/i,
    origin: 'https://geo.dailymotion.com',
    buildPath: (id, url) =>
      `/player.html${buildQuery({ video: id, startTime: parseStartSeconds(url) })}`,
  },
  tiktok: {
    name: 'TikTok',
    hostPattern: /^((www|m)\.)?tiktok\.com$/,
    // get-video-id takes a user name such as @divine for another provider.
    extractId: (url) => TIKTOK_PATH.exec(url.pathname)?.[1],
    idPattern: /^\d+$/,
    origin: 'https://www.tiktok.com',
    buildPath: (id) => `/player/v1/${id}`,
  },
  hudl: {
    name: 'Hudl',
    hostPattern: /^(www\.)?hudl\.com$/,
    extractId: (url) => HUDL_PATH.exec(url.pathname)?.[1],
    idPattern: /^[\da-f/]+$/,
    origin: 'https://www.hudl.com',
    buildPath: (id) => `/embed/video/${id}`,
  },
};

/** Returns a `URL`, or null if `text` is not one. */
export function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Returns `{ provider, url }` for a link that plays inline, or null. `url` is built from a fixed
 * origin and a validated id, and no request is made.
 */
export function parseEmbed(linkUrl) {
  const url = parseUrl(linkUrl);
  const provider = Object.keys(EMBED_PROVIDERS).find(
    (key) => url && EMBED_PROVIDERS[key].hostPattern.test(url.hostname),
  );
  if (!provider) return null;

  const { extractId, idPattern, origin, buildPath } = EMBED_PROVIDERS[provider];
  const id = extractId(url);
  return id && idPattern.test(id) ? { provider, url: origin + buildPath(id, url) } : null;
}
