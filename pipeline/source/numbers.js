import { memoize } from '../collections.js';
import { InputError } from '../InputError.js';
import { toText } from './cells.js';

const notation = (group, decimal) =>
  new RegExp(
    `^[-+]?(?:[1-9]\\d{0,2}(?:[${group} '’]\\d{3})+|\\d+|(?=[${decimal}]\\d))(?:[${decimal}]\\d*)?(?:e[-+]?\\d+)?$`,
    'i',
  );
const WITH_POINT = notation(',', '.');
const WITH_COMMA = notation('.', ',');

/**
 * Reads 1,234.5 or 1.234,5. Those of the column's `cells` that can be read only one way settle
 * which mark is the decimal one; with none, it is the point, as in the Park Service's own files.
 */
export function createNumberReader(cells) {
  const texts = [...new Set(cells)].filter((cell) => typeof cell === 'string').map(toText);
  const onlyAs = (one, other) => texts.find((text) => one.test(text) && !other.test(text));
  const [comma, point] = [onlyAs(WITH_COMMA, WITH_POINT), onlyAs(WITH_POINT, WITH_COMMA)];

  return memoize((cell) => {
    if (typeof cell === 'number') return cell;
    const text = toText(cell);
    if (!text) return null;
    if (comma && point && /[.,]/.test(text)) {
      throw new InputError(
        `the column mixes decimal commas ("${comma}") with decimal points ("${point}"). Write numbers as 1234.5`,
      );
    }
    if (!(comma ? WITH_COMMA : WITH_POINT).test(text)) {
      throw new InputError(`"${text}" is not a number`);
    }
    return Number(text.replace(comma ? /[. '’]/g : /[, '’]/g, '').replace(',', '.'));
  });
}
