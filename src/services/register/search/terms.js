import { formsOf, isFiller, isInitial } from '../../../domain/search/words.js';

/**
 * A term of the FTS index is a word behind a letter that says where it stands. FTS columns would
 * do the same with twice the space, and every query would have to read all of them.
 */
export const FIELD = { name: 'n', address: 'a', locality: 'l', county: 'k' };

/** The term that says how many words a name has. */
export const lengthTerm = (words) => `c${words.filter((word) => !isFiller(word)).length}`;

const anyOf = (expressions) => `(${expressions.join(' OR ')})`;
const allOf = (expressions) => `(${[...new Set(expressions)].join(' AND ')})`;

// Folded words hold only a-z and 0-9, and FTS operators are upper case, so none is ever syntax.
function wordExpression({ text, forms, isOpen, endings }, fields) {
  const terms = [];
  for (const field of fields) {
    if (isOpen && !endings) terms.push(`${field}${text}*`);
    for (const form of endings ? forms.concat(endings) : forms) {
      terms.push(
        form.includes(' ') ? allOf(form.split(' ').map((half) => field + half)) : field + form,
      );
    }
    // "mt" and "ct" are states as well as abbreviations.
    if (field === FIELD.locality && !forms.includes(text)) terms.push(field + text);
  }
  return anyOf(terms);
}

/** Splits words into runs of initials and single other words. */
function groupInitials(words) {
  const groups = [];
  words.forEach((word, index) => {
    if (index > 0 && isInitial(word.text) && isInitial(words[index - 1].text)) {
      groups[groups.length - 1].push(word);
    } else groups.push([word]);
  });
  return groups;
}

/** An FTS query for places that have every typed word in one of the fields. */
export function matchExpression(words, fields) {
  // A last "an" or "the" may be the start of a longer word, but is more likely to be filler.
  const isNeeded = ({ text, isOpen }) =>
    !isFiller(text) && !(isOpen && (text === 'an' || text === 'th'));
  const needed = words.filter(isNeeded);
  const groups = groupInitials(needed.length > 0 ? needed : words);
  return allOf(
    groups.map((group) => {
      if (group.length === 1) return wordExpression(group[0], fields);
      const text = group.map((letter) => letter.text).join('');
      const together = wordExpression({ text, forms: formsOf(text) }, fields);
      // The index does not count letters, so taken one by one "U.S.S." would find every "U.S."
      if (text.length > 2 && new Set(text).size < text.length) return together;
      return anyOf([together, allOf(group.map((letter) => wordExpression(letter, fields)))]);
    }),
  );
}
