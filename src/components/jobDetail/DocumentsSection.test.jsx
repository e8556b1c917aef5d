import { fireEvent, screen } from '@testing-library/react-native';

import { DocumentsRow } from './DocumentsRow';
import { DocumentsSection } from './DocumentsSection';
import { buildDocument, buildJob } from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

const draft = buildDocument({ kind: 'invoice', state: 'draft', total: 11900 });
const invoice = buildDocument({ state: 'issued', number: 'I-7K2-0012', issuedAt: '2027-01-12T18:00:00Z' });

const renderWithJob = (Component, overrides) => renderScreen(() => <Component job={buildJob(overrides)} />);

describe('DocumentsSection', () => {
  it.each(['queued', 'sent', 'failed'])('shows that an email is %s', async (emailState) => {
    await renderWithJob(DocumentsSection, { documents: [{ ...invoice, emailState }] });

    expect(screen.getByText(new RegExp(`Email ${emailState}`))).toBeOnTheScreen();
  });

  it('shows that an invoice is paid', async () => {
    await renderWithJob(DocumentsSection, { documents: [{ ...invoice, paymentState: 'paid' }] });

    expect(screen.getByText('Paid')).toBeOnTheScreen();
  });

  it('opens the pressed document', async () => {
    const { navigation } = await renderWithJob(DocumentsSection, { documents: [invoice, draft] });

    fireEvent.press(screen.getByText('Invoice I-7K2-0012'));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Document', params: { documentId: invoice.id } });
  });
});

describe('DocumentsRow', () => {
  it("continues the worker's draft", async () => {
    const { navigation } = await renderWithJob(DocumentsRow, { documents: [draft, invoice] });

    fireEvent.press(screen.getByText('Draft invoice · $119.00'));

    expect(navigation.getCurrentRoute().params.documentId).toBe(draft.id);
  });

  it('is not a button on a cancelled job', async () => {
    await renderWithJob(DocumentsRow, { status: 'cancelled' });

    expect(screen.getByText('A cancelled job can’t be billed')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });
});
