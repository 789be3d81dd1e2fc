// Starts the core on the database file, after any rebuild that is asked for or was cut short.
import { createCore } from './index';
import { rebuild, unfinishedRebuild } from './rebuild';
import { bestEffort } from '../utils/bestEffort';

/**
 * Takes what createCore does, with `openConnection()` in place of the connection.
 * `onProgress(job, { done, total })` gets a job of rebuild.js, or 'opening'.
 * Resolves to the core, with `rebuilt`: null, or the job and how much it kept.
 */
export async function launchCore({ job: asked, openConnection, onProgress, ...parts }) {
  const job = asked ?? (await unfinishedRebuild(parts.devices));
  const report = (progress) => onProgress?.(job ?? 'opening', progress);
  const { databaseFile } = parts.devices;
  const kept =
    job && (await rebuild(job, { ...parts, databaseFile, openConnection, onProgress: report }));

  const connection = await openConnection();
  try {
    const core = await createCore({ ...parts, connection, onProgress: report });
    core.history.sweep();
    return { ...core, rebuilt: job && { job, ...kept } };
  } catch (error) {
    await bestEffort('afterFailure', () => connection.closeAsync());
    throw error;
  }
}
