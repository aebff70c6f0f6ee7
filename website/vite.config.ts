import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    outDir: '../dist/website',
    emptyOutDir: true,
    modulePreload: { polyfill: false },
    rolldownOptions: { input: ['index.html', 'projector.html'] },
  },
});
