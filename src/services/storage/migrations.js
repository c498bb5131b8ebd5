import { keepIdentifications } from './identifications.js';

/**
 * The user database's format, one step a version. A released step is never edited: add another,
 * and a fixture of the format that it leaves behind.
 */
export const MIGRATIONS = [
  `CREATE TABLE Visit (
     id TEXT PRIMARY KEY,
     placeId TEXT NOT NULL,
     placeName TEXT NOT NULL,
     locality TEXT NOT NULL,
     visitedAt TEXT NOT NULL,
     day TEXT NOT NULL,          -- the local day where the visit was made
     takeaway TEXT NOT NULL,
     style TEXT,
     era TEXT,
     UNIQUE (placeId, day)
   );
   CREATE TABLE GuideReport (
     id TEXT PRIMARY KEY,
     placeId TEXT NOT NULL,
     view TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     status TEXT NOT NULL,
     claims TEXT NOT NULL,       -- JSON
     errorText TEXT,
     provenance TEXT,            -- JSON: sources, what was read, model
     UNIQUE (placeId, view)
   );
   CREATE TABLE Comparison (
     id TEXT PRIMARY KEY,
     placeId TEXT NOT NULL,
     photoId TEXT NOT NULL,
     opacity INTEGER NOT NULL,
     offsetX REAL NOT NULL,
     offsetY REAL NOT NULL,
     scale REAL NOT NULL,
     gone TEXT NOT NULL,         -- JSON, as are the next two
     survives TEXT NOT NULL,
     lookFor TEXT NOT NULL,
     createdAt TEXT NOT NULL
   );
   CREATE TABLE Identification (
     id TEXT PRIMARY KEY,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     headingDeg REAL NOT NULL,
     candidateIds TEXT NOT NULL, -- JSON
     resultPlaceId TEXT,
     confidence REAL NOT NULL,
     alternates TEXT NOT NULL,   -- JSON
     createdAt TEXT NOT NULL
   );
   CREATE TABLE Setting (name TEXT PRIMARY KEY, json TEXT NOT NULL);`,

  // Format 1 held a visit's takeaways as the lines of one column, and its merge history in Setting.
  // A backslash is respelt before the split, so that a typed "\n" is not taken for a line break.
  String.raw`ALTER TABLE Visit ADD otherTakeaways TEXT NOT NULL DEFAULT '[]'; -- JSON, as are the next two
   ALTER TABLE Visit ADD superseded TEXT NOT NULL DEFAULT '[]';
   ALTER TABLE Visit ADD editedAt TEXT NOT NULL DEFAULT '{}';
   UPDATE Visit SET
     takeaway = substr(takeaway, 1, instr(takeaway, char(10)) - 1),
     otherTakeaways = '[' || replace(
       replace(json_quote(substr(takeaway, instr(takeaway, char(10)) + 1)), '\\', '\u005c'),
       '\n', '","') || ']'
   WHERE instr(takeaway, char(10));
   UPDATE Visit SET superseded = json FROM Setting WHERE name = 'superseded:' || id;
   DELETE FROM Setting WHERE name GLOB 'superseded:*';
   -- Gives the list its order, and the counters all that they read.
   CREATE INDEX VisitByDate ON Visit (day, visitedAt, placeId, style, era);`,

  // Format 2 folded the visits of one place and day into one row. Its `superseded` held their ids
  // and the fingerprints (UUIDs of version 5) of rewritten takeaways. Each id becomes a row again,
  // and each fingerprint an edit, older than any that has a real time.
  `ALTER TABLE Visit RENAME TO FoldedVisit;
   CREATE TABLE Visit (
     id TEXT PRIMARY KEY,
     placeId TEXT NOT NULL,
     placeName TEXT NOT NULL,
     locality TEXT NOT NULL,
     visitedAt TEXT NOT NULL,
     day TEXT NOT NULL,
     takeaway TEXT NOT NULL,
     style TEXT,
     era TEXT,
     otherTakeaways TEXT NOT NULL, -- JSON, as is the next
     editedAt TEXT NOT NULL
   );
   UPDATE FoldedVisit SET editedAt = json_patch(editedAt, (
     SELECT json_group_object(value, '1970-01-01T00:00:00.001Z') FROM json_each(superseded)
     WHERE value GLOB '????????-????-5???-*'));
   INSERT INTO Visit SELECT
     id, placeId, placeName, locality, visitedAt, day, takeaway, style, era, otherTakeaways, editedAt
   FROM FoldedVisit;
   INSERT OR IGNORE INTO Visit SELECT
     value, placeId, placeName, locality, visitedAt, day, '', style, era, '[]', editedAt
   FROM FoldedVisit, json_each(superseded) WHERE value NOT GLOB '????????-????-5???-*';
   DROP TABLE FoldedVisit;
   CREATE INDEX VisitByDate ON Visit (day, visitedAt, placeId, style, era);
   CREATE INDEX VisitByPlace ON Visit (placeId, day);
   CREATE TABLE List (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     stops TEXT NOT NULL,        -- JSON, as is the next
     editedAt TEXT NOT NULL
   );
   CREATE TABLE Deletion (id TEXT PRIMARY KEY, deletedAt TEXT NOT NULL);
   CREATE TABLE Replaced (
     id INTEGER PRIMARY KEY,     -- higher for a later import
     importedAt TEXT NOT NULL,
     kind TEXT NOT NULL,
     copy TEXT NOT NULL,         -- JSON: the visit or list as it was before the import
     lost TEXT                   -- JSON: the parts that the import took; null if it took all
   );
   CREATE INDEX ReplacedByKind ON Replaced (kind);
   ALTER TABLE GuideReport ADD draft TEXT;      -- JSON: a newer reply that waits for its check
   ALTER TABLE GuideReport ADD errorCause TEXT; -- JSON: the failure's kind, reason, step and time
   DROP TABLE Identification;`,
];

async function moveIdentifications(database) {
  const rows = await database.getAllAsync('SELECT * FROM Identification');
  keepIdentifications(
    rows.map((row) => ({
      ...row,
      candidateIds: JSON.parse(row.candidateIds),
      alternates: JSON.parse(row.alternates),
    })),
  );
}

/** What must be done outside the database before the step to a version. It may run twice. */
export const BEFORE_VERSION = { 3: moveIdentifications };
