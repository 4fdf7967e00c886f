import {AxeBuilder} from '@axe-core/playwright';
import {SAMPLE_APPS} from '../../dev/sampleApps';
import {SCENES} from './scenes';
import {expect, test} from './support/fixtures';

const CONTROLS =
  '.activity :is(input, [role=button], [role=checkbox], [role=radio], [role=switch]):visible';
const MIN_TARGET_SIZE = 48;

test.use({viewport: {width: 360, height: 640}, reducedMotion: 'reduce'});

function isHebrewOrAppLabel(name: string) {
  return /[א-ת]/.test(name) || SAMPLE_APPS.some(({label}) => name.includes(label));
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} is accessible`, async ({preview, page}) => {
    await preview.openScene(scene);

    const controls = await page.locator(CONTROLS).evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
    expect(controls.filter(({size}) => size < MIN_TARGET_SIZE)).toEqual([]);
    expect(controls.filter(({name}) => !isHebrewOrAppLabel(name))).toEqual([]);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      // Android makes every ScrollView reachable by keyboard and TalkBack; only the browser doesn't.
      const {violations} = await new AxeBuilder({page})
        .include('.display')
        .disableRules('scrollable-region-focusable')
        .analyze();
      const serious = violations.filter(
        ({impact}) => impact === 'serious' || impact === 'critical',
      );
      expect(
        serious.flatMap(({nodes}) =>
          nodes.map(({html, failureSummary}) => `${html} ${failureSummary}`),
        ),
      ).toEqual([]);
    }
  });
}
