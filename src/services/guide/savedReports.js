import { v4 as uuid } from 'uuid';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';

const toJson = (value) => (value ? JSON.stringify(value) : null);

const reportOf = ({ createdAt, claims, provenance }) =>
  provenance && { createdAt, claims: JSON.parse(claims), ...JSON.parse(provenance) };

/**
 * A view as `{ status, failure, report, draft }`, or null if it was never asked for. The first two
 * are those of the latest attempt. `report` is what the view shows, or null, and `draft` a newer
 * reply that waits for its check.
 */
export async function readSavedView(placeId, view) {
  const database = await userDatabase();
  const row = await database.getFirstAsync(
    'SELECT * FROM GuideReport WHERE placeId = ? AND view = ?',
    [placeId, view],
  );
  if (!row) return null;
  const { status, errorText, errorCause, draft } = row;
  const failure = errorText && { message: errorText, ...JSON.parse(errorCause) };
  return { status, failure, report: reportOf(row), draft: JSON.parse(draft) };
}

/** A place's reports, by view. */
export async function readSavedReports(placeId) {
  const database = await userDatabase();
  const rows = await database.getAllAsync('SELECT * FROM GuideReport WHERE placeId = ?', [placeId]);
  return Object.fromEntries(rows.map((row) => [row.view, reportOf(row)]));
}

/** Records how an attempt stands, leaving any report and draft in place. */
export function saveStatus(placeId, view, status, failure = null) {
  const { message = null, ...cause } = failure ?? {};
  return changeUserDatabase((database) =>
    database.runAsync(
      `INSERT INTO GuideReport (id, placeId, view, createdAt, status, claims, errorText, errorCause)
       VALUES (?, ?, ?, ?, ?, '[]', ?, ?)
       ON CONFLICT (placeId, view) DO UPDATE SET
         status = excluded.status, errorText = excluded.errorText, errorCause = excluded.errorCause`,
      [uuid(), placeId, view, new Date().toISOString(), status, message, toJson(failure && cause)],
    ),
  );
}

export const saveReport = (placeId, view, { createdAt, claims, ...provenance }, draft = null) =>
  changeUserDatabase((database) =>
    database.runAsync(
      `INSERT OR REPLACE INTO GuideReport (id, placeId, view, createdAt, status, claims, provenance, draft)
       VALUES (?, ?, ?, ?, 'ready', ?, ?, ?)`,
      [uuid(), placeId, view, createdAt, toJson(claims), toJson(provenance), toJson(draft)],
    ),
  );
