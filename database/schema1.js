// Format version 1. It is released, so it never changes.

export const VERSION_1 = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    count INTEGER NOT NULL DEFAULT 0,
    duplicates INTEGER NOT NULL DEFAULT 0,
    lastSeq INTEGER NOT NULL DEFAULT 0
  );
  CREATE UNIQUE INDEX sessionsByLatestScan ON sessions (lastSeq);
  CREATE UNIQUE INDEX oneOpenSession ON sessions (endedAt IS NULL) WHERE endedAt IS NULL;

  -- seq is the order of scanning, which scannedAt is not when the clock is changed.
  CREATE TABLE scans (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    sessionId TEXT NOT NULL REFERENCES sessions (id),
    format TEXT NOT NULL,
    scannedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    isDuplicate INTEGER NOT NULL,
    edited INTEGER NOT NULL DEFAULT 0,
    thumbnailPath TEXT,
    latitude REAL,
    longitude REAL,
    accuracyM REAL,
    locationStatus TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    text TEXT NOT NULL,
    rawText TEXT NOT NULL
  );
  CREATE INDEX scansBySession ON scans (sessionId);
  CREATE INDEX scansByCode ON scans (rawText, format);

  -- A code's count in a session. Counting its records would grow with each repeat.
  CREATE TABLE codeCounts (
    sessionId TEXT NOT NULL,
    rawText TEXT NOT NULL,
    format TEXT NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (sessionId, rawText, format)
  ) WITHOUT ROWID;

  CREATE TRIGGER countScan AFTER INSERT ON scans BEGIN
    UPDATE sessions
      SET count = count + 1, duplicates = duplicates + NEW.isDuplicate, lastSeq = NEW.seq
      WHERE id = NEW.sessionId;
    INSERT INTO codeCounts VALUES (NEW.sessionId, NEW.rawText, NEW.format, 1)
      ON CONFLICT DO UPDATE SET count = count + 1;
  END;

  CREATE TRIGGER uncountScan AFTER DELETE ON scans BEGIN
    UPDATE sessions SET count = count - 1, duplicates = duplicates - OLD.isDuplicate
      WHERE id = OLD.sessionId;
    UPDATE sessions SET lastSeq = (SELECT max(seq) FROM scans WHERE sessionId = OLD.sessionId)
      WHERE id = OLD.sessionId AND lastSeq = OLD.seq AND count > 0;
    DELETE FROM codeCounts
      WHERE sessionId = OLD.sessionId AND rawText = OLD.rawText AND format = OLD.format
        AND count = 1;
    UPDATE codeCounts SET count = count - 1
      WHERE sessionId = OLD.sessionId AND rawText = OLD.rawText AND format = OLD.format;
  END;

  CREATE TRIGGER removeEmptySession AFTER UPDATE OF count, endedAt ON sessions
  WHEN NEW.count = 0 AND NEW.endedAt IS NOT NULL BEGIN
    DELETE FROM sessions WHERE id = NEW.id;
  END;

  CREATE TABLE createdCodes (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    fields TEXT NOT NULL,
    payload TEXT NOT NULL,
    label TEXT,
    fgColor TEXT NOT NULL,
    bgColor TEXT NOT NULL,
    ecLevel TEXT NOT NULL,
    imagePath TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
`;
