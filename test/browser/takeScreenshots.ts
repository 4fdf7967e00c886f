import {SCENES} from './scenes';
import {test} from './support/fixtures';

const SMALL = {width: 360, height: 640};
const LARGE = {width: 412, height: 915};

const VARIANTS = {
  'small-light': {viewport: SMALL, colorScheme: 'light', fontScale: 1},
  'small-dark': {viewport: SMALL, colorScheme: 'dark', fontScale: 1},
  'large-light': {viewport: LARGE, colorScheme: 'light', fontScale: 1},
  'large-dark': {viewport: LARGE, colorScheme: 'dark', fontScale: 1},
  'text-200': {viewport: SMALL, colorScheme: 'light', fontScale: 2},
} as const;

/** Runs in the page. Returns whether anything moved. */
function scrollToEnd() {
  const scrollers = [...document.querySelectorAll('.activity *')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight + element.scrollTop + 1,
  );
  scrollers.forEach(element => (element.scrollTop = element.scrollHeight));
  return scrollers.length > 0;
}

for (const [variant, {fontScale, ...options}] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use({...options, reducedMotion: 'reduce'});
    for (const [name, scene] of Object.entries(SCENES)) {
      test(name, async ({preview, page}) => {
        await preview.openScene({...scene, fontScale});
        await page.screenshot({path: `build/screenshots/${variant}/${name}.png`});
        if (await page.evaluate(scrollToEnd)) {
          await page.screenshot({path: `build/screenshots/${variant}/${name}.end.png`});
        }
      });
    }
  });
}
