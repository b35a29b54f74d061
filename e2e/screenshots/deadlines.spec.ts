import { defineScenario, DEMO, getDemoName } from './scenario';

defineScenario(
  'deadlines',
  async (app, capture) => {
    await app.open(DEMO);
    await capture('list');
    await app.startSwipe(app.findRow(getDemoName(app, 0)));
    await capture('swipe');
    await app.page.mouse.up();
    await capture('filing');
    await app.tapButton('filing.markFiled');
    await capture('undo');
    await app.tapButton('deadlineList.year');
    await capture('year-ahead');
  },
  { isDense: true },
);

defineScenario('renewal', async (app, capture) => {
  await app.open();
  await app.tapButton('disclaimer.accept');
  await app.fillNewClient(getDemoName(app, 0), '2021-06-10');
  await app.tapButton('common.save');
  await capture('term-ended');
  await app.openTab('deadlines');
  await capture('overdue-rows');
  await app.selectOption('kind.change');
  await capture('no-match');
  await app.selectOption('common.all');
  for (const kind of ['renewal', 'fiscal']) {
    await app.swipeRow(app.findRow(`kind.${kind}`));
    await capture(`filing-${kind}`);
    await app.tapButton('filing.markFiled');
    await capture(`filed-${kind}`);
  }
  await app.swipeRow(app.findRow('kind.fiscal'));
  await capture('period-not-ended');
  await app.tapButton('common.cancel');
  await app.tapRow('deadlineList.attention', { count: 1 });
  await capture('attention-sheet');
  await app.tapRow(getDemoName(app, 0));
  await capture('filed');
  await app.tapButton('clientProfile.enterNewLicenseDate');
  await capture('new-license-date');
  await app.pickDate('field.licenseDate', '2022-02-01');
  await app.scrollBy(300);
  await capture('corrected-date');
  await app.pickDate('field.licenseDate', '2031-06-09');
  await capture('future-date');
});

defineScenario(
  'schedule',
  async (app, capture) => {
    await app.open(DEMO);
    await app.tapButton('deadlineList.schedule');
    await capture('inputs');
    await app.pickDate('schedule.baseDate', '2026-08-08');
    await app.tapButton('schedule.generate');
    await capture('generated');
    await app.scrollBy(2000);
    await capture('steps');
    await app.tapButton('clientList.saveToClient');
    await capture('client-picker');
    await app.tapButton('common.cancel');
    await app.fillField('schedule.processingDays', '366');
    await capture('invalid');
  },
  { isDense: true },
);
