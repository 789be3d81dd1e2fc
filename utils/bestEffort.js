// For extras, such as a buzz, whose failure must not stop the work around them.
import { createStore } from 'zustand/vanilla';

import { EXTRAS } from '../constants/extras';

/** `untold` lists the labels of extras that keep failing, until the user has been told. */
export const failedExtras = createStore(() => ({ inARow: {}, untold: [] }));

/** Resolves to the result of `call`, or to null when it fails. `label` is a key of EXTRAS. */
export async function bestEffort(label, call) {
  try {
    const result = await call();
    if (failedExtras.getState().inARow[label]) setFailures(label, 0);
    return result;
  } catch {
    setFailures(label, (failedExtras.getState().inARow[label] ?? 0) + 1);
    return null;
  }
}

function setFailures(label, count) {
  failedExtras.setState(({ inARow, untold }) => ({
    inARow: { ...inARow, [label]: count },
    untold: count === EXTRAS[label] ? [...untold, label] : untold,
  }));
}
