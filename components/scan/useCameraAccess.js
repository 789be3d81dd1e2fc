// The camera permission, read again each time that the Scan screen comes back.
import { useEffect, useState } from 'react';

import { TIMEOUTS } from '../../constants/durations';
import { askCameraAccess, readCameraAccess } from '../../services/cameraAccess';
import { withTimeout } from '../../utils/async';
import { bestEffort } from '../../utils/bestEffort';

function stateOf(answer) {
  if (answer?.granted) return 'granted';
  if (answer?.status !== 'denied') return 'unasked';
  return answer.canAskAgain ? 'refused' : 'blocked';
}

/** `access` is null until known, then 'granted', 'unasked', 'refused' or 'blocked'. */
export function useCameraAccess(showing) {
  const [access, setAccess] = useState(null);

  useEffect(() => {
    if (!showing) return;
    bestEffort('permission', () => withTimeout(readCameraAccess, TIMEOUTS.cameraStart)).then(
      (answer) => {
        const read = stateOf(answer);
        // Some browsers go on saying "ask" after access was given.
        setAccess((known) => (read === 'unasked' ? (known ?? read) : read));
      },
    );
  }, [showing]);

  async function ask() {
    const answer = await bestEffort('permission', askCameraAccess);
    setAccess(answer ? stateOf(answer) : 'refused');
  }

  return { access, ask };
}
