import { v4 as randomId } from 'uuid';
import { localDay } from '../../utils/days.js';
import { localityOf } from '../../domain/place/placeText.js';
import { eraOf, styleOf } from '../../domain/passport/styleAndEra.js';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';
import { applyEdit, catchUp, combine } from '../../domain/passport/mergeVisits.js';
import { countVisits, removeVisits, selectVisits, writeVisits } from './visitTable.js';

async function firstVisit(database, where, ...params) {
  const [visit = null] = await selectVisits(database, { where, params, limit: 1 });
  return visit;
}

const visitWithId = (database, id) => firstVisit(database, 'id = ?', id);
const lastVisitTo = (database, placeId) => firstVisit(database, 'placeId = ?', placeId);
const visitOnDay = (database, placeId, day) =>
  firstVisit(database, 'placeId = ? AND day = ?', placeId, day);

export const findVisit = async (id) => visitWithId(await userDatabase(), id);
export const findLastVisit = async (placeId) => lastVisitTo(await userDatabase(), placeId);

/** The latest visits: `limit` of them, or all. */
export const listVisits = async (limit) => selectVisits(await userDatabase(), { limit });

/** `{ visits, places, styles, eras }`: the last three count distinct values. */
export const countPassport = async () => countVisits(await userDatabase());

export async function listVisitedIds() {
  const database = await userDatabase();
  const { ids } = await database.getFirstAsync(
    'SELECT json_group_array(DISTINCT placeId) AS ids FROM Visit',
  );
  return JSON.parse(ids);
}

/** A return visit takes the style and era that the user settled on the time before. */
function newVisit(place, day, earlier) {
  return {
    id: randomId(),
    placeId: place.refNumber,
    placeName: place.name,
    locality: localityOf(place),
    day,
    takeaway: '',
    otherTakeaways: [],
    style: earlier ? earlier.style : styleOf(place),
    era: earlier ? earlier.era : eraOf(place),
    superseded: [],
    editedAt: {},
  };
}

/** Records a visit now. A second one on the same local day only moves the time of the first. */
export function markVisited(place, now = new Date()) {
  const day = localDay(now);
  return changeUserDatabase(async (database) => {
    const visit =
      (await visitOnDay(database, place.refNumber, day)) ??
      newVisit(place, day, await lastVisitTo(database, place.refNumber));
    await writeVisits(database, [{ ...visit, visitedAt: now.toISOString() }]);
  });
}

/** Saves the `changes` of `readDraft`. Moved onto another visit's day, the two become one. */
export function editVisit(visit, changes, now = new Date()) {
  return changeUserDatabase(async (database) => {
    // An import may have finished since the form read its visit.
    const stored = (await visitWithId(database, visit.id)) ?? visit;
    const { superseded } = stored;
    const edited = catchUp(applyEdit({ ...visit, superseded }, changes, now), stored);
    const sameDay = await visitOnDay(database, edited.placeId, edited.day);
    const meetsAnother = sameDay && sameDay.id !== edited.id;
    await writeVisits(database, [meetsAnother ? combine(edited, sameDay) : edited]);
  });
}

export const deleteVisit = (id) => changeUserDatabase((database) => removeVisits(database, [id]));
