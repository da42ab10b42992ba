import { randomToken } from './encryption';
import {
  invitationUrl,
  isInvitationUrl,
  parseInvitationUrl,
} from './invitationLink';

const ORIGIN = 'https://tapeko.test';
const invitation = { id: randomToken(16), key: randomToken() };
const url = invitationUrl(invitation, ORIGIN);

test.each([
  ['as it was sent', url],
  ['with a query that a messenger added', url.replace('#', '?from=chat#')],
])('a link %s gives its invitation', (_case, link) => {
  expect(parseInvitationUrl(link, ORIGIN)).toEqual(invitation);
});

test.each([
  ['its end', url.slice(0, -1)],
  ['its key', url.split('#')[0]],
])('a link that has lost %s gives none', (_case, link) => {
  expect(parseInvitationUrl(link, ORIGIN)).toBeNull();
});

test('a link to another host is no invitation', () => {
  expect(isInvitationUrl(url.replace('.test', '.test.example'), ORIGIN)).toBe(
    false,
  );
});
