import { readFileSync } from 'node:fs';

import { parseClientTable } from './parseClientTable';

/** Parses one row, given by header, that also has a name and a March year-end. */
function parseSingleRow(cellsByHeader, columnOverrides?) {
  const cells = { 商号: '青葉建設', 決算日: '3/31', ...cellsByHeader };
  return parseClientTable(
    `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`,
    columnOverrides,
  ).rows[0];
}

function listFixtureFields(fileName) {
  return parseClientTable(readFileSync(`test/fixtures/${fileName}`, 'utf8')).rows.map(({ fields }) => fields);
}

describe('sample registers', () => {
  it('reads the five clients of the clean sample', () => {
    expect(listFixtureFields('clients.tsv')).toMatchObject([
      {
        tradeName: '株式会社青葉建設',
        licenseDate: '2023-06-10',
        trades: ['buildingConstruction', 'carpentry'],
      },
      { tradeName: '北星土木株式会社', authority: 'minister', licenseType: 'special', notes: '経審あり' },
      { tradeName: '有限会社さくら塗装', fiscalEndMonth: 2, fiscalEndDay: 29, status: 'engaged' },
      { tradeName: 'みどり造園', licenseDate: null, licenseNumber: null, status: 'prospect' },
      { tradeName: 'みなと電設株式会社', licenseDate: '2024-10-01', fiscalEndMonth: 6, fiscalEndDay: 20 },
    ]);
  });

  it('reads the same clients from the sample as typed', () => {
    expect(listFixtureFields('clients-as-typed.tsv')).toEqual(listFixtureFields('clients.tsv'));
  });
});

describe('columns', () => {
  it.each([
    '許可年月日',
    '許 可 日',
    '許可日（和暦）',
    '有効期間（自）',
    '許可有効期間（開始）',
    '許可年月日（一般）',
    'License Date',
    'LICENCE_DATE',
    'ｌｉｃｅｎｓｅ　ｄａｔｅ',
  ])('reads the header %s as the license date', (header) => {
    expect(parseSingleRow({ [header]: 'R3.6.10' }).fields.licenseDate).toBe('2021-06-10');
  });

  it('keeps an unmatched column in the notes under its header', () => {
    expect(parseSingleRow({ 担当部署: '総務', 備考: '経審あり' }).fields.notes).toBe(
      '経審あり\n担当部署: 総務',
    );
  });

  it.each(['No.', '№', '番号', '#'])('drops the row number column %s', (header) => {
    expect(parseSingleRow({ [header]: '1' }).fields.notes).toBe('');
  });

  it('keeps a 番号 column that does not hold row numbers', () => {
    expect(parseSingleRow({ 番号: '第12345号' }).fields.notes).toBe('番号: 第12345号');
  });

  it('reads a column as the field that the user assigns', () => {
    expect(parseSingleRow({ 取得: 'R3.6.10' }, { 2: 'licenseDate' }).fields.licenseDate).toBe('2021-06-10');
  });

  it('moves a detected column to the notes when the user assigns its field to another', () => {
    expect(parseSingleRow({ 正式名: '株式会社青葉' }, { 2: 'tradeName' }).fields).toMatchObject({
      tradeName: '株式会社青葉',
      notes: '商号: 青葉建設',
    });
  });

  it.each(['有効期限', '許可満了日', '有効期間満了日', 'Expiry date', 'License expiry'])(
    'does not read the column %s as the license date',
    (header) => {
      expect(parseSingleRow({ [header]: 'R8.6.9' }).fields).toMatchObject({
        licenseDate: null,
        notes: `${header}: R8.6.9`,
      });
    },
  );

  it('rejects an expiry date even when the user assigns its column to the license date', () => {
    expect(parseSingleRow({ 有効期限: 'R8.6.9' }, { 2: 'licenseDate' }).errors).toMatchObject([
      { code: 'rangeRequired' },
    ]);
  });

  it('reads the license date from a validity range', () => {
    expect(parseSingleRow({ 有効期間: 'R3.6.10～R8.6.9' }).fields.licenseDate).toBe('2021-06-10');
  });

  it.each(['有効期限', '有効期間'])(
    'accepts an expiry date under %s that agrees with the license date',
    (header) => {
      expect(parseSingleRow({ 許可日: 'R3.6.10', [header]: 'R8.6.9' }).errors).toEqual([]);
    },
  );

  it.each(['', '日'])('reads the column "%s" beside the year-end as its day', (header) => {
    expect(parseSingleRow({ 決算日: '3', [header]: '20' }).fields).toMatchObject({
      fiscalEndMonth: 3,
      fiscalEndDay: 20,
    });
  });

  it('merges several trade columns in statutory order', () => {
    expect(parseSingleRow({ 業種1: '塗装', 業種2: '土木' }).fields.trades).toEqual([
      'civilEngineering',
      'painting',
    ]);
  });

  it.each([
    ['10', 10],
    ['末日', 30],
    ['6/20', 20],
    ['', 30],
  ])('reads "%s" beside a month column of 6 as day %i', (dayText, fiscalEndDay) => {
    expect(parseSingleRow({ 決算月: '6', 決算日: dayText }).fields).toMatchObject({
      fiscalEndMonth: 6,
      fiscalEndDay,
    });
  });
});

describe('authority, license type and status', () => {
  it.each([
    [{ 許可行政庁: 'Minister', '一般・特定': '特定', 許可番号: '東京都知事許可（般-5）第1号' }],
    [{ 許可番号: '国土交通大臣許可（特-3）第1号' }],
    [{ 許可区分: '大臣・特定' }],
    [{ 許可行政庁: '関東地方整備局', 種別: '特' }],
  ])('reads minister and special from %j', (cells) => {
    expect(parseSingleRow(cells)).toMatchObject({
      fields: { authority: 'minister', licenseType: 'special' },
      usesLicenseDefaults: false,
    });
  });

  it('reports that it defaults to governor and general', () => {
    expect(parseSingleRow({ 許可番号: '12345' })).toMatchObject({
      fields: { authority: 'governor', licenseType: 'general' },
      usesLicenseDefaults: true,
    });
  });

  it.each([
    [{ 状況: '顧問' }, 'retainer'],
    [{ Status: 'ENGAGED' }, 'engaged'],
    [{ 区分: '顧問先' }, 'retainer'],
    [{ 許可日: 'R3.6.10' }, 'engaged'],
    [{ 許可日: '－' }, 'prospect'],
  ])('reads %j as the status %s', (cells, expectedStatus) => {
    expect(parseSingleRow(cells).fields.status).toBe(expectedStatus);
  });
});

describe('row errors', () => {
  it.each(
    [
      ['商号', '', 'tradeNameMissing'],
      ['商号', '〃', 'tradeNameMissing'],
      ['商号', 'あ'.repeat(101), 'shortTextTooLong'],
      ['許可番号', '1'.repeat(501), 'mediumTextTooLong'],
      ['メモ', 'a'.repeat(10_001), 'longTextTooLong'],
      ['決算日', '', 'yearEndMissing'],
      ['決算日', '2/30', 'dateNonexistent'],
      ['許可日', '3/6/10', 'yearAmbiguous'],
      ['業種', 'リフォーム', 'tradeUnknown'],
      ['許可行政庁', '市長', 'authorityUnknown'],
      ['一般・特定', '般・特', 'licenseTypeUnknown'],
      ['状況', '解約', 'statusUnknown'],
      ['未提出の変更届', '役員', 'changeInvalid'],
      ['未提出の決算期', '2026-03-31', 'licenseDateRequired'],
    ].map(([column, value, code]) => ({ column, value, code })),
  )('reports $code with the column $column and its value', ({ column, value, code }) => {
    expect(parseSingleRow({ [column]: value })).toMatchObject({
      rowNumber: 2,
      fields: null,
      errors: [{ code, column, value }],
    });
  });

  it.each([
    [{ 許可日1: 'R3.6.10', 許可日2: 'R4.1.5' }, 'dateConflict'],
    [{ 許可日: 'R6.2.1', 有効期間: 'R3.10.1～R8.9.30' }, 'dateConflict'],
    [{ 許可日: 'R6.2.1', 有効期限: 'R8.9.30' }, 'expiryConflict'],
    [{ 決算月: '6', 決算日: '3/31' }, 'yearEndConflict'],
    [{ 決算月: '', 決算日: '10' }, 'yearEndMissing'],
  ])('rejects the combination %j as %s', (cells, code) => {
    expect(parseSingleRow(cells).errors).toMatchObject([{ code }]);
  });

  it('rejects a row in which an unquoted comma has shifted the cells', () => {
    expect(parseClientTable('商号,決算月\nAoba, Ltd.,3').rows[0].errors).toMatchObject([
      { code: 'extraCells' },
    ]);
  });

  it('still reads the rows around an invalid one', () => {
    expect(
      parseClientTable('商号,決算月\n青葉,3\n北星,13\nみなと,6').rows.map(({ fields }) => fields?.tradeName),
    ).toEqual(['青葉', undefined, 'みなと']);
  });
});
