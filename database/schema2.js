// Format version 2. Triggers keep every count in the transaction that changes it.
import { entryIdOfRow, IS_PLAIN_RETAIL_CODE } from './matching';

const TABLES = `
  -- A list is hidden until it is ready, and again while it is being deleted.
  -- size is its entries, and found those with at least one scan.
  CREATE TABLE lists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    usedOnce INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    ready INTEGER NOT NULL DEFAULT 0,
    inUse INTEGER NOT NULL DEFAULT 0,
    size INTEGER NOT NULL DEFAULT 0,
    found INTEGER NOT NULL DEFAULT 0
  );
  CREATE UNIQUE INDEX oneListInUse ON lists (inUse) WHERE inUse = 1;

  -- id is the order of the file. counted is items, over the list's sessions.
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY,
    listId TEXT NOT NULL,
    counted INTEGER NOT NULL DEFAULT 0,
    expected INTEGER,
    code TEXT NOT NULL,
    name TEXT,
    matchKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  );
  CREATE INDEX entriesByList ON entries (listId);
  CREATE UNIQUE INDEX entriesByKey ON entries (listId, matchKey, code);

  -- A session exists only while it has scans, so it is inserted in one transaction with its first.
  -- updatedAt is when it was last renamed. openOrder rises each time that one is opened on this
  -- phone. previousEnd is its end before Continue, kept until its next scan.
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    listId TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    updatedAt INTEGER NOT NULL DEFAULT 0,
    previousEnd INTEGER,
    openOrder INTEGER NOT NULL DEFAULT 0,
    deleting INTEGER NOT NULL DEFAULT 0,
    count INTEGER NOT NULL DEFAULT 0,
    items INTEGER NOT NULL DEFAULT 0,
    duplicates INTEGER NOT NULL DEFAULT 0,
    lastSeq INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX sessionsByLatestScan ON sessions (lastSeq);
  CREATE INDEX sessionsByOpening ON sessions (openOrder);
  CREATE INDEX sessionsByList ON sessions (listId) WHERE listId IS NOT NULL;
  CREATE UNIQUE INDEX oneOpenSession ON sessions (endedAt IS NULL) WHERE endedAt IS NULL;

  -- seq is the order of scanning: see scanRows.js. The three keys follow the current text.
  -- code is what repeats are found by. Version 1 kept Codabar's start and stop letters.
  CREATE TABLE scans (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    sessionId TEXT NOT NULL REFERENCES sessions (id),
    format TEXT NOT NULL,
    scannedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    isDuplicate INTEGER NOT NULL,
    quantity INTEGER NOT NULL DEFAULT 1,
    edited INTEGER NOT NULL DEFAULT 0,
    thumbnailPath TEXT,
    latitude REAL,
    longitude REAL,
    accuracyM REAL,
    locationStatus TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    text TEXT NOT NULL,
    rawText TEXT NOT NULL,
    matchKey TEXT NOT NULL,
    retailKey TEXT,
    code TEXT AS (CASE format WHEN 'codabar' THEN trim(rawText, 'ABCDabcd') ELSE rawText END)
  );
  CREATE INDEX scansBySession ON scans (sessionId);
  CREATE INDEX scansByCode ON scans (code, format);
  CREATE INDEX scansByText ON scans (matchKey, text);
  CREATE INDEX plainRetailScans ON scans (retailKey, text) WHERE ${IS_PLAIN_RETAIL_CODE};
  CREATE INDEX typedScans ON scans (matchKey) WHERE format = 'typed';

  -- The items of each current text in a session, and the list entry that they count towards.
  CREATE TABLE totals (
    sessionId TEXT NOT NULL,
    text TEXT NOT NULL,
    items INTEGER NOT NULL,
    entryId INTEGER,
    matchKey TEXT NOT NULL,
    retailKey TEXT,
    PRIMARY KEY (sessionId, text)
  ) WITHOUT ROWID;
  CREATE INDEX totalsByEntry ON totals (entryId) WHERE entryId IS NOT NULL;

  -- Scans deleted from sessions that are still here, so that an archive does not bring them back.
  CREATE TABLE deletedScans (
    sessionId TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (sessionId, id)
  ) WITHOUT ROWID;

  -- Images that the app gave up, until their files are gone.
  CREATE TABLE discardedFiles (seq INTEGER PRIMARY KEY, path TEXT NOT NULL);

  -- Decided work that is done in steps: see chores.js.
  CREATE TABLE chores (
    seq INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    target TEXT,
    cursor TEXT,
    total INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE scansToDelete (seq INTEGER PRIMARY KEY);
`;

const ADD_TO_TOTAL = `
  INSERT INTO totals (sessionId, text, items, entryId, matchKey, retailKey)
    VALUES (NEW.sessionId, NEW.text, NEW.quantity, ${entryIdOfRow('NEW')}, NEW.matchKey, NEW.retailKey)
    ON CONFLICT DO UPDATE SET items = items + NEW.quantity;`;

const TAKE_FROM_TOTAL = `
  DELETE FROM totals WHERE sessionId = OLD.sessionId AND text = OLD.text AND items = OLD.quantity;
  UPDATE totals SET items = items - OLD.quantity
    WHERE sessionId = OLD.sessionId AND text = OLD.text;`;

const ADD_TO_ENTRY = 'UPDATE entries SET counted = counted + NEW.items WHERE id = NEW.entryId;';
const TAKE_FROM_ENTRY = 'UPDATE entries SET counted = counted - OLD.items WHERE id = OLD.entryId;';

const TRIGGERS = `
  CREATE TRIGGER countScan AFTER INSERT ON scans BEGIN
    UPDATE sessions SET count = count + 1, items = items + NEW.quantity, previousEnd = NULL,
        duplicates = duplicates + NEW.isDuplicate, lastSeq = max(lastSeq, NEW.seq)
      WHERE id = NEW.sessionId;
    ${ADD_TO_TOTAL}
  END;

  CREATE TRIGGER recountScan AFTER UPDATE OF text, quantity ON scans
  WHEN NEW.text <> OLD.text OR NEW.quantity <> OLD.quantity BEGIN
    UPDATE sessions SET items = items + NEW.quantity - OLD.quantity WHERE id = NEW.sessionId;
    ${TAKE_FROM_TOTAL}
    ${ADD_TO_TOTAL}
  END;

  CREATE TRIGGER uncountScan AFTER DELETE ON scans BEGIN
    ${TAKE_FROM_TOTAL}
    INSERT INTO discardedFiles (path) SELECT OLD.thumbnailPath WHERE OLD.thumbnailPath IS NOT NULL;
    DELETE FROM sessions WHERE id = OLD.sessionId AND count = 1;
    UPDATE sessions SET count = count - 1, items = items - OLD.quantity,
        duplicates = duplicates - OLD.isDuplicate
      WHERE id = OLD.sessionId;
    UPDATE sessions SET lastSeq = (SELECT max(seq) FROM scans WHERE sessionId = OLD.sessionId)
      WHERE id = OLD.sessionId AND lastSeq = OLD.seq;
  END;

  CREATE TRIGGER forgetSession AFTER DELETE ON sessions
  WHEN EXISTS (SELECT 1 FROM deletedScans WHERE sessionId = OLD.id) BEGIN
    INSERT INTO chores (kind, target) VALUES ('forgetDeleted', OLD.id);
  END;

  CREATE TRIGGER matchSession AFTER UPDATE OF listId ON sessions
  WHEN NEW.listId IS NOT OLD.listId BEGIN
    INSERT INTO chores (kind, target, total) VALUES ('matchSession', NEW.id, NEW.count);
  END;

  CREATE TRIGGER countTotal AFTER INSERT ON totals WHEN NEW.entryId IS NOT NULL BEGIN
    ${ADD_TO_ENTRY}
  END;
  CREATE TRIGGER recountTotal AFTER UPDATE OF items, entryId ON totals
  WHEN coalesce(NEW.entryId, OLD.entryId) IS NOT NULL BEGIN
    ${ADD_TO_ENTRY}
    ${TAKE_FROM_ENTRY}
  END;
  CREATE TRIGGER uncountTotal AFTER DELETE ON totals WHEN OLD.entryId IS NOT NULL BEGIN
    ${TAKE_FROM_ENTRY}
  END;

  CREATE TRIGGER countEntry AFTER INSERT ON entries BEGIN
    UPDATE lists SET size = size + 1 WHERE id = NEW.listId;
  END;
  CREATE TRIGGER countFound AFTER UPDATE OF counted ON entries
  WHEN (NEW.counted > 0) <> (OLD.counted > 0) BEGIN
    UPDATE lists SET found = found + (NEW.counted > 0) - (OLD.counted > 0) WHERE id = NEW.listId;
  END;

  CREATE TRIGGER discardOldImage AFTER UPDATE OF imagePath ON createdCodes
  WHEN NEW.imagePath <> OLD.imagePath BEGIN
    INSERT INTO discardedFiles (path) VALUES (OLD.imagePath);
  END;
  CREATE TRIGGER discardImage AFTER DELETE ON createdCodes BEGIN
    INSERT INTO discardedFiles (path) VALUES (OLD.imagePath);
  END;
`;

/** createdCodes is as in version 1. */
export const VERSION_2 = TABLES + TRIGGERS;
