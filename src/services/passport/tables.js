import { deletionOf } from '../../domain/passport/history.js';
import { recordTable } from '../storage/recordTable.js';

/** What the passport file carries, under the names that it has there. */
export const TABLES = {
  visits: recordTable('Visit', {
    textColumns: 'id placeId placeName locality visitedAt day takeaway style era'.split(' '),
    jsonColumns: ['otherTakeaways', 'editedAt'],
    order: 'day DESC, visitedAt DESC, placeId DESC',
  }),
  lists: recordTable('List', { textColumns: ['id', 'name'], jsonColumns: ['stops', 'editedAt'] }),
  deletions: recordTable('Deletion', { textColumns: ['id', 'deletedAt'] }),
};

/** Leaves word of each deletion, so that an import does not undo it. */
export async function deleteRecords(database, table, records, now) {
  await table.remove(
    database,
    records.map(({ id }) => id),
  );
  await TABLES.deletions.write(
    database,
    records.map((record) => deletionOf(record, now)),
  );
}

/** A Map from id to time, for those of these records that have ever been deleted. */
export async function deletionTimes(database, ids) {
  const deletions = await TABLES.deletions.selectAmong(database, 'id', ids);
  return new Map(deletions.map(({ id, deletedAt }) => [id, deletedAt]));
}
