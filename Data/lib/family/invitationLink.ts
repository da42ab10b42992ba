export type InvitationLink = { id: string; key: string };

const ID_AND_KEY = /^([\w-]{22})\/?(?:\?[^#]*)?#([\w-]{43})$/;

/** The key is in the fragment, which a browser never sends to a server. */
export function invitationUrl(
  { id, key }: InvitationLink,
  origin: string,
): string {
  return `${origin}/f/${id}#${key}`;
}

export function isInvitationUrl(url: string, origin: string): boolean {
  return url.toLowerCase().startsWith(`${origin}/f/`.toLowerCase());
}

/** Null if the link was cut short or changed on its way. */
export function parseInvitationUrl(
  url: string,
  origin: string,
): InvitationLink | null {
  const [, id, key] = ID_AND_KEY.exec(url.slice(`${origin}/f/`.length)) ?? [];
  return id && key ? { id, key } : null;
}
