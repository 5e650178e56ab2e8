import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';
import { createPdfRoutePlugin } from './pdfRoute.mts';

/** Libraries ship their browser implementations as .web.js files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };

  return {
    define,
    plugins: [
      // The same React Compiler pass that babel.config.js gives Metro.
      babel({
        include: /\.tsx?$/,
        exclude: /node_modules/,
        babelConfig: {
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['babel-plugin-react-compiler'],
          sourceMaps: true,
        },
      }),
      react(),
      createPdfRoutePlugin(),
    ],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
    build: {
      outDir: '../build/web',
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: { checks: { bundlerTimings: false } },
    },
  };
});
