import { memoize } from '../collections.js';
import { InputError } from '../InputError.js';
import { toText } from './cells.js';

const DECIMAL_COMMA = /,(?:\d{1,2}|\d{4,})$|^0?,|\..*,/;

/** Reads 1,234.5 or 1.234,5: the column's `cells` settle which mark is the decimal one. */
export function createNumberReader(cells) {
  const hasDecimalComma = cells.some((cell) => DECIMAL_COMMA.test(toText(cell)));
  return memoize((cell) => {
    if (typeof cell === 'number') return cell;
    const text = toText(cell);
    if (!text) return null;
    const ungrouped = text.replace(
      hasDecimalComma ? /[. '’](?=\d{3}\b)/g : /[, '’](?=\d{3}\b)/g,
      '',
    );
    const number = Number(ungrouped.replace(',', '.'));
    if (!Number.isFinite(number)) throw new InputError(`"${text}" is not a number`);
    return number;
  });
}
