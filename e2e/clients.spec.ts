import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from './fixtures';

test('lists the deadlines of a pasted spreadsheet', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.tapButton('I understand');
  await app.tapButton('Paste from a spreadsheet');
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    readFileSync('test/fixtures/clients-as-typed.tsv', 'utf8'),
  );

  await page.getByLabel('Pasted table').press('ControlOrMeta+V');
  await app.tapButton('Check');
  await app.selectOption('Not filed');
  await app.tapButton('Add 5 clients');

  await app.openTab('deadlines');
  await expect(
    app.findRow('株式会社青葉建設, Fiscal report, Due Jul 31, 2026, Overdue 3 days'),
  ).toBeVisible();
  await expect(app.findRow('北星土木株式会社, Renewal, Due Aug 23, 2026, 20 days left')).toBeVisible();
});

test('scrolls to an invalid field that is out of view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.tapButton('I understand');
  await app.tapButton('Add client');
  await app.fillField('Trade name', 'Aoba Construction');

  await app.tapButton('Save');

  await expect(page.getByText('Choose the month in which the fiscal year ends.')).toBeInViewport();
});

test('empties the search box when the search is cleared', async ({ app, page }) => {
  await app.open({ demo: 24 });
  await app.openTab('clients');
  await app.fillField('Search by name or number', 'zzz');

  await app.tapButton('Show all clients');

  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('selects a client that is added from a picker under the searched name', async ({ app }) => {
  await app.open({ demo: 24 });
  await app.openTab('calculate');
  await app.tapButton('Fee quote');
  await app.tapButton('Client');
  await app.fillField('Search by name or number', 'Hinode Works');

  await app.tapButton('Add client');
  await app.selectYearEndMonth(3);
  await app.tapButton('Save');

  await expect(app.findButton('Client')).toContainText('Hinode Works');
});
