export const clientList = {
  count_one: { en: '{{count}} client', ja: '{{count}}件' },
  count_other: { en: '{{count}} clients', ja: '{{count}}件' },
  filteredCount: { en: '{{count}} of {{totalCount}} shown', ja: '{{totalCount}}件中{{count}}件を表示' },
  search: { en: 'Search by name or number', ja: '商号・許可番号で検索' },
  clearSearch: { en: 'Clear search', ja: '検索語を消去' },
  add: { en: 'Add client', ja: '顧客を追加' },
  emptyTitle: { en: 'No clients yet', ja: '顧客はまだ登録されていません' },
  emptyMessage: {
    en: 'Enter a license date and a fiscal year-end, and every deadline is worked out for you.',
    ja: '許可年月日と決算日を入力すると、すべての期限を自動で計算します。',
  },
  noMatchTitle: { en: 'No matching clients', ja: '該当する顧客がありません' },
  noMatchMessage: {
    en: 'Check the spelling, or try part of the name or number.',
    ja: '商号や許可番号の一部で検索してみてください。',
  },
  showAll: { en: 'Show all clients', ja: 'すべての顧客を表示' },
  noLicenseNumber: { en: 'No license number', ja: '許可番号なし' },
  noDeadlines: { en: 'No deadlines', ja: '管理中の期限なし' },
  chooseClient: { en: 'Choose a client', ja: '顧客を選択' },
  noClient: { en: 'No client', ja: '顧客の指定なし' },
  saveToClient: { en: 'Save to client', ja: '顧客に保存' },
} as const;

export const clientEditor = {
  newTitle: { en: 'New client', ja: '顧客の追加' },
  editTitle: { en: 'Edit client', ja: '顧客の編集' },
  duplicateName: {
    en: 'Another client has this name. You can still save.',
    ja: '同じ名称の顧客が登録されています。このまま保存することもできます。',
  },
  licenseNumberExample: {
    en: 'e.g. 般-5 第12345号',
    ja: '例：般-5 第12345号',
  },
  chooseTrades: { en: 'Choose trades', ja: '業種を選択' },
  selectedTrades: { en: '{{count}} of 29 selected', ja: '29業種中{{count}}業種を選択' },
  chooseDate: { en: 'Choose a date', ja: '日付を選択' },
  licenseDateHint: {
    en: 'Enter the first day of the term. With several licenses, enter the earliest.',
    ja: '有効期間の初日を入力します。許可が複数ある場合は、最も早い日付を入力してください。',
  },
  renewalPreview: { en: 'Renewal · license expires {{date}}', ja: '更新 · 有効期間満了日 {{date}}' },
  futureLicenseDate: {
    en: 'This date is in the future. Check that it is the first day of the term, not its expiry.',
    ja: '未来の日付です。満了日ではなく、有効期間の初日か確認してください。',
  },
  renewalMarkMoves: {
    en: 'This counts as a correction, so the renewal filed {{date}} stays filed.',
    ja: '日付の訂正として扱うため、{{date}}提出の更新は提出済みのままになります。',
  },
  anotherLicense: {
    en: 'This is another license, still to be renewed',
    ja: '更新がまだの別の許可として扱う',
  },
  fiscalDay: { en: 'Year-end day', ja: '決算の日' },
  chooseMonth: { en: 'Month', ja: '月を選択' },
  endOfMonth: { en: 'End of month', ja: '末日' },
  dayOfMonth: { en: '{{day}}', ja: '{{day}}日' },
  firstReport: { en: 'First report to track', ja: '管理を始める決算変更届' },
  periodBeforeLicense: {
    en: 'This year ended before the license date. A newly licensed client owes no report for it.',
    ja: '許可年月日より前に終了した事業年度です。新規許可の場合は提出不要です。',
  },
  droppedReports_one: {
    en: '{{count}} unfiled report leaves the dashboard when you save.',
    ja: '保存すると、未提出の決算変更届{{count}}件が期限一覧から外れます。',
  },
  droppedReports_other: {
    en: '{{count}} unfiled reports leave the dashboard when you save.',
    ja: '保存すると、未提出の決算変更届{{count}}件が期限一覧から外れます。',
  },
  skipReport: { en: 'Already filed, or not owed', ja: '提出済み・提出不要' },
  stillToFile: { en: 'Still to file', ja: '未提出の決算変更届' },
  stillToFileHint: {
    en: 'These reports stay on the dashboard. Untick any year that never existed.',
    ja: 'これらは引き続き期限一覧に表示されます。存在しない事業年度はチェックを外してください。',
  },
  saved: { en: 'Client saved', ja: '顧客を保存しました' },
  delete: { en: 'Delete client', ja: '顧客を削除' },
  deleteTitle: { en: 'Delete this client?', ja: 'この顧客を削除しますか？' },
  deleteMessage: {
    en: '{{name}} will be deleted together with its records:\n\nChanges: {{changeCount}}\nChecklists: {{checklistCount}}\nSchedules: {{scheduleCount}}\nFilings: {{filingCount}}\n\nIts quotes and self-checks stay on the Calculate tab. This cannot be undone.',
    ja: '{{name}}と、次の記録を削除します。\n\n変更：{{changeCount}}件\n必要書類リスト：{{checklistCount}}件\n日程：{{scheduleCount}}件\n提出履歴：{{filingCount}}件\n\n見積りと要件チェックは「計算」タブに残ります。この操作は元に戻せません。',
  },
  deleted: { en: 'Client deleted', ja: '顧客を削除しました' },
} as const;

export const clientProfile = {
  licenseTerm: { en: 'License term', ja: '有効期間' },
  expiryDate: { en: 'Expiry', ja: '有効期間満了日' },
  expiresIn_one: { en: 'Expires in {{count}} day', ja: '満了まであと{{count}}日' },
  expiresIn_other: { en: 'Expires in {{count}} days', ja: '満了まであと{{count}}日' },
  expiresToday: { en: 'Expires today', ja: '本日満了' },
  termEnded: { en: 'Term ended', ja: '満了日を経過' },
  renewalPending: { en: 'Renewal filed', ja: '更新申請中' },
  awaitingLicenseDate: {
    en: 'Renewal filed, awaiting the new license date',
    ja: '更新申請中（新しい許可年月日の入力待ち）',
  },
  enterNewLicenseDate: { en: 'Enter the new license date', ja: '新しい許可年月日を入力' },
  noLicenseDate: {
    en: 'No license date: deadlines are not tracked',
    ja: '許可年月日が未入力のため、期限は未管理です',
  },
  enterLicenseDate: { en: 'Enter the license date', ja: '許可年月日を入力' },
  prospectHint: {
    en: 'Renewal and fiscal report deadlines appear once a license date is entered.',
    ja: '許可年月日を入力すると、更新と決算変更届の期限が表示されます。',
  },
  fileOverdueFirst: {
    en: 'Overdue reports and notices must be filed before the renewal.',
    ja: '更新申請の前に、期限を超過した届出を提出する必要があります。',
  },
  monthEnd: { en: 'End of {{month}}', ja: '{{month}}末日' },
  noNotes: { en: 'No notes yet.', ja: 'メモはまだありません。' },
  editNotes: { en: 'Edit notes', ja: 'メモを編集' },
  history: { en: 'Filing history', ja: '提出履歴' },
  noHistory: {
    en: 'Filings appear here once you mark them filed.',
    ja: '提出済みにした申請・届出がここに表示されます。',
  },
  savedWork: { en: 'Quotes and self-checks', ja: '見積り・要件チェック' },
  noSavedWork: { en: 'Nothing is saved to this client yet.', ja: 'この顧客に保存したものはまだありません。' },
} as const;
