// In dp. A tap, even with a trembling finger, draws less; a cross or an initial draws more.
const MIN_INK_LENGTH = 24;

function measureStroke({ points }) {
  return points
    .slice(1)
    .reduce((length, { x, y }, index) => length + Math.hypot(x - points[index].x, y - points[index].y), 0);
}

/**
 * Returns whether the strokes are more than dots.
 *
 * @param {{points: {x: number, y: number}[]}[]} strokes
 */
export function hasSignatureInk(strokes) {
  return strokes.reduce((length, stroke) => length + measureStroke(stroke), 0) >= MIN_INK_LENGTH;
}
