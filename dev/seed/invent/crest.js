import sharp from 'sharp';

const SIDE = 256;

const KITS = [
  ['#B3202C', '#F7F3EA'],
  ['#14408F', '#F7F3EA'],
  ['#0F6B43', '#F7F3EA'],
  ['#16264C', '#F2B632'],
  ['#6B1839', '#8FC7EE'],
  ['#1B1B1E', '#F2C230'],
  ['#4A2A82', '#F7F3EA'],
  ['#0D6E7A', '#F5D9A0'],
];

const OUTLINES = [
  'M24 20H76V52C76 68 63 78 50 84C37 78 24 68 24 52Z',
  'M50 16L77 25V50C77 66 66 78 50 85C34 78 23 66 23 50V25Z',
  'M18 50A32 32 0 1 1 82 50A32 32 0 1 1 18 50Z',
];

const PATTERNS = [
  'M31 0H39V100H31ZM46 0H54V100H46ZM61 0H69V100H61Z',
  'M0 30H100V39H0ZM0 48H100V57H0ZM0 66H100V75H0Z',
  'M0 12L12 0L100 88L88 100Z',
  'M50 0H100V50H0V100H50Z',
  'M0 16L50 52L100 16V32L50 68L0 32Z',
  'M50 31L55 43L68 44L58 53L61 66L50 59L39 66L42 53L32 44L45 43Z',
];

/** A crest as SVG. It has no lettering, so it needs no font. */
export function drawCrest(chance) {
  const [ground, trim] = chance.one(KITS);
  const outline = chance.one(OUTLINES);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 100 100">
    <clipPath id="crest"><path d="${outline}"/></clipPath>
    <rect width="100" height="100" fill="${ground}"/>
    <path d="${chance.one(PATTERNS)}" fill="${trim}" clip-path="url(#crest)"/>
    <path d="${outline}" fill="none" stroke="${trim}" stroke-width="3.5" stroke-linejoin="round"/>
  </svg>`;
}

export const renderCrest = (svg) => sharp(Buffer.from(svg)).png().toBuffer();
