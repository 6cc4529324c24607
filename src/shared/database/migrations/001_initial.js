export const initialSchema = `
CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  mergedIds TEXT NOT NULL DEFAULT '[]',
  text TEXT NOT NULL
);
CREATE UNIQUE INDEX liveEntriesByDate ON entries (date) WHERE deletedAt IS NULL;
CREATE INDEX liveEntriesByMonthDay ON entries (substr(date, 6), date) WHERE deletedAt IS NULL;
CREATE INDEX trashedEntries ON entries (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE drawings (
  id TEXT PRIMARY KEY,
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL UNIQUE,
  width REAL NOT NULL,
  height REAL NOT NULL,
  updatedAt TEXT NOT NULL,
  strokes TEXT NOT NULL
);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  byteCount INTEGER NOT NULL,
  remoteKey TEXT NOT NULL,
  takenDate TEXT NOT NULL,
  keywords TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  deletedAt TEXT
);
CREATE INDEX photosByOwner ON photos (ownerId, "order");
CREATE INDEX livePhotosByDate ON photos (takenDate DESC, ownerId, "order") WHERE deletedAt IS NULL;
CREATE INDEX trashedPhotos ON photos (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  folderId TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  title TEXT NOT NULL,
  bodyHtml TEXT NOT NULL
);
CREATE INDEX notesByFolder ON notes (folderId, deletedAt, updatedAt, id);
CREATE INDEX trashedNotes ON notes (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  pinned INTEGER NOT NULL,
  sortIndex INTEGER NOT NULL,
  deletedAt TEXT
);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  time TEXT NOT NULL,
  title TEXT NOT NULL,
  snoozeMinutes INTEGER NOT NULL,
  state TEXT NOT NULL,
  snoozedUntil TEXT,
  osNotificationId TEXT
);
CREATE INDEX remindersByDate ON reminders (date, time);
CREATE INDEX remindersByState ON reminders (state);

CREATE TABLE childProfiles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  birthDate TEXT NOT NULL
);

CREATE TABLE settings (
  id TEXT PRIMARY KEY,
  preferences TEXT NOT NULL
);

CREATE TABLE deviceState (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE outbox (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  recordId TEXT NOT NULL UNIQUE,
  recordType TEXT NOT NULL,
  rejectionCode TEXT
);

CREATE TABLE unreferencedPhotoFiles (
  photoId TEXT PRIMARY KEY,
  deleteAfter TEXT NOT NULL
);

CREATE TABLE searchDocuments (
  documentId INTEGER PRIMARY KEY,
  recordId TEXT NOT NULL UNIQUE,
  sortKey TEXT NOT NULL
);
CREATE VIRTUAL TABLE entrySearch USING fts5(tokens, content='', contentless_delete=1, tokenize='ascii');
CREATE VIRTUAL TABLE noteSearch USING fts5(tokens, content='', contentless_delete=1, tokenize='ascii');
CREATE VIRTUAL TABLE photoSearch USING fts5(tokens, content='', contentless_delete=1, tokenize='ascii');

-- Small leaf pages let a phrase query skip most of a common character's position list.
INSERT INTO entrySearch (entrySearch, rank) VALUES ('pgsz', 500);
INSERT INTO noteSearch (noteSearch, rank) VALUES ('pgsz', 500);
`;
