import { json, problem } from '@dev/standIns/server/answers';
import type { HttpResponse } from '@app/services/network';

const LENS = {
  id: 'lens',
  venueId: 'harbour',
  venueName: 'Harbour Museum',
  title: 'The lighthouse lens',
  text: 'This lens is as tall as a person. Its rings of cut glass gathered the light of one oil lamp into a beam. You may touch the brass frame.',
  lang: 'en',
  defaultLang: 'en',
  languages: ['en', 'pt-BR', 'nl'],
};

const MENU = {
  ...LENS,
  id: 'menu',
  venueName: 'Gaststätte zum Binnenschifffahrtsmuseum',
  title: 'Mittagsspeisekarte mit Allergenkennzeichnung',
  text: 'Kartoffelcremesuppe mit Räucherlachsstreifen und Vollkornbrot, 7,50 Euro.\n'.repeat(
    5,
  ),
  lang: 'de',
  languages: ['de'],
};

/** Fixed answers that hold a screen in one state. Ids called `slow` get none. */
export async function answerTo(url: string): Promise<HttpResponse> {
  const { origin, pathname: path } = new URL(url);
  if (path.endsWith('/slow')) return new Promise(() => {});

  const answers: Record<string, HttpResponse> = {
    '/devices': json({ token: 'token' }),
    '/plans': json([
      { plan: 'yearly', amount: 19.99, currency: 'EUR' },
      { plan: 'lifetime', amount: 59.99, currency: 'EUR' },
    ]),
    '/places/lens': json(LENS),
    '/places/menu': json(MENU),
    '/shares': json({ shareId: 'mine', url: `${origin}/s/mine` }),
    '/s/soup': json({ title: 'Lentil soup', mediaUrl: `${origin}/soup.m4a` }),
    '/s/revoked': problem(410),
  };
  return answers[path] ?? problem(404);
}
