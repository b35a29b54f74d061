export const common = {
  appName: { en: 'Kyokacho', ja: '許可帳' },
  tagline: { en: 'Construction license deadlines, in one list', ja: '建設業許可の期限を、ひとつの一覧に' },
  save: { en: 'Save', ja: '保存' },
  clear: { en: 'Clear', ja: 'クリア' },
  cancel: { en: 'Cancel', ja: 'キャンセル' },
  close: { en: 'Close', ja: '閉じる' },
  back: { en: 'Back', ja: '戻る' },
  done: { en: 'Done', ja: '完了' },
  edit: { en: 'Edit', ja: '編集' },
  delete: { en: 'Delete', ja: '削除' },
  undo: { en: 'Undo', ja: '元に戻す' },
  share: { en: 'Share', ja: '共有' },
  all: { en: 'All', ja: 'すべて' },
  moreActions: { en: 'More actions', ja: 'その他の操作' },
  showMore: { en: 'Show more ({{count}})', ja: 'さらに表示（残り{{count}}件）' },
  clearField: { en: 'Clear {{label}}', ja: '{{label}}を消去' },
  removeItem: { en: 'Remove {{label}}', ja: '{{label}}を削除' },
  listSeparator: { en: ', ', ja: '、' },
  writeFailed: {
    en: 'Could not save — storage full or unavailable',
    ja: '保存できませんでした。空き容量がないか、ストレージを利用できません。',
  },
  shareFailed: {
    en: 'Could not open the share sheet. Try again.',
    ja: '共有画面を開けませんでした。もう一度お試しください。',
  },
  cannotUndo: { en: 'This cannot be undone.', ja: 'この操作は元に戻せません。' },
  discardTitle: { en: 'Discard your changes?', ja: '入力内容を破棄しますか？' },
  discardMessage: {
    en: 'What you entered has not been saved.',
    ja: '入力した内容はまだ保存されていません。',
  },
  discard: { en: 'Discard', ja: '破棄' },
  keepEditing: { en: 'Keep editing', ja: '編集を続ける' },
  deletedTitle: { en: 'This record was deleted', ja: 'この記録は削除されました' },
  deletedMessage: { en: 'It is no longer stored on this device.', ja: 'この端末には保存されていません。' },
  goBack: { en: 'Go back', ja: '前の画面に戻る' },
} as const;

export const tabs = {
  clients: { en: 'Clients', ja: '顧客' },
  deadlines: { en: 'Deadlines', ja: '期限' },
  calculate: { en: 'Calculate', ja: '計算' },
  settings: { en: 'Settings', ja: '設定' },
} as const;

export const startup = {
  openFailedTitle: { en: 'Could not open your data', ja: 'データを開けませんでした' },
  openFailedMessage: {
    en: 'Nothing was changed or deleted. Check that the device has free storage, then try again.',
    ja: 'データは変更も削除もされていません。端末の空き容量を確認して、もう一度お試しください。',
  },
  newerSchemaTitle: { en: 'Update the app', ja: 'アプリを更新してください' },
  newerSchemaMessage: {
    en: 'Your data was saved by a newer version of Kyokacho. It is intact and opens after you update.',
    ja: 'このデータは新しいバージョンの許可帳で保存されています。データはそのまま残っており、更新後に開けます。',
  },
  crashedTitle: { en: 'Something went wrong', ja: '問題が発生しました' },
  crashedMessage: {
    en: 'The screen could not be shown. Your saved data is intact.',
    ja: '画面を表示できませんでした。保存済みのデータはそのまま残っています。',
  },
  retry: { en: 'Retry', ja: '再試行' },
} as const;

export const validation = {
  tradeNameRequired: { en: 'Enter the trade name.', ja: '商号又は名称を入力してください。' },
  itemLabelRequired: { en: 'Enter the name of the document.', ja: '書類名を入力してください。' },
  shortTextTooLong: { en: 'Use 100 characters or fewer.', ja: '100文字以内で入力してください。' },
  mediumTextTooLong: { en: 'Use 500 characters or fewer.', ja: '500文字以内で入力してください。' },
  longTextTooLong: { en: 'Use 10,000 characters or fewer.', ja: '10,000文字以内で入力してください。' },
  fiscalMonthRequired: {
    en: 'Choose the month in which the fiscal year ends.',
    ja: '決算月を選択してください。',
  },
  fiscalDayInvalid: {
    en: 'That month does not have this day. Choose another day or “End of month”.',
    ja: 'この月にその日はありません。別の日か「末日」を選択してください。',
  },
  filedInFuture: {
    en: 'The filed date cannot be in the future.',
    ja: '提出日に未来の日付は指定できません。',
  },
  filedBeforePeriodEnd: {
    en: 'The filed date must be after the fiscal year-end.',
    ja: '提出日は決算日より後の日付にしてください。',
  },
  filedBeforeTermStart: {
    en: 'A renewal cannot be filed before its license term has begun.',
    ja: '有効期間が始まる前の日付では、更新を提出済みにできません。',
  },
  processingDaysInvalid: {
    en: 'Enter a whole number from 1 to 365.',
    ja: '1〜365の整数で入力してください。',
  },
  stepDaysInvalid: { en: 'Enter a whole number from 0 to 365.', ja: '0〜365の整数で入力してください。' },
  amountRequired: { en: 'Enter an amount.', ja: '金額を入力してください。' },
  amountInvalid: {
    en: 'Enter whole yen from 0 to 99,999,999.',
    ja: '0〜99,999,999円の整数で入力してください。',
  },
  taxRateInvalid: {
    en: 'Enter a rate from 0 to 100 with up to two decimals, such as 8.2.',
    ja: '0〜100の数値を小数第2位までで入力してください（例：8.2）。',
  },
} as const;
