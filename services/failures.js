// Puts a failure into words for the user.
import { t } from '../locales';
import { files } from './files';

// SQLite's code is lost on the way to JavaScript, and a full disk can also show as an I/O error.
export const isStorageFull = (error) =>
  /disk is full|no space left|ENOSPC/i.test(error?.message) || files.isNearlyFull();

export const causeOf = (error) => error?.message ?? String(error);

export const explain = (error) => (isStorageFull(error) ? t('errors.storageFull') : causeOf(error));
