import { memoize } from '../collections.js';
import { InputError } from '../InputError.js';
import { toText } from './cells.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const MS_PER_DAY = 86_400_000;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME = /(?:T|,? )\d{1,2}:\d{2}.*$/;
const SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const YEAR_LAST = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{2}|\d{4})$/;

const toBareDate = (cell) => toText(cell).replace(WEEKDAY, '').replace(TIME, '');

function toIsoDate([year, month, day]) {
  // Nothing is listed in the future, and some landmark dates go back to the 1930s.
  const century = year >= 100 ? 0 : 2000 + year > new Date().getFullYear() ? 1900 : 2000;
  const date = new Date(Date.UTC(century + year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && /^(?:19|20)\d\d$/.test(century + year) ? date.toISOString().slice(0, 10) : null;
}

function toYearMonthDay(text, isDayFirst) {
  if (SERIAL.test(text)) {
    return toYearMonthDay(toBareDate(new Date(SERIAL_ZERO + parseInt(text, 10) * MS_PER_DAY)));
  }
  const numbers = (text.match(/^(\d{4})(\d\d)(\d\d)$/)?.slice(1) ?? text.match(/\d+/g) ?? []).map(
    Number,
  );
  const [first, second, third] = numbers;
  const namedMonth = MONTHS.findIndex((name) => text.toLowerCase().includes(name)) + 1;
  if (namedMonth && numbers.length === 2) {
    return first > 31 ? [first, namedMonth, second] : [second, namedMonth, first];
  }
  if (YEAR_LAST.test(text)) return isDayFirst() ? [third, second, first] : [third, first, second];
  return /^\d{4}/.test(text) && numbers.length === 3 ? numbers : [];
}

/**
 * Reads dates as YYYY-MM-DD. Whether 3/4/85 is in March or April is settled once for all of a
 * sheet's `cells`, by those that can be read only one way.
 */
export function createDateReader(cells) {
  const matches = [...new Set(cells)].map((cell) => toBareDate(cell).match(YEAR_LAST));
  const dayFirst = matches.find((match) => match?.[1] > 12)?.[0];
  const monthFirst = matches.find((match) => match?.[2] > 12)?.[0];

  return memoize((cell) => {
    const text = toBareDate(cell);
    if (!text) return null;
    const isDayFirst = () => {
      const [, first, second] = text.match(YEAR_LAST).map(Number);
      if (Boolean(dayFirst) !== Boolean(monthFirst) || first === second) return Boolean(dayFirst);
      const cause = dayFirst
        ? `the sheet mixes day-first dates ("${dayFirst}") with month-first ones ("${monthFirst}")`
        : `"${text}" could be day first or month first`;
      throw new InputError(`${cause}. Write dates as YYYY-MM-DD`);
    };
    const date = toIsoDate(toYearMonthDay(text, isDayFirst));
    if (!date) throw new InputError(`"${text}" is not a date. Write it as YYYY-MM-DD`);
    return date;
  });
}
