import { v4 as uuid } from 'uuid';

import {
  mergeBackup,
  type RestoreCounts,
} from '@tapeko/data/backup/mergeBackup';
import { incomingWins } from '@tapeko/data/backup/mergeMemo';
import { audioFilesOf, type Memo } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';
import {
  audioFile,
  audioFolder,
  removeAudio,
} from '@app/features/memos/audioFiles';
import { commitMemos } from '@app/features/memos/library';
import { selectMemo, selectRecords } from '@app/features/memos/slice';

import type { StagedBackup } from './stageBackup';

/** A name in use here need not mean the same sound, so the backup's gets a new one. */
function withFreeAudioName(
  incoming: Memo,
  local: Memo | undefined,
  namesInUse: Set<string>,
): Memo {
  const isWanted = !local || incomingWins(local, incoming);
  const isSameVersion =
    local?.updatedAt === incoming.updatedAt &&
    local.audioPath === incoming.audioPath;
  const collides =
    incoming.audioPath !== null && namesInUse.has(incoming.audioPath);
  return isWanted && collides && !isSameVersion
    ? { ...incoming, audioPath: `${uuid()}.m4a` }
    : incoming;
}

/** Moves the audio in, then stores every record at once. A failure changes nothing. */
export default function commitBackup(
  staged: StagedBackup,
): AppThunk<Promise<RestoreCounts>> {
  return (dispatch, getState, { files, queues }) =>
    queues.memos(async () => {
      const library = selectRecords(getState());
      const onDisk = new Set(await files.list(audioFolder(files)));
      const namesInUse = new Set([...onDisk, ...library.flatMap(audioFilesOf)]);
      const incoming = staged.memos.map(memo =>
        withFreeAudioName(memo, selectMemo(getState(), memo.id), namesInUse),
      );
      const { memos, counts } = mergeBackup(library, incoming, new Date());

      const movedIn: string[] = [];
      try {
        await files.makeFolder(audioFolder(files));
        for (const [index, { id, audioPath }] of memos.entries()) {
          const source = staged.audioById.get(id);
          const isFromBackup = audioPath === incoming[index]?.audioPath;
          if (!source || !audioPath || !isFromBackup || onDisk.has(audioPath))
            continue;
          await files.move(source, audioFile(files, audioPath));
          movedIn.push(audioPath);
        }
        await dispatch(commitMemos(memos));
      } catch (error) {
        await removeAudio(files, movedIn);
        throw error;
      }
      return counts;
    });
}
