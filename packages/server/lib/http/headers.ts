import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** A cached response could be a revoked share or an outdated text. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Every response gets these. HTML pages add more in pages/send.ts. */
export const commonHeaders: RequestHandler[] = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  forbidCaching,
];
