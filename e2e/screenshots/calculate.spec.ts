import { defineScenario, DEMO } from './scenario';

defineScenario(
  'self-check',
  async (app, capture) => {
    await app.open(DEMO);
    await app.openTab('calculate');
    await app.tapButton('selfCheck.title');
    await capture('supervisor');
    await app.page.getByRole('radio').nth(2).click();
    await app.selectOption('licenseType.special');
    for (const index of [0, 1, 2]) await app.page.getByRole('checkbox').nth(index).click();
    await capture('financial');
    await app.tapButton('clientList.saveToClient');
    await app.selectOption('clientList.noClient');
    await capture('saved');
    await app.tapButton('common.back');
    await capture('saved-list');
  },
  { isDense: true },
);

defineScenario(
  'quote',
  async (app, capture) => {
    await app.open(DEMO);
    await app.openTab('calculate');
    await capture('saved-list');
    await app.tapButton('quote.title');
    await app.fillField('quote.statutoryFee', '95000');
    await app.fillField('quote.lineAmount', '200000', { lineNumber: 1 });
    await app.tapButton('quote.addLine');
    await capture('editor');
    await app.fillField('quote.lineAmount', '99999999', { lineNumber: 2 });
    await app.fillField('quote.statutoryFee', '99999999');
    await app.tapButton('common.save');
    await app.scrollBy(2000);
    await capture('maximum');
    await app.fillField('quote.statutoryFee', '-1');
    await app.fillField('quote.tax', '8,2');
    await app.tapButton('common.share');
    await capture('invalid');
  },
  { isDense: true },
);
