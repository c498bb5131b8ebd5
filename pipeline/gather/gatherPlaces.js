import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import cliProgress from 'cli-progress';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { countOf, formatCount } from '../../src/utils/format.js';
import { InputError } from '../InputError.js';
import { assemblePlaces } from '../places/assemblePlaces.js';
import { openGathered } from '../source/gathered.js';
import { readSource } from '../source/readSource.js';
import { SOURCE_FILES } from '../source/sourceFiles.js';
import { isMarkedWithheld } from '../withheld/marks.js';
import { fetchOpening } from './fetchOpening.js';
import { fetchRecord } from './recordPage.js';

// The pause doubles with each place that fails, and this many in a row end the run.
const MOST_FAILURES = 5;

const FETCHERS = { record: fetchRecord, opening: fetchOpening };

/** Whether a part has yet to be asked for. The record comes first, since it may withhold the place. */
function isWanted(part, place, entry = {}) {
  if (entry[part] !== undefined) return false;
  return part === 'record' || !(place.summary || (entry.record && isMarkedWithheld(entry.record)));
}

/** The public places with a part to ask for: landmarks first, and earlier failures last. */
function placesToAsk(places, gathered) {
  const wanted = places.filter(
    (place) =>
      place.gap !== 'concealed' &&
      Object.keys(FETCHERS).some((part) => isWanted(part, place, gathered.get(place.id))),
  );
  const triedAt = new Map([...gathered.keys()].map((id, index) => [id, index]));
  return wanted.sort((a, b) => (triedAt.get(a.id) ?? -1) - (triedAt.get(b.id) ?? -1));
}

/** Resolves to the place's `entry` with what could be added, and the `failure` if one part was not. */
async function askAbout(place, earlier, run) {
  const asInApp = {
    ...place,
    refNumber: place.id,
    layer: place.isDistrict ? 'district' : 'individual',
  };
  const entry = { id: place.id, ...earlier };
  let failure;
  for (const [part, fetchPart] of Object.entries(FETCHERS)) {
    if (!isWanted(part, place, entry)) continue;
    await run.pause();
    try {
      entry[part] = await fetchPart(asInApp, run);
    } catch (error) {
      if (!error.kind) throw error;
      failure = error;
    }
  }
  return { entry, failure };
}

function startProgress(total, stream) {
  const bar = new cliProgress.SingleBar({
    format: '[{bar}] {value} of {total} places, {left} left',
    stream,
    noTTYOutput: true,
    notTTYSchedule: 60_000,
  });
  const started = Date.now();
  bar.start(total, 0, { left: 'an unknown time' });
  return {
    stop: () => bar.stop(),
    update(done) {
      const leftMs = ((Date.now() - started) / done) * (total - done);
      bar.update(done, { left: `about ${formatDistanceStrict(leftMs, 0)}` });
    },
  };
}

function describeRun(results, waiting) {
  const countWith = (test) => results.filter(test).length;
  const openings = countOf(
    countWith(({ entry }) => entry.opening),
    'opening',
  );
  const records = countOf(
    countWith(({ entry }) => entry.record),
    'record page',
  );
  const failed = countWith(({ failure }) => failure);
  return [
    `Asked about ${countOf(results.length, 'place')}: found ${openings} and ${records}.`,
    failed > 0 && `${formatCount(failed)} failed, and will be tried again after the others.`,
    waiting - results.length + failed > 0
      ? `${formatCount(waiting - results.length + failed)} to go: run it again to carry on.`
      : 'None is left.',
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Adds each public place's nomination opening and federal details to a source folder, one request
 * at a time. Every place is saved as it is finished, so the run may be stopped at any moment.
 */
export async function gatherPlaces(
  dir,
  { limit = Infinity, pauseMs = 1000, progressStream = process.stderr } = {},
) {
  const source = await readSource(dir);
  const waiting = placesToAsk(assemblePlaces(source).places, source.gathered);
  const batch = waiting.slice(0, limit);
  const keep = openGathered(join(dir, SOURCE_FILES.gathered));
  const progress = startProgress(batch.length, progressStream);
  const results = [];
  let failuresInRow = 0;
  const run = {
    pause: () => sleep(pauseMs * 2 ** failuresInRow),
    recordedNumber: [...source.gathered.values()].findLast(({ record }) => record)?.id,
  };
  try {
    for (const place of batch) {
      const earlier = source.gathered.get(place.id);
      const result = await askAbout(place, earlier, run);
      if (result.entry.record) run.recordedNumber = place.id;
      keep(result.entry);
      progress.update(results.push(result));
      failuresInRow = result.failure ? failuresInRow + 1 : 0;
      if (failuresInRow === MOST_FAILURES) {
        throw new InputError(
          `${MOST_FAILURES} places failed in a row. ${result.failure.message} ${describeRun(results, waiting.length)}`,
        );
      }
    }
  } finally {
    progress.stop();
  }
  return describeRun(results, waiting.length);
}
