import { LISTS } from '../finding/filters.js';
import { inContext, understand } from './meaning.js';
import { keepListedNames, settleAmbiguous } from './names.js';
import { asText, isMeaningful, isText, splitQuery } from './parts.js';
import { getSuggestions } from './suggestions.js';

function readableIn(filters, parts) {
  return parts.map((part, at) => {
    if (isText(part) || part.phrase.isOnlySuggested) return asText(part);
    const [before, after] = [parts.slice(0, at), parts.slice(at + 1)];
    const phrase = inContext(part.phrase, { before, after, filters });
    return phrase.senses.length || phrase.isFiller ? { ...part, phrase } : asText(part);
  });
}

function unreadText(text, parts) {
  if (!parts.some(isMeaningful)) return text.trim();
  const pieces = parts.map((part, at) => {
    if (!isText(part)) return '';
    const previous = parts[at - 1];
    const gap = previous && isText(previous) ? text.slice(previous.end, part.start) : ' ';
    return gap + text.slice(Math.max(part.start, previous?.end ?? 0), part.end);
  });
  return pieces.join('').trim();
}

/** `readQuery`, with a lexicon in place of a language. */
export function readWith(lexicon, text, { list, isName = () => false }) {
  const { filters } = LISTS[list];
  const readable = readableIn(filters, splitQuery(lexicon, text));
  const parts = keepListedNames(settleAmbiguous(readable, text), isName);
  const understood = understand(parts);
  return {
    understood,
    text: unreadText(text, parts),
    suggestions: getSuggestions(text, { lexicon, parts, filters, understood }),
  };
}
