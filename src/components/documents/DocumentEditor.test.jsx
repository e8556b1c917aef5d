import { fireEvent, screen } from '@testing-library/react-native';

import { describeCalculation } from '@/domain/documents/lineItems';
import { DocumentScreen } from '@/screens/job/DocumentScreen';

import { buildDocument, buildJob, buildLineItem } from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

// Each render of a line calls describeCalculation once, so its calls identify the lines that rendered.
jest.mock('@/domain/documents/lineItems', () => {
  const actual = jest.requireActual('@/domain/documents/lineItems');
  return { ...actual, describeCalculation: jest.fn(actual.describeCalculation) };
});

const lineItems = Array.from({ length: 200 }, (_, index) =>
  buildLineItem({ description: `Part ${index}`, quantity: '1', unitPriceCents: 100, taxRatePct: '0' }),
);

const getRenderedLineIds = () => [...new Set(describeCalculation.mock.calls.map(([lineItem]) => lineItem.id))];

describe('an invoice of 200 lines', () => {
  beforeEach(async () => {
    const document = buildDocument({ kind: 'invoice', state: 'draft', lineItems });
    const job = buildJob({ documents: [document] });
    await renderScreen(DocumentScreen, {
      params: { jobId: job.id, documentId: document.id },
      jobs: [job],
      isOnline: false,
    });
    await screen.findByText('Part 120', {}, { timeout: 10_000 });
  });

  it('renders only the edited line and the total on a keystroke', () => {
    fireEvent.press(screen.getByText('Part 120'));
    describeCalculation.mockClear();

    fireEvent.changeText(screen.getByLabelText('Quantity'), '12');

    expect(getRenderedLineIds()).toEqual([lineItems[120].id]);
    expect(screen.getByText('$211.00')).toBeOnTheScreen();
  });

  it('renders only the edited line when it is updated', () => {
    fireEvent.press(screen.getByText('Part 120'));
    fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
    describeCalculation.mockClear();

    fireEvent.press(screen.getByText('Update'));

    expect(getRenderedLineIds()).toEqual([lineItems[120].id]);
  });

  it('names the limit instead of offering another line', () => {
    expect(screen.getByText('The most is 200 items.')).toBeOnTheScreen();
    expect(screen.queryByText('Add item')).toBeNull();
  });
});
