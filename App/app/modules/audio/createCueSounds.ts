import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createSound } from 'react-native-nitro-sound';
import pLimit from 'p-limit';

import type { Cue, CueSoundService } from '@app/services/audio';
import type { Logger } from '@app/services/logger';

import { waitFor } from '../waiting';

/** A failure during playback never reaches JavaScript, so the end may never come. */
const END_TIMEOUT_MS = 1500;

export default function createCueSounds(log: Logger): CueSoundService {
  const sound = createSound();
  const enqueue = pLimit(1);
  const copiedCues = new Set<Cue>();

  async function getPath(cue: Cue): Promise<string> {
    // Our iOS patch lets WAV files play without stopping another app's audio.
    const name = `cue_${cue}.wav`;
    if (Platform.OS === 'ios') return `${RNFS.MainBundlePath}/${name}`;

    // Android's player cannot open an asset, so it plays a copy.
    const path = `${RNFS.CachesDirectoryPath}/${name}`;
    if (!copiedCues.has(cue)) await RNFS.copyFileAssets(`sounds/${name}`, path);
    copiedCues.add(cue);
    return path;
  }

  async function play(cue: Cue): Promise<void> {
    try {
      const path = await getPath(cue);
      // With a progress listener iOS would report the end early, so there is none.
      const ended = new Promise(resolve =>
        sound.addPlaybackEndListener(resolve),
      );
      await sound.startPlayer(path);
      await waitFor(ended, { timeoutMs: END_TIMEOUT_MS });
      await sound.stopPlayer();
    } catch (error) {
      // The user still feels the cue's vibration.
      log.warn('Could not play a cue', error);
      // The usual cause is that the system has emptied the cache.
      copiedCues.clear();
    }
  }

  return { play: cue => enqueue(play, cue) };
}
