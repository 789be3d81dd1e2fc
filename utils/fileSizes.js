// Sizes of files: as they are shown, and checked against a limit or the free space.
import { UserError } from './errors';
import { t } from '../locales';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const GIGABYTE = 1024 * MEGABYTE;

// Rounded up, so that a file just past a limit does not show as equal to it.
const inTenths = (bytes, unit) => String(Math.ceil((bytes * 10) / unit) / 10);

export function formatBytes(bytes) {
  if (bytes >= GIGABYTE) return t('files.size.gigabytes', { size: inTenths(bytes, GIGABYTE) });
  if (bytes >= MEGABYTE) return t('files.size.megabytes', { size: inTenths(bytes, MEGABYTE) });
  return t('files.size.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
}

export function checkFileSize(size, limit) {
  if (size <= limit) return;
  throw new UserError(t('files.tooLarge', { size: formatBytes(size), limit: formatBytes(limit) }));
}

export async function checkFreeSpace(files, needed) {
  const free = await files.freeBytes();
  if (needed <= free) return;
  throw new UserError(t('files.noRoom', { needed: formatBytes(needed), free: formatBytes(free) }));
}
