import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** No proxy or phone may answer with a revoked share or an outdated text. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** For every answer. Pages add the headers that only a document needs. */
export const commonHeaders: RequestHandler[] = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  forbidCaching,
];
