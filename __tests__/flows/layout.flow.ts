// Every screen, sheet and state in the set-ups that leave it least room.
import { asAndroid } from './android-device';
import { expect, test } from './app';
import { TOURS } from './tours';

const HARD_SET_UPS = [
  { device: 'small', fontScale: 2 },
  { device: 'sideways', fontScale: 1 },
  { device: 'sideways', fontScale: 2 },
];

/** Runs in the page, on the sheet if one is open. */
function faultsOfLayout() {
  const LEAST_TARGET = 44;
  /** A tab's dot and its edge line hang this far outside their boxes. */
  const OVERHANG = 4;
  const LONGEST_WORD = 13;
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`);

  for (const element of (
    document.querySelector('[role=dialog]') ?? document.getElementById('root')
  ).querySelectorAll('div, button, h1')) {
    // The terminal's rows are placed by cell, and cut off by design.
    if (!element.checkVisibility({ visibilityProperty: true }) || element.closest('[data-testid=terminal]'))
      continue;
    const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(element);
    const isShortened = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    const spills = (overflow, excess) => excess > OVERHANG && !isShortened && !/auto|scroll/.test(overflow);
    if (spills(overflowX, element.scrollWidth - element.clientWidth)) report('too wide', element);
    if (spills(overflowY, element.scrollHeight - element.clientHeight)) report('too tall', element);

    const { width, height } = element.getBoundingClientRect();
    const isControl = element.matches('[role=button], [role=tab], [role=radio], [role=checkbox]');
    if (isControl && Math.round(Math.min(width, height)) < LEAST_TARGET) report('too small to tap', element);

    const text = element.firstChild;
    if (!(text instanceof Text) || isShortened) continue;
    for (const { 0: word, index } of text.data.matchAll(/(?<!\S)[A-Za-z]{4,}(?!\S)/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (word.length <= LONGEST_WORD && range.getClientRects().length > 1)
        report(`"${word}" is broken`, element);
    }
  }
  return faults;
}

/** Runs in the page. Whether a thumb can reach the first line of an element. */
function isUncovered(element, mayScroll) {
  if (mayScroll) element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + Math.min(height, 44) / 2));
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: nothing is cut off at 200% text, sideways or with the keyboard up`, async ({
    page,
    app,
  }) => {
    test.setTimeout(400_000);
    const setUp = await asAndroid(page);
    const cursor = page.getByTestId('terminal-cursor').filter({ visible: true });

    async function check(state, chosen, { field, action, isTerminal, prepare }) {
      const where = `${state}, ${JSON.stringify(chosen)}`;
      await setUp(chosen);
      await prepare?.();
      await expect(async () => {
        if (chosen.hasKeyboard && isTerminal)
          await expect(cursor).toBeInViewport({ ratio: 0.9, timeout: 500 });
        else if (chosen.hasKeyboard)
          expect(await field.evaluate(isUncovered, false), 'the field shows').toBe(true);
        expect(await page.evaluate(faultsOfLayout)).toEqual([]);
        if (action)
          expect(await action.evaluate(isUncovered, true), 'the main action is in reach').toBe(true);
      }, where).toPass({ timeout: 15_000, intervals: [50, 200] });
    }

    async function see(state, details = {}) {
      for (const chosen of HARD_SET_UPS) {
        await check(state, chosen, details);
        if (!details.field) continue;
        await details.field.focus();
        await check(state, { ...chosen, hasKeyboard: true }, details);
      }
      await setUp({ device: 'phone' });
    }

    await tour({ page, app, setUp, see });
  });
}
