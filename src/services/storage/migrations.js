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
];
