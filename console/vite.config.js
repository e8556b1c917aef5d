import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

// `/jobs/:id` and `/jobs/import` are pages; only the image paths below a job belong to the API.
const API_PATH_PATTERN = '^/(auth/|dispatch/|geo/|events|jobs/[^/]+/(photos|signatures)/)';

export default defineConfig({
  root: resolvePath('.'),
  plugins: [react()],
  resolve: { alias: { '@console': resolvePath('./src'), '@': resolvePath('../src') } },
  css: { postcss: { plugins: [tailwindcss(resolvePath('./tailwind.config.js'))] } },
  // The Content-Security-Policy allows assets from the server's own origin, so none is inlined as a data URL.
  build: { assetsInlineLimit: 0 },
  server: {
    proxy: {
      // The server compares Origin with Host, so the proxy forwards both unchanged.
      [API_PATH_PATTERN]: { target: process.env.API_URL ?? 'http://127.0.0.1:8080', changeOrigin: false, ws: true },
    },
  },
});
