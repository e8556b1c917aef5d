import { runSimulation } from './simulation';

const SIMULATION_TIMEOUT_MS = 5 * 60_000;

test(
  'under random faults every change reaches the server exactly once or is reported, and the phones converge',
  async () => {
    const countsByOutcome = await runSimulation({ runCount: 20, seed: 1, shouldShrink: false });

    expect(Object.keys(countsByOutcome)).toEqual(
      expect.arrayContaining([
        'job create: accepted',
        'job update: accepted',
        'fieldValue update: accepted',
        'progressReport create: accepted',
        'progressReport create: status_conflict',
        'photo create: accepted',
        'signature create: accepted',
        'document create: accepted',
      ]),
    );
  },
  SIMULATION_TIMEOUT_MS,
);
