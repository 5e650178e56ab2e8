import { expect } from '@playwright/test';
import axe from 'axe-core';
import { visitScreens } from '../../dev/automation/visitScreens';
import { test } from './fixtures';

test.setTimeout(400_000);

/** Asserts that `findProblems`, which runs in the page, finds nothing on any screen. */
async function expectNoProblems(visit, findProblems) {
  const { page } = visit.app;
  const onScreen = async name => {
    expect.soft(await page.evaluate(findProblems), name).toEqual([]);
  };
  await visitScreens({ ...visit, onScreen });
}

test('in kPa, mmHg appears only on the unit switch and its notice, beside P/F and in About', ({
  app,
}) =>
  expectNoProblems({ app, unit: 'kPa' }, () => {
    const { innerText } = document.body;
    if (innerText.startsWith('About Isopleth')) return [];
    const spokenText = [...document.querySelectorAll('[aria-label]')].map(
      element => element.ariaLabel,
    );
    const text = [innerText, ...spokenText]
      .join('\n')
      .replace(/mmHg\nkPa|(looks like|Use) mmHg|P\/F \d+\smmHg/g, '');
    return text.match(/.*mmHg.*/g) ?? [];
  }));

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    await expectNoProblems({ app, unit: 'mmHg' }, async () => {
      const { violations } = await window.axe.run();
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    });
  });
}

for (const fontScale of [1, 2]) {
  test(`at 320 wide and ${fontScale * 100}% text, targets are 44 points and no text is clipped`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 700 });
    await expectNoProblems({ app, unit: 'mmHg', fontScale }, () => {
      const findVisible = selector =>
        [...document.querySelectorAll(selector)].filter(element => element.checkVisibility());
      const isSmall = element => Math.min(element.offsetWidth, element.offsetHeight) < 44;
      const isClipped = element =>
        element.scrollWidth > element.clientWidth + 1 ||
        (element.getBoundingClientRect().right > innerWidth &&
          !element.closest('[data-testid=table-scroll]'));

      return [
        ...findVisible('input, button, [role=button], [role=tab], [role=radio], [role=checkbox]')
          .filter(isSmall)
          .map(element => `Small target: ${element.ariaLabel ?? element.textContent}`),
        ...findVisible('[dir=auto]:not(:empty)')
          .filter(isClipped)
          .map(element => `Clipped: ${element.textContent}`),
      ];
    });
  });
}
