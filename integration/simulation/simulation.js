import * as fc from 'fast-check';

import { createFixture } from './fixture';
import { runScenario } from './runScenario';
import { scenario } from './scenario';
import { startTestServer } from '../../testing/server';

const describeOutcome = ({ entry, result }) =>
  `${entry.entity} ${entry.op}: ${result?.reason ?? result?.result ?? 'rejected before a restore'}`;

/**
 * Runs `runCount` scenarios generated from `seed` against a server of its own, and rejects with the first that fails.
 * Resolves to the number of entries by kind and outcome, which shows what the runs covered.
 */
export async function runSimulation({ runCount, seed, shouldShrink = true }) {
  const server = await startTestServer();
  const countsByOutcome = {};
  let fixture;
  try {
    fixture = await createFixture(server);
    const property = fc.asyncProperty(scenario, async (generatedScenario) => {
      for (const name of (await runScenario(fixture, generatedScenario)).map(describeOutcome)) {
        countsByOutcome[name] = (countsByOutcome[name] ?? 0) + 1;
      }
    });
    await fc.assert(property, { numRuns: runCount, seed, unbiased: true, endOnFailure: !shouldShrink });
    return countsByOutcome;
  } finally {
    await fixture?.close();
    await server.stop();
  }
}
