import { applyEntry } from './applyEntry';
import {
  buildDocument,
  buildEntry,
  buildFieldValue,
  buildJob,
  buildLineItem,
  buildPhoto,
  buildReport,
} from '../../../testing/factories';

const TIME = '2027-03-15T10:05:00.000Z';

const buildStatusEntry = (statusFrom, statusTo) =>
  buildEntry({ payload: { note: '', statusFrom, statusTo, createdAt: TIME } });
const buildFieldEntry = (value, updatedAt) =>
  buildEntry({ entity: 'fieldValue', op: 'update', payload: { fieldKey: 'serial_number', value, updatedAt } });
const buildDetailsEntry = (changes) => buildEntry({ entity: 'job', op: 'update', payload: { changes } });
const buildDocumentEntry = (payload, overrides) =>
  buildEntry({
    entity: 'document',
    payload: { kind: 'invoice', state: 'draft', currency: 'USD', lineItems: [buildLineItem()], ...payload },
    ...overrides,
  });

describe('a status change', () => {
  test('sets the status and the completion time, and adds its report', () => {
    const job = applyEntry(buildJob({ status: 'on_site' }), buildStatusEntry('on_site', 'completed'));
    expect(job).toMatchObject({ status: 'completed', completedAt: TIME, reports: [{ isApplied: true }] });
  });

  test('is skipped if statusFrom differs, and its report is marked as not applied', () => {
    const job = applyEntry(buildJob({ status: 'cancelled' }), buildStatusEntry('assigned', 'en_route'));
    expect(job).toMatchObject({ status: 'cancelled', reports: [{ isApplied: false }] });
  });

  test('is not repeated on a snapshot that has its report and was returned to assigned', () => {
    const entry = buildStatusEntry('assigned', 'en_route');
    expect(applyEntry(buildJob({ reports: [buildReport({ id: entry.recordId })] }), entry).status).toBe('assigned');
  });
});

describe('a field value', () => {
  const job = buildJob({ fieldValues: [buildFieldValue({ value: 'office', updatedAt: TIME })] });

  test('replaces an earlier value', () => {
    const { fieldValues } = applyEntry(job, buildFieldEntry('phone', '2027-03-15T10:05:00.001Z'));
    expect(fieldValues).toMatchObject([{ value: 'phone', isPending: true }]);
  });

  test('leaves a later value', () => {
    expect(applyEntry(job, buildFieldEntry('phone', '2027-03-15T10:00:00.000Z'))).toBe(job);
  });
});

describe('job details', () => {
  test('compare start times as instants', () => {
    const entry = buildDetailsEntry({ scheduledStart: { oldValue: '2027-03-15T10:00:00.000Z', newValue: TIME } });
    expect(applyEntry(buildJob({ scheduledStart: '2027-03-15T11:00:00+01:00' }), entry).scheduledStart).toBe(TIME);
  });

  test('are applied if one already has its newValue', () => {
    const entry = buildDetailsEntry({
      town: { oldValue: 'Venice', newValue: 'Malibu' },
      durationMin: { oldValue: 90, newValue: 30 },
    });
    expect(applyEntry(buildJob({ town: 'Malibu', durationMin: 90 }), entry).durationMin).toBe(30);
  });

  test('are all skipped if one no longer has its oldValue', () => {
    const job = buildJob({ town: 'Venice', address: '1 Main St' });
    const entry = buildDetailsEntry({
      town: { oldValue: 'Venice', newValue: 'Malibu' },
      address: { oldValue: '2 Main St', newValue: '3 Main St' },
    });
    expect(applyEntry(job, entry)).toBe(job);
  });
});

describe('a document', () => {
  const quote = buildDocument({ kind: 'quote', state: 'issued' });

  test('gets its totals', () => {
    const { documents } = applyEntry(buildJob(), buildDocumentEntry());
    expect(documents).toMatchObject([{ subtotal: 9000, tax: 900, total: 9900 }]);
  });

  test('does not change once issued', () => {
    const job = buildJob({ documents: [quote] });
    expect(applyEntry(job, buildDocumentEntry({}, { op: 'update', recordId: quote.id }))).toBe(job);
    expect(applyEntry(job, buildDocumentEntry({}, { op: 'delete', recordId: quote.id }))).toBe(job);
  });

  test('converts its source quote', () => {
    const { documents } = applyEntry(buildJob({ documents: [quote] }), buildDocumentEntry({ sourceQuoteId: quote.id }));
    expect(documents.map(({ state }) => state)).toEqual(['converted', 'draft']);
  });

  test('does not convert a quote that is still a draft', () => {
    const job = buildJob({ documents: [{ ...quote, state: 'draft' }] });
    expect(applyEntry(job, buildDocumentEntry({ sourceQuoteId: quote.id })).documents[0].state).toBe('draft');
  });

  test('returns its source quote to issued when deleted', () => {
    const invoice = buildDocument({ sourceQuoteId: quote.id });
    const job = buildJob({ documents: [{ ...quote, state: 'converted' }, invoice] });
    expect(applyEntry(job, buildDocumentEntry({}, { op: 'delete', recordId: invoice.id })).documents).toEqual([quote]);
  });
});

test('an entry does not bring back a job that has left the phone', () => {
  expect(applyEntry(null, buildEntry())).toBeNull();
});

describe('applying an entry twice equals applying it once, and never mutates the job', () => {
  const photo = buildPhoto();

  test.each([
    ['job create', buildEntry({ entity: 'job', payload: { customerName: 'New' } })],
    ['job update', buildDetailsEntry({ town: { oldValue: 'Beverly Hills', newValue: 'Malibu' } })],
    ['status', buildStatusEntry('assigned', 'en_route')],
    ['note', buildEntry()],
    ['field value', buildFieldEntry('12', TIME)],
    ['document', buildDocumentEntry()],
    ['photo', buildEntry({ entity: 'photo', payload: { takenAt: TIME, caption: null } })],
    ['caption', buildEntry({ entity: 'photo', op: 'update', recordId: photo.id, payload: { caption: 'Leak' } })],
    ['photo delete', buildEntry({ entity: 'photo', op: 'delete', recordId: photo.id })],
    ['signature', buildEntry({ entity: 'signature', payload: { signerName: 'Sam Lee', signedAt: TIME } })],
  ])('%s', (name, entry) => {
    const job = buildJob({ photos: [photo] });
    const jobJson = JSON.stringify(job);
    const appliedOnce = applyEntry(job, entry);

    expect(applyEntry(appliedOnce, entry)).toEqual(appliedOnce);
    expect(JSON.stringify(job)).toBe(jobJson);
  });
});
