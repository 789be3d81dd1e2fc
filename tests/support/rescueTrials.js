// Rescue and Delete all history, with one page of a file lost at a time.
import { faultsOf, installDatabase, withCore, withPageLost } from './damage';
import { isDamage } from '../../utils/storageErrors';

const ALL_SCANS = 'SELECT * FROM scans ORDER BY seq';

/** Resolves to `trial(page, filling)`, which gives what a rescue kept and said, and any fault. */
export async function rescueTrials(bytes) {
  installDatabase(bytes);
  const whole = await withCore({}, ({ sql }) => sql(ALL_SCANS));
  const stored = new Map(whole.map((scan) => [scan.id, JSON.stringify(scan)]));

  return function trial(page, filling) {
    installDatabase(withPageLost(bytes, page, filling));
    return withCore({ job: 'rescuing' }, ({ sql, rebuilt }) => {
      const scans = sql(ALL_SCANS);
      const altered = scans.filter((scan) => stored.get(scan.id) !== JSON.stringify(scan));
      return { kept: scans.length, rebuilt, faults: [...faultsOf(sql), ...altered] };
    });
  };
}

/** As the app does it: in place, or else by a rebuild. Resolves to whether it took a rebuild. */
export async function eraseAnyhow() {
  try {
    await withCore({}, (core) => core.history.removeAllHistory());
    return false;
  } catch (error) {
    if (!isDamage(error)) throw error;
    return withCore({ job: 'erasing' }, () => true);
  }
}
