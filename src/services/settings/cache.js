import { clearDownloads, downloadedBytes, dropDownload } from '../storage/downloads.js';
import { clearIdentifications, countIdentifications } from '../storage/identifications.js';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';

// A row with no provenance is an attempt that never became a guide.
const COUNTS = `
  SELECT (SELECT count(*) FROM Comparison) AS comparisons,
    (SELECT count(*) FROM GuideReport WHERE provenance IS NOT NULL) AS guides`;

async function countRows() {
  const counts = await (await userDatabase()).getFirstAsync(COUNTS);
  return { ...counts, identifications: countIdentifications() };
}

/** `{ bytes, rows }`. `rows` counts comparisons, identifications and guides; null if unreadable. */
export async function measureCache() {
  return { bytes: await downloadedBytes(), rows: await countRows().catch(() => null) };
}

async function dropComparedPhotos() {
  const rows = await (await userDatabase()).getAllAsync('SELECT DISTINCT photoId FROM Comparison');
  for (const { photoId } of rows) await dropDownload(photoId);
}

/** Downloads go first: on a full disk, the database needs the room to delete its rows. */
export async function clearCache({ includeGuides }) {
  await clearDownloads();
  clearIdentifications();
  await dropComparedPhotos();
  const tables = ['Comparison', ...(includeGuides ? ['GuideReport'] : [])];
  await changeUserDatabase((database) =>
    database.execAsync(tables.map((table) => `DELETE FROM ${table};`).join('')),
  );
}
