import { ROLES_BY_CATEGORY, valuesFor } from '../vocabulary/roles.js';
import { isMeaningful } from './parts.js';

const isOnlyOfFilter = (part, filter) =>
  isMeaningful(part) && part.phrase.senses.every((sense) => sense.filter === filter);
const isRole = (part) => isOnlyOfFilter(part, 'role');
const isCategory = (part) => isOnlyOfFilter(part, 'category');

/** Splits `parts` at "or", and at a slash between two filters. The one in "entrenador/a" is neither. */
function splitAlternatives(parts, text) {
  const alternatives = [[]];
  parts.forEach((part, index) => {
    const previous = parts[index - 1];
    const followsSlash =
      index > 0 &&
      [previous, part].every(isMeaningful) &&
      text.slice(previous.end, part.start).includes('/');
    if (part.phrase?.isOr || followsSlash) alternatives.push([]);
    alternatives.at(-1).push(part);
  });
  return alternatives;
}

function convertToRoles(part) {
  const [{ values: categories }] = part.phrase.senses;
  // Every category has the role "other".
  const values = valuesFor(ROLES_BY_CATEGORY, categories).filter((role) => role !== 'other');
  return { ...part, phrase: { ...part.phrase, senses: [{ filter: 'role', values }] } };
}

/** Only values of one filter are alternatives, so in "physio or coach" the category becomes its roles. */
export function expandAlternativeCategories(parts, text) {
  if (!parts.some(isRole)) return parts;
  return splitAlternatives(parts, text).flatMap((alternative) =>
    alternative.some(isRole)
      ? alternative
      : alternative.map((part) => (isCategory(part) ? convertToRoles(part) : part)),
  );
}
