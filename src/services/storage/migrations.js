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
];
