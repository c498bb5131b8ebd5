import { createHash } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { InputError } from '../../pipeline/InputError.js';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { checkClaims } from '../../src/domain/guide/check/checkClaims.js';
import { findQuote, indexSource } from '../../src/domain/guide/check/quotes.js';
import { uncheckedIn, VIEW_IDS } from '../../src/domain/guide/guideViews.js';
import { cutIntoPassages } from '../../src/domain/guide/passages.js';
import { assembleReport } from '../../src/domain/guide/report.js';
import { recordSource } from '../../src/domain/guide/sources.js';
import { readingTask } from '../../src/services/ai/tasks/readingTask.js';
import { answerFile, openPlace, readAnswer, readJson, writePrompt } from './files.js';

const TWINS = ['supported', 'misread'];
const Cases = z.array(
  z.object({
    refNumber: z.string(),
    view: z.enum(VIEW_IDS),
    sourceIds: z.array(z.string()),
    quotes: z.array(z.string()),
    supported: z.string(),
    misread: z.string(),
    mistake: z.string(),
  }),
);

export const readCases = (file) => readJson(file, (json) => Cases.parse(json));
const requestsFile = (folder) => join(folder, 'requests.json');

// A hash shuffles, and gives the same order at every run.
const lotOf = (text) => createHash('sha256').update(text).digest().readUInt32BE();

/** A case's sources. Passages are renumbered when extraction changes, so quotes have the last word. */
function sourceIdsOf({ sourceIds, quotes }, indexes) {
  const cited = indexes.filter(({ source }) => sourceIds.includes(source.id));
  const holders = quotes.flatMap(
    (quote) => findQuote(quote, cited) ?? findQuote(quote, indexes) ?? [],
  );
  return uniq([...cited, ...holders].map(({ source }) => source.id));
}

/**
 * One place's cases as `{ name, place, report }`, after the exact checks: one report for each view
 * in each of two rounds. A round holds one twin of every case, chosen by lot.
 */
export function requestsFor(cases, { place, nomination }) {
  const supplied = [recordSource(place), ...cutIntoPassages(nomination.pages, place)];
  const indexes = supplied.map(indexSource);
  return Object.entries(groupBy(cases, ({ view }) => view)).flatMap(([view, some]) =>
    [1, 2].map((round) => {
      const claims = some.map((one) => ({
        section: 1,
        kind: 'fact',
        sourceIds: sourceIdsOf(one, indexes),
        quotes: one.quotes,
        text: one[TWINS[(lotOf(one.supported) + round) % 2]],
      }));
      const shuffled = sortBy(claims, [({ text }) => lotOf(`order ${text}`)]);
      const context = { place, view, supplied, nomination };
      const report = assembleReport(checkClaims(shuffled, supplied, place), context);
      return { name: `round-${round}/${place.refNumber}-${view}`, place, report };
    }),
  );
}

/** How many twins of each kind are among the texts of some lists of claims, as a table. */
function tableOf(cases, columns) {
  const kinds = {
    supported: cases.map(({ supported }) => supported),
    misread: cases.map(({ misread }) => misread),
  };
  for (const { mistake, misread } of cases) (kinds[`  ${mistake}`] ??= []).push(misread);
  const rows = Object.entries(kinds).map(([kind, texts]) => [
    kind,
    texts.length,
    ...Object.values(columns).map((isCounted) => {
      const count = texts.filter(isCounted).length;
      return `${count} (${((100 * count) / texts.length).toFixed(1)}%)`;
    }),
  ]);
  return [['', 'cases', ...Object.keys(columns)], ...rows]
    .map(
      ([kind, ...cells]) => kind.padEnd(12) + cells.map((cell) => `${cell}`.padStart(25)).join(''),
    )
    .join('\n');
}

const isAmong = (claims) => (text) => claims.some((claim) => claim.text === text);

function exactColumn(requests) {
  const isAsked = isAmong(requests.flatMap(({ report }) => uncheckedIn(report)));
  return { 'refused by exact checks': (text) => !isAsked(text) };
}

export async function writeCases({ cases: casesFile, nominations, db, in: folder }) {
  const cases = readCases(casesFile);
  const register = openRegisterFile(db);
  const all = [];
  for (const [refNumber, some] of Object.entries(groupBy(cases, (one) => one.refNumber))) {
    const pdf = readdirSync(nominations).find((name) => name.startsWith(refNumber));
    if (!pdf) throw new InputError(`${nominations} has no file for ${refNumber}.`);
    all.push(...requestsFor(some, await openPlace(register, refNumber, join(nominations, pdf))));
  }
  const requests = all.filter(({ report }) => uncheckedIn(report).length > 0);
  for (const { name, place, report } of requests) {
    writePrompt(join(folder, name), readingTask(place, report));
  }
  writeFileSync(requestsFile(folder), JSON.stringify(requests));
  return `${tableOf(cases, exactColumn(requests))}

Wrote ${requests.length} prompts to ${folder}. Answer each NAME.prompt.txt in ${answerFile('NAME')}.
No reader should see both rounds, since each holds the twins of the other's statements.`;
}

export function scoreCases({ cases: casesFile, in: folder }) {
  const cases = readCases(casesFile);
  const requests = readJson(requestsFile(folder), (json) => json);
  const facts = requests.flatMap(({ name, place, report }) => {
    const answer = readAnswer(join(folder, name), readingTask(place, report));
    if (!answer) throw new InputError(`${answerFile(join(folder, name))} is missing.`);
    return answer.report.claims.filter(({ isConfirmed }) => isConfirmed);
  });
  const isFact = isAmong(facts);
  return [
    tableOf(cases, { ...exactColumn(requests), 'shown as Fact': isFact }),
    ...cases.flatMap(({ supported, misread }) => [
      ...(isFact(supported) ? [] : [`Supported, but lost: ${supported}`]),
      ...(isFact(misread) ? [`Misread, but shown: ${misread}`] : []),
    ]),
  ].join('\n\n');
}
