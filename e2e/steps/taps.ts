import type { Page } from '@playwright/test';

/** Counts the pointer presses that reach the page while `runSteps` runs. Typing is not counted. */
export async function countTaps(page: Page, runSteps: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate(state => state.tapCount);
}
