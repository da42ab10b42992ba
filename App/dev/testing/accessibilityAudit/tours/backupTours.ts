import { readFileSync } from 'node:fs';
import path from 'node:path';

import { zipFile } from '@dev/standIns/fileDialogs';

import type { Driver } from '../driver';
import { MEMOS } from '../tourMemos';

const BACKUP_PATH = path.join(__dirname, '../../../fixtures/backup-v1.zip');

export async function backUp(driver: Driver) {
  await driver.launch(Object.values(MEMOS));
  await driver.press('tabs.Settings');
  await driver.press('backup.title');
  await driver.check('Backup', 'never made', { shows: 'backup.explanation' });

  await driver.set({ zipStalls: true });
  await driver.press('backup.start');
  await driver.check('Backup', 'in progress', { inView: 'backup.working' });

  await driver.set({ zipStalls: false });
  await driver.check('Backup', 'made', { shows: 'backup.doneMessage' });
}

export async function restore(driver: Driver) {
  await driver.launch();
  await driver.press('tabs.Settings');
  await driver.press('restore.title');
  await driver.check('Restore', 'ready', { shows: 'restore.explanation' });

  driver.pickNext(zipFile(new Uint8Array(100)));
  await driver.press('restore.start');
  await driver.check('Restore', 'damaged file', {
    inView: 'errors.backupDamaged',
  });

  await driver.set({ zipStalls: true });
  driver.pickNext(zipFile(readFileSync(BACKUP_PATH)));
  await driver.press('restore.start');
  await driver.check('Restore', 'in progress', { inView: 'restore.working' });

  await driver.set({ zipStalls: false });
  await driver.check('Restore', 'done', { shows: 'restore.doneMessage' });
}

export async function backUpWithDamage(driver: Driver) {
  await driver.launch(Object.values(MEMOS));
  await driver.press('tabs.Settings');
  await driver.press('backup.title');
  await driver.set({ lostFile: MEMOS.plain.audioPath });
  await driver.press('backup.start');
  await driver.check('Backup', 'a memo left out', {
    shows: 'backup.doneMessage',
  });
}
