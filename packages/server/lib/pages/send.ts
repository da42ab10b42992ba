import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Eta } from 'eta';
import type { Request, Response } from 'express';
import helmet from 'helmet';

import type { OrderRecord } from '@tapeko/data/api/admin/orders';
import type { Place } from '@tapeko/data/api/places';
import { preferredLanguage, UI_LANGUAGES } from '@tapeko/data/languages';

import { requestedLanguages } from '../languages';
import type { Settings } from '../settings';
import * as format from './format';
import { ICONS } from './icons';
import { type Notice, STRINGS } from './strings';

/** A file in `templates/`, and what it shows. */
type Page =
  | { template: 'place'; place: Place }
  | {
      template: 'venue';
      venueName: string;
      places: Place[];
      next: string | null;
    }
  | { template: 'share'; title: string; useBy: string; mediaPath: string }
  | { template: 'order'; order: OrderRecord; instructions: string }
  | { template: 'privacy'; operator: string; contact?: string }
  | { template: 'home' | 'invitation' }
  | { template: 'notice'; notice: Notice };

export type PageSender = (response: Response, page: Page) => void;

function readAsset(name: string): string {
  return readFileSync(join(import.meta.dirname, 'assets', name), 'utf8');
}

function cspHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** Styles and scripts are inlined, so that a page loads in one request. */
const assets = {
  style: readAsset('page.css'),
  listenScript: readAsset('listen.js'),
  playScript: readAsset('play.js'),
};

const templates = new Eta({
  views: join(import.meta.dirname, 'templates'),
  cache: true,
});

const setPageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
      connectSrc: ["'self'"],
      fontSrc: ["'self'"],
      mediaSrc: ["'self'"],
      imgSrc: ['data:'],
      styleSrc: [cspHash(assets.style)],
      scriptSrc: [assets.listenScript, assets.playScript].map(cspHash),
    },
  },
});

export function prefersHtml(request: Request): boolean {
  return request.accepts('json', 'html') === 'html';
}

/** Links carry the language that the visitor chose on to the next page. */
function languageQuery({ query }: Request): string {
  return typeof query.lang === 'string'
    ? `?${new URLSearchParams({ lang: query.lang })}`
    : '';
}

export function createPageSender(settings: Settings): PageSender {
  const stores = [
    { name: 'App Store', url: settings.APP_STORE_URL },
    { name: 'Google Play', url: settings.PLAY_STORE_URL },
  ].filter(store => store.url);

  return (response, page) => {
    const wanted = requestedLanguages(response.req);
    const lang = preferredLanguage(wanted, UI_LANGUAGES) ?? 'en';
    const html = templates.render(page.template, {
      ...page,
      lang,
      langQuery: languageQuery(response.req),
      strings: STRINGS[lang],
      icons: ICONS,
      stores,
      assets,
      format,
    });
    setPageHeaders(response.req, response, () => response.send(html));
  };
}
