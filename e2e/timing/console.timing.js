import { addHours } from 'date-fns/addHours';

import { buildJobDetails } from '../../bench/support/records';
import { test } from '../support/fixtures';
import { getButton } from '../support/onSite';
import { measureInput, measureLoad, printStepTimes } from '../support/timing';

const JOBS_PER_WORKER = 8;
const DAY = '2030-01-15';
const FIRST_START = new Date(`${DAY}T08:00:00-08:00`);

async function createDay(company, workerCount) {
  for (let workerIndex = 0; workerIndex < workerCount; workerIndex += 1) {
    const worker = await company.createWorker({ displayName: `Worker ${workerIndex} Ortiz` });
    for (let index = 0; index < JOBS_PER_WORKER; index += 1) {
      const customerName = `Customer ${workerIndex}x${index} Ltd`;
      const scheduledStart = addHours(FIRST_START, index);
      await company.createJob({ ...buildJobDetails(), customerName, scheduledStart, assigneeId: worker.id });
    }
  }
}

for (const workerCount of [5, 100]) {
  test(`console with ${workerCount} workers`, async ({ consolePage: page, company }) => {
    await createDay(company, workerCount);
    const timeline = page.getByRole('group', { name: 'Timeline' });
    const click = (locator, text) => measureInput(page, () => locator.click(), text);
    const openPage = (name, text) => click(page.getByRole('link', { name, exact: true }), text);

    await printStepTimes(`Console, ${workerCount} workers with ${JOBS_PER_WORKER} jobs each`, {
      'Load the board': () => measureLoad(page, `/board?date=${DAY}`, 'Customer 0x0 Ltd'),
      'Open a job’s menu': () => click(getButton(timeline, /^Customer 0x1 Ltd/), 'Move to next day'),
      async 'Go to the next day'() {
        await page.keyboard.press('Escape');
        return click(getButton(page, 'Next day'), 'Customer 0x0 Ltd');
      },
      'Go back a day': () => click(getButton(page, 'Previous day'), 'Customer 0x0 Ltd'),
      'Open Jobs': () => openPage('Jobs', 'N Bedford Dr'),
      'Open Team': () => openPage('Team', 'm.ortiz'),
      'Load the map': () => measureLoad(page, `/map?date=${DAY}`, 'Worker 0 Ortiz'),
    });
  });
}
