import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js'].flatMap(extension => [
  `.web${extension}`,
  extension,
]);
const moduleTypes = {'.js': 'jsx'};
const jsx = {runtime: 'automatic', importSource: 'nativewind'};

export default defineConfig(({command}) => ({
  root: 'dev/preview',
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  oxc: {jsx},
  css: {postcss: {plugins: [tailwindcss()]}},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {moduleTypes, resolve: {extensions}},
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    // A phone has this picture in its bundle; an offline browser could not fetch it.
    assetsInlineLimit: path => path.includes('offline'),
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: path => path.replace('/api', ''),
        ws: true,
      },
    },
  },
}));
