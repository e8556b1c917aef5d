import { getPercentile } from '../../bench/support/measure';

const ROUND_COUNT = 5;
// Lets animations and background work end, so that one step's cost is not counted in the next.
const SETTLE_DELAY_MS = 500;

// Runs in the page. Without an input event, the time counts from the start of the navigation.
function startTimer(text) {
  const countText = () => document.documentElement?.textContent.split(text).length ?? 1;
  const initialCount = countText();
  const timer = { startTime: 0, longestTaskMs: 0 };
  globalThis.stepTimer = timer;
  for (const type of ['pointerup', 'input']) {
    addEventListener(type, () => (timer.startTime ||= performance.now()), { capture: true, once: true });
  }
  new PerformanceObserver((tasks) => {
    timer.longestTaskMs = Math.max(timer.longestTaskMs, ...tasks.getEntries().map(({ duration }) => duration));
  }).observe({ type: 'longtask' });
  new MutationObserver((_, observer) => {
    if (countText() === initialCount) return;
    observer.disconnect();
    // Reading a size forces the layout, so that its time is included.
    document.body.getBoundingClientRect();
    timer.durationMs = performance.now() - timer.startTime;
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

async function readTimer(page) {
  await page.waitForFunction(() => globalThis.stepTimer.durationMs, null, { polling: 100 });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.evaluate(() => globalThis.stepTimer);
}

/** Measures from the input event of `act` until `text` has appeared on the page or left it. */
export async function measureInput(page, act, text) {
  await page.evaluate(startTimer, text);
  await act();
  return readTimer(page);
}

/** Measures from the start of the navigation to `url` until `text` has appeared. */
export async function measureLoad(page, url, text) {
  const script = await page.addInitScript(startTimer, text);
  await page.goto(url);
  await script.dispose();
  return readTimer(page);
}

/**
 * Runs `steps` in order, several times, and prints each one's medians.
 *
 * @param {Record<string, (round: number) => Promise<{durationMs: number, longestTaskMs: number}>>} steps
 */
export async function printStepTimes(title, steps) {
  const samplesByName = Object.fromEntries(Object.keys(steps).map((name) => [name, []]));
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const [name, measureStep] of Object.entries(steps)) samplesByName[name].push(await measureStep(round));
  }
  const getMedian = (samples, key) =>
    Math.round(
      getPercentile(
        samples.map((sample) => sample[key]),
        50,
      ),
    );
  const summarize = (samples) => ({
    'time, ms': getMedian(samples, 'durationMs'),
    'longest task over 50 ms': getMedian(samples, 'longestTaskMs'),
  });
  console.log(title);
  console.table(Object.fromEntries(Object.entries(samplesByName).map(([name, samples]) => [name, summarize(samples)])));
}
