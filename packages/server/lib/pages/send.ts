import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Eta } from 'eta';
import type { RequestHandler, Response } from 'express';
import helmet from 'helmet';

import type { OrderRecord } from '@tapeko/data/api/admin/orders';
import type { Place } from '@tapeko/data/api/places';
import { UI_LANGUAGES } from '@tapeko/data/languages';

import { preferredLanguage, readerLanguages } from '../languages';
import type { Settings } from '../settings';
import * as format from './format';
import { STRINGS, type Strings } from './strings';

/** A file in `templates/`, and what it shows. */
type Page =
  | { template: 'place'; place: Place }
  | { template: 'share'; title: string; mediaUrl: string }
  | { template: 'order'; order: OrderRecord; instructions: string }
  | { template: 'notice'; notice: keyof Strings['notices'] };

function readAsset(name: string): string {
  return readFileSync(join(import.meta.dirname, 'assets', name), 'utf8');
}

function policyHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** Written into each page, which is then whole after one request. */
const assets = {
  style: readAsset('page.css'),
  listenScript: readAsset('listen.js'),
  playScript: readAsset('play.js'),
};

const templates = new Eta({
  views: join(import.meta.dirname, 'templates'),
  cache: true,
});

export const pageHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
      fontSrc: ["'self'"],
      mediaSrc: ["'self'"],
      imgSrc: ['data:'],
      styleSrc: [policyHash(assets.style)],
      scriptSrc: [assets.listenScript, assets.playScript].map(policyHash),
    },
  },
});

/** Leaves a client that does not prefer HTML to the next route. */
export const ifPageWanted: RequestHandler = (request, response, next) => {
  response.vary('Accept');
  next(request.accepts('json', 'html') === 'html' ? undefined : 'route');
};

export function createPageSender(
  settings: Settings,
): (response: Response, page: Page) => void {
  const stores = [
    { name: 'App Store', url: settings.APP_STORE_URL },
    { name: 'Google Play', url: settings.PLAY_STORE_URL },
  ].filter(store => store.url);

  return (response, page) => {
    const wanted = readerLanguages(response.req);
    const lang = preferredLanguage(wanted, UI_LANGUAGES) ?? 'en';
    const strings = STRINGS[lang];
    const data = { ...page, lang, strings, stores, assets, format };
    response
      .vary('Accept-Language')
      .send(templates.render(page.template, data));
  };
}
