import { fileURLToPath } from 'node:url';

import { tailwindPreset } from '../src/styles/tailwindPreset.js';

const sourceDirectory = fileURLToPath(new URL('./src', import.meta.url));

export default {
  content: [`${sourceDirectory}/**/*.{js,jsx}`],
  presets: [tailwindPreset],
  theme: { extend: { fontFamily: { sans: ['-apple-system', '"Segoe UI"', 'Roboto', 'system-ui', 'sans-serif'] } } },
};
