// Tells storage failures apart by their text: SQLite's code is lost on the way to JavaScript.
import { UserError } from './errors';

const CAUSES = {
  damaged:
    /disk image is malformed|malformed database schema|not a database|unsupported file format|no such (table|column)/i,
  full: /disk is full|no space|out of space|ENOSPC|QuotaExceeded/i,
  otherTab: /NoModificationAllowedError/,
  busy: /database is locked/i,
  readOnly: /readonly database|read-only file system|EROFS/i,
  memory: /out of memory/i,
  device: /disk I\/O error|unable to open database file/i,
};

/** Damage that SQLite does not call so, such as records that contradict each other. */
export class DamageError extends Error {}

/** Work that was decided, and that the next launch will finish. Its message is for the user. */
export class UnfinishedError extends UserError {
  constructor(message, cause) {
    super(message);
    this.cause = cause;
  }
}

/** A key of CAUSES, or null. */
export function storageCauseOf(error) {
  if (error instanceof DamageError) return 'damaged';
  if (error instanceof UserError) return null;
  const text = `${error?.name} ${error?.message}`;
  return Object.keys(CAUSES).find((cause) => CAUSES[cause].test(text)) ?? null;
}

export const isDamage = (error) => storageCauseOf(error) === 'damaged';
