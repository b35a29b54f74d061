export const clientImport = {
  action: { en: 'Paste from a spreadsheet', ja: '表計算ソフトから貼り付け' },
  settingsAction: { en: 'Paste clients from a spreadsheet', ja: '表計算ソフトから顧客を取り込む' },
  pasteTitle: { en: 'Paste clients', ja: '顧客の取り込み' },
  instructions: {
    en: 'In your spreadsheet, copy the clients together with the header row. Only the name and the fiscal year-end are required, and the columns can be in any order.',
    ja: '表計算ソフトで、見出しの行ごと顧客の一覧をコピーしてください。必須は商号と決算日だけで、列の順序は問いません。',
  },
  example: { en: 'Example', ja: '例' },
  exampleTable: {
    en: 'Name|License date|Year-end\nAoba Co.|2023-06-10|March\nHokusei Ltd.|R3.9.23|9/30',
    ja: '商号|許可年月日|決算日\n青葉建設|2023/6/10|3月\n北星土木|R3.9.23|9/30',
  },
  text: { en: 'Pasted table', ja: '貼り付けた表' },
  placeholder: { en: 'Touch and hold here, then choose Paste', ja: 'ここを長押しして貼り付け' },
  check: { en: 'Check', ja: '内容を確認' },
  previewTitle: { en: 'Check before adding', ja: '追加する前に確認' },
  ready: { en: 'Ready', ja: '追加できる' },
  invalid: { en: 'Needs fixing', ja: '要修正' },
  stored: { en: 'Already added', ja: '登録済み' },
  missingRows_one: {
    en: '{{count}} client is missing from this text. It may have been cut off; share the register again.',
    ja: '顧客が{{count}}件足りません。テキストが途中で切れた可能性があります。台帳をもう一度共有してください。',
  },
  missingRows_other: {
    en: '{{count}} clients are missing from this text. It may have been cut off; share the register again.',
    ja: '顧客が{{count}}件足りません。テキストが途中で切れた可能性があります。台帳をもう一度共有してください。',
  },
  noLicenseDateColumn: {
    en: 'No column is read as the license date, so no renewal or fiscal report is tracked. An expiry date is not used in its place.',
    ja: '許可年月日の列がないため、更新と決算変更届の期限は管理されません。満了日を代わりに使うことはありません。',
  },
  defaultedRows_one: {
    en: '{{count}} row does not state its authority or license type. Governor and General are used where missing.',
    ja: '許可行政庁または一般・特定の記載がない行が{{count}}件あります。記載がない項目は「知事」「一般」として追加します。',
  },
  defaultedRows_other: {
    en: '{{count}} rows do not state their authority or license type. Governor and General are used where missing.',
    ja: '許可行政庁または一般・特定の記載がない行が{{count}}件あります。記載がない項目は「知事」「一般」として追加します。',
  },
  matchedColumns: {
    en: '{{matchedCount}} of {{totalCount}} columns matched',
    ja: '{{totalCount}}列中{{matchedCount}}列を認識',
  },
  unmatchedColumns_one: { en: '{{headers}} is kept in the notes', ja: '{{headers}}はメモに残します' },
  unmatchedColumns_other: { en: '{{headers}} are kept in the notes', ja: '{{headers}}はメモに残します' },
  reassignHint: {
    en: 'Tap to change what a column is read as',
    ja: 'タップすると列の割り当てを変更できます',
  },
  quoted: { en: '“{{text}}”', ja: '「{{text}}」' },
  columnsTitle: { en: 'Columns', ja: '列の割り当て' },
  unnamedColumn: { en: 'Column {{columnNumber}}', ja: '{{columnNumber}}列目' },
  overdueQuestion_one: {
    en: '{{count}} fiscal report is past its due date',
    ja: '提出期限を過ぎた決算変更届が{{count}}件あります',
  },
  overdueQuestion_other: {
    en: '{{count}} fiscal reports are past their due date',
    ja: '提出期限を過ぎた決算変更届が{{count}}件あります',
  },
  overdueHint: {
    en: 'Choose one. You can change it for each client later.',
    ja: 'どちらかを選んでください。あとから顧客ごとに変更できます。',
  },
  filed: { en: 'Already filed', ja: '提出済み' },
  unfiled: { en: 'Not filed', ja: '未提出' },
  row: { en: 'Row {{rowNumber}}', ja: '{{rowNumber}}行目' },
  yearEnd: { en: '{{yearEnd}}', ja: '{{yearEnd}}決算' },
  tradeCount_zero: { en: 'no trades', ja: '業種未設定' },
  tradeCount_one: { en: '{{count}} trade', ja: '{{count}}業種' },
  tradeCount_other: { en: '{{count}} trades', ja: '{{count}}業種' },
  noLicenseDate: { en: 'No license date', ja: '許可年月日なし' },
  sameAsStored: {
    en: 'Same name and number as an existing client',
    ja: '同じ商号・許可番号の顧客が登録済みです',
  },
  licenseDateDiffers: {
    en: 'The license date differs and is not updated. Pasted: {{pastedDate}}. Stored: {{storedDate}}.',
    ja: '許可年月日が異なります（上書きはしません）。貼り付け：{{pastedDate}}、登録済み：{{storedDate}}',
  },
  sameName: {
    en: 'A client with this name and another number is already stored. This row adds a second one.',
    ja: '同じ商号で許可番号の異なる顧客が登録済みです。この行は別の顧客として追加します。',
  },
  sameAsRow: {
    en: 'Same name and number as row {{rowNumber}}. Both are added.',
    ja: '{{rowNumber}}行目と同じ商号・許可番号です。どちらも追加します。',
  },
  add_one: { en: 'Add {{count}} client', ja: '{{count}}件を追加' },
  add_other: { en: 'Add {{count}} clients', ja: '{{count}}件を追加' },
  added_one: { en: '{{count}} client added', ja: '顧客を{{count}}件追加しました' },
  added_other: { en: '{{count}} clients added', ja: '顧客を{{count}}件追加しました' },
} as const;

export const importRefusal = {
  empty: { en: 'Paste the table first.', ja: '表を貼り付けてください。' },
  tooManyCharacters: {
    en: 'The text is longer than {{maxCharacterCount}} characters. Paste it in smaller parts.',
    ja: '{{maxCharacterCount}}文字を超えています。何回かに分けて貼り付けてください。',
  },
  tooManyRows: {
    en: 'The table has more than {{maxRowCount}} rows. Paste it in smaller parts.',
    ja: '{{maxRowCount}}行を超えています。何回かに分けて貼り付けてください。',
  },
  tooManyColumns: {
    en: 'The table has more than {{maxColumnCount}} columns. Copy only the columns about the clients.',
    ja: '{{maxColumnCount}}列を超えています。必要な列だけをコピーしてください。',
  },
  noHeader: {
    en: 'No header row was found. Copy it too, with column names such as “Trade name” and “Fiscal year-end”.',
    ja: '見出しの行が見つかりません。「商号」「決算日」などの列名がある行も一緒にコピーしてください。',
  },
  secondHeader: {
    en: 'Row {{rowNumber}} starts a second table with other columns. Paste one table at a time.',
    ja: '{{rowNumber}}行目から、列の異なる別の表が始まっています。表を1つずつ貼り付けてください。',
  },
  noRows: { en: 'There are no clients below the header row.', ja: '見出しの下に顧客の行がありません。' },
  unbalancedQuote: {
    en: 'Row {{rowNumber}} has a cell that starts with a quotation mark (") and does not end with one. Remove the mark and paste again.',
    ja: '{{rowNumber}}行目に、引用符（"）で始まり引用符で終わらないセルがあります。引用符を取り除いて貼り付け直してください。',
  },
} as const;

export const cellError = {
  tradeNameMissing: {
    en: 'The trade name is empty. Write the client’s name.',
    ja: '商号が空欄です。商号又は名称を入力してください。',
  },
  yearEndMissing: {
    en: '{{column}} is empty. Write a month or a date, such as March or 3/31.',
    ja: '{{column}}が空欄です。「3月」「3/31」のように入力してください。',
  },
  yearEndInvalid: {
    en: '{{column}} “{{value}}” is not a clear year-end. Write a month or a date, such as March or 3/31.',
    ja: '{{column}}「{{value}}」を読み取れません。「3月」「3/31」のように入力してください。',
  },
  yearEndConflict: {
    en: '{{column}} “{{value}}” is not in the month that the other column gives. Correct one of them.',
    ja: '{{column}}「{{value}}」が決算月の列と一致しません。どちらかを修正してください。',
  },
  dateInvalid: {
    en: '{{column}} “{{value}}” is not a date. Write one date, such as 2021-06-10 or R3.6.10.',
    ja: '{{column}}「{{value}}」を読み取れません。「2021/6/10」「R3.6.10」のように日付を1つ入力してください。',
  },
  dateNonexistent: {
    en: '{{column}} “{{value}}” does not exist. Write a day that is on the calendar.',
    ja: '{{column}}「{{value}}」は存在しない日付です。暦にある日付を入力してください。',
  },
  dateOutOfRange: {
    en: '{{column}} “{{value}}” is out of range. Write a date from 1989 to 2099.',
    ja: '{{column}}「{{value}}」は範囲外です。1989年から2099年までの日付を入力してください。',
  },
  dateConflict: {
    en: '{{column}} “{{value}}” differs from another license date in this row. Keep only the earliest current one.',
    ja: '{{column}}「{{value}}」が同じ行の別の許可年月日と異なります。有効な許可のうち最も早い日付だけを残してください。',
  },
  dateInFuture: {
    en: '{{column}} “{{value}}” is in the future. Write the first day of the current term, not its expiry.',
    ja: '{{column}}「{{value}}」は未来の日付です。満了日ではなく、現在の有効期間の初日を入力してください。',
  },
  expiryConflict: {
    en: '{{column}} “{{value}}” ends less than five years after the license date. Write the first day of that term as the license date.',
    ja: '{{column}}「{{value}}」は許可年月日から5年未満で満了しています。その有効期間の初日を許可年月日に入力してください。',
  },
  renewalOutsideTerm: {
    en: '{{column}} “{{value}}” is not between the license date and today. Empty it unless the next renewal is pending.',
    ja: '{{column}}「{{value}}」は許可年月日から今日までの日付ではありません。更新申請中でなければ空欄にしてください。',
  },
  yearAmbiguous: {
    en: '{{column}} “{{value}}” needs an era or a four-digit year, such as R3.6.10.',
    ja: '{{column}}「{{value}}」は年を特定できません。「R3.6.10」のように元号を付けるか、西暦4桁で入力してください。',
  },
  dayOrderAmbiguous: {
    en: '{{column}} “{{value}}” can be read as two dates. Write the year first, such as 2021-06-10.',
    ja: '{{column}}「{{value}}」は月と日を区別できません。「2021/6/10」のように年から入力してください。',
  },
  rangeRequired: {
    en: '{{column}} “{{value}}” may be the expiry date. Write the term from its first day, such as R3.6.10 ~ R8.6.9.',
    ja: '{{column}}「{{value}}」は満了日の可能性があります。「R3.6.10〜R8.6.9」のように初日から入力してください。',
  },
  tradeUnknown: {
    en: '{{column}} “{{value}}” is not one of the 29 trades. Write their names or abbreviations with separators, such as 建築、大工.',
    ja: '{{column}}「{{value}}」は29業種にありません。「建築、大工」のように業種名か略号を区切って入力してください。',
  },
  authorityUnknown: {
    en: '{{column}} “{{value}}” is not one authority. Write Governor or Minister.',
    ja: '{{column}}「{{value}}」を読み取れません。「知事」か「大臣」のどちらかを入力してください。',
  },
  licenseTypeUnknown: {
    en: '{{column}} “{{value}}” is not one license type. Write General or Special.',
    ja: '{{column}}「{{value}}」を読み取れません。「一般」か「特定」のどちらかを入力してください。',
  },
  statusUnknown: {
    en: '{{column}} “{{value}}” is not a status. Write Prospect, Engaged or Retainer.',
    ja: '{{column}}「{{value}}」を読み取れません。「見込み」「受任中」「顧問」のいずれかを入力してください。',
  },
  changeInvalid: {
    en: '{{column}} “{{value}}” is not a change. Write one to a line, such as 2026-04-01 | Officer | 30 days.',
    ja: '{{column}}「{{value}}」を読み取れません。「2026-04-01 | 役員等 | 30日以内」のように1行に1件ずつ入力してください。',
  },
  licenseDateRequired: {
    en: '{{column}} “{{value}}” needs a license date. Write one, or empty this cell.',
    ja: '{{column}}「{{value}}」には許可年月日が必要です。許可年月日を入力するか、このセルを空にしてください。',
  },
  shortTextTooLong: {
    en: '{{column}} “{{value}}” is too long. Use 100 characters or fewer.',
    ja: '{{column}}「{{value}}」が長すぎます。100文字以内にしてください。',
  },
  mediumTextTooLong: {
    en: '{{column}} “{{value}}” is too long. Use 500 characters or fewer.',
    ja: '{{column}}「{{value}}」が長すぎます。500文字以内にしてください。',
  },
  longTextTooLong: {
    en: 'The notes are too long. Use 10,000 characters or fewer.',
    ja: 'メモが長すぎます。10,000文字以内にしてください。',
  },
  extraCells: {
    en: 'This row has more cells than the header. Put quotation marks around a value that contains the separator.',
    ja: '見出しよりセルの数が多い行です。区切り文字を含む値は引用符（"）で囲んでください。',
  },
  rowTruncated: {
    en: 'This row is cut off. Share the register again and paste all of it.',
    ja: 'この行は途中で切れています。台帳をもう一度共有し、全体を貼り付けてください。',
  },
} as const;

export const registerExport = {
  action: { en: 'Share the client register', ja: '顧客台帳を共有' },
  title: { en: 'Share the register', ja: '顧客台帳の共有' },
  leavesTitle: { en: 'The text leaves the app', ja: 'テキストはアプリの外に出ます' },
  leavesMessage: {
    en: 'It goes to wherever you send it. Choose a destination that is fit for client information.',
    ja: '選んだ共有先にそのまま渡ります。顧客情報を扱ってよい共有先を選んでください。',
  },
  includedTitle: { en: 'What it contains', ja: '含まれるもの' },
  includedMessage: {
    en: 'Every client’s details and notes, unfiled fiscal reports and changes, and pending renewals.',
    ja: 'すべての顧客の登録内容とメモ、未提出の決算変更届・変更届、申請中の更新。',
  },
  excludedTitle: { en: 'What it does not contain', ja: '含まれないもの' },
  excludedMessage: {
    en: 'Filing history, filed changes, checklists, schedules, quotes, self-checks and fee defaults.',
    ja: '提出履歴、提出済みの変更、必要書類リスト、日程、見積り、要件チェック、法定費用の既定額。',
  },
  restoreTitle: { en: 'On a new phone', ja: '新しい端末への移行' },
  restoreMessage: {
    en: 'Paste the text into Kyokacho to get the same clients and deadlines. It also pastes into a spreadsheet.',
    ja: '許可帳に貼り付けると、同じ顧客と期限が入ります。表計算ソフトにも貼り付けられます。',
  },
  share_one: { en: 'Share {{count}} client', ja: '{{count}}件を共有' },
  share_other: { en: 'Share {{count}} clients', ja: '{{count}}件を共有' },
  partsHint: {
    en: 'The register is too long for one share. Share all {{count}} parts; each is a complete table.',
    ja: '一度に共有できない長さのため、{{count}}回に分けます。すべて共有してください。それぞれ単独で取り込めます。',
  },
  part: { en: 'Part {{partNumber}} of {{partCount}}', ja: '{{partNumber}}/{{partCount}}部' },
  emptyMessage: {
    en: 'Add clients first, then share the register.',
    ja: '顧客を追加すると、台帳を共有できます。',
  },
  tableTitle_one: { en: 'Kyokacho client register · {{count}} client', ja: '許可帳 顧客台帳 · {{count}}件' },
  tableTitle_other: {
    en: 'Kyokacho client register · {{count}} clients',
    ja: '許可帳 顧客台帳 · {{count}}件',
  },
  tradeSeparator: { en: '; ', ja: '、' },
} as const;
