import { randomBytes, randomUUID } from 'node:crypto';

import {
  type FamilyChanges,
  familyChangesSchema,
  type FamilyRecord,
  type RecordWrite,
  revisionSchema,
} from '@tapeko/data/api/family';

import { randomId } from '../../lib/secrets';
import type { Client } from './client';

/** Random bytes, which is what encrypted ones look like to the server. */
export function ciphertext(bytes = 60): string {
  return randomBytes(bytes).toString('base64');
}

/** The status and the problem's code, such as `409 staleWrite`. */
export async function refusalOf(response: Response): Promise<string> {
  const { code } = (await response.json()) as { code?: string };
  return `${response.status} ${code}`;
}

async function assertOk(request: Promise<Response>): Promise<Response> {
  const response = await request;
  if (!response.ok) throw new Error(await response.text());
  return response;
}

/** Calls the family routes as one phone. */
export class FamilyPhone {
  readonly id = randomUUID();
  readonly name = ciphertext();
  readonly secret = randomBytes(32).toString('base64url');
  readonly api: Client;

  constructor(api: Client) {
    this.api = api.with({ Authorization: `Bearer ${this.secret}` });
  }

  start(): Promise<Response> {
    const { id, name } = this;
    return this.api.sendJson('POST', '/families', { id, name });
  }

  async invite(id = randomId()): Promise<string> {
    await assertOk(this.api.sendJson('POST', '/family/invitations', { id }));
    return id;
  }

  accept(invitationId: string): Promise<Response> {
    const path = `/invitations/${invitationId}/accept`;
    return this.api.sendJson('POST', path, { id: this.id, name: this.name });
  }

  /** Invites a new phone, which joins through the instance `api`. */
  async addPhone(api = this.api): Promise<FamilyPhone> {
    const phone = new FamilyPhone(api);
    await assertOk(phone.accept(await this.invite()));
    return phone;
  }

  remove(phone: FamilyPhone): Promise<Response> {
    return this.api.send('DELETE', `/family/phones/${phone.id}`);
  }

  putRecording(id: string, chunks = [ciphertext()]): Promise<Response> {
    return this.api.sendJson('PUT', `/family/recordings/${id}`, { chunks });
  }

  async upload(chunks?: string[]): Promise<string> {
    const id = randomUUID();
    await assertOk(this.putRecording(id, chunks));
    return id;
  }

  getRecording(id: string): Promise<Response> {
    return this.api.get(`/family/recordings/${id}`);
  }

  putRecord(
    fields: Partial<RecordWrite> = {},
    id: string = randomUUID(),
  ): Promise<Response> {
    return this.api.sendJson('PUT', `/family/records/${id}`, {
      baseRevisionId: null,
      data: ciphertext(),
      recordingId: null,
      ...fields,
    });
  }

  /** Writes a new record, or the next revision of `base`. */
  async write(
    { data = ciphertext(), recordingId = null }: Partial<RecordWrite> = {},
    base?: FamilyRecord,
  ): Promise<FamilyRecord> {
    const id = base?.id ?? randomUUID();
    const baseRevisionId = base?.revision.id ?? null;
    const response = await assertOk(
      this.putRecord({ baseRevisionId, data, recordingId }, id),
    );
    const revision = revisionSchema.parse(await response.json());
    return { id, revision, data, recordingId };
  }

  async pull(after?: string, has = 0): Promise<FamilyChanges> {
    const query = after ? `has=${has}&after=${after}` : `has=${has}`;
    return familyChangesSchema.parse(
      await this.api.json(`/family/changes?${query}`),
    );
  }

  async pullAll(after?: string): Promise<FamilyRecord[]> {
    const records: FamilyRecord[] = [];
    for (;;) {
      const page = await this.pull(records.at(-1)?.revision.id ?? after);
      records.push(...page.records);
      if (page.remaining === 0) return records;
    }
  }
}

export async function startFamily(api: Client): Promise<FamilyPhone> {
  const phone = new FamilyPhone(api);
  await assertOk(phone.start());
  return phone;
}
