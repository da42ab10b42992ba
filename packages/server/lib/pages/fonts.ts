import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { Router } from 'express';

const { resolve } = createRequire(import.meta.url);

const FACES = ['latin-400', 'latin-700', 'latin-ext-400', 'latin-ext-700'];

/** Fonts are self-hosted, so that a visitor's browser contacts no third party. */
export function fontRoutes(): Router {
  const router = Router();
  for (const face of FACES) {
    const file = resolve(
      `@fontsource/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-${face}-normal.woff2`,
    );
    const font = readFileSync(file);
    router.get(`/fonts/${face}.woff2`, (_request, response) => {
      response.set('Cache-Control', 'public, max-age=2592000');
      response.type('woff2').send(font);
    });
  }
  return router;
}
