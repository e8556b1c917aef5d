import { createId } from '@/services/createId';

import {
  buildDocument,
  buildFieldValue,
  buildLineItem,
  buildOrganization,
  buildPhoto,
} from '../../../testing/factories';
import { addPhoto, createPhoneWithJob, reconnect } from '../../../testing/syncScenarios';

const NEW_JOB = {
  customerName: 'Ada Park',
  address: '9 Elm St',
  scheduledStart: '2027-03-15T10:00:00Z',
  durationMin: 60,
};

const buildInvoice = (overrides) => ({ id: createId(), kind: 'invoice', lineItems: [buildLineItem()], ...overrides });

async function createOfflinePhone(job, options) {
  const { phone, jobId } = await createPhoneWithJob({ job, isOnline: false, ...options });
  return { phone, jobId, actions: phone.account.actions, getJob: (id = jobId) => phone.account.jobs.getJob(id) };
}

describe('changeStatus', () => {
  test('records one entry for a double tap', async () => {
    const { jobId, actions, getJob } = await createOfflinePhone();
    await Promise.all([actions.changeStatus(jobId, 'en_route'), actions.changeStatus(jobId, 'en_route')]);
    expect(await getJob()).toMatchObject({ pendingCount: 1, reports: [{ note: 'Started travel' }] });
  });

  test('refuses a transition that a worker may not make', async () => {
    const { jobId, actions } = await createOfflinePhone();
    await expect(actions.changeStatus(jobId, 'completed')).rejects.toMatchObject({ code: 'status_conflict' });
  });

  test.each([
    ['waiting for parts', 'Paused: waiting for parts'],
    ['x'.repeat(1000), 'x'.repeat(1000)],
  ])('keeps the whole reason within the note limit (%#)', async (reason, expectedNote) => {
    const { jobId, actions, getJob } = await createOfflinePhone({ status: 'on_site' });
    await actions.changeStatus(jobId, 'paused', reason);
    expect((await getJob()).reports).toMatchObject([{ note: expectedNote }]);
  });

  test('takes its coordinates from the provider', async () => {
    const { phone, jobId, actions, getJob } = await createOfflinePhone();
    phone.services.session.setCoordinatesProvider(async () => ({ lat: 34.1, lng: -118.4 }));
    await actions.changeStatus(jobId, 'en_route');
    expect((await getJob()).reports).toMatchObject([{ lat: 34.1, lng: -118.4 }]);
  });
});

test.each([
  ['addNote', ['Late note']],
  ['setFieldValues', [{ serial_number: '1' }]],
  ['updateJobDetails', [{ town: 'Malibu' }]],
  ['addPhoto', [{ id: createId() }]],
  ['setPhotoCaption', [createId(), 'Leak']],
  ['deletePhoto', [createId()]],
  ['addSignature', [{ id: createId(), signerName: 'Sam Lee' }]],
])('%s refuses a closed job and a job that has left', async (actionName, args) => {
  const { jobId, actions } = await createOfflinePhone({ status: 'completed' });
  await expect(actions[actionName](jobId, ...args)).rejects.toMatchObject({ code: 'job_closed' });
  await expect(actions[actionName](createId(), ...args)).rejects.toMatchObject({ code: 'job_gone' });
});

test('a pasted NUL character, which the server refuses, is removed', async () => {
  const { jobId, actions, getJob } = await createOfflinePhone();
  await actions.addNote(jobId, 'Valve\u0000 replaced');
  expect((await getJob()).reports).toMatchObject([{ note: 'Valve replaced' }]);
});

test('setFieldValues sends only the values that changed', async () => {
  const { phone, jobId, actions } = await createOfflinePhone({ fieldValues: [buildFieldValue({ value: 'A-100' })] });
  await actions.setFieldValues(jobId, { serial_number: 'A-100', pressure: '12', remarks: null });
  await reconnect(phone);
  expect(phone.api.entries).toMatchObject([{ payload: { fieldKey: 'pressure' } }]);
});

test('updateJobDetails does not revert what the office changed while the form was open', async () => {
  const { phone, jobId, actions } = await createOfflinePhone({ town: 'Malibu', durationMin: 90 });
  await actions.updateJobDetails(jobId, { town: 'Venice', durationMin: 30 }, { town: 'Venice', durationMin: 90 });
  await reconnect(phone);
  expect(phone.api.entries[0].payload).toEqual({ changes: { durationMin: { oldValue: 90, newValue: 30 } } });
});

test('a job raised offline has no number, takes the signature default, and is workable at once', async () => {
  const organization = buildOrganization({ signatureRequiredDefault: true });
  const { actions, getJob } = await createOfflinePhone({}, { organization });

  const jobId = await actions.createJob(NEW_JOB);
  await actions.changeStatus(jobId, 'en_route');

  expect(await getJob(jobId)).toMatchObject({
    number: null,
    status: 'en_route',
    changeMark: null,
    fieldValues: [{ fieldKey: 'signature_required', value: 'true' }],
  });
});

test('addPhoto refuses the eleventh photo', async () => {
  const { phone, jobId } = await createOfflinePhone({ photos: Array.from({ length: 9 }, () => buildPhoto()) });
  await addPhoto(phone, jobId);
  await expect(addPhoto(phone, jobId)).rejects.toMatchObject({ code: 'photo_limit' });
});

describe('documents', () => {
  test('are numbered per kind at issue, with no gap for a deleted draft', async () => {
    const { jobId, actions } = await createOfflinePhone();
    const deletedDraft = buildInvoice();
    await actions.saveDraftDocument(jobId, deletedDraft);
    await actions.deleteDraftDocument(jobId, deletedDraft.id);

    const documents = [buildInvoice(), buildInvoice({ kind: 'quote' }), buildInvoice()];
    const numbers = await Promise.all(documents.map((document) => actions.issueDocument(jobId, document)));

    expect(numbers).toEqual(['I-7K2-0001', 'Q-7K2-0001', 'I-7K2-0002']);
  });

  test('continue the sequence that the server knows', async () => {
    const { phone, jobId, actions } = await createOfflinePhone();
    const { pullChanges } = phone.api;
    const documentSequences = { quote: 0, invoice: 11 };
    phone.api.pullChanges = async (...args) => ({ ...(await pullChanges(...args)), documentSequences });
    await reconnect(phone);

    expect(await actions.issueDocument(jobId, buildInvoice())).toBe('I-7K2-0012');
  });

  test('are issued once by a double tap', async () => {
    const { jobId, actions, getJob } = await createOfflinePhone();
    const invoice = buildInvoice();
    const numbers = await Promise.all([actions.issueDocument(jobId, invoice), actions.issueDocument(jobId, invoice)]);

    expect(numbers).toEqual(['I-7K2-0001', 'I-7K2-0001']);
    expect((await getJob()).pendingCount).toBe(1);
  });

  test('can be issued for a completed job, but not for a cancelled one', async () => {
    const completed = await createOfflinePhone({ status: 'completed' });
    const cancelled = await createOfflinePhone({ status: 'cancelled' });

    await expect(completed.actions.issueDocument(completed.jobId, buildInvoice())).resolves.toBe('I-7K2-0001');
    await expect(cancelled.actions.issueDocument(cancelled.jobId, buildInvoice())).rejects.toMatchObject({
      code: 'job_closed',
    });
  });

  test.each([
    ['an issued document', { state: 'issued' }, ({ id }) => ({ id })],
    ['the draft of another worker', { authorId: createId() }, ({ id }) => ({ id })],
    ['a second invoice of a quote', { kind: 'quote', state: 'converted' }, ({ id }) => ({ sourceQuoteId: id })],
  ])('%s cannot be saved as a draft', async (name, overrides, getDraftProperties) => {
    const document = buildDocument(overrides);
    const { jobId, actions } = await createOfflinePhone({ documents: [document] });

    await expect(actions.saveDraftDocument(jobId, buildInvoice(getDraftProperties(document)))).rejects.toMatchObject({
      code: 'document_locked',
    });
  });
});
