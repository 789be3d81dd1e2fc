// Puts a failure into words for the user. No library's text is shown: it could hold a scan.
import { t } from '../locales';
import { files } from './files';
import { UserError } from '../utils/errors';
import { storageCauseOf, UnfinishedError } from '../utils/storageErrors';

/** A key under `errors.causes`. */
export function causeOf(error) {
  const cause = storageCauseOf(error) ?? 'unknown';
  // A full disk can also show as an I/O error, or in the system's own language.
  const vague = cause === 'device' || cause === 'unknown';
  return vague && files.isNearlyFull() ? 'full' : cause;
}

export function explain(error) {
  if (error instanceof UnfinishedError) return `${error.message} ${explain(error.cause)}`;
  return error instanceof UserError ? error.message : t(`errors.causes.${causeOf(error)}`);
}

/** The title for a scan that could not be saved. */
export function saveFailureTitle(error) {
  const cause = causeOf(error);
  return t(`saveFailure.${cause === 'full' || cause === 'damaged' ? cause : 'other'}`);
}
