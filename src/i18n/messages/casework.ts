export const checklist = {
  title: { en: 'Documents', ja: '必要書類' },
  open: { en: 'Open checklist', ja: '必要書類を開く' },
  remaining_one: { en: '{{count}} document still to collect', ja: '未入手の書類はあと{{count}}件' },
  remaining_other: { en: '{{count}} documents still to collect', ja: '未入手の書類はあと{{count}}件' },
  complete: { en: 'Every document is in hand', ja: 'すべての書類がそろいました' },
  notStarted: {
    en: 'Choose a procedure to start its checklist.',
    ja: '手続を選ぶと、書類の確認を始められます。',
  },
  addItem: { en: 'Add item', ja: '項目を追加' },
  add: { en: 'Add', ja: '追加' },
  itemLabel: { en: 'Document name', ja: '書類名' },
  itemAdded: { en: 'Added at the end of the list', ja: 'リストの最後に追加しました' },
  itemRemoved: { en: 'Item removed', ja: '項目を削除しました' },
  shareMissing: { en: 'Share missing', ja: '不足分を共有' },
  clear: { en: 'Clear ticks', ja: 'チェックを外す' },
  clearTitle: { en: 'Clear all ticks?', ja: 'チェックをすべて外しますか？' },
  clearMessage: { en: 'The items that you added stay on the list.', ja: '追加した項目はリストに残ります。' },
  cleared: { en: 'Ticks cleared', ja: 'チェックを外しました' },
  keep: { en: 'Keep ticks', ja: 'そのまま使う' },
  stale: {
    en: 'These ticks are from another period: {{period}}. Clear them, or keep them for the current one.',
    ja: 'このチェックは{{period}}のものです。外すか、今回もそのまま使うかを選んでください。',
  },
  staleWithoutPeriod: {
    en: 'These ticks were made before a license date was entered. Clear them, or keep them for the current period.',
    ja: 'このチェックは許可年月日の入力前に付けたものです。外すか、今回もそのまま使うかを選んでください。',
  },
} as const;

export const documentRequest = {
  greeting: { en: 'Dear {{name}},', ja: '{{name}} 御中' },
  introduction: {
    en: 'We still need the following documents for your {{purpose}}:',
    ja: 'いつもお世話になっております。\n{{purpose}}にあたり、次の書類がまだそろっておりません。',
  },
  item: { en: '- {{label}}', ja: '・{{label}}' },
  itemWithForm: { en: '- {{label}} ({{formNumber}})', ja: '・{{label}}（{{formNumber}}）' },
  closing: {
    en: 'Please send those that apply to you at your earliest convenience. Thank you.',
    ja: 'お手数をおかけしますが、該当するものをご用意くださいますようお願い申し上げます。',
  },
  new: { en: 'new license application', ja: '建設業許可の新規申請' },
  renewal: { en: 'license renewal', ja: '建設業許可の更新申請' },
  tradeAdd: { en: 'trade addition application', ja: '建設業許可の業種追加申請' },
  fiscal: { en: 'fiscal report', ja: '決算変更届の提出' },
} as const;

export const change = {
  section: { en: 'Changes', ja: '変更' },
  empty: {
    en: 'No changes logged. Log one to track its filing window.',
    ja: '変更の記録はありません。記録すると届出期限を管理できます。',
  },
  add: { en: 'Log a change', ja: '変更を記録' },
  editTitle: { en: 'Edit change', ja: '変更の編集' },
  category: { en: 'Category', ja: '変更事項' },
  description: { en: 'Description', ja: '内容' },
  changeDate: { en: 'Change date', ja: '変更日' },
  window: { en: 'Filing window', ja: '届出期間' },
  others: { en: 'Other changes', ja: 'この顧客のほかの変更' },
  saved: { en: 'Change saved', ja: '変更を保存しました' },
  delete: { en: 'Delete change', ja: '変更を削除' },
  deleteTitle: { en: 'Delete this change?', ja: 'この変更を削除しますか？' },
  deleteMessage: {
    en: 'Its deadline and filing record are deleted too. This cannot be undone.',
    ja: '届出期限と提出記録も削除されます。この操作は元に戻せません。',
  },
  deleted: { en: 'Change deleted', ja: '変更を削除しました' },
} as const;

export const schedule = {
  section: { en: 'Schedules', ja: '日程' },
  empty: {
    en: 'No schedules saved. Plan the steps of an application from a base date.',
    ja: '保存した日程はありません。基準日から申請の日程を作成できます。',
  },
  add: { en: 'Plan a schedule', ja: '日程を作成' },
  title: { en: 'Application schedule', ja: '申請の日程' },
  baseDate: { en: 'Base date', ja: '基準日' },
  processingDays: { en: 'Processing days', ja: '標準処理期間' },
  generate: { en: 'Generate', ja: '作成する' },
  hint: {
    en: 'Generate lists the five steps from the requirement check to the license notice, with their dates.',
    ja: '要件確認から許可通知までの日付を計算します。',
  },
  noticeExpected: { en: 'License notice expected around', ja: '許可通知の見込み' },
  summary: { en: 'Notice around {{date}}', ja: '{{date}}ごろ許可通知' },
  summaryDetail: {
    en: '{{authority}} · starts {{baseDate}} · apply {{applicationDate}}',
    ja: '{{authority}} · {{baseDate}}開始 · {{applicationDate}}申請',
  },
  authorityChanged: {
    en: 'Changed to {{authority}} for this client. Check the dates, then save.',
    ja: '顧客に合わせて{{authority}}許可に変更しました。日付を確認して保存してください。',
  },
  dateRange: { en: '{{start}} – {{end}}', ja: '{{start}}〜{{end}}' },
  stepLength: { en: '{{step}}, length in days', ja: '{{step}}の日数' },
  dayUnit_one: { en: 'day', ja: '日' },
  dayUnit_other: { en: 'days', ja: '日' },
  saved: { en: 'Schedule saved to {{name}}', ja: '{{name}}に日程を保存しました' },
  delete: { en: 'Delete schedule', ja: '日程を削除' },
  deleteTitle: { en: 'Delete this schedule?', ja: 'この日程を削除しますか？' },
  deleted: { en: 'Schedule deleted', ja: '日程を削除しました' },
} as const;

export const scheduleStep = {
  requirementCheck: { en: 'Requirement check', ja: '要件確認' },
  documentGathering: { en: 'Document gathering', ja: '書類収集' },
  application: { en: 'Application', ja: '申請' },
  processing: { en: 'Processing', ja: '審査（標準処理期間）' },
  notice: { en: 'Notice', ja: '許可通知' },
} as const;
