import { screen } from '@testing-library/react';

import { DocumentPage } from './DocumentPage';
import { createOrganization } from '../../testing/factories';
import { renderPage } from '../../testing/renderPage';
import { createProblem, stubApi } from '../../testing/stubApi';

const INVOICE = {
  id: 'document-1',
  jobId: 'job-1',
  kind: 'invoice',
  number: 'I-7K2-0012',
  state: 'issued',
  paymentState: 'unpaid',
  currency: 'USD',
  subtotal: 0,
  tax: 0,
  total: 0,
  lineItems: [],
  issuedAt: '2027-03-15T14:00:00Z',
  issuer: { name: 'Bay Plumbing' },
  customer: { name: 'Sam Lee', address: '12 Harbor St' },
};

function renderDocument(overrides, { organization, handlers } = {}) {
  stubApi({ 'GET /dispatch/documents/document-1': { ...INVOICE, ...overrides }, ...handlers });
  return renderPage(<DocumentPage />, { path: '/billing/:id', url: '/billing/document-1', organization });
}

test('a draft can be neither paid nor emailed', async () => {
  renderDocument({ state: 'draft', number: null, issuedAt: null, issuer: null, customer: null, paymentState: null });

  await screen.findByRole('heading', { name: 'Draft invoice' });

  expect(screen.getAllByRole('button').map((button) => button.textContent)).toEqual(['Print']);
});

test('a flagged document says what to check', async () => {
  renderDocument({ needsReview: true });

  expect(await screen.findByText(/billed twice/)).toBeTruthy();
});

test('a failed email can be sent again', async () => {
  renderDocument({ emailState: 'failed', recipientEmail: 'sam@example.com' });

  await screen.findByText(/could not be sent to sam@example.com/);

  expect(screen.getByRole('button', { name: 'Send again' })).toBeTruthy();
});

test('a server without a mailer offers no email', async () => {
  renderDocument({}, { organization: createOrganization({ canSendEmail: false }) });

  await screen.findByText(/Email is not set up/);

  expect(screen.queryByRole('button', { name: /Send/ })).toBeNull();
});

test('a payment that fails to save is reported', async () => {
  const handlers = { 'PUT /dispatch/documents/document-1/payment': () => Promise.reject(createProblem(503)) };
  const { user } = renderDocument({}, { handlers });

  await user.click(await screen.findByRole('button', { name: 'Mark as paid' }));

  expect((await screen.findByRole('alert')).textContent).toMatch('The server had a problem');
});
