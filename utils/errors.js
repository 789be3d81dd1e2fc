// Errors that the app raises itself.

/** Its message is written for the user. No other error's text is shown: it could hold a scan. */
export class UserError extends Error {}

/** Ends work that the user cancelled, or whose result nobody waits for. It is never reported. */
export class Cancelled extends Error {}

/** Hermes' AbortSignal has no throwIfAborted. */
export function stopIfAborted(signal) {
  if (signal?.aborted) throw new Cancelled();
}
