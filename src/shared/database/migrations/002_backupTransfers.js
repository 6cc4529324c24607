export const backupTransferSchema = `
CREATE TABLE uploadedPhotoFiles (
  photoId TEXT PRIMARY KEY
) WITHOUT ROWID;

CREATE TABLE stagedRecords (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  revision INTEGER NOT NULL,
  hasFiles INTEGER NOT NULL DEFAULT 0,
  record TEXT
);
CREATE INDEX stagedRecordsByType ON stagedRecords (type, id);
`;
