import { v4 as randomId } from 'uuid';
import { byId } from '../../domain/passport/history.js';
import {
  editedMarks,
  inAgreement,
  remainsOfVisit,
  restoredMarks,
  visitsOf,
} from '../../domain/passport/marks.js';
import { eraOf, styleOf } from '../../domain/passport/styleAndEra.js';
import { localityOf } from '../../domain/place/placeText.js';
import { localDay } from '../../utils/days.js';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';
import { deleteRecords, deletionTimes, TABLES } from './tables.js';

const LATEST = `(placeId, day) IN (
  SELECT DISTINCT placeId, day FROM Visit ORDER BY day DESC, visitedAt DESC, placeId DESC LIMIT ?)`;
const WITH_MARK = '(placeId, day) = (SELECT placeId, day FROM Visit WHERE id = ?)';

const marksAt = (database, placeId) => TABLES.visits.select(database, 'placeId = ?', placeId);
const readVisits = async (...condition) =>
  visitsOf(await TABLES.visits.select(await userDatabase(), ...condition));

export const findVisit = async (id) => (await readVisits(WITH_MARK, id))[0] ?? null;
export const findLastVisit = async (placeId) =>
  (await readVisits('placeId = ?', placeId))[0] ?? null;

/** The latest visits: `limit` of them, or all. */
export const listVisits = (limit = -1) => readVisits(LATEST, limit);

/** `{ visits, places, styles, eras }`: the last three count distinct values. */
export const countPassport = async () =>
  (await userDatabase()).getFirstAsync(
    `SELECT (SELECT count(*) FROM (SELECT DISTINCT placeId, day FROM Visit)) AS visits,
       (SELECT count(DISTINCT placeId) FROM Visit) AS places,
       count(DISTINCT style COLLATE NOCASE) AS styles, count(DISTINCT era) AS eras FROM Visit`,
  );

export async function listVisitedIds() {
  const database = await userDatabase();
  const { ids } = await database.getFirstAsync(
    'SELECT json_group_array(placeId) AS ids FROM (SELECT DISTINCT placeId FROM Visit)',
  );
  return JSON.parse(ids);
}

/** A return visit takes the style or era that the user chose the time before, if they chose one. */
function newMark(place, day, earlier) {
  const mark = {
    id: randomId(),
    placeId: place.refNumber,
    placeName: place.name,
    locality: localityOf(place),
    day,
    takeaway: '',
    otherTakeaways: [],
    style: styleOf(place),
    era: eraOf(place),
    editedAt: {},
  };
  for (const choice of ['style', 'era'].filter((name) => earlier?.editedAt[name])) {
    mark[choice] = earlier[choice];
    mark.editedAt[choice] = earlier.editedAt[choice];
  }
  return mark;
}

/** Records a visit now. A second one on the same local day only moves the time of the first. */
export function markVisited(place, now = new Date()) {
  const day = localDay(now);
  return changeUserDatabase(async (database) => {
    const marks = await marksAt(database, place.refNumber);
    const mark = marks.find((each) => each.day === day) ?? newMark(place, day, marks[0]);
    await TABLES.visits.write(database, [{ ...mark, visitedAt: now.toISOString() }]);
  });
}

/** Gives each visit's marks and index to `change`, and stores what it makes of them. */
async function changeMarks(database, visits, change, now) {
  const placeIds = visits.map(({ placeId }) => placeId);
  const stored = byId(await TABLES.visits.selectAmong(database, 'placeId', placeIds));
  const deletedAt = await deletionTimes(
    database,
    visits.map(({ id }) => id),
  );
  const revived = (visit) =>
    restoredMarks([remainsOfVisit(visit, deletedAt.get(visit.id))], { copy: visit }, now);
  // An import may have added a mark to the visit since it was read.
  const companions = new Map(
    visitsOf([...stored.values()]).flatMap(({ ids }) => ids.map((id) => [id, ids])),
  );
  for (const [index, visit] of visits.entries()) {
    const groups = new Set(visit.ids.map((id) => companions.get(id) ?? []));
    const marks = [...groups].flat().map((id) => stored.get(id));
    const changed = change(marks.length > 0 ? marks : revived(visit), index);
    for (const mark of changed) stored.set(mark.id, mark);
    // Another copy of a revived visit may follow.
    if (marks.length === 0) companions.set(visit.id, [visit.id]);
  }
  await TABLES.visits.write(database, inAgreement([...stored.values()]));
}

/** Saves the `changes` of `readDraft`. Moved onto another visit's day, the two become one. */
export const editVisit = (visit, changes, now = new Date()) =>
  changeUserDatabase((database) =>
    changeMarks(database, [visit], (marks) => editedMarks(marks, visit, changes, now), now),
  );

/** Brings back what was lost of visits, and all of a deleted one, inside a change of the database. */
export function restoreVisits(database, losses, now) {
  const copies = losses.map(({ copy }) => copy);
  const restored = (marks, index) => restoredMarks(marks, losses[index], now);
  return changeMarks(database, copies, restored, now);
}

export const deleteVisit = (id, now = new Date()) =>
  changeUserDatabase(async (database) => {
    const marks = await TABLES.visits.select(database, WITH_MARK, id);
    await deleteRecords(database, TABLES.visits, marks, now);
  });
