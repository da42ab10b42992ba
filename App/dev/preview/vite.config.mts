import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { PORT = '3000', PREVIEW_PORT = '5173', PUBLIC_URL } = process.env;
const port = Number(PREVIEW_PORT);
const serverUrl = new URL(PUBLIC_URL ?? `http://localhost:${PORT}`).origin;

// A folder for each port lets several previews run at once.
const workFolder = fileURLToPath(
  new URL(`../../../node_modules/.cache/preview-${port}`, import.meta.url),
);

// The UI libraries keep their browser renderers in `.web` files.
const PLAIN_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...PLAIN_EXTENSIONS.map(extension => `.web${extension}`),
  ...PLAIN_EXTENSIONS,
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: `${workFolder}/cache`,
  clearScreen: false,
  plugins: [react()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'import.meta.env.SERVER_URL': JSON.stringify(serverUrl),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
  build: {
    outDir: `${workFolder}/site`,
    emptyOutDir: true,
    // Only the browser tests load this build, and they want readable stacks.
    minify: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
