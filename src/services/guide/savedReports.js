import { v4 as uuid } from 'uuid';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';

/**
 * A view as `{ status, errorText, report }`, or null if it was never asked for. The status is that
 * of the latest attempt, and `report` is the latest that succeeded, or null.
 */
export async function readSavedView(placeId, view) {
  const database = await userDatabase();
  const row = await database.getFirstAsync(
    'SELECT * FROM GuideReport WHERE placeId = ? AND view = ?',
    [placeId, view],
  );
  if (!row) return null;
  const { status, errorText, createdAt, claims, provenance } = row;
  const report = provenance && { createdAt, claims: JSON.parse(claims), ...JSON.parse(provenance) };
  return { status, errorText, report };
}

/** Records how an attempt stands, leaving any earlier report in place. */
export const saveStatus = (placeId, view, status, errorText = null) =>
  changeUserDatabase((database) =>
    database.runAsync(
      `INSERT INTO GuideReport (id, placeId, view, createdAt, status, claims, errorText)
       VALUES (?, ?, ?, ?, ?, '[]', ?)
       ON CONFLICT (placeId, view) DO UPDATE SET status = excluded.status, errorText = excluded.errorText`,
      [uuid(), placeId, view, new Date().toISOString(), status, errorText],
    ),
  );

export const saveReport = (placeId, view, { createdAt, claims, ...provenance }) =>
  changeUserDatabase((database) =>
    database.runAsync(
      `INSERT OR REPLACE INTO GuideReport (id, placeId, view, createdAt, status, claims, provenance)
       VALUES (?, ?, ?, ?, 'ready', ?, ?)`,
      [uuid(), placeId, view, createdAt, JSON.stringify(claims), JSON.stringify(provenance)],
    ),
  );
