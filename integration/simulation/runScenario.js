import assert from 'node:assert/strict';

import { performDispatcherAction } from './dispatcherActions';
import { createHistory } from './history';
import { assertInvariants } from './invariants';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { performWorkerAction } from './workerActions';

// The first round sends everything, and the second pulls what the other phones sent in the first.
const FINAL_SYNC_ROUND_COUNT = 2;

// A step that runs on a phone returns without waiting for it, since the phone can crash or wait on a held request.
const STEPS = {
  act({ network }, step, phone, label) {
    const unsubscribe = phone.account.jobs.subscribe(phone.collectRecordedEntries);
    performWorkerAction(phone, step, label).catch(network.reportViolation).finally(unsubscribe);
  },
  dispatch: ({ fixture, history }, step, phone, label) => performDispatcherAction(fixture, history, step, label),
  sync(world, { faults, skipsBackoff }, { device, account }) {
    device.faults = [...faults];
    if (skipsBackoff) account.sync.syncNow();
    else account.sync.run();
  },
  releaseHeldRequests: (world, step, phone) => phone.process.releaseHeldRequests(),
  deliverLateRequest: ({ network }) => network.deliverLateRequest(),
  restartPhone: (world, step, phone) => void phone.process.crash(),
  scheduleCrash(world, { statementCount }, { device }) {
    device.statementsUntilCrash = statementCount;
  },
  renewSession: ({ network }, step, phone) => void phone.signIn().catch(network.reportViolation),
  skewClock(world, { skewMs }, { device }) {
    device.clockSkewMs = skewMs;
  },
  async createBackup(world) {
    world.backup = { rows: await world.fixture.backups.create(), checkpoint: world.history.createCheckpoint() };
  },
  async restoreBackup({ fixture, history, backup }) {
    await fixture.backups.restore(backup.rows);
    await fixture.server.runCommand(['rotate-sync-epoch']);
    history.restoreCheckpoint(backup.checkpoint);
  },
};

async function runStep(world, step, label) {
  await STEPS[step.type](world, step, world.phones[step.phoneIndex], label);
  await world.network.waitUntilIdle();
  for (const phone of world.phones) await phone.restartIfCrashed();
}

async function createWorld(fixture, { hasManyJobs, failsFirstDownload }) {
  const history = createHistory();
  const backup = { rows: await fixture.reset(hasManyJobs), checkpoint: history.createCheckpoint() };
  const network = createNetwork(fixture, history);
  const phones = fixture.phoneSessions.map((loginReply) => createPhone(loginReply, network));
  for (const [index, phone] of phones.entries()) {
    phone.device.faults = failsFirstDownload[index] ? ['dropRequest'] : [];
    await phone.signIn();
  }
  await network.waitUntilIdle();
  return { fixture, history, backup, network, phones };
}

/** Ends every fault, and lets each phone sync. */
async function recover(world) {
  const { phones, network } = world;
  phones.forEach(({ device }) => Object.assign(device, { faults: [], statementsUntilCrash: Infinity }));
  while (network.countLateRequests() > 0) await runStep(world, { type: 'deliverLateRequest' });
  for (const [phoneIndex, phone] of phones.entries()) {
    while (phone.process.hasHeldRequests()) await runStep(world, { type: 'releaseHeldRequests', phoneIndex });
    await runStep(world, { type: 'renewSession', phoneIndex });
  }
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) {
    for (const phoneIndex of phones.keys()) {
      await runStep(world, { type: 'sync', phoneIndex, faults: [], skipsBackoff: true });
    }
  }
  for (const { account } of phones) {
    assert.deepEqual(await account.database.query("SELECT * FROM outbox WHERE state <> 'confirmed'"), []);
  }
}

/** Runs one generated scenario from a reset database, and resolves to the outcome of each recorded entry. */
export async function runScenario(fixture, scenario) {
  const world = await createWorld(fixture, scenario);
  try {
    for (const [index, step] of scenario.steps.entries()) await runStep(world, step, `step ${index}`);
    await recover(world);
    return await assertInvariants(world);
  } finally {
    world.phones.forEach((phone) => phone.process.crash());
  }
}
