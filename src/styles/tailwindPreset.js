import { fontSizes, radii, statusColors, themeColors } from './tokens.js';

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

const toKebabCase = (name) => name.replace(/_/g, '-').replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const toRgbChannels = (hexColor) =>
  [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');

/** Returns hex colors by Tailwind name, such as `on-primary` and `status-en-route-fill`. */
function listColors(scheme) {
  const statusEntries = Object.entries(statusColors[scheme]).flatMap(([status, parts]) =>
    Object.entries(parts).map(([part, color]) => [`status-${status}-${part}`, color]),
  );
  const entries = [...Object.entries(themeColors[scheme]), ...statusEntries];
  return Object.fromEntries(entries.map(([name, color]) => [toKebabCase(name), color]));
}

const createColorVariables = (scheme) =>
  mapEntries(listColors(scheme), ([name, color]) => [`--color-${name}`, toRgbChannels(color)]);

/** Every color is a CSS variable that follows the system color scheme, so no class needs a `dark:` variant. */
export const tailwindPreset = {
  theme: {
    extend: {
      colors: mapEntries(listColors('light'), ([name]) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      fontSize: mapEntries(fontSizes, ([name, [size, lineHeight]]) => [name, [`${size}px`, `${lineHeight}px`]]),
      borderRadius: mapEntries(radii, ([name, radius]) => [name, `${radius}px`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables('dark') },
      }),
  ],
};
