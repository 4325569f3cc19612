import { expect, test } from '@jest/globals';
import { parseEmbed } from '@levelpitch/domain/embeds.js';

const YOUTUBE = 'https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ';
const VIMEO = 'https://player.vimeo.com/video/76979871';
const DAILYMOTION = 'https://geo.dailymotion.com/player.html?video=x8abc12';
const HUDL = 'https://www.hudl.com/embed/video/3/1234567/5d9a1b2c3e4f';

test.each([
  ['https://www.youtube.com/watch?v=aqz-KE-bpKQ', 'youtube', YOUTUBE],
  ['https://M.YouTube.com/watch?feature=share&v=aqz-KE-bpKQ#comments', 'youtube', YOUTUBE],
  ['https://youtu.be/aqz-KE-bpKQ?si=Xy12&t=90', 'youtube', `${YOUTUBE}?start=90`],
  ['https://youtube.com/watch?v=aqz-KE-bpKQ&t=1h2m3s', 'youtube', `${YOUTUBE}?start=3723`],
  ['https://youtube.com/watch?v=aqz-KE-bpKQ#t=1m', 'youtube', `${YOUTUBE}?start=60`],
  ['https://youtube.com/watch?v=aqz-KE-bpKQ&t=soon', 'youtube', YOUTUBE],
  ['https://youtube.com/shorts/aqz-KE-bpKQ?feature=share', 'youtube', YOUTUBE],
  ['https://www.youtube.com/live/aqz-KE-bpKQ?si=Xy12', 'youtube', YOUTUBE],
  ['http://www.youtube.com/embed/aqz-KE-bpKQ?start=5', 'youtube', `${YOUTUBE}?start=5`],
  ['https://vimeo.com/76979871#t=1m5s', 'vimeo', `${VIMEO}#t=65s`],
  ['https://vimeo.com/76979871/8272103f6e?share=copy', 'vimeo', `${VIMEO}?h=8272103f6e`],
  ['https://player.vimeo.com/video/76979871?h=8272103f6e', 'vimeo', `${VIMEO}?h=8272103f6e`],
  ['https://vimeo.com/channels/staffpicks/76979871', 'vimeo', VIMEO],
  ['https://www.dailymotion.com/video/x8abc12', 'dailymotion', DAILYMOTION],
  ['https://dai.ly/x8abc12?start=30', 'dailymotion', `${DAILYMOTION}&startTime=30`],
  [
    'https://www.tiktok.com/@overlap3/video/7301?lang=es',
    'tiktok',
    'https://www.tiktok.com/player/v1/7301',
  ],
  [
    'https://www.tiktok.com/@divine_youtube/video/7301',
    'tiktok',
    'https://www.tiktok.com/player/v1/7301',
  ],
  ['https://vimeo.com/76979871?utm_source=youtube', 'vimeo', VIMEO],
  ['https://www.hudl.com/video/3/1234567/5d9a1b2c3e4f', 'hudl', HUDL],
  [HUDL, 'hudl', HUDL],
])('%s plays inline', (linkUrl, provider, url) => {
  expect(parseEmbed(linkUrl)).toEqual({ provider, url });
});

test.each([
  'https://example.test/youtube.com/watch?v=aqz-KE-bpKQ',
  'https://youtube.com.example.test/watch?v=aqz-KE-bpKQ',
  'https://youtube.com@example.test/watch?v=aqz-KE-bpKQ',
  'https://www.youtube.com/@overlap3',
  'https://www.youtube.com/watch?v="><script>',
  'https://www.youtube.com/embed/videoseries?list=PL1234567890',
  'https://www.youtube.com/embed/live_stream?channel=UC1234567890',
  'https://vimeo.com/event/12345',
  'https://vimeo.com/album/1234567',
  'https://vimeo.com/channels/123456',
  'https://vm.tiktok.com/ZMabc123/',
  'https://www.hudl.com/profile/1234567',
  'not a link',
])('%s is a plain link', (linkUrl) => {
  expect(parseEmbed(linkUrl)).toBeNull();
});
