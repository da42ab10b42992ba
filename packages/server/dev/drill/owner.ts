import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { type ShareLink, shareLinkSchema } from '@tapeko/data/api/shares';

import type { Client } from '../testing/client';
import { fingerprint, recordingOfSize } from '../testing/samples';

const MAX_TRIES = 300;

/** What the server last confirmed about a share. No audio means revoked. */
export type Receipt = { link: ShareLink; audio?: string };

/** A phone that shares, replaces and revokes, and retries as the app does. */
export class Owner {
  readonly receipts: Receipt[] = [];
  retries = 0;

  constructor(
    private readonly device: Client,
    private readonly anyInstance: () => Client,
  ) {}

  async useOneShare(): Promise<void> {
    const phone = this.device.withKey(randomUUID());
    let audio = recordingOfSize(randomInt(40_000, 1_000_000));
    const answer = await this.confirm(phone, api => api.upload({ audio }));
    const link = shareLinkSchema.parse(JSON.parse(answer));

    if (randomInt(2) === 0) {
      audio = recordingOfSize(randomInt(40_000, 1_000_000));
      await this.confirm(phone, api => api.update(link, { audio }));
    }
    if (randomInt(3) === 0) {
      await this.confirm(phone, api => api.revoke(link));
      this.receipts.push({ link });
    } else {
      this.receipts.push({ link, audio: fingerprint(audio) });
    }
  }

  /** A lost connection and a 503 are the only failures allowed. */
  private async confirm(
    phone: Client,
    send: (api: Client) => Promise<Response>,
  ): Promise<string> {
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      const answer = await send(this.anyInstance().with(phone.headers))
        .then(async response => ({ response, body: await response.text() }))
        .catch(() => undefined);
      if (answer?.response.ok) return answer.body;
      if (answer) assert.equal(answer.response.status, 503, answer.body);
      this.retries += 1;
      await sleep(100);
    }
    throw new Error('The servers did not recover');
  }
}
