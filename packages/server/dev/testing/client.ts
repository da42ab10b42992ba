import type { PlaceItem } from '@tapeko/data/api/admin/places';
import { deviceSchema } from '@tapeko/data/api/devices';
import { type Problem, problemSchema } from '@tapeko/data/api/problem';
import {
  SHARE_KEY_HEADER,
  type SharedMemo,
  sharedMemoSchema,
  type ShareLink,
  shareLinkSchema,
} from '@tapeko/data/api/shares';

import { DEV_ADMIN_TOKEN, TEST_SETTINGS } from '../settings';
import { PILLS, placeItem } from './samples';

export type Form = { audio?: Buffer; title?: string; useBy?: string };

export function shareForm({ audio, title, useBy }: Form): FormData {
  const form = new FormData();
  if (audio) form.append('audio', new Blob([audio]), 'memo.m4a');
  if (title !== undefined) form.append('title', title);
  if (useBy !== undefined) form.append('useBy', useBy);
  return form;
}

export async function bytesOf(response: Response): Promise<Buffer> {
  return Buffer.from(await response.arrayBuffer());
}

export async function problemOf(response: Response): Promise<Problem> {
  return problemSchema.parse(await response.json());
}

/** Calls one instance over HTTP, as a phone, a browser or the operator. */
export class Client {
  constructor(
    readonly address: string,
    readonly headers: Record<string, string> = {},
  ) {}

  with(headers: Record<string, string>): Client {
    return new Client(this.address, { ...this.headers, ...headers });
  }

  withKey(key: string): Client {
    return this.with({ [SHARE_KEY_HEADER]: key });
  }

  asAdmin(): Client {
    return this.with({ Authorization: `Bearer ${DEV_ADMIN_TOKEN}` });
  }

  asBrowser(languages = 'en'): Client {
    return this.with({
      Accept: 'text/html,*/*;q=0.8',
      'Accept-Language': languages,
    });
  }

  async asNewDevice(): Promise<Client> {
    const response = await this.send('POST', '/devices');
    const { token } = deviceSchema.parse(await response.json());
    return this.with({ Authorization: `Bearer ${token}` });
  }

  /** `path` may also be a link that the server gave out. */
  send(
    method: string,
    path: string,
    body?: RequestInit['body'],
  ): Promise<Response> {
    const url = this.address + path.replace(TEST_SETTINGS.PUBLIC_URL, '');
    return fetch(url, { method, headers: this.headers, body, duplex: 'half' });
  }

  sendJson(method: string, path: string, body: unknown): Promise<Response> {
    const client = this.with({ 'Content-Type': 'application/json' });
    return client.send(method, path, JSON.stringify(body));
  }

  get(path: string): Promise<Response> {
    return this.send('GET', path);
  }

  async json(path: string): Promise<unknown> {
    return (await this.get(path)).json();
  }

  async text(path: string): Promise<string> {
    return (await this.get(path)).text();
  }

  async status(path: string): Promise<number> {
    const response = await this.get(path);
    await response.arrayBuffer();
    return response.status;
  }

  async putPlace(changes: Partial<PlaceItem> = {}): Promise<PlaceItem> {
    const item = placeItem(changes);
    const response = await this.sendJson(
      'PUT',
      `/admin/places/${item.id}`,
      item,
    );
    const answer = await response.text();
    if (!response.ok) throw new Error(answer);
    return item;
  }

  importVenue(
    venueId: string,
    file: string | Buffer,
    query = 'venueName=Museum',
  ): Promise<Response> {
    return this.send('POST', `/admin/venues/${venueId}/import?${query}`, file);
  }

  upload(form: Form = {}): Promise<Response> {
    return this.send(
      'POST',
      '/shares',
      shareForm({ audio: PILLS, title: 'Pills', ...form }),
    );
  }

  async share(form: Form = {}): Promise<ShareLink> {
    return shareLinkSchema.parse(await (await this.upload(form)).json());
  }

  update({ shareId }: ShareLink, form: Form): Promise<Response> {
    return this.send('PUT', `/shares/${shareId}`, shareForm(form));
  }

  revoke({ shareId }: ShareLink): Promise<Response> {
    return this.send('DELETE', `/shares/${shareId}`);
  }

  async open({ url }: ShareLink): Promise<SharedMemo> {
    return sharedMemoSchema.parse(await this.json(url));
  }

  async listen(link: ShareLink): Promise<Buffer> {
    const { mediaUrl } = await this.open(link);
    return bytesOf(await this.get(mediaUrl));
  }
}
