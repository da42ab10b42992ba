/** What a Tapeko tag or link points to. A memo link's id is the tag token. */
export type AppLink = { kind: 'memo' | 'share' | 'place'; id: string };

/** Tag tokens, share ids and place ids all have this form. */
export const LINK_ID = /^[A-Za-z0-9_-]{1,40}$/;

const FOLDERS = { memo: 'm', share: 's', place: 'p' } as const;
const KINDS = ['memo', 'share', 'place'] as const;

/** The link without its origin, such as `m/<token>`. Memos are indexed by it. */
export function linkPath({ kind, id }: AppLink): string {
  return `${FOLDERS[kind]}/${id}`;
}

export function linkUrl(link: AppLink, origin: string): string {
  return `${origin}/${linkPath(link)}`;
}

/** Returns null unless the address has our exact origin and one of our paths. */
export function parseLink(address: string, origin: string): AppLink | null {
  const prefix = `${origin}/`.toLowerCase();
  if (address.slice(0, prefix.length).toLowerCase() !== prefix) return null;

  const path = address.slice(prefix.length).replace(/\/?([?#].*)?$/s, '');
  const [folder, id = '', ...rest] = path.split('/');
  const kind = KINDS.find(candidate => FOLDERS[candidate] === folder);
  return kind && LINK_ID.test(id) && rest.length === 0 ? { kind, id } : null;
}
