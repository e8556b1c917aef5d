import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { runSimulation } from './simulation';

function parseInteger(name, text) {
  if (!/^\d+$/.test(text)) throw new Error(`--${name} must be a whole number, got "${text}"`);
  return Number(text);
}

async function main() {
  const { values } = parseArgs({
    options: {
      runs: { type: 'string', default: '100' },
      seed: { type: 'string', default: String(randomInt(2 ** 31)) },
      'no-shrink': { type: 'boolean', default: false },
    },
  });
  const runCount = parseInteger('runs', values.runs);
  const seed = parseInteger('seed', values.seed);

  console.log(`Running ${runCount} scenarios from seed ${seed}`);
  const countsByOutcome = await runSimulation({ runCount, seed, shouldShrink: !values['no-shrink'] });
  for (const name of Object.keys(countsByOutcome).sort()) console.log(String(countsByOutcome[name]).padStart(7), name);
  console.log(`All ${runCount} scenarios passed`);
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
