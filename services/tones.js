// The optional tone of each of a scan's four states.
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
    saved: createAudioPlayer(require('../assets/tones/saved.wav'), OPTIONS),
    seenBefore: createAudioPlayer(require('../assets/tones/seenBefore.wav'), OPTIONS),
    duplicate: createAudioPlayer(require('../assets/tones/duplicate.wav'), OPTIONS),
    notOnList: createAudioPlayer(require('../assets/tones/notOnList.wav'), OPTIONS),
  };
}

export async function playTone(outcome) {
  prepareTones();
  await players[outcome].seekTo(0);
  players[outcome].play();
}
