import { TRADES } from '../../src/domain/catalog';
import { defineScenario, DEMO, getDemoName, openDemoClient } from './scenario';

defineScenario(
  'clients',
  async (app, capture) => {
    await app.open(DEMO);
    await app.openTab('clients');
    await capture('list');
    await app.tapButton('common.moreActions');
    await capture('menu');
    await app.tapButton('common.close');
    await app.fillField('clientList.search', 'zzz');
    await capture('no-match');
    await openDemoClient(app, 1);
    await capture('profile');
    for (const section of ['clientProfile.history', 'clientProfile.savedWork', 'schedule.section'])
      await app.tapRow(section);
    await app.scrollBy(3000);
    await capture('profile-sections');
  },
  { isDense: true },
);

defineScenario(
  'editor',
  async (app, capture) => {
    await app.open({ ...DEMO, failWrites: 1 });
    await app.openTab('clients');
    await app.tapButton('clientList.add');
    await capture('new');
    await app.tapButton('common.save');
    await capture('invalid');
    await app.fillField('field.tradeName', getDemoName(app, 0));
    await capture('duplicate-name');
    await app.tapButton('field.trades');
    await app.page.getByRole('checkbox').nth(1).click();
    await capture('trades');
    await app.tapButton('common.done');
    await app.pickDate('field.licenseDate', '2023-06-10');
    await app.tapButton('field.fiscalMonth');
    await capture('months');
    await app.tapButton('common.close');
    await app.selectYearEndMonth(3);
    await app.tapButton('clientEditor.fiscalDay');
    await capture('days');
    await app.tapButton('common.close');
    await app.tapButton('common.save');
    await app.scrollBy(420);
    await capture('write-failed');
    await app.tapButton('common.close');
    await capture('discard');
  },
  { isDense: true },
);

defineScenario('edit', async (app, capture) => {
  await app.open(DEMO);
  await app.tapRow(getDemoName(app, 0));
  await openDemoClient(app, 0);
  await app.tapRow('clientProfile.history');
  await app.tapRow('2024');
  await capture('filing');
  await app.tapButton('common.cancel');
  await app.tapButton('common.edit');
  await app.tapButton('clientEditor.firstReport');
  await app.page.getByRole('dialog').getByRole('radio').first().click();
  await app.scrollBy(2000);
  await capture('dropped-report');
  await app.selectYearEndMonth(6);
  await app.scrollBy(2000);
  await capture('still-to-file');
  await app.tapButton('clientEditor.firstReport');
  await capture('first-report');
  await app.tapButton('common.close');
  await app.tapButton('clientEditor.delete');
  await capture('delete');
  await app.tapButton('common.delete');
  await app.openTab('deadlines');
  await capture('deleted-record');
});

defineScenario(
  'limits',
  async (app, capture) => {
    const longName = '株式会社東日本総合建設'.repeat(10).slice(0, 100);
    const allTrades = TRADES.map(({ abbreviation }) => abbreviation).join(' ');
    await app.open({ today: '2026-12-20' });
    await app.tapButton('disclaimer.accept');
    await app.previewImport(
      `商号\t許可日\t決算日\t業種\t状況\n${longName}\tR4.2.10\t9月\t${allTrades}\t顧問\n匠内装\t\t3月\t\t顧問`,
    );
    await app.tapButton('clientImport.add', { count: 2 });
    await capture('list');
    await app.openTab('deadlines');
    await capture('deadlines');
    await app.tapRow(longName);
    await capture('profile');
  },
  { isDense: true },
);
