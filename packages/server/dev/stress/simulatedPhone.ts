import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { type ShareLink, shareLinkSchema } from '@tapeko/data/api/shares';

import type { Client } from '../testing/client';
import { recordingOfSize, sha256 } from '../testing/samples';

const MAX_TRIES = 300;

/** What the server last confirmed about a share. No audio means revoked. */
export type ConfirmedShare = { link: ShareLink; audio?: string };

/** A phone that shares, replaces and revokes, and retries as the app does. */
export class SimulatedPhone {
  readonly confirmedShares: ConfirmedShare[] = [];
  retries = 0;

  constructor(
    private readonly device: Client,
    private readonly anyInstance: () => Client,
  ) {}

  async runShareLifecycle(): Promise<void> {
    const phone = this.device.withKey(randomUUID());
    let audio = recordingOfSize(randomInt(40_000, 1_000_000));
    const answer = await this.sendWithRetries(phone, api =>
      api.upload({ audio }),
    );
    const link = shareLinkSchema.parse(JSON.parse(answer));

    if (randomInt(2) === 0) {
      audio = recordingOfSize(randomInt(40_000, 1_000_000));
      await this.sendWithRetries(phone, api => api.update(link, { audio }));
    }
    if (randomInt(3) === 0) {
      await this.sendWithRetries(phone, api => api.revoke(link));
      this.confirmedShares.push({ link });
    } else {
      this.confirmedShares.push({ link, audio: sha256(audio) });
    }
  }

  /** A lost connection and a 503 are the only failures allowed. */
  private async sendWithRetries(
    phone: Client,
    send: (api: Client) => Promise<Response>,
  ): Promise<string> {
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      try {
        const response = await send(this.anyInstance().with(phone.headers));
        const body = await response.text();
        if (response.ok) return body;
        assert.equal(response.status, 503, body);
      } catch (error) {
        // fetch reports a lost connection as a TypeError.
        if (!(error instanceof TypeError)) throw error;
      }
      this.retries += 1;
      await sleep(100);
    }
    throw new Error('The servers did not recover');
  }
}
