import { summaryOf } from '../../src/services/register/placeSummary.js';
import { InputError } from '../InputError.js';
import { toRefNumber } from '../source/cells.js';

/** A number that is not in the register reads as one with no summary, as a withheld one must. */
export function answerPlace(register, { place }) {
  if (typeof place === 'object') throw new InputError('"place" must be a reference number.');
  const summary = summaryOf(register, toRefNumber(place));
  return { summary: summary?.text ?? null, summaryUrl: summary?.url ?? null };
}
