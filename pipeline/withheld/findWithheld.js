import { foldText } from '../../src/utils/fold.js';
import { showName } from '../places/names.js';
import { toStateCode } from '../places/stateCodes.js';
import { markedByRemarks } from './caveats.js';
import { isMarkedWithheld, unlessMark, withoutMark } from './marks.js';
import { createMentionFinders } from './mentions.js';
import { findRevealingIds, isBoundaryChange } from './revealing.js';

const toRecord = (source) => ({
  otherNames: '',
  ...source,
  name: withoutMark(source.name),
  county: unlessMark(source.county),
});

/** The sheet's rows for the withheld numbers, and the features of those that it has no row for. */
function hiddenRecords(ids, rows, features) {
  const isHidden = ({ id, name }) => name && ids.has(id);
  const inSheet = rows.filter(isHidden);
  const sheetIds = new Set(inSheet.map(({ id }) => id));
  const onlyMapped = features.filter((feature) => isHidden(feature) && !sheetIds.has(feature.id));
  return [...inSheet, ...onlyMapped].map(toRecord);
}

/** The same records under any other names that the layers give them. */
function asMapped(hidden, features) {
  const byId = new Map(hidden.map((record) => [record.id, record]));
  return features
    .filter(({ id, name }) => name && byId.has(id) && byId.get(id).name !== withoutMark(name))
    .map(({ id, name }) => toRecord({ ...byId.get(id), name }));
}

/**
 * What must stay out of the register: the `ids` that any input marks, whatever their status, with
 * their `rows`; the `revealingIds` of their amendments; and, for what public places say, `mentions`
 * and `isWithheldName(stateCode, name)`.
 */
export function findWithheld({ rows, features, details, summaries, gathered }) {
  const federal = [...gathered.values()].map(({ id, record, opening }) => ({
    id,
    address: record?.address ?? '',
    text: opening?.text,
  }));
  const inputs = [rows, features, details, summaries];
  const marked = [
    ...[...inputs, federal].flatMap((records) => records.filter(isMarkedWithheld)),
    ...inputs.flatMap(markedByRemarks),
  ];
  const ids = new Set(marked.map(({ id }) => id));
  const hidden = hiddenRecords(ids, rows, features);
  const shown = rows.filter(({ id, name }) => name && !ids.has(id));
  const keyOf = (stateCode, name) => `${stateCode} ${foldText(showName(name))}`;
  const names = new Set(hidden.map(({ state, name }) => keyOf(toStateCode(state), name)));
  return {
    ids,
    rows: hidden,
    revealingIds: findRevealingIds(shown, [...hidden, ...asMapped(hidden, features)]),
    mentions: createMentionFinders(hidden.filter((row) => !isBoundaryChange(row))),
    isWithheldName: (stateCode, name) => names.has(keyOf(stateCode, name)),
  };
}
