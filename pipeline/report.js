import { LEFT_OUT_LABELS } from '../src/data/aboutText.js';
import { countOf, formatCount } from '../src/utils/format.js';
import { countEach } from './collections.js';

const GAPS = {
  noPosition: 'with no pin: the layers give no position',
  outsideState: 'with no pin: the position is far outside the state',
  outsideCounty: 'with no pin: the position is far from the county and the town',
  concealed: 'with no pin or address: they amend a withheld place, or take its name',
  brokenOutline: 'with no outline: it was beyond repair',
  oversizedOutline: 'with no outline: it covers far more than the listing can',
};

const UNUSED_SUMMARIES = {
  unlisted: 'with a number that no listed place has',
  repeated: 'after an earlier row for the same place',
  namesake: 'about another place of the same name',
  otherSubject: 'about a list, a suburb, a film or a novel',
  withheld: 'that could give a withheld place away',
};

const MAX_CAUSES = 10;

const lowerFirst = (text) => text[0].toLowerCase() + text.slice(1);

/** Each cause with its count, or reference numbers alone. */
function describeCauses(causes) {
  const counts = [...countEach(causes.filter(Boolean))].sort((a, b) => b[1] - a[1]);
  const shown = counts
    .slice(0, MAX_CAUSES)
    .map(([cause, count]) => (/^\d+$/.test(cause) ? cause : `${cause}: ${formatCount(count)}`));
  if (counts.length > MAX_CAUSES) shown.push('…');
  return shown.length > 0 ? ` (${shown.join(', ')})` : '';
}

function section(title, wordings, causesOf) {
  const lines = Object.entries(wordings).flatMap(([key, wording]) => {
    const causes = causesOf(key);
    return causes.length > 0
      ? `  ${formatCount(causes.length)} ${lowerFirst(wording)}${describeCauses(causes)}`
      : [];
  });
  return lines.length > 0 ? [title, ...lines] : [];
}

/** The build's counts, and what it left out and why. */
export function describeBuild({ places, reasons, unusedSummaries, snapshot, counts }) {
  const regions = countOf(counts.regions, 'state or territory', 'states and territories');
  const summaries = places.filter(({ summary }) => summary).length;
  const standing = snapshot.official ? 'official' : 'not official';
  return [
    `${snapshot.title}, as of ${snapshot.asOf} (${standing})`,
    `${countOf(counts.places, 'place')} in ${regions}`,
    `  ${countOf(counts.landmarks, 'landmark')}, ${countOf(counts.districts, 'district')}`,
    `  ${countOf(counts.mapped, 'pin')}, ${countOf(counts.outlines, 'outline')}, ${countOf(summaries, 'summary', 'summaries')}`,
    ...section('Left out', LEFT_OUT_LABELS, (reason) => reasons[reason]),
    ...section('Listed', GAPS, (key) => places.filter(({ gap }) => gap === key).map(() => '')),
    ...section('Summaries left out', UNUSED_SUMMARIES, (key) =>
      unusedSummaries
        .filter(({ reason }) => reason === key)
        .map(({ id }) => (key === 'withheld' ? '' : id)),
    ),
  ].join('\n');
}
