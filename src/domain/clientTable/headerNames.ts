import { normalizeSearchText } from '../searchText';

/** The usual headers of each field. Of two columns that match one field, the earlier name here wins. */
const HEADER_NAMES = {
  tradeName:
    '商号又は名称, 商号または名称, 商号・名称, 商号, 商号（屋号）, 氏名又は名称, 会社名, 社名, 法人名, 企業名, 業者名, 建設業者名, 事業者名, 顧客名, 顧客名称, 顧客, 関与先名, 関与先, 顧問先名, 顧問先, 取引先名, 取引先, 得意先名, お客様名, クライアント名, クライアント, 依頼者名, 依頼者, 名称, 屋号, 事業所名, trade name, company name, company, business name, client name, client, customer name, customer, name',
  licenseNumber: '許可番号, 許可No, license number, license no, license #, permit number, permit no',
  authority:
    '許可行政庁, 行政庁, 許可権者, 許可者, 知事・大臣, 大臣・知事, authority, licensing authority, governor/minister',
  licenseType: '一般・特定, 特定・一般, 般・特, license type, general/special',
  trades:
    '許可業種, 業種, 業種名, 工事業種, 建設業の種類, 許可を受けた建設業, 工事の種類, 工種, trades, trade, licensed trades',
  licenseDate:
    '許可年月日, 許可日, 許可日付, 許可取得日, 許可取得年月日, 最新許可日, 最新許可年月日, 許可開始日, 有効期間開始日, 有効期間の初日, 有効期間（自）, 有効期間（開始）, validity from, license date, date of license, licensed on, permit date, grant date, issue date, valid from',
  fiscalYearEnd:
    '決算日, 決算期, 決算, 決算月日, 決算年月日, 決算日（日）, 決算期（日）, 決算月日（日）, 決算期末, 決算期末日, 期末, 期末日, 事業年度末, 事業年度末日, 事業年度終了日, 事業年度, fiscal year-end, fiscal year-end date, financial year-end, year-end, year-end date, year-end day, fiscal end, fiscal end day, FYE, FY end, closing date',
  fiscalMonth:
    '決算月, 決算日（月）, 決算期（月）, 決算月日（月）, fiscal month, fiscal end month, fiscal year-end month, year-end month, closing month',
  status: '状況, ステータス, 状態, 契約状況, 受任状況, 顧客区分, 契約区分, 契約形態, status, client status',
  notes: 'メモ, 備考, 備考欄, 摘要, 特記事項, コメント, notes, note, memo, remarks, comments, comment',
  unfiledPeriods: '未提出の決算期, unfiled fiscal periods',
  renewalFiledOn: '更新申請の提出日, renewal filed on',
  unfiledChanges: '未提出の変更届, unfiled changes',
  /** A range whose start is the license date. */
  validity: '有効期間, 許可期間, validity, validity period, license term, license period, term',
  expiry:
    '有効期間満了日, 満了日, 許可満了日, 満了年月日, 有効期限, 許可期限, 有効期間（至）, 有効期間（終了）, 有効期間（終了日）, expiry, expiry date, license expiry, expiration date, expires, valid until, validity to',
  /** Offices use these for the authority, the license type or the status. */
  classification: '区分, 許可区分, 許可の区分, 種別, 許可種別, 許可の種類, 許可種類, type, category, class',
  rowNumber:
    'No, #, 番号, 連番, 通番, 通し番号, 項番, 行, 行番号, row, row number, index, number, Unnamed: 0',
};

export type HeaderKind = keyof typeof HEADER_NAMES;

export interface HeaderMatch {
  kind: HeaderKind;
  /** The position of the name in `HEADER_NAMES`; lower is more specific. */
  rank: number;
}

const EXPIRY_PATTERN = /有効|満了|期限|期間|終了|失効|expir|valid|until|term|period/;

function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/[-_.・/:*※]|必須|和暦|西暦|^建設業(?=許可)|の別$|\d+$/g, '')
    .replace(/^許可の?(?=有効)/, '')
    .replace('licence', 'license');
}

const MATCHES_BY_HEADER = new Map<string, HeaderMatch>();
for (const [kind, names] of Object.entries(HEADER_NAMES)) {
  for (const name of names.split(', ')) {
    MATCHES_BY_HEADER.set(normalizeHeader(name), { kind: kind as HeaderKind, rank: MATCHES_BY_HEADER.size });
  }
}

const MAX_HEADER_LENGTH = 100;

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  const name = normalizeHeader(header);
  // A register may have one column of a field for each license type.
  return MATCHES_BY_HEADER.get(name) ?? MATCHES_BY_HEADER.get(name.replace(/(?:一般|特定)$/, ''));
}

/** An unknown header ranks after every known one. */
export function getHeaderRank(header: string): number {
  return matchHeader(header)?.rank ?? MATCHES_BY_HEADER.size;
}

/** Reports whether a single date under `header` may be the expiry date. */
export function mayHoldExpiryDate(header: string): boolean {
  return matchHeader(header)?.kind !== 'licenseDate' && EXPIRY_PATTERN.test(normalizeSearchText(header));
}
