const ENCODED_CHARACTER = /%[c-f][\da-f](?:%[89ab][\da-f])+/gi;

// Right-to-left letters would reorder the text, and other characters could hide a part of it.
const VISIBLE_LEFT_TO_RIGHT_LETTER =
  /^(?=\p{L})(?!\p{Default_Ignorable_Code_Point})[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Hangul}\p{scx=Hiragana}\p{scx=Katakana}]$/u;

function decodeLetter(encodedCharacter) {
  try {
    const character = decodeURIComponent(encodedCharacter);
    return VISIBLE_LEFT_TO_RIGHT_LETTER.test(character) ? character : encodedCharacter;
  } catch {
    // The bytes are not UTF-8.
    return encodedCharacter;
  }
}

export const isWebUrl = (href) => /^https?:/i.test(href) && URL.canParse(href);

/**
 * Returns `href` with a readable path. The host stays in Punycode and credentials are dropped, so
 * that neither can imitate another host.
 */
export function formatUrl(href) {
  const { origin, pathname, search, hash } = new URL(href);
  return origin + (pathname + search + hash).replace(ENCODED_CHARACTER, decodeLetter);
}
