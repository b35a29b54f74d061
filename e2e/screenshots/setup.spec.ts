import { readFileSync } from 'node:fs';

import { defineScenario, DEMO, getDemoName } from './scenario';

defineScenario('start', async (app, capture) => {
  await app.open({ failOpen: 1 });
  await capture('failed');
  await app.open();
  await capture('disclaimer');
  await app.tapButton('disclaimer.accept');
  await capture('clients');
  await app.openTab('deadlines');
  await capture('deadlines');
  await app.tapButton('deadlineList.year');
  await capture('year-ahead');
  await app.openTab('calculate');
  await capture('calculate');
  await app.openTab('settings');
  await app.tapRow('registerExport.action');
  await capture('export');
});

defineScenario(
  'settings',
  async (app, capture) => {
    await app.open(DEMO);
    await app.openTab('settings');
    await capture('home');
    for (const [stateName, rowName, exitName] of [
      ['export', 'registerExport.action', 'common.back'],
      ['fee-defaults', 'feeDefaults.title', 'common.close'],
      ['language', 'settings.language', 'common.close'],
      ['disclaimer', 'disclaimer.title', 'common.back'],
      ['delete-all', 'deleteAll.action', 'common.cancel'],
    ]) {
      await app.tapRow(rowName);
      await capture(stateName);
      await app.tapButton(exitName);
    }
    await app.tapRow('appInfo.title');
    await capture('app-info');
    await app.tapRow('appInfo.fontLicenseTitle');
    await capture('font-license');
  },
  { isDense: true },
);

defineScenario('export', async (app, capture) => {
  await app.open({ demo: 2000 });
  await app.openTab('settings');
  await app.tapRow('registerExport.action');
  await capture('parts');
});

defineScenario(
  'import',
  async (app, capture) => {
    const extraRows = [
      '6\t西尾設備株式会社\t\t3/6/10\t\t水道',
      `7\t${getDemoName(app, 3)}\t12\tR8.7.1`,
      '8\t匠内装株式会社\t5\tR4.10.5\t\t内\t\t\t紹介',
    ];
    await app.open({ ...DEMO, failWrites: 1 });
    await app.openTab('settings');
    await app.tapRow('clientImport.settingsAction');
    await capture('paste');
    await app.fillField('clientImport.text', '青葉建設\t3月');
    await app.tapButton('clientImport.check');
    await capture('refused');
    await app.fillField(
      'clientImport.text',
      [readFileSync('test/fixtures/clients-as-typed.tsv', 'utf8').trimEnd(), ...extraRows].join('\n'),
    );
    await app.tapButton('clientImport.check');
    await capture('preview');
    await app.selectOption('clientImport.filed');
    await app.tapRow('clientImport.matchedColumns', { matchedCount: 7, totalCount: 8 });
    await capture('columns');
    await app.tapButton('common.done');
    await app.tapButton('clientImport.add', { count: 6 });
    await app.scrollBy(450);
    await capture('write-failed');
  },
  { isDense: true },
);
