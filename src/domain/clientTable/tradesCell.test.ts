import { TRADES } from '../catalog';
import { parseTrades } from './tradesCell';

describe('parseTrades', () => {
  it.each([
    ['statutory names', ({ label }) => label.ja],
    ['names without the suffix', ({ label }) => label.ja.replace(/工事業$/, '')],
    ['work type names', ({ label }) => label.ja.replace(/業$/, '')],
    ['abbreviations', ({ abbreviation }) => abbreviation],
    ['English names', ({ label }) => label.en.toUpperCase()],
  ])('reads all 29 %s joined by ・', (_description, getSpelling) => {
    expect(parseTrades(TRADES.map(getSpelling).join('・'))).toEqual({ value: TRADES.map(({ id }) => id) });
  });

  it('reads the three work types whose names differ from their trade', () => {
    expect(parseTrades('土木一式工事・とび・土工・コンクリート工事・建築一式工事')).toEqual({
      value: ['civilEngineering', 'scaffoldingEarthwork', 'buildingConstruction'],
    });
  });

  it.each(['、', '，', ', ', '／', '･', ' ', '　', ';', '\n', '及び'])(
    'reads 建 and 具 separated by %j as two trades',
    (separator) => {
      expect(parseTrades(`建${separator}具`)).toEqual({ value: ['buildingConstruction', 'doorsWindows'] });
    },
  );

  it('skips the license type beside a trade', () => {
    expect(parseTrades('（特）土木、造園（一般）')).toEqual({ value: ['civilEngineering', 'landscaping'] });
  });

  it.each(['リフォーム', '水道', '土建'])('names the unknown trade %s', (word) => {
    expect(parseTrades(`建築、${word}`)).toEqual({ code: 'tradeUnknown', invalidText: word });
  });
});
