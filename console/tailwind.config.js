import { tailwindPreset } from '../src/styles/tailwindPreset';

export default {
  content: { relative: true, files: ['./src/**/*.{js,jsx}'] },
  presets: [tailwindPreset],
  theme: { extend: { fontFamily: { sans: ['-apple-system', '"Segoe UI"', 'Roboto', 'system-ui', 'sans-serif'] } } },
};
