// Drives the terminal of the web build, for the browser flows and the browser benchmark.
import { expect, type Page } from '@playwright/test';

export function terminalOn(page: Page) {
  const buffer = page.getByTestId('terminal').filter({ visible: true });
  const field = page.getByLabel('Terminal input').filter({ visible: true });

  /** The drawn rows, top first: the list recycles its views, so their order in the page means nothing. */
  const rows = () =>
    buffer.getByTestId('terminal-row').evaluateAll((elements) =>
      elements
        .map((element) => ({
          top: element.getBoundingClientRect().top,
          text: element.textContent?.trimEnd() ?? '',
        }))
        .sort((a, b) => a.top - b.top)
        .map(({ text }) => text),
    );
  const text = async () => (await rows()).join('\n').trimEnd();
  const shows = (pattern: RegExp) => expect.poll(text, { timeout: 15_000 }).toMatch(pattern);

  async function type(keys: string) {
    await field.focus();
    await page.keyboard.type(keys);
  }

  return {
    buffer,
    field,
    rows,
    text,
    shows,
    type,
    run: (line: string) => type(`${line}\n`),
    press: (key: string) => field.press(key),
    /** Waits for an empty prompt on the last line. */
    idle: () => shows(/[$#>]$/),
  };
}
