// The two optional tones.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { bestEffort } from '../utils/bestEffort';

// Otherwise iOS starts its audio session anew for each tone, which delays it.
const OPTIONS = { keepAudioSessionActive: true };

let players = null;

/** Loads the tones, so that the first one is not late. */
export function prepareTones() {
  if (players) return;
  // Whoever turned sound on wants it with the ringer off too, and over their music.
  bestEffort('sound', () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
  players = {
    scan: createAudioPlayer(require('../assets/tones/scan.wav'), OPTIONS),
    duplicate: createAudioPlayer(require('../assets/tones/duplicate.wav'), OPTIONS),
  };
}

export async function playTone(name) {
  prepareTones();
  await players[name].seekTo(0);
  players[name].play();
}
