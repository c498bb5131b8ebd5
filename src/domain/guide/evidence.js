import { sumBy } from 'es-toolkit/math/sumBy';
import { uniq } from 'es-toolkit/array/uniq';
import { foldText } from '../../utils/fold.js';
import { findQuote, indexSource } from './check/quotes.js';
import { standingOf } from './guideViews.js';
import { cutIntoPassages } from './passages.js';
import { recordSource } from './sources.js';

/** Characters of passages in a second reading: a quarter of what the first request may hold. */
export const EVIDENCE_BUDGET = 15_000;
// However many passages share the budget, a quote keeps about a sentence on each side.
const LEAST_MARGIN = 150;

/** A passage cut to `room` characters around its quotes. One with no quote cannot be cut safely. */
function excerptOf({ text }, quotes, room) {
  if (text.length <= room || quotes.length === 0) return text;
  const start = Math.min(...quotes.map(({ words }) => words[0].start));
  const end = Math.max(...quotes.map(({ words }) => words.at(-1).end));
  const length = Math.max(room, end - start + 2 * LEAST_MARGIN);
  const from = Math.max(0, Math.min(Math.floor((start + end - length) / 2), text.length - length));
  const to = from + length;
  return `${from > 0 ? '…' : ''}${text.slice(from, to)}${to < text.length ? '…' : ''}`;
}

/**
 * The passages that some facts cite, as `{ id, neighbour, text }`, given each fact's `sources` and
 * located `quotes`. They are saved with the reply, so that its check needs no nomination.
 */
export function evidenceFor(facts) {
  const sources = uniq(facts.flatMap((fact) => fact.sources));
  const quotes = facts.flatMap((fact) => fact.quotes);
  const quotesIn = (source) => quotes.filter((quote) => quote.source === source);
  const lengthOf = (some) => sumBy(some, ({ text }) => text.length);
  const quoted = sources.filter((source) => quotesIn(source).length > 0);
  const excess = Math.max(0, lengthOf(sources) - EVIDENCE_BUDGET);
  const share = 1 - excess / lengthOf(quoted);
  return sources.map((source) => ({
    id: source.id,
    neighbour: source.neighbour,
    text: excerptOf(source, quotesIn(source), Math.floor(source.text.length * share)),
  }));
}

// A quote was saved with its spacing tidied, and the text may since have been extracted anew.
const lettersOf = (text) => foldText(text).replaceAll(' ', '');

/**
 * A report of release 1.1.0, which kept quotes but no passages, with those found again in `pages`.
 * A quote that is not found there stands as its own passage.
 */
export function withEvidence(report, place, pages) {
  const record = recordSource(place);
  const shelf = [record, ...cutIntoPassages(pages, place)].map((source) => ({
    source,
    letters: lettersOf(source.text),
  }));
  let strays = 0;

  function locate({ text, page }) {
    const wanted = lettersOf(text);
    const holders = shelf
      .filter(({ letters }) => letters.includes(wanted))
      .map(({ source }) => source);
    const source = holders.find((holder) => holder.page === page) ?? holders[0];
    return source ?? { id: `Q${(strays += 1)}`, text };
  }

  function trace({ quotes, sourceIds }) {
    const holders = quotes.map(locate);
    const unquotedIds = sourceIds.filter((id) => !quotes.some(({ sourceId }) => sourceId === id));
    const alsoCited = shelf
      .map(({ source }) => source)
      .filter((source) =>
        unquotedIds.includes(source === record ? 'record' : `page-${source.page}`),
      );
    return {
      sources: uniq([...holders, ...alsoCited]),
      quotes: quotes.flatMap(({ text }, at) => findQuote(text, [indexSource(holders[at])]) ?? []),
    };
  }

  const traces = report.claims.map((claim) => standingOf(claim) === 'unchecked' && trace(claim));
  return {
    ...report,
    claims: report.claims.map((claim, at) =>
      traces[at] ? { ...claim, passageIds: traces[at].sources.map(({ id }) => id) } : claim,
    ),
    passages: evidenceFor(traces.filter(Boolean)),
  };
}
