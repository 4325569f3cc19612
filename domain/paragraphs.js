// Word processors paste bullets as symbols, dashes or private-use characters, and nested ones as
// "o" or "§" before a tab.
const BULLET_PATTERN = /^\s*(?:[•◦▪■●○‣·➢\uF0A7\uF0B7]\s*|[-–*]\s+|[o§]\t)/;

const parseLine = (line) => ({
  text: line.replace(BULLET_PATTERN, ''),
  isBullet: BULLET_PATTERN.test(line),
});

/** Splits plain `text` into paragraphs, each an array of `{ text, isBullet }` lines. */
export const parseParagraphs = (text) =>
  text.split(/\n\s*\n/).map((paragraph) => paragraph.split('\n').map(parseLine));
