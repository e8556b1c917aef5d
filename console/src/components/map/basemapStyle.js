import { labelRules, paintRules } from 'protomaps-leaflet';

import { themeColors } from '@/styles/tokens';

import { TERRAIN_COLORS } from './terrainColors';

const assignColor = (color, keys) => Object.fromEntries(keys.map((key) => [key, color]));

/** Returns the layer options that draw a Protomaps basemap in the same land and water colors as the outlines. */
export function createBasemapStyle(colorScheme, language) {
  const { track: land, muted, outline, primary } = themeColors[colorScheme];
  const { vegetation, building, road, water } = TERRAIN_COLORS[colorScheme];
  const flavor = {
    ...assignColor(land, [
      'earth',
      'aerodrome',
      'beach',
      'glacier',
      'hospital',
      'industrial',
      'pedestrian',
      'pier',
      'sand',
      'school',
    ]),
    ...assignColor(land, ['city_label_halo', 'state_label_halo', 'roads_label_major_halo', 'roads_label_minor_halo']),
    ...assignColor(vegetation, ['park_a', 'park_b', 'scrub_a', 'scrub_b', 'wood_a', 'wood_b', 'zoo']),
    ...assignColor(road, ['major', 'runway']),
    ...assignColor(outline, ['boundaries', 'railway']),
    ...assignColor(muted, ['country_label', 'state_label', 'ocean_label', 'roads_label_major', 'roads_label_minor']),
    city_label: primary,
    buildings: building,
    water,
  };
  return { backgroundColor: water, paintRules: paintRules(flavor), labelRules: labelRules(flavor, language) };
}
