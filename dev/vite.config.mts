import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type Rolldown } from 'vite';

// Libraries ship browser variants in .web.js files and JSX in .js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const libraryOptions: Rolldown.InputOptions = {
  resolve: { extensions: EXTENSIONS },
  moduleTypes: { '.js': 'jsx' },
  external: ['react-native-linear-gradient'],
};

/** Runs the worklets Babel plugin on the app files that use Reanimated. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: 'react-native-reanimated',
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite-cache',
  plugins: [transformWorklets(), react()],
  define: {
    __DEV__: String(process.env.NODE_ENV !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    // The development server resolves libraries through optimizeDeps instead.
    extensions: command === 'build' ? EXTENSIONS : undefined,
  },
  optimizeDeps: { rolldownOptions: libraryOptions },
  // Only the browser tests use a build.
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    emptyOutDir: true,
    rolldownOptions: libraryOptions,
  },
}));
