import { splitTable } from './splitTable';

describe('splitTable', () => {
  it.each([
    ['tabs', '商号\t決算月\n青葉\t3\n北星\t9'],
    ['commas', '商号,決算月\n青葉,3\n北星,9'],
    ['semicolons', '商号;決算月\n青葉;3\n北星;9'],
    ['quoted cells', '"商号","決算月"\n"青葉","3"\n"北星","9"'],
    ['mixed line endings', '商号,決算月\r\n青葉,3\r北星,9\n'],
    ['a byte order mark', '\uFEFF"商号",決算月\n青葉,3\n北星,9'],
    ['empty rows', '\n商号,決算月\n\n青葉,3\n , \n北星,9\n\n'],
    ['padded cells', ' 商号 , 決算月\n　青葉　, 3 \n北星,9'],
    ['title rows with another delimiter', '顧客, 一覧; 令和8年\n顧客\n商号\t決算月\n青葉\t3\n北星\t9'],
    ['a repeated header row', '商号,決算月\n青葉,3\n商号,決算月\n北星,9'],
  ])('reads a table with %s', (_description, text) => {
    expect(splitTable(text)).toMatchObject({
      headers: ['商号', '決算月'],
      rows: [{ cells: ['青葉', '3'] }, { cells: ['北星', '9'] }],
    });
  });

  it('keeps delimiters, quotes and line breaks inside a quoted cell', () => {
    expect(splitTable('商号,メモ\n青葉,"a,""b""\nc"').rows[0].cells[1]).toBe('a,"b"\nc');
  });

  it('numbers rows as the spreadsheet does', () => {
    expect(
      splitTable('台帳\n\n商号,メモ\n青葉,"a\nb"\n\n北星,c').rows.map(({ rowNumber }) => rowNumber),
    ).toEqual([4, 6]);
  });

  it('accepts 5,000 rows', () => {
    expect(splitTable(`商号,決算月\n${'青葉,3\n'.repeat(5000)}`).rows).toHaveLength(5000);
  });

  it.each([
    ['empty', ' \n\t'],
    ['tooManyCharacters', 'a'.repeat(2_000_001)],
    ['tooManyRows', `商号,決算月\n${'青葉,3\n'.repeat(5001)}`],
    ['tooManyColumns', `商号${'\t列'.repeat(200)}\n青葉`],
    ['noHeader', '青葉,3\n北星,9'],
    ['noRows', '商号,決算月\n'],
  ])('refuses a text as %s', (expectedCode, text) => {
    expect(splitTable(text)).toEqual({ code: expectedCode });
  });

  it.each(['"北星,9', '"北星"土木,9'])('names the row of the stray quote in %s', (row) => {
    expect(splitTable(`商号,決算月\n青葉,3\n${row}\nみなと,6`)).toEqual({
      code: 'unbalancedQuote',
      rowNumber: 3,
    });
  });

  it.each(['商号,許可日,決算月,備考', '商号,満了日,決算月'])(
    'refuses a second table with the header %s',
    (secondHeader) => {
      expect(splitTable(`商号,許可日,決算月\n青葉,R3.6.10,3\n${secondHeader}\n北星,R8.9.22,9`)).toEqual({
        code: 'secondHeader',
        rowNumber: 3,
      });
    },
  );

  it('joins a subheader row to the merged headers above it', () => {
    expect(splitTable('商号,有効期間,\n,自,至\n青葉,R3.6.10,R8.6.9').headers).toEqual([
      '商号',
      '有効期間（自）',
      '有効期間（至）',
    ]);
  });
});
