import { test as base, expect } from '@playwright/test';
import initSqlJs from 'sql.js';
import { AppDriver } from '../../dev/automation/AppDriver';
import { readDatabaseFile } from '../../dev/automation/browserStorage';

/** Fails every test that logs an error or a warning, or sends a request off localhost. */
export const test = base.extend({
  expectedError: [null, { option: true }],

  async app({ page, baseURL, expectedError }, provideFixture) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });

    await provideFixture(new AppDriver(page));
    expect(problems.filter(problem => !expectedError?.test(problem))).toEqual([]);
  },
});

/** Asserts on the text of an element as it is laid out, with white space between its parts. */
export async function expectText(locator, ...phrases) {
  for (const phrase of phrases) await expect(locator).toContainText(phrase, { useInnerText: true });
}

/** Runs `sql` on the stored database file, and returns the rows as arrays. */
export async function queryStoredFile(page, sql) {
  const { Database } = await initSqlJs();
  return new Database(await readDatabaseFile(page)).exec(sql)[0]?.values ?? [];
}
