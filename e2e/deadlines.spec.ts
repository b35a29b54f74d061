import { expect } from '@playwright/test';

import { test } from './fixtures';

const RENEWAL_ROW = 'Renewal, Due May 10, 2026, 20 days left';

async function addClient(app) {
  await app.tapButton('I understand');
  await app.fillNewClient('Aoba Construction', '2021-06-10');
  await app.tapButton('Save');
  await expect(app.page.getByText('Client saved')).toBeVisible();
}

test('keeps a new client across a reload and files its deadline with a drag', async ({ app, page }) => {
  await app.open({ today: '2026-04-20' });
  await addClient(app);
  await page.reload();

  await app.swipeRow(app.findRow(RENEWAL_ROW));
  await app.tapButton('Mark filed');

  await expect(app.findRow('Fiscal report, Due')).toBeVisible();
  await expect(app.findRow(RENEWAL_ROW)).toBeHidden();
});

test('adds a client and lists its deadline while offline', async ({ app, context }) => {
  await app.open({ today: '2026-04-20' });
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await addClient(app);
  await app.openTab('deadlines');

  await expect(app.findRow(RENEWAL_ROW)).toBeVisible();
});

test('opens the client with a tap after a cancelled swipe', async ({ app, page }) => {
  await app.open({ demo: 24 });
  await app.swipeRow(app.findRow('Aoba Construction'));
  await app.tapButton('Cancel');

  await app.tapRow('Aoba Construction');

  await expect(page.getByRole('heading', { name: 'Aoba Construction' })).toBeVisible();
});

test('returns from a client to the same scroll position', async ({ app, page }) => {
  await app.open({ demo: 24 });
  await app.scrollBy(1800);
  const row = app.findRow('Asahi Steel, Fiscal report');
  await row.hover();
  const { y: originalTop } = await row.boundingBox();

  await row.click();
  await expect(page.getByRole('heading', { name: 'Asahi Steel' })).toBeVisible();
  await app.tapButton('Back');

  await expect.poll(async () => (await row.boundingBox()).y).toBe(originalTop);
});

test('mounts about one screenful of 2,000 clients', async ({ app, page }) => {
  await app.open({ demo: 2000 });

  await app.openTab('clients');

  await expect(app.findRow('Governor')).toBeVisible();
  expect(await page.getByRole('button', { name: /Governor|Minister/ }).count()).toBeLessThan(20);
});
