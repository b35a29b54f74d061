export const authority = {
  governor: { en: 'Governor', ja: '知事' },
  minister: { en: 'Minister', ja: '大臣' },
} as const;

export const licenseType = {
  general: { en: 'General', ja: '一般' },
  special: { en: 'Special', ja: '特定' },
} as const;

export const status = {
  prospect: { en: 'Prospect', ja: '見込み' },
  engaged: { en: 'Engaged', ja: '受任中' },
  retainer: { en: 'Retainer', ja: '顧問' },
} as const;

export const procedure = {
  new: { en: 'New', ja: '新規' },
  renewal: { en: 'Renewal', ja: '更新' },
  tradeAdd: { en: 'Trade addition', ja: '業種追加' },
  fiscal: { en: 'Fiscal report', ja: '決算変更届' },
} as const;

export const kind = {
  renewal: { en: 'Renewal', ja: '更新' },
  fiscal: { en: 'Fiscal report', ja: '決算変更届' },
  change: { en: 'Change notice', ja: '変更届' },
} as const;

export const filingWindow = {
  '30d': { en: '30 days', ja: '30日以内' },
  '14d': { en: '2 weeks', ja: '2週間以内' },
} as const;

export const field = {
  client: { en: 'Client', ja: '顧客' },
  tradeName: { en: 'Trade name', ja: '商号又は名称' },
  licenseNumber: { en: 'License number', ja: '許可番号' },
  authority: { en: 'Authority', ja: '許可行政庁' },
  licenseType: { en: 'License type', ja: '一般・特定' },
  trades: { en: 'Trades', ja: '許可業種' },
  licenseDate: { en: 'License date', ja: '許可年月日' },
  fiscalYearEnd: { en: 'Fiscal year-end', ja: '決算日' },
  fiscalMonth: { en: 'Year-end month', ja: '決算月' },
  status: { en: 'Status', ja: '状況' },
  notes: { en: 'Notes', ja: 'メモ' },
  procedure: { en: 'Procedure', ja: '手続' },
  amount: { en: 'Amount', ja: '金額' },
  filedOn: { en: 'Filed on', ja: '提出日' },
  unfiledPeriods: { en: 'Unfiled fiscal periods', ja: '未提出の決算期' },
  renewalFiledOn: { en: 'Renewal filed on', ja: '更新申請の提出日' },
  unfiledChanges: { en: 'Unfiled changes', ja: '未提出の変更届' },
  unmatched: { en: 'Keep in the notes', ja: 'メモに残す' },
  ignored: { en: 'Do not import', ja: '取り込まない' },
} as const;
