import { buildCase } from '../../test/support/builders';
import { parseClientTable } from '../domain/clientTable/parseClientTable';
import { listIntegers } from '../domain/collections';
import { LOCALES } from './locale';
import { formatRegisterParts } from './registerText';

const TODAY = '2026-08-03';

function formatRegister(clients) {
  return formatRegisterParts(LOCALES.en, clients.map(buildCase), TODAY)[0].text;
}

describe('formatRegisterParts', () => {
  it.each(['=1+1', '+81', '-x', '@sum', '＝1', '=A1\nB'])(
    'keeps the cell %j from running as a formula',
    (notes) => {
      expect(formatRegister([{ notes }])).toContain(`\t"'${notes}"\t`);
    },
  );

  it('lists every unfiled period through the first that has not ended', () => {
    expect(
      formatRegister([{ firstTrackedPeriodEnd: '2024-03-31', filedMarks: [{ periodKey: '2025-03-31' }] }]),
    ).toContain('\t2024-03-31, 2026-03-31, 2027-03-31\t');
  });

  describe('for a register above 100,000 characters', () => {
    const parts = formatRegisterParts(
      LOCALES.ja,
      Array.from({ length: 250 }, (_, index) =>
        buildCase({ tradeName: `第${index % 249}建設`, notes: 'あ'.repeat(900) }),
      ),
      TODAY,
    );

    it('keeps each part within the limit', () => {
      expect(parts.map(({ text }) => text.length <= 100_000)).toEqual([true, true, true]);
    });

    it('puts clients with the same name and number in one part', () => {
      expect(parts[0].text.match(/第0建設/g)).toHaveLength(2);
    });

    it('makes each part a complete table', () => {
      expect(
        parts
          .map(({ text }) => parseClientTable(text))
          .map(({ rows, missingRowCount }) => [rows.length, missingRowCount]),
      ).toEqual(parts.map(({ clientCount }) => [clientCount, 0]));
    });

    it('can be imported with all parts pasted together', () => {
      const { rows } = parseClientTable(parts.map(({ text }) => text).join('\n'));

      expect(rows.map(({ errors }) => errors.length)).toEqual(Array(250).fill(0));
    });
  });

  it('lets import count the rows that are missing', () => {
    const firstThreeLines = formatRegister([{}, {}, {}]).split('\n').slice(0, 3).join('\n');

    expect(parseClientTable(firstThreeLines).missingRowCount).toBe(2);
  });

  it('lets import reject the last row wherever it is cut off', () => {
    const text = formatRegister([{ tradeName: 'Aoba', notes: 'a "b"\nc', changes: [{}, {}] }]);
    const cutIndexes = listIntegers(text.indexOf('Aoba') + 1, text.length - 1);

    expect(
      cutIndexes.filter((index) => parseClientTable(text.slice(0, index)).rows[0].fields !== null),
    ).toEqual([]);
  });
});
