import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { Backup } from '@tapeko/data/backup/backupFile';
import type { Memo } from '@tapeko/data/memos/memo';

import {
  type TestPhone,
  type TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import { type OutsideFile, zipFile } from '@dev/standIns/fileDialogs';

import { act, kill, launch, newPhone, openTab, press } from './driveApp';

export function fixture(name: string) {
  return zipFile(readFileSync(path.join(__dirname, '../fixtures', name)));
}

export function zipOf(textByPath: Record<string, string>) {
  const entries = Object.entries(textByPath).map(([name, text]) => [
    name,
    strToU8(text),
  ]);
  return zipFile(zipSync(Object.fromEntries(entries)));
}

export function indexText(memos: Memo[], orderKeys: string[] = []) {
  return JSON.stringify({ schemaVersion: 1, memos, orderKeys });
}

/** Each memo's recording says its title. */
export function backupOf(memos: Memo[], orderKeys: string[] = []) {
  const audio = memos.map(memo => [`audio/${memo.audioPath}`, memo.title]);
  return zipOf({
    'memos.json': indexText(memos, orderKeys),
    ...Object.fromEntries(audio),
  });
}

export function indexIn(file: OutsideFile): Backup {
  return JSON.parse(strFromU8(unzipSync(file.bytes)['memos.json']));
}

/** On the Restore screen. */
export async function chooseFile(phone: TestPhone, file: OutsideFile) {
  phone.pickNext(file);
  await press('Choose a file');
}

/** From a tab to the Restore screen's result. */
export async function restore(phone: TestPhone, file: OutsideFile) {
  await openTab('Settings');
  await press('Restore');
  await chooseFile(phone, file);
}

/** From a tab to the Backup screen's result. Resolves the saved file. */
export async function makeBackup(phone: TestPhone) {
  await openTab('Settings');
  await press(/^Backup/);
  await press('Make a backup');
  return phone.savedFiles.at(-1);
}

/** From a screen that Settings opened, to Home. */
export async function leaveSettings() {
  await press('Back to Settings');
  await openTab('My tags');
}

async function launchAndRestore(phone: TestPhone, file: OutsideFile) {
  await launch(phone);
  await press('Restore a backup');
  await chooseFile(phone, file);
  await press('Done');
}

/** A fresh install that has restored this file, on Home. */
export async function openAppRestoredFrom(
  file: OutsideFile,
  options: TestPhoneOptions = {},
) {
  const phone = newPhone(options);
  await launchAndRestore(phone, file);
  return phone;
}

/** Ends on Home. */
export async function reinstallWith(phone: TestPhone, file: OutsideFile) {
  kill(phone);
  await act(phone.reinstall);
  await launchAndRestore(phone, file);
}
