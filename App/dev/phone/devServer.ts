const PORT = 3000;

/** The dev server's default `PUBLIC_URL`, from which it builds its links. */
export const DEV_LINK_ORIGIN = `http://localhost:${PORT}`;

/** The dev server runs on the computer whose Metro served the bundle. */
export function devServerUrl(bundleUrl: string): string {
  // Without Metro, an iPhone runs the bundle from a file, which has no host.
  const host = new URL(bundleUrl).hostname || 'localhost';
  return `http://${host}:${PORT}`;
}
