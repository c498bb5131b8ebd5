import { foldText } from '../../utils/fold.js';
import { tidyLine, wordingOf } from '../passport/takeaways.js';
import { SAVED } from './listEdits.js';

export const NAME_LIMIT = 80;

const looksOf = (name) => wordingOf(name).toLowerCase();

function nameProblem(name, others) {
  if (!name) return 'Give the list a name.';
  if ([...name].length > NAME_LIMIT) return `A name can have at most ${NAME_LIMIT} characters.`;
  const twin = others.find((other) => looksOf(other.name) === looksOf(name));
  return twin && `You already have a list named “${twin.name}”.`;
}

/** A typed name as it would be kept, and why it cannot be, if it cannot. */
export function readListName(typed, others) {
  const name = tidyLine(typed);
  return { name, problem: nameProblem(name, others) };
}

const sortKeyOf = ({ id, name }) => (id === SAVED.id ? '' : `${foldText(name)} ${id}`);

/** Saved, which is always there, and then the others by name. */
export function inShownOrder(lists) {
  const all = lists.some(({ id }) => id === SAVED.id) ? [...lists] : [SAVED, ...lists];
  return all.sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1));
}

/**
 * Lists in shown order, with a number after a name that an earlier one has: an import or Undo can
 * bring such twins together. The number is not stored, so two phones have nothing to agree on.
 */
export function toldApart(lists) {
  const taken = new Set(lists.map(({ name }) => looksOf(name)));
  const met = new Set();
  return lists.map((list) => {
    const isTwin = met.has(looksOf(list.name));
    met.add(looksOf(list.name));
    if (!isTwin) return list;
    let { name } = list;
    for (let number = 2; taken.has(looksOf(name)); number += 1) name = `${list.name} (${number})`;
    taken.add(looksOf(name));
    return { ...list, name };
  });
}
