import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { imageRequirePlugin } from './vite/imageRequirePlugin.mts';
import { pdfPlugin } from './vite/pdfPlugin.mts';
import { workletsPlugin } from './vite/workletsPlugin.mts';

const port = Number(process.env.PORT ?? 5173);

// React Native libraries ship their own `.web` files, and JSX in `.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [
    workletsPlugin(),
    imageRequirePlugin(),
    react({ jsxImportSource: 'nativewind' }),
    pdfPlugin(),
  ],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  css: { postcss: { plugins: [tailwindcss()] } },
  worker: { format: 'es' },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin(), imageRequirePlugin()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // The preview is one chunk, served from the same machine.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  // Browser storage belongs to an origin, so another port would show an empty app.
  server: { host: '127.0.0.1', port, strictPort: true, open: !process.env.CI },
  preview: { port, open: false },
}));
