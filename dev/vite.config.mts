import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The .web.* extensions select the libraries' own browser builds; src/ has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Only these directories define animations and gestures.
const userInterfaceSources = /src[\\/](components|screens)[\\/].*\.tsx?$/;

// Cross-origin isolation enables the SharedArrayBuffer that cancels a running solver job.
const headers = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

/** Without its worklets, a sheet does not move when the keypad shrinks its container. */
function createBottomSheetPlugin(): ReturnType<typeof babel> {
  const include = /@gorhom[\\/]bottom-sheet[\\/].*\.js$/;
  return babel({ include, exclude: [], plugins: ['react-native-worklets/plugin'] });
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [
    react(),
    babel({ include: userInterfaceSources, plugins: ['react-native-worklets/plugin'] }),
    createBottomSheetPlugin(),
  ],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    entries: ['index.html', 'services/solverWorker.ts'],
    rolldownOptions: { resolve: { extensions }, plugins: [createBottomSheetPlugin()] },
  },
  server: { headers },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
