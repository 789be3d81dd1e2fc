// Waiting. Native calls can hang, so each one that is waited for has a time limit.
import pTimeout from 'p-timeout';

import { TIMEOUTS } from '../constants/durations';
import { t } from '../locales';
import { UserError } from './errors';

/** `call` may return a value or a promise, or throw. */
export const withTimeout = (call, milliseconds = TIMEOUTS.deviceCall) =>
  pTimeout((async () => call())(), {
    milliseconds,
    fallback() {
      throw new UserError(t('errors.noAnswer'));
    },
  });

export const sleep = (milliseconds = 0) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));
