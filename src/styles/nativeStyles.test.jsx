import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { loadStyles } from '../../testing/loadStyles';

beforeEach(loadStyles);

test('a color class follows the color scheme', () => {
  render(<View testID="card" className="bg-surface" />);
  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: 'rgba(255, 255, 255, 1)' });

  act(() => colorScheme.set('dark'));

  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: 'rgba(31, 31, 34, 1)' });
});

test('text has the size and line height of its token', () => {
  render(<Text variant="supporting">Harbor Dental</Text>);
  expect(screen.getByText('Harbor Dental')).toHaveStyle({ fontSize: 14, lineHeight: 20 });
});

test.each([
  ['large', 56],
  ['small', 48],
])('a %s button is at least %d dp high', (size, minHeight) => {
  render(<Button label="Save" size={size} />);
  expect(screen.getByRole('button')).toHaveStyle({ minHeight });
});
