import pLimit from 'p-limit';

import type { FileService } from '@app/services/files';
import type { StorageService } from '@app/services/storage';

import createMirrorFolder from './createMirrorFolder';

// The mirror's own notes in the database. Only their presence counts.
const NOTE_PREFIX = '.mirror/';
/** Missing from a new database, which the mirror must then fill. */
const FILLED = `${NOTE_PREFIX}filled`;
/** Some key is due. It spares a normal launch the search for one. */
const BEHIND = `${NOTE_PREFIX}behind`;
/** Leads each key whose file may be older than its value. */
const DUE = `${NOTE_PREFIX}due/`;

function dueNotes(keys: string[]): Record<string, string> {
  const notes = [BEHIND, ...keys.map(key => DUE + key)];
  return Object.fromEntries(notes.map(note => [note, 'yes']));
}

/**
 * An iPhone's backup holds Documents but never the database, so a restored
 * phone would have recordings without memos. This keeps a copy of every key in
 * Documents, and fills a new database from it.
 */
export default function withFileMirror(
  database: StorageService,
  files: FileService,
): StorageService {
  const mirror = createMirrorFolder(files);
  // A change and its copy are one step, so a note is never cleared too early.
  const inOrder = pLimit(1);
  let opening: Promise<void> | undefined;
  let latestChange: Promise<unknown> = Promise.resolve();
  let hasBacklog = false;

  /** Resolves whether every key was copied. The others stay noted as due. */
  async function copyToMirror(keys: string[]): Promise<boolean> {
    try {
      const copied = await mirror.update(await database.getMany(keys));
      const isComplete = copied.length === keys.length;
      if (!isComplete) hasBacklog = true;
      const notes = copied.map(key => DUE + key);
      await database.remove(hasBacklog ? notes : [...notes, BEHIND]);
      return isComplete;
    } catch {
      hasBacklog = true;
      return false;
    }
  }

  async function copyBacklog(): Promise<void> {
    const notes = (await database.keys()).filter(key => key.startsWith(DUE));
    hasBacklog = false;
    await copyToMirror(notes.map(note => note.slice(DUE.length)));
  }

  function catchUpLater(): void {
    if (hasBacklog) inOrder(copyBacklog).catch(() => {});
  }

  async function open(): Promise<void> {
    const notes = await database.getMany([FILLED, BEHIND]);
    if (!notes[FILLED]) {
      await database.set({ ...(await mirror.readAll()), [FILLED]: 'yes' });
    }
    hasBacklog = Boolean(notes[BEHIND]);
    catchUpLater();
  }

  function openOnce(): Promise<void> {
    opening ??= open().catch(error => {
      opening = undefined;
      throw error;
    });
    return opening;
  }

  async function read<Result>(query: () => Promise<Result>): Promise<Result> {
    await latestChange;
    await openOnce();
    return query();
  }

  async function change(
    keys: string[],
    commit: () => Promise<void>,
  ): Promise<void> {
    const committed = inOrder(() => openOnce().then(commit));
    // Reads wait for the database, but not for the files.
    latestChange = committed.catch(() => {
      // A removal that fails halfway leaves its notes.
      hasBacklog = true;
    });
    await inOrder(async () => {
      await committed;
      if (await copyToMirror(keys)) catchUpLater();
    });
  }

  return {
    get: key => read(() => database.get(key)),
    getMany: keys => read(() => database.getMany(keys)),

    async keys() {
      const keys = await read(() => database.keys());
      return keys.filter(key => !key.startsWith(NOTE_PREFIX));
    },

    set(entries) {
      const keys = Object.keys(entries);
      return change(keys, () =>
        database.set({ ...entries, ...dueNotes(keys) }),
      );
    },

    remove(keys) {
      return change(keys, async () => {
        await database.set(dueNotes(keys));
        await database.remove(keys);
      });
    },
  };
}
