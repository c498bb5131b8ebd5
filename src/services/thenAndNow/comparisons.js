import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';

const LISTS = ['gone', 'survives', 'lookFor'];

const withLists = (comparison, convert) => ({
  ...comparison,
  ...Object.fromEntries(LISTS.map((list) => [list, convert(comparison[list])])),
});

export async function saveComparison(comparison) {
  const row = withLists(comparison, JSON.stringify);
  const columns = Object.keys(row);
  await changeUserDatabase((database) =>
    database.runAsync(
      `INSERT INTO Comparison (${columns}) VALUES (${columns.map(() => '?')})`,
      Object.values(row),
    ),
  );
}

/** The place's Comparisons, newest first. */
export async function listComparisons(placeId) {
  const database = await userDatabase();
  const rows = await database.getAllAsync(
    'SELECT * FROM Comparison WHERE placeId = ? ORDER BY rowid DESC',
    [placeId],
  );
  return rows.map((row) => withLists(row, JSON.parse));
}
