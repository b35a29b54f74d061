export const disclaimer = {
  title: { en: 'Disclaimer', ja: '免責事項' },
  referenceTitle: { en: 'For reference only', ja: '参考情報です' },
  referenceMessage: {
    en: 'All deadlines, amounts and checks are reference values. The app makes no eligibility decision.',
    ja: '期限・金額・チェック項目はすべて参考です。このアプリは許可の可否を判定しません。',
  },
  confirmTitle: { en: 'Confirm before you file', ja: '提出前にご確認ください' },
  confirmMessage: {
    en: 'Laws and fees may change. Check the current guidance and ask the competent authority.',
    ja: '法令や手数料は改正されることがあります。最新の手引きと許可行政庁で確認してください。',
  },
  privacyTitle: { en: 'Your data stays on this device', ja: 'データはこの端末だけに保存' },
  privacyMessage: {
    en: 'No account, no ads, no analytics. Everything works offline.',
    ja: 'アカウント登録、広告、利用状況の収集はありません。すべてオフラインで使えます。',
  },
  accept: { en: 'I understand', ja: '確認しました' },
} as const;

export const settings = {
  subtitle: { en: 'Everything is stored on this device', ja: 'データはすべてこの端末に保存されています' },
  storedData: { en: 'Stored data', ja: '保存データ' },
  clients: { en: 'Clients', ja: '顧客' },
  changes: { en: 'Changes', ja: '変更' },
  checklists: { en: 'Checklists', ja: '必要書類' },
  schedules: { en: 'Schedules', ja: '日程' },
  quotes: { en: 'Quotes', ja: '見積り' },
  preferences: { en: 'Preferences', ja: '環境設定' },
  language: { en: 'Language', ja: '言語' },
  about: { en: 'About', ja: 'このアプリについて' },
} as const;

export const language = {
  device: { en: 'Device language', ja: '端末の設定に従う' },
  en: { en: 'English', ja: 'English' },
  ja: { en: '日本語', ja: '日本語' },
} as const;

export const feeDefaults = {
  title: { en: 'Fee defaults', ja: '法定費用の既定額' },
  hint: {
    en: 'New quotes start with these statutory fees. Saved quotes keep their amounts.',
    ja: '新しい見積りに入る法定費用です。保存済みの見積りの金額は変わりません。',
  },
  standardAmount: { en: 'Standard {{amount}}', ja: '標準額 {{amount}}' },
  reset: { en: 'Reset to the standard fees', ja: '標準額に戻す' },
  saved: { en: 'Fee defaults saved', ja: '既定額を保存しました' },
} as const;

export const appInfo = {
  title: { en: 'App info', ja: 'アプリ情報' },
  version: { en: 'Version', ja: 'バージョン' },
  legalContent: { en: 'Legal content as of', ja: '法令情報の基準日' },
  provenance: {
    en: 'The checklists and self-check items were compiled by a language model from the Construction Business Act, its Order and its Regulation. No scrivener has reviewed them. English labels are not official.',
    ja: '必要書類と要件チェックの項目は、建設業法・同施行令・同施行規則をもとに言語モデルが整理したもので、行政書士の確認は受けていません。英語の表記は公式の訳ではありません。',
  },
  fontLicense: {
    en: 'Noto Sans JP is licensed under the SIL Open Font License, Version 1.1.',
    ja: 'Noto Sans JP は SIL Open Font License, Version 1.1 に基づいて使用しています。',
  },
  fontLicenseTitle: { en: 'Font license', ja: 'フォントの利用条件' },
} as const;

export const deleteAll = {
  action: { en: 'Delete all', ja: 'すべて削除' },
  title: { en: 'Delete all data?', ja: 'すべてのデータを削除しますか？' },
  message: {
    en: 'Every client, change, checklist, schedule, quote and self-check on this device is deleted. This cannot be undone.',
    ja: 'この端末の顧客、変更、必要書類リスト、日程、見積り、要件チェックをすべて削除します。この操作は元に戻せません。',
  },
  confirmation: { en: 'Type DELETE to confirm', ja: '確認のため DELETE と入力' },
  resetFeeDefaults: { en: 'Reset the fee defaults too', ja: '法定費用の既定額も標準額に戻す' },
  deleted: { en: 'All data deleted', ja: 'すべてのデータを削除しました' },
} as const;
