import AxeBuilder from '@axe-core/playwright';
import { type Page, expect, test } from '@playwright/test';

const DISPLAYS = [
  { width: 320, textScale: 1.5, colorScheme: 'light' },
  { width: 320, textScale: 1, colorScheme: 'dark' },
  { width: 430, textScale: 1, colorScheme: 'light' },
] as const;

/** Runs in the page. Multiplies every pixel font size, as a phone's text size setting does. */
function setTextScale(textScale: number) {
  document.documentElement.style.setProperty('--text-scale', String(textScale));
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style[property].endsWith('px')) {
        style[property] = `calc(${style[property]} * var(--text-scale))`;
      }
    }
  }
}

/** Runs in the page. Resolves once no fade is running and the markup has stopped changing. */
async function waitUntilSettled() {
  const isFading = () =>
    document.getAnimations().some(animation => animation.playState === 'running');
  let previousMarkup;
  do {
    previousMarkup = document.body.innerHTML;
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 120));
  } while (isFading() || document.body.innerHTML !== previousMarkup);
}

/** Runs in the page. Lists the controls under 44 points and the text that leaves its container. */
function findLayoutProblems() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const findVisible = (selector: string) =>
    [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    );
  const getName = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  function isTooSmall(element: Element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  }

  function isOverflowing(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      parent !== root.parentElement;
      parent = parent.parentElement
    ) {
      const { overflowX, overflowY, display } = getComputedStyle(parent);
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
      const bounds = parent.getBoundingClientRect();
      if (display !== 'contents' && (left < bounds.left - 1 || right > bounds.right + 1))
        return true;
    }
    return false;
  }

  const controls = findVisible(
    'button, input, textarea, [role=radio], [role=checkbox], [role=tab]',
  );
  return [
    ...controls.filter(isTooSmall).map(element => `Small target: ${getName(element)}`),
    ...findVisible('[dir=auto]')
      .filter(isOverflowing)
      .map(element => `Overflow: ${getName(element)}`),
  ];
}

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Checks the screen or sheet in front on each display, and saves its screenshots for review. */
export async function auditView(page: Page, viewName: string) {
  for (const { width, textScale, colorScheme } of DISPLAYS) {
    const label = `${viewName}-${width}-${colorScheme}`;
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(setTextScale, textScale);
    await page.evaluate(waitUntilSettled);
    await page.screenshot({ path: test.info().outputPath(`${label}.png`) });

    expect.soft(await page.evaluate(findLayoutProblems), label).toEqual([]);
    if (textScale === 1) {
      expect.soft(await findAxeViolations(page), label).toEqual([]);
    }
  }
}
