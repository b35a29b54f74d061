export const deadline = {
  daysLeft_one: { en: '{{count}} day left', ja: 'あと{{count}}日' },
  daysLeft_other: { en: '{{count}} days left', ja: 'あと{{count}}日' },
  dueToday: { en: 'Due today', ja: '本日期限' },
  overdue_one: { en: 'Overdue {{count}} day', ja: '{{count}}日超過' },
  overdue_other: { en: 'Overdue {{count}} days', ja: '{{count}}日超過' },
  dueOn: { en: 'Due {{date}}', ja: '期限 {{date}}' },
  periodEnded: { en: 'Year ended {{date}}', ja: '{{month}}期' },
  periodEnding: { en: 'Year ending {{date}}', ja: '{{month}}期' },
  licenseExpires: { en: 'License expires {{date}}', ja: '有効期間満了日 {{date}}' },
  termThrough: { en: 'Term through {{date}}', ja: '{{date}}満了の許可' },
  termEnded: {
    en: 'License term ended {{date}}. Confirm its status.',
    ja: '有効期間は{{date}}に満了しています。許可の状況を確認してください。',
  },
  changedOn: { en: '{{category}} · changed {{date}}', ja: '{{category}} · {{date}}変更' },
  moreUnfiled: { en: '+{{count}} more unfiled', ja: 'ほか{{count}}期分が未提出' },
  closedDay: { en: 'Closed day', ja: '閉庁日' },
  closedDayWithOpenDay: { en: 'Closed day · last open day {{date}}', ja: '閉庁日 · 直前の開庁日は{{date}}' },
  documentProgress: {
    en: '{{checkedCount}} of {{totalCount}} documents in hand',
    ja: '書類{{totalCount}}件中{{checkedCount}}件を入手済み',
  },
} as const;

export const deadlineList = {
  overdue: { en: 'Overdue', ja: '期限超過' },
  soon: { en: 'Within 30 days', ja: '30日以内' },
  ok: { en: 'Later', ja: 'それ以降' },
  filter: { en: 'Kind of deadline', ja: '期限の種類' },
  year: { en: 'Year', ja: '年間' },
  schedule: { en: 'Schedule', ja: '日程' },
  emptyTitle: { en: 'No deadlines yet', ja: '期限はまだありません' },
  emptyMessage: {
    en: 'Add a client with a license date to see deadlines.',
    ja: '許可年月日のある顧客を追加すると、期限が表示されます。',
  },
  noMatchTitle: { en: 'Nothing of this kind is due', ja: 'この種類の期限はありません' },
  noMatchMessage: { en: 'Other kinds of deadline are still open.', ja: 'ほかの種類の期限は残っています。' },
  showAll: { en: 'Show all deadlines', ja: 'すべての期限を表示' },
  attention_one: {
    en: '{{count}} client needs a license date',
    ja: '許可年月日の入力が必要な顧客が{{count}}件あります',
  },
  attention_other: {
    en: '{{count}} clients need a license date',
    ja: '許可年月日の入力が必要な顧客が{{count}}件あります',
  },
  attentionTitle: { en: 'License dates to enter', ja: '許可年月日の入力が必要な顧客' },
  attentionMessage: {
    en: 'Their next renewal appears once the license date is entered.',
    ja: '許可年月日を入力すると、次回の更新期限が表示されます。',
  },
} as const;

export const filing = {
  title: { en: 'Mark as filed', ja: '提出の記録' },
  markFiled: { en: 'Mark filed', ja: '提出済みにする' },
  markFiledFor: { en: 'Mark filed: {{subject}}', ja: '{{subject}}を提出済みにする' },
  filed: { en: 'Filed', ja: '提出済み' },
  filedOn: { en: 'Filed {{date}}', ja: '{{date}}提出' },
  marked: { en: 'Marked as filed', ja: '提出済みにしました' },
  periodNotEnded: {
    en: 'This fiscal year has not ended. Its report can be filed from {{date}}.',
    ja: 'この事業年度はまだ終了していません。{{date}}から提出済みにできます。',
  },
  editTitle: { en: 'Edit filing', ja: '提出記録の編集' },
  renewalEarly: {
    en: 'This term runs until {{date}}. Check that this is the renewal you filed.',
    ja: 'この許可の満了日は{{date}}で、まだ先です。提出した更新申請に間違いないか確認してください。',
  },
  renewalAfterExpiry: {
    en: 'This is after the term ended on {{date}}. Enter the day it was really filed, or confirm the license’s status.',
    ja: '満了日（{{date}}）より後の日付です。実際の提出日を入力するか、許可の状況を確認してください。',
  },
  dateSaved: { en: 'Filed date saved', ja: '提出日を保存しました' },
  markUnfiled: { en: 'Mark as not filed', ja: '未提出に戻す' },
  unmarked: { en: 'Marked as not filed', ja: '未提出に戻しました' },
} as const;

export const yearAhead = {
  title: { en: 'Year ahead', ja: '年間の見通し' },
  total_one: { en: '{{count}} filing in the next 12 months', ja: '今後12か月の提出予定は{{count}}件' },
  total_other: { en: '{{count}} filings in the next 12 months', ja: '今後12か月の提出予定は{{count}}件' },
  busiestMonth: { en: 'Busiest month: {{month}}', ja: '最も多い月：{{month}}' },
  barLabel_one: { en: '{{month}}: {{count}} filing', ja: '{{month}}：{{count}}件' },
  barLabel_other: { en: '{{month}}: {{count}} filings', ja: '{{month}}：{{count}}件' },
  earlier_one: {
    en: '{{count}} overdue filing from an earlier month is not in this chart.',
    ja: 'このほかに、先月までに期限を過ぎた申請・届出が{{count}}件あります。',
  },
  earlier_other: {
    en: '{{count}} overdue filings from earlier months are not in this chart.',
    ja: 'このほかに、先月までに期限を過ぎた申請・届出が{{count}}件あります。',
  },
  axisLabel: { en: '{{name}}', ja: '{{month}}' },
  emptyMonth: { en: 'Nothing is due this month.', ja: 'この月が期限の提出はありません。' },
  emptyTitle: { en: 'Nothing due in the next 12 months', ja: '今後12か月の提出予定はありません' },
} as const;
