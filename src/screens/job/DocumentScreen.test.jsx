import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DocumentScreen } from './DocumentScreen';
import {
  buildDocument,
  buildJob,
  buildLineItem,
  buildOrganization,
  buildPriceListItem,
  buildReport,
} from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

const LABOR = { description: 'Labor', quantity: '2', unitPriceCents: 4500, taxRatePct: '10' };

const buildDraft = (overrides) =>
  buildDocument({ kind: 'invoice', state: 'draft', lineItems: [buildLineItem(LABOR)], ...overrides });

const buildIssued = (overrides) =>
  buildDraft({ state: 'issued', number: 'I-7K2-0012', issuedAt: '2027-01-12T18:00:00Z', ...overrides });

async function renderDocument({ document, job: jobOverrides, params, ...options } = {}) {
  const job = buildJob({ customerName: 'Harbor Dental', documents: document ? [document] : [], ...jobOverrides });
  job.documents = job.documents.map((item) => ({ ...item, jobId: job.id }));
  const environment = await renderScreen(DocumentScreen, {
    params: { jobId: job.id, documentId: document?.id, ...params },
    screens: { Document: DocumentScreen },
    jobs: [job],
    isOnline: false,
    ...options,
  });
  await screen.findByText('Total');
  const getDocuments = async () => (await environment.account.jobs.getJob(job.id)).documents;
  return { environment, job, getDocuments, ...environment };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function typeInto(textsByLabel) {
  Object.entries(textsByLabel).forEach(([label, text]) => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function addLine(description, quantity, unitPrice, taxRate) {
  await pressButton(/Add item/);
  typeInto({ Description: description, Quantity: quantity, 'Unit price': unitPrice, 'Tax rate': taxRate });
  await pressButton(/^Add to (invoice|quote)/);
}

describe('editing lines', () => {
  it('shows the subtotal, tax and total of the lines', async () => {
    await renderDocument();

    await addLine('Labor', '2', '45.00', '10');
    await addLine('Thermocouple', '1', '20.00', '0');

    expect(screen.getByLabelText('Subtotal $110.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax $9.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $119.00')).toBeOnTheScreen();
  });

  it('shows how an ambiguous number was read before the line is saved', async () => {
    await renderDocument({ locale: { decimalSeparator: ',' } });
    await pressButton(/Add item/);

    typeInto({ Quantity: '1,250', 'Unit price': '100', 'Tax rate': '0' });

    expect(screen.getByText('1,25 × $100.00 · no tax')).toBeOnTheScreen();
  });

  it('keeps the sheet open and shows the error of an invalid line', async () => {
    await renderDocument();

    await addLine('Labor', '0', '45', '10');

    expect(screen.getByText('Enter a quantity above 0.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Labor');
  });

  it('updates a line', async () => {
    await renderDocument({ document: buildDraft() });
    await pressButton(/Labor/);

    typeInto({ Quantity: '3' });
    await pressButton('Update');

    expect(screen.getByLabelText('Total $148.50')).toBeOnTheScreen();
  });

  it('cannot issue once the last line is removed', async () => {
    await renderDocument({ document: buildDraft() });
    await pressButton(/Labor/);

    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Issue' })).toBeDisabled();
  });

  it("adds a price list item in two taps, at the organization's tax rate", async () => {
    await renderDocument({
      organization: buildOrganization({ defaultTaxRatePct: '9.5' }),
      priceListItems: [buildPriceListItem({ description: 'Call-out fee', unitPriceCents: 8000, taxRatePct: null })],
    });

    await pressButton('Add from price list');
    await pressButton(/Call-out fee/);

    expect(screen.getByText('1 × $80.00 · 9.5% tax')).toBeOnTheScreen();
  });

  it('searches a long price list', async () => {
    const priceListItems = Array.from({ length: 60 }, (_, index) =>
      buildPriceListItem({ description: `Copper pipe ${index}` }),
    );
    await renderDocument({ priceListItems });
    await pressButton('Add from price list');

    typeInto({ Search: '59 PIPE' });

    expect(screen.getAllByText(/Copper pipe/)).toHaveLength(1);
  });

  it('offers the time on site as a quantity', async () => {
    const reports = [
      buildReport({ statusFrom: 'en_route', statusTo: 'on_site', createdAt: '2027-01-05T09:00:00Z' }),
      buildReport({ statusFrom: 'on_site', statusTo: 'completed', createdAt: '2027-01-05T10:30:00Z' }),
    ];
    await renderDocument({ job: { reports } });
    await pressButton(/Add item/);

    await pressButton('Use time on site: 1.5 h');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1.5');
  });

  it('asks before discarding a typed line', async () => {
    await renderDocument();
    await pressButton(/Add item/);
    typeInto({ Description: 'Labor' });

    await pressButton('Dismiss');

    expect(screen.getByText('Discard this item?')).toBeOnTheScreen();
  });

  it('restores unsaved lines and the open line after a restart', async () => {
    const { environment, job } = await renderDocument();
    await addLine('Labor', '2', '45', '10');
    await pressButton(/Add item/);
    typeInto({ Description: 'Thermoc' });
    screen.unmount();

    await renderScreen(DocumentScreen, { environment, params: { jobId: job.id } });

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Thermoc');
    expect(screen.getByLabelText('Total $99.00')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('saves a quote as a draft with no number', async () => {
    const { getDocuments, navigation } = await renderDocument();
    fireEvent.press(screen.getByRole('radio', { name: 'Quote' }));
    await addLine('Labor', '2', '45', '10');

    await pressButton('Save draft');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
    expect(await getDocuments()).toMatchObject([{ kind: 'quote', state: 'draft', number: null, total: 9900 }]);
  });

  it('deletes a draft after a confirmation', async () => {
    const { getDocuments } = await renderDocument({ document: buildDraft() });

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await getDocuments()).toEqual([]);
  });

  it("copies another worker's draft instead of editing it", async () => {
    const { getDocuments, worker } = await renderDocument({ document: buildDraft({ authorId: 'other-worker' }) });
    expect(screen.queryByRole('button', { name: /Labor/ })).toBeNull();

    await pressButton('Copy to a new draft');

    expect(await screen.findByText('Edit invoice')).toBeOnTheScreen();
    expect((await getDocuments()).map(({ authorId }) => authorId)).toEqual(['other-worker', worker.id]);
  });

  it('shows the draft of a cancelled job read-only', async () => {
    await renderDocument({ document: buildDraft(), job: { status: 'cancelled' } });

    expect(screen.getByText('This job was cancelled.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();
  });
});

describe('issuing', () => {
  const mailingOptions = { document: buildDraft(), organization: buildOrganization({ canSendEmail: true }) };

  it('numbers the invoice of a completed job offline and makes it read-only', async () => {
    const { worker } = await renderDocument({ job: { status: 'completed', completedAt: new Date().toISOString() } });
    await addLine('Labor', '2', '45', '10');

    await pressButton('Issue');
    await pressButton('Issue invoice');

    expect(await screen.findByText(`I-${worker.shortId}-0001`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Labor|Add item/ })).toBeNull();
  });

  it("queues an email to the job's contact", async () => {
    const { getDocuments } = await renderDocument({ ...mailingOptions, job: { contactEmail: 'sam@example.com' } });

    await pressButton('Issue');
    await pressButton('Issue and email');

    expect(await screen.findByText('Email queued')).toBeOnTheScreen();
    expect(await getDocuments()).toMatchObject([{ recipientEmail: 'sam@example.com' }]);
  });

  it('does not issue with an invalid email address', async () => {
    const { getDocuments } = await renderDocument({ ...mailingOptions, job: { contactEmail: 'sam@example.com' } });
    await pressButton('Issue');
    typeInto({ 'Customer’s email': 'sam@' });

    await pressButton('Issue and email');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(await getDocuments()).toMatchObject([{ state: 'draft' }]);
  });

  it('offers no email if the server has no mailer', async () => {
    const organization = buildOrganization({ canSendEmail: false });
    await renderDocument({ document: buildDraft(), organization, job: { contactEmail: 'sam@example.com' } });

    await pressButton('Issue');

    expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('an issued document', () => {
  const buildQuote = () => buildIssued({ kind: 'quote', number: 'Q-7K2-0003' });

  it('shows the company and the customer as they were at issue', async () => {
    const issuer = {
      name: 'Old Name Ltd',
      address: '',
      phone: '',
      taxId: '12-345',
      paymentTerms: 'Net 14',
      footer: '',
    };
    const customer = { name: 'Former Tenant', address: '1 Old Rd', town: null, postcode: null };

    await renderDocument({ document: buildIssued({ issuer, customer }) });

    ['Old Name Ltd', 'Tax ID 12-345', 'Net 14', 'Former Tenant'].forEach((text) =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });

  it('closes with Done', async () => {
    const { navigation } = await renderDocument({ document: buildIssued() });

    await pressButton('Done');

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  it('tells the worker about a corrected number', async () => {
    await renderDocument({ document: buildIssued({ number: 'I-7K2-0012-2', originalNumber: 'I-7K2-0012' }) });

    expect(screen.getByText('The number is now I-7K2-0012-2')).toBeOnTheScreen();
  });

  it('converts a quote once, with links both ways', async () => {
    await renderDocument({ document: buildQuote() });

    await pressButton('Convert to invoice');
    await pressButton('From quote Q-7K2-0003');

    expect(await screen.findByRole('button', { name: /Draft invoice/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Convert to invoice' })).toBeNull();
  });

  it('offers its lines to a new invoice', async () => {
    const quote = buildQuote();
    const { getDocuments } = await renderDocument({ job: { documents: [quote] } });

    await pressButton('Use its items');
    await pressButton('Save draft');

    expect(await getDocuments()).toMatchObject([{ state: 'converted' }, { sourceQuoteId: quote.id, total: 9900 }]);
  });
});
