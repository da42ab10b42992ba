import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createSound } from 'react-native-nitro-sound';
import pLimit from 'p-limit';

import type { Cue, CueSoundService } from '@app/services/audio';

import { waitAtMost } from '../waiting';

/** A failure during playback never reaches JavaScript. */
const END_DEADLINE_MS = 1500;

export default function createCueSounds(): CueSoundService {
  const sound = createSound();
  const inOrder = pLimit(1);
  const copied = new Set<Cue>();

  async function pathOf(cue: Cue): Promise<string> {
    const name = `cue_${cue}.wav`;
    if (Platform.OS === 'ios') return `${RNFS.MainBundlePath}/${name}`;

    // Android's player cannot open an asset.
    const path = `${RNFS.CachesDirectoryPath}/${name}`;
    if (!copied.has(cue)) await RNFS.copyFileAssets(`sounds/${name}`, path);
    copied.add(cue);
    return path;
  }

  async function play(cue: Cue): Promise<void> {
    const path = await pathOf(cue);
    // No progress listener: with one, iOS reports the end early.
    const ended = new Promise(resolve => sound.addPlaybackEndListener(resolve));
    await sound.startPlayer(path);
    await waitAtMost(END_DEADLINE_MS, ended);
    await sound.stopPlayer();
  }

  return {
    // The usual cause of a failure is that the system emptied the cache.
    play: cue => inOrder(play, cue).catch(() => copied.clear()),
  };
}
