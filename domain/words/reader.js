import { LISTS } from '../finding/filters.js';
import { expandAlternativeCategories } from './alternatives.js';
import { inContext, understand } from './meaning.js';
import { keepListedNames, settleAmbiguous } from './names.js';
import { asText, isFiller, isMeaningful, isText, splitQuery } from './parts.js';
import { getSuggestions } from './suggestions.js';

function readableIn(filters, parts) {
  return parts.map((part, at) => {
    if (isText(part) || part.phrase.isOnlySuggested) return asText(part);
    const [before, after] = [parts.slice(0, at), parts.slice(at + 1)];
    const phrase = inContext(part.phrase, { before, after, filters });
    return phrase.senses.length || phrase.isFiller ? { ...part, phrase } : asText(part);
  });
}

/** True for "jobs in Vigo". Filler that no space separates, as in "이하은", is part of a name. */
function hasFillerAndText(text, parts) {
  const tokens = text.split(/\s+/);
  const isSeparate = ({ start, end }) => tokens.includes(text.slice(start, end));
  return parts.some(isText) && parts.filter(isFiller).some(isSeparate);
}

function unreadText(text, parts, hasExactMatch) {
  const dropsFiller =
    parts.some(isMeaningful) || (hasFillerAndText(text, parts) && !hasExactMatch(text));
  if (!dropsFiller) return text.trim();
  const pieces = parts.map((part, at) => {
    if (!isText(part)) return '';
    const previous = parts[at - 1];
    const gap = previous && isText(previous) ? text.slice(previous.end, part.start) : ' ';
    return gap + text.slice(Math.max(part.start, previous?.end ?? 0), part.end);
  });
  return pieces.join('').trim();
}

/** `readQuery`, with a lexicon in place of a language. */
export function readWith(
  lexicon,
  text,
  { list, isName = () => false, hasExactMatch = () => true },
) {
  const { filters } = LISTS[list];
  const readable = readableIn(filters, splitQuery(lexicon, text));
  const parts = keepListedNames(settleAmbiguous(readable, text), isName);
  const understood = understand(expandAlternativeCategories(parts, text));
  return {
    understood,
    text: unreadText(text, parts, hasExactMatch),
    suggestions: getSuggestions(text, { lexicon, parts, filters, understood }),
  };
}
