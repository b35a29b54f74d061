export const calculate = {
  subtitle: { en: 'Tools for client interviews', ja: '面談で使えるツール' },
  selfCheckSummary: { en: 'Check the four license criteria', ja: '許可の4つの要件を順に確認' },
  quoteSummary: {
    en: 'Add up statutory and office fees, then share',
    ja: '法定費用と報酬額を合計して共有',
  },
  saved: { en: 'Saved', ja: '保存済み' },
  savedQuotes: { en: 'Quotes ({{count}})', ja: '見積り（{{count}}）' },
  savedSelfChecks: { en: 'Self-checks ({{count}})', ja: '要件チェック（{{count}}）' },
  noQuotes: {
    en: 'Quotes that you save or share appear here.',
    ja: '保存・共有した見積りがここに表示されます。',
  },
  noSelfChecks: {
    en: 'Self-checks that you save appear here.',
    ja: '保存した要件チェックがここに表示されます。',
  },
} as const;

export const selfCheck = {
  title: { en: 'Self-check', ja: '要件チェック' },
  banner: {
    en: 'Reference aid only — not a decision.',
    ja: '参考用です。許可の可否を判定するものではありません。',
  },
  area: { en: 'Requirement', ja: '要件' },
  anyOf: { en: 'Any one', ja: 'いずれか1つ' },
  allOf: { en: 'All required', ja: 'すべて必要' },
  progress: {
    en: '{{checkedCount}} of {{totalCount}} confirmed',
    ja: '{{totalCount}}項目中{{checkedCount}}項目を確認',
  },
  saved: { en: 'Self-check saved', ja: '要件チェックを保存しました' },
  delete: { en: 'Delete self-check', ja: '要件チェックを削除' },
  deleteTitle: { en: 'Delete this self-check?', ja: 'この要件チェックを削除しますか？' },
  deleted: { en: 'Self-check deleted', ja: '要件チェックを削除しました' },
} as const;

export const quote = {
  title: { en: 'Fee quote', ja: '見積り' },
  statutoryFee: { en: 'Statutory fee', ja: '法定費用' },
  statutoryLine: {
    en: 'Statutory fee ({{authority}}, {{procedure}})',
    ja: '法定費用（{{authority}}・{{procedure}}）',
  },
  resetDefaults: { en: 'Reset defaults', ja: '既定額に戻す' },
  defaultAmount: { en: 'Default {{amount}} · not taxed', ja: '既定額 {{amount}} · 非課税' },
  bothTypesHint: {
    en: 'General and special licenses applied for together are each charged.',
    ja: '一般と特定を同時に申請する場合は、それぞれに法定費用がかかります。',
  },
  officeFees: { en: 'Office fees', ja: '報酬額' },
  officeFee: { en: 'Office fee', ja: '報酬額' },
  addLine: { en: 'Add line', ja: '行を追加' },
  line: { en: 'line {{lineNumber}}', ja: '{{lineNumber}}行目' },
  lineLabel: { en: 'Line {{lineNumber}} description', ja: '{{lineNumber}}行目の項目名' },
  lineAmount: { en: 'Line {{lineNumber}} amount', ja: '{{lineNumber}}行目の金額' },
  tax: { en: 'Tax on office fees', ja: '消費税' },
  taxAmount: { en: '{{amount}}, rounded down', ja: '{{amount}}（端数切捨て）' },
  total: { en: 'Total (reference)', ja: '合計（参考）' },
  textHeading: { en: 'Quote (reference)', ja: 'お見積り（参考）' },
  textClient: { en: 'For: {{name}}', ja: '{{name}} 御中' },
  textLine: { en: '{{label}}: {{amount}}', ja: '{{label}}：{{amount}}' },
  textTax: { en: 'Tax on office fees ({{rate}}%)', ja: '消費税（{{rate}}%）' },
  textTotal: { en: 'Total', ja: '合計' },
  textFooter: {
    en: 'Fees are reference values; confirm with the authority.',
    ja: '金額は参考値です。許可行政庁にご確認ください。',
  },
  saved: { en: 'Quote saved', ja: '見積りを保存しました' },
  delete: { en: 'Delete quote', ja: '見積りを削除' },
  deleteTitle: { en: 'Delete this quote?', ja: 'この見積りを削除しますか？' },
  deleted: { en: 'Quote deleted', ja: '見積りを削除しました' },
} as const;
