/** Runs with different values of E2E_PORT share nothing. */
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 4310);
export const PREVIEW_PORT = SERVER_PORT + 1;

/** Also the origin of the links on tags. */
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
