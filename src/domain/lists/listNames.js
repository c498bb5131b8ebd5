import { foldText } from '../../utils/fold.js';
import { tidyLine } from '../passport/takeaways.js';
import { SAVED } from './listEdits.js';

export const NAME_LIMIT = 80;

function nameProblem(name, others) {
  if (!name) return 'Give the list a name.';
  if ([...name].length > NAME_LIMIT) return `A name can have at most ${NAME_LIMIT} characters.`;
  const twin = others.find((other) => other.name.toLowerCase() === name.toLowerCase());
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
