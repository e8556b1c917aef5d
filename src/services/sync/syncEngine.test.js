import { buildJob } from '../../../testing/factories';
import { createTestServices } from '../../../testing/services';

test('sends offline status changes on reconnect', async () => {
  const job = buildJob();
  const phone = await createTestServices({ jobs: [job], isOnline: false });
  await phone.account.actions.changeStatus(job.id, 'en_route');
  await phone.restart();
  await phone.account.actions.changeStatus(job.id, 'on_site');
  expect(phone.account.sync.getStatus().pendingCount).toBe(2);

  phone.setOnline(true);
  await phone.waitForSync();

  expect(phone.account.sync.getStatus().pendingCount).toBe(0);
  expect(phone.api.getJob(job.id).status).toBe('on_site');
});
