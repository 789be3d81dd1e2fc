// Waiting. Native calls can hang, so each one that is waited for has a time limit.
import pTimeout from 'p-timeout';

import { TIMEOUTS } from '../constants/durations';
import { t } from '../locales';

/** `call` may return a value or a promise, or throw. */
export const withTimeout = (call, milliseconds = TIMEOUTS.deviceCall) =>
  pTimeout((async () => call())(), { milliseconds, message: t('errors.noAnswer') });

export const sleep = (milliseconds = 0) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

/** For extras, such as a buzz, whose failure must not reach the scan. Null when it fails. */
export async function attempt(call) {
  try {
    return await call();
  } catch {
    return null;
  }
}
