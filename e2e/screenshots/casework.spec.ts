import { defineScenario, DEMO, getDemoName, openDemoClient } from './scenario';

defineScenario(
  'checklist',
  async (app, capture) => {
    await app.open(DEMO);
    await app.tapRow(getDemoName(app, 0));
    await app.tapRow('kind.fiscal');
    await capture('items');
    await app.tapButton('checklist.addItem');
    await app.tapButton('checklist.add');
    await capture('item-invalid');
    await app.fillField('checklist.itemLabel', '委任状');
    await app.tapButton('checklist.add');
    await app.page.getByRole('checkbox', { name: '委任状' }).click();
    await capture('custom-item');
    await app.tapButton('common.clear');
    await capture('clear');
    await app.tapButton('common.cancel');
    await app.tapButton('common.back');
    await app.tapButton('filing.markFiledFor', { subject: app.translate('kind.fiscal') });
    await app.tapButton('filing.markFiled');
    await app.tapRow('kind.fiscal');
    await capture('other-period');
  },
  { isDense: true },
);

defineScenario(
  'change',
  async (app, capture) => {
    await app.open({ ...DEMO, failWrites: 1 });
    await openDemoClient(app, 4);
    await app.page
      .getByRole('button', { name: app.translate('change.section'), expanded: false })
      .last()
      .click();
    await app.scrollBy(500);
    await capture('section');
    await app.tapButton('change.add');
    await capture('new');
    await app.tapButton('common.close');
    await app.tapRow('kind.change');
    await app.page.getByRole('checkbox').click();
    await app.tapButton('common.save');
    await app.scrollBy(2000);
    await capture('write-failed');
  },
  { isDense: true },
);
