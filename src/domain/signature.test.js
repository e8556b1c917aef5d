import { hasSignatureInk } from './signature';

const createStroke = (...points) => ({ points: points.map(([x, y]) => ({ x, y })) });

test.each([
  ['no strokes', [], false],
  ['a dot', [createStroke([50, 50])], false],
  ['a smudged dot', [createStroke([50, 50], [53, 52], [51, 55])], false],
  ['two distant dots', [createStroke([0, 0]), createStroke([200, 200])], false],
  ['a small cross', [createStroke([0, 0], [12, 12]), createStroke([12, 0], [0, 12])], true],
])('hasSignatureInk for %s', (_name, strokes, expected) => {
  expect(hasSignatureInk(strokes)).toBe(expected);
});
