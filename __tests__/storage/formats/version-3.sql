-- A user database in format 3. Never edit this file: later releases must open it.
CREATE TABLE GuideReport (
  id TEXT PRIMARY KEY,
  placeId TEXT NOT NULL,
  view TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  status TEXT NOT NULL,
  claims TEXT NOT NULL,       -- JSON
  errorText TEXT,
  provenance TEXT,            -- JSON, as are the next two
  draft TEXT,
  errorCause TEXT,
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
CREATE TABLE Setting (name TEXT PRIMARY KEY, json TEXT NOT NULL);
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
CREATE TABLE List (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  stops TEXT NOT NULL,        -- JSON, as is the next
  editedAt TEXT NOT NULL
);
CREATE TABLE Deletion (id TEXT PRIMARY KEY, deletedAt TEXT NOT NULL);
CREATE TABLE Replaced (
  id INTEGER PRIMARY KEY,
  importedAt TEXT NOT NULL,
  kind TEXT NOT NULL,
  copy TEXT NOT NULL,         -- JSON, as is the next
  lost TEXT
);
CREATE INDEX ReplacedByKind ON Replaced (kind);
CREATE INDEX VisitByDate ON Visit (day, visitedAt, placeId, style, era);
CREATE INDEX VisitByPlace ON Visit (placeId, day);
INSERT INTO GuideReport VALUES ('5d1f0c52-7a0e-4c43-9a55-0f6f3f1f7a02', '66000523', 'events', '2027-01-02T21:00:00.000Z', 'ready', '[{"kind":"question","text":"Who built it?","sourceIds":["R"]}]', NULL, '{"provider":"anthropic"}', NULL, NULL);
INSERT INTO Comparison VALUES ('5d1f0c52-7a0e-4c43-9a55-0f6f3f1f7a03', '66000523', 'device', 50, 0.0, 0.0, 1.0, '["The ferry"]', '["Both towers"]', '[]', '2027-01-02T20:10:00.000Z');
INSERT INTO Visit VALUES ('5d1f0c52-7a0e-4c43-9a55-0f6f3f1f7a01', '66000523', 'Brooklyn Bridge', 'New York, New York', '2027-01-02T20:00:00.000Z', '2027-01-02', 'Walked it at "dusk", twice 🌉', 'Gothic Revival', NULL, '["Kept from a merged visit"]', '{"style":"2027-01-03T09:00:00.000Z"}');
INSERT INTO Visit VALUES ('5d1f0c52-7a0e-4c43-9a55-0f6f3f1f7a05', '66000523', 'Brooklyn Bridge', 'New York, New York', '2027-01-02T20:00:00.000Z', '2027-01-02', '', 'Gothic Revival', NULL, '[]', '{"style":"2027-01-03T09:00:00.000Z"}');
INSERT INTO Replaced VALUES (1, '2027-01-04T20:00:00.000Z', 'lists', '{"id":"trip","name":"Bridges","stops":[{"placeId":"66000523","placeName":"Brooklyn Bridge","locality":"New York, New York"}],"editedAt":{}}', '["stop:66000523","name"]');
PRAGMA user_version = 3;
