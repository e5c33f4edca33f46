import AxeBuilder from '@axe-core/playwright';

import { THEMES } from '../../lib/appearance/themes';
import { asAndroid, DEVICES } from './android-device';
import { expect, test } from './app';
import { TOURS } from './tours';

/** Each theme at a size of its own. The states take them in turn. */
const SET_UPS = Object.keys(THEMES).map((theme, index) => ({ theme, device: Object.keys(DEVICES)[index] }));

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: axe finds nothing serious`, async ({ page, app }) => {
    test.setTimeout(400_000);
    const setUp = await asAndroid(page);

    let seen = 0;

    async function see(state, { prepare } = {}) {
      const chosen = SET_UPS[seen++ % SET_UPS.length];
      await setUp(chosen);
      await prepare?.();
      // Legacy mode runs in the page itself, which is several times quicker.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          `${state}, ${JSON.stringify(chosen)}`,
        )
        .toEqual([]);
      await setUp({ device: 'phone' });
    }

    await tour({ page, app, setUp, see });
  });
}
