import { completionsOf, formsOf, isFiller, joinInitials } from './words.js';

// A key only finds candidates, so the start of a name is enough.
const KEY_LENGTH = 22;
// Spellings multiply with each ambiguous word.
const MOST_SPELLINGS = 12;

/** Sorts after every character of a key or a word, so `start + END` closes a range. */
export const END = '{';

/** The key of a name's stored words. Every word ends in a space, the last too. */
export const keyOf = (words) => `${words.join(' ')} `.slice(0, KEY_LENGTH);

/** Whether there is more to the typed words than a key holds. */
export const outrunsKey = (typed) => typed.join(' ').length >= KEY_LENGTH - 2;

/** Every way to read typed words as stored ones, as far as a key reaches. */
function spellingsOf(typed) {
  let spellings = [[]];
  for (const word of typed.slice(0, KEY_LENGTH / 2)) {
    const forms = formsOf(word);
    if (forms.length === 1) spellings.forEach((spelling) => spelling.push(forms[0]));
    else {
      spellings = spellings
        .flatMap((spelling) => forms.map((form) => [...spelling, form]))
        .slice(0, MOST_SPELLINGS);
    }
  }
  return spellings;
}

const asStored = (words) => joinInitials(words).filter((word) => !isFiller(word));

/** The keys of the names that the typed words spell out in full. */
export const wholeKeys = (typed) => spellingsOf(typed).map((words) => keyOf(asStored(words)));

/** How the key of a name that begins with the typed words may begin. */
export function keyStarts(typed) {
  const last = typed.at(-1);
  const endings = typed.length > 1 || last.length > 2 ? completionsOf(last) : [];
  const starts = spellingsOf(typed.slice(0, -1)).flatMap((head) => [
    joinInitials([...asStored(head), last])
      .join(' ')
      .slice(0, KEY_LENGTH),
    ...[...formsOf(last), ...endings].map((form) => keyOf(asStored([...head, form]))),
  ]);
  const distinct = [...new Set(starts)];
  return distinct.filter(
    (start) => !distinct.some((each) => each !== start && start.startsWith(each)),
  );
}

/** The keys of the names that the typed words begin or end with. */
export function partKeys(typed) {
  const keys = new Set();
  for (let count = 1; count < typed.length; count += 1) {
    for (const part of [typed.slice(0, count), typed.slice(count)]) {
      wholeKeys(part).forEach((key) => keys.add(key));
    }
  }
  return [...keys];
}
