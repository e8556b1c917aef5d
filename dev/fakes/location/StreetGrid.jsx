import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

const PALETTES = {
  light: { street: '#FFFFFF', block: '#E8EAED', building: '#DFE1E6', park: '#CFE6CD' },
  dark: { street: '#282C34', block: '#111317', building: '#16191E', park: '#12261C' },
};

const BLOCK_WIDTH = 52;
const BLOCK_HEIGHT = 68;
const COLUMN_COUNT = 9;
const ROW_COUNT = 12;
const PARK_INDEXES = new Set([14, 15, 23, 24, 56, 88, 97]);

// Every third street is an avenue, twice as wide as the others.
const getStreetWidth = (index) => (index % 3 === 0 ? 8 : 3.5);

const BLOCKS = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
  const column = index % COLUMN_COUNT;
  const row = Math.floor(index / COLUMN_COUNT);
  return {
    x: column * BLOCK_WIDTH + getStreetWidth(column),
    y: row * BLOCK_HEIGHT + getStreetWidth(row),
    width: BLOCK_WIDTH - getStreetWidth(column),
    height: BLOCK_HEIGHT - getStreetWidth(row),
  };
});

function getBlockColor(index, palette) {
  if (PARK_INDEXES.has(index)) return palette.park;
  return index % 7 === 3 ? palette.building : palette.block;
}

/** Invented streets behind the preview's markers, anchored at `origin` so that they move with the camera. */
export function StreetGrid({ origin, colorScheme }) {
  const palette = PALETTES[colorScheme];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <Pattern
          id="streets"
          patternUnits="userSpaceOnUse"
          width={COLUMN_COUNT * BLOCK_WIDTH}
          height={ROW_COUNT * BLOCK_HEIGHT}
          patternTransform={`translate(${origin.x} ${origin.y}) rotate(-14)`}
        >
          <Rect width={COLUMN_COUNT * BLOCK_WIDTH} height={ROW_COUNT * BLOCK_HEIGHT} fill={palette.street} />
          {BLOCKS.map((block, index) => (
            <Rect key={index} {...block} rx={3} fill={getBlockColor(index, palette)} />
          ))}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#streets)" />
    </Svg>
  );
}
