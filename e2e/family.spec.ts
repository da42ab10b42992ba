import { randomBytes, randomUUID } from 'node:crypto';

import type { Request } from '@playwright/test';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';
import { NO_CONTENT } from '@tapeko/data/memos/memo';

import { storageWith } from '../App/dev/testing/accessibilityAudit/tourMemos';
import { ensureDatabase, runSql } from '../packages/server/dev/postgres';
import { SERVER_PORT } from './support/addresses';
import { expect, test } from './support/fixtures';
import {
  finishOnboarding,
  goHome,
  labelTag,
  openTab,
  recordTake,
  scan,
} from './support/journeys';
import type { Phone } from './support/Phone';
import { storeRows } from './support/previewStorage';

// A name of three letters would turn up in ciphertext by chance.
const GRANDMA = 'Grandma';
const GRANDPA = 'Grandpa';
const CARER = 'Day carer';

async function openFamily(phone: Phone) {
  await openTab(phone, 'Settings');
  await phone.press(/^Family/);
}

async function closeFamily(phone: Phone) {
  await phone.press(/^Back to/);
  await openTab(phone, 'My tags');
}

async function waitUntilUpToDate(phone: Phone) {
  await expect(phone.app.getByText(/checked just now$/)).toBeVisible();
}

/** From Home to the Family screen. */
async function startFamily(phone: Phone, name: string) {
  await openFamily(phone);
  await phone.app.getByLabel('This phone’s name').fill(name);
  await phone.press('Start a family');
  await waitUntilUpToDate(phone);
}

/** On the Family screen. Resolves the link. */
async function invite(phone: Phone) {
  const sent = phone.lines(/^Sent: /);
  const earlier = await sent.count();
  await phone.press('Invite someone');
  return (await sent.nth(earlier).innerText()).replace('Sent: ', '');
}

/** From a fresh install to Home, with every memo of the family. */
async function join(phone: Phone, name: string, url: string) {
  await phone.openLink(url);
  await phone.app.getByLabel('This phone’s name').fill(name);
  await phone.press('Join');
  await waitUntilUpToDate(phone);
  await phone.press('Back');
  await finishOnboarding(phone);
}

/** From Home to Home. Resolves the `Played` line, which names the recording's file. */
async function play(phone: Phone, tag: number) {
  const line = await phone.playedAfter(() => scan(phone, tag));
  await goHome(phone);
  return line;
}

/** From Home to Home, once the server has the new recording. */
async function replaceRecording(phone: Phone) {
  await phone.press(/^Heart pills/);
  await phone.press(/^Replace recording/);
  await recordTake(phone, 2);
  await phone.press('Save');
  await goHome(phone);
  await openFamily(phone);
  await waitUntilUpToDate(phone);
  await closeFamily(phone);
}

test.slow(true, 'Each test drives several phones');

test.describe('a recording that the carer has replaced', () => {
  let tag: number;
  let oldRecording: string;
  let newRecording: string;

  test.beforeEach(async ({ phone, secondPhone, thirdPhone }) => {
    await finishOnboarding(phone);
    tag = await labelTag(phone, 'Heart pills');
    await startFamily(phone, GRANDMA);
    await join(secondPhone, GRANDPA, await invite(phone));
    await join(thirdPhone, CARER, await invite(phone));
    oldRecording = await play(secondPhone, tag);
    await secondPhone.closeApp();

    await replaceRecording(thirdPhone);
    newRecording = await play(thirdPhone, tag);
    expect(newRecording).not.toBe(oldRecording);
  });

  test('is what the same tag plays on another phone at its next scan, and offline afterwards', async ({
    secondPhone,
  }) => {
    await secondPhone.openApp();
    const atNextScan = await play(secondPhone, tag);
    await secondPhone.panel.turnOn('Offline');
    await secondPhone.reload();
    const offline = await play(secondPhone, tag);

    expect([atNextScan, offline]).toEqual([newRecording, newRecording]);
  });

  test('is shown to the carer as missing on a phone that has not checked', async ({
    thirdPhone,
  }) => {
    await openFamily(thirdPhone);

    await expect(thirdPhone.button(/^Grandpa, 1 change behind/)).toBeVisible();
  });
});

function readRequest(request: Request) {
  return [
    decodeURIComponent(request.url()),
    JSON.stringify(request.headers()),
    request.postData(),
  ].join('\n');
}

/** Every row of every table, with binary columns in hex. */
async function readDatabase() {
  const url = await ensureDatabase(`tapeko_e2e_${SERVER_PORT}`);
  const tables = await runSql(
    'select relid::regclass as name from pg_stat_user_tables',
    url,
  );
  const rows = [];
  for (const { name } of tables)
    rows.push(...(await runSql(`select t::text as text from ${name} t`, url)));
  return rows.map(row => row.text).join('\n');
}

/** The text, followed by all that decoding its runs of hex and base64 reveals, twice over. */
function withDecodings(text: Buffer, depth = 2): Buffer {
  if (depth === 0) return text;
  const hexRuns = text.toString('latin1').match(/[\da-f]{8,}/gi) ?? [];
  const base64Runs = text.toString('latin1').match(/[\w+/-]{8,}/g) ?? [];
  const decoded = [
    ...hexRuns.map(run => Buffer.from(run, 'hex')),
    ...base64Runs.map(run => Buffer.from(run, 'base64')),
  ];
  return Buffer.concat([
    text,
    ...decoded.map(bytes => withDecodings(bytes, depth - 1)),
  ]);
}

/** The names of the secrets that can be read in the text. */
function findSecrets(text: string, secrets: Record<string, string | Buffer>) {
  const readable = withDecodings(Buffer.from(text));
  return Object.keys(secrets).filter(name => readable.includes(secrets[name]));
}

for (const encoding of ['utf8', 'hex', 'base64', 'base64url'] as const) {
  test(`the search for secrets finds one in ${encoding}`, () => {
    const leak = Buffer.from(`{"name":"${GRANDMA}"}`).toString(encoding);

    expect(findSecrets(`{"data":"${leak}"}`, { name: GRANDMA })).toEqual([
      'name',
    ]);
  });
}

test('no request and no table holds anything of a family in the clear', async ({
  context,
  phone,
  secondPhone,
}) => {
  // Other tests share memos online, so these words and bytes are used nowhere else.
  const audio = randomBytes(60_000);
  const recorded = sampleMemo(1, {
    title: 'Warfarin tablets',
    label: 'Bedside drawer',
    tagToken: randomUUID(),
  });
  const typed = sampleMemo(2, {
    ...NO_CONTENT,
    text: 'Half a tablet on Sundays',
  });
  const requests: string[] = [];
  context.on('request', request => requests.push(readRequest(request)));
  await storeRows(phone.page, 'storage', storageWith([recorded, typed]));
  await storeRows(phone.page, 'disk', {
    '/documents/audio': 'folder',
    [`/documents/audio/${recorded.audioPath}`]: new Uint8Array(audio),
  });
  await phone.reload();

  await startFamily(phone, GRANDMA);
  const url = await invite(phone);
  await join(secondPhone, GRANDPA, url);

  const key = new URL(url).hash.slice(1);
  const wanted = {
    // The server may see a memo's id. Finding it proves that the search reached the memo.
    memoId: recorded.id,
    title: recorded.title,
    text: typed.text,
    tagLabel: recorded.label,
    tagToken: recorded.tagToken,
    tagUid: recorded.tagUid,
    firstPhoneName: GRANDMA,
    secondPhoneName: GRANDPA,
    startOfAudio: audio.subarray(0, 16),
    endOfAudio: audio.subarray(-16),
    key,
    keyBytes: Buffer.from(key, 'base64url'),
  };
  await expect(secondPhone.button(/^Warfarin tablets/)).toBeVisible();
  expect(findSecrets(requests.join('\n'), wanted)).toEqual(['memoId']);
  expect(findSecrets(await readDatabase(), wanted)).toEqual(['memoId']);
});
