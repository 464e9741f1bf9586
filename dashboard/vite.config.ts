import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';
import { readFirebaseSettings } from '../schemas/firebase-settings';

const root = path.join(import.meta.dirname, '..');
const envPrefix = 'EXPO_PUBLIC_FIREBASE_';

export default defineConfig(({ mode }) => {
  // A missing setting stops the build, not the first administrator who opens the page.
  readFirebaseSettings(loadEnv(mode, root, envPrefix));
  return {
    base: './',
    envDir: root,
    envPrefix,
    plugins: [react()],
    resolve: { alias: { '@': path.join(root, 'src'), '@schemas': path.join(root, 'schemas') } },
    build: {
      outDir: path.join(root, 'dist/dashboard'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 900,
    },
  };
});
