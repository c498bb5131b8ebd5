import { openPlace } from '../../scripts/guideTrial/files.js';
import { sharedPath } from '../../scripts/lib/paths.js';
import { REAL_NOMINATIONS } from '../standIns/archives.js';
import { fact } from './wardMill.js';

/** A place that has a real nomination, as `{ place, nomination }`. */
export const openRealPlace = (register, refNumber) =>
  openPlace(register, refNumber, sharedPath('samples/nominations', REAL_NOMINATIONS[refNumber]));

/**
 * The costliest reply that a task asks for: ten facts, each quoting two of its longest passages.
 * Its facts are their own quotes, so it measures size and time and never the quality of a check.
 */
export function heaviestReply({ parts }) {
  const prompt = parts.map(({ text }) => text).join('');
  const passages = [...prompt.matchAll(/<source id="(N\d+)" page="\d+">([^<]*)/g)]
    .sort((one, other) => other[2].length - one[2].length)
    .map(([, id, text]) => ({ id, quote: text.trim().split(/\s+/).slice(20, 40).join(' ') }));
  const claims = Array.from({ length: 10 }, (_, index) => {
    const [one, other] = [0, 1].map((at) => passages[(2 * index + at) % passages.length]);
    return fact(`${one.quote}. ${other.quote}.`, [one.id, other.id], one.quote, other.quote);
  });
  return { claims };
}
