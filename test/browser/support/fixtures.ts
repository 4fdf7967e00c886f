import {test as base, expect} from '@playwright/test';
import {Preview} from './Preview';

/** Every test also fails on a console error, or on a request to another origin. */
export const test = base.extend<{preview: Preview}>({
  preview: async ({page, baseURL}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    await page.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new Preview(page));
    expect(problems).toEqual([]);
  },
});

export {expect};
