import { createId } from '@/services/createId';

import { buildFieldDefinition, buildFieldValue, buildLineItem, WORKER_ID } from '../../../testing/factories';
import { addPhoto, addSignature, createPhoneWithJob, reconnect } from '../../../testing/syncScenarios';

const buildInvoice = () => ({ id: createId(), kind: 'invoice', lineItems: [buildLineItem()] });

test('offline work on a reassigned job reaches the office, the job leaves, and the worker is told', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  await phone.account.actions.addNote(jobId, 'Replaced the valve.');
  await addPhoto(phone, jobId);
  await addSignature(phone, jobId);
  await phone.account.actions.issueDocument(jobId, buildInvoice());
  phone.api.removeJob(jobId);

  await reconnect(phone);

  const { reports, photos, signatures, documents } = phone.api.getJob(jobId);
  expect([reports, photos, signatures, documents].map((records) => records.length)).toEqual([1, 1, 1, 1]);
  expect(await phone.account.jobs.getJob(jobId)).toBeNull();
  expect(await phone.account.notices.list()).toMatchObject([
    { title: 'Harbor Dental (J-1042): No longer assigned to you' },
  ]);
});

test('the notice of a removed job goes when the job returns', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.removeJob(jobId);
  await phone.waitForSync();

  phone.api.updateJob(jobId, { assigneeId: WORKER_ID });
  await phone.waitForSync();

  expect(await phone.account.notices.list(jobId)).toEqual([]);
});

test('a cancellation wins over an offline status change, and the worker is told of both', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  await phone.account.actions.changeStatus(jobId, 'en_route');
  phone.api.updateJob(jobId, { status: 'cancelled' });

  await reconnect(phone);

  expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ status: 'cancelled', pendingCount: 0 });
  expect(await phone.account.notices.list(jobId)).toMatchObject([
    { title: 'Job cancelled' },
    { title: 'Status change to En route was not applied' },
  ]);
});

test('a dismissed cancellation does not return with the next change of its job', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.updateJob(jobId, { status: 'cancelled' });
  await phone.waitForSync();
  const [notice] = await phone.account.notices.list();
  await phone.account.notices.dismiss(notice.id);

  phone.api.updateJob(jobId, { description: 'Customer moved.' });
  await phone.waitForSync();

  expect(await phone.account.notices.list()).toEqual([]);
});

test('a corrected document number is shown with the original', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  const { pushOutbox } = phone.api;
  phone.api.pushOutbox = async (...args) => {
    const { results } = await pushOutbox(...args);
    return { results: results.map((result) => ({ ...result, documentNumber: 'I-7K2-0001-2' })) };
  };

  await phone.account.actions.issueDocument(jobId, buildInvoice());
  await phone.waitForSync();

  expect(await phone.account.notices.list(jobId)).toMatchObject([
    { title: 'Invoice number changed', message: expect.stringMatching(/I-7K2-0001 .* I-7K2-0001-2/) },
  ]);
});

describe('a field value that lost', () => {
  async function loseFieldValue() {
    const { phone, jobId } = await createPhoneWithJob({ fieldDefinitions: [buildFieldDefinition()], isOnline: false });
    await phone.account.actions.setFieldValues(jobId, { serial_number: 'A-1' });
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    phone.api.updateJob(jobId, { fieldValues: [buildFieldValue({ value: 'B-2', updatedAt })] });
    await reconnect(phone);
    const [notice] = await phone.account.notices.list(jobId);
    return { phone, jobId, notice };
  }

  test('is shown with both values, on its job only', async () => {
    const { phone, notice } = await loseFieldValue();

    expect(notice).toMatchObject({ title: 'The office changed Serial number later', canResend: true });
    expect(notice.message).toContain('Yours was “A-1”; it is now “B-2”.');
    expect(await phone.account.notices.list()).toEqual([]);
  });

  test('wins when it is sent again', async () => {
    const { phone, jobId, notice } = await loseFieldValue();

    await phone.account.notices.resend(notice.id);
    await phone.waitForSync();

    expect(phone.api.getJob(jobId).fieldValues).toMatchObject([{ value: 'A-1' }]);
    expect(await phone.account.notices.list(jobId)).toEqual([]);
  });
});
