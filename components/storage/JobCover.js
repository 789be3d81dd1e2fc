// Covers the screens during Rescue history and Delete all history, and tells how a rebuild went.
import { useEffect } from 'react';
import { useStore } from 'zustand';

import JobProgress from './JobProgress';
import { usePrompts } from '../../contexts/PromptContext';
import { runtime } from '../../contexts/runtime';
import { t } from '../../locales';

const COVERING = ['rescuing', 'erasing'];
const COUNTS = ['scans', 'lostScans', 'remadeSessions', 'incompleteLists', 'codes'];

const rescueReport = (rebuilt) =>
  COUNTS.filter((name) => name === 'scans' || rebuilt[name] > 0)
    .map((name) => t(`storage.rescued.${name}`, { count: rebuilt[name] }))
    .concat(t('storage.rescued.setAside'))
    .join(' ');

export default function JobCover() {
  const { state, alert, notify } = usePrompts();
  const job = useStore(state, ({ tasks }) => COVERING.find((key) => key === tasks[0]?.key));
  const progress = useStore(state, (now) => job && now.progress);

  // A rebuild starts the screens anew, so whatever began it is no longer there to report.
  useEffect(() => {
    const { rebuilt } = runtime.getState();
    if (!rebuilt) return;
    runtime.setState({ rebuilt: null });
    if (rebuilt.job === 'erasing') notify(t('storage.erased'));
    else alert(t('storage.rescued.title'), rescueReport(rebuilt));
  }, [alert, notify]);

  return job && <JobProgress job={job} progress={progress} />;
}
