import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser builds as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: `../build/preview/${mode}`,
    emptyOutDir: true,
    minify: mode === 'production',
    chunkSizeWarningLimit: 4000,
  },
}));
