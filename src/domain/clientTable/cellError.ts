export type CellErrorCode =
  | 'tradeNameMissing'
  | 'yearEndMissing'
  | 'yearEndInvalid'
  | 'yearEndConflict'
  | 'dateInvalid'
  | 'dateNonexistent'
  | 'dateOutOfRange'
  | 'dateConflict'
  | 'dateInFuture'
  | 'expiryConflict'
  | 'renewalOutsideTerm'
  | 'yearAmbiguous'
  | 'dayOrderAmbiguous'
  | 'rangeRequired'
  | 'tradeUnknown'
  | 'authorityUnknown'
  | 'licenseTypeUnknown'
  | 'statusUnknown'
  | 'changeInvalid'
  | 'licenseDateRequired'
  | 'shortTextTooLong'
  | 'mediumTextTooLong'
  | 'longTextTooLong'
  | 'extraCells'
  | 'rowTruncated';

/** The value of a cell, or why it cannot be read. `invalidText` narrows the error to a part of the cell. */
export type CellResult<Value> =
  { value: Value; code?: undefined } | { code: CellErrorCode; invalidText?: string };

export interface CellError {
  code: CellErrorCode;
  /** The column's header as pasted; empty for an error of the whole row. */
  column: string;
  value: string;
}

/** Parses each of `texts` and returns the values, or the first error. */
export function parseEach<Value>(
  texts: readonly string[],
  parse: (text: string) => CellResult<Value>,
): CellResult<Value[]> {
  const values: Value[] = [];
  for (const text of texts) {
    const result = parse(text);
    if (result.code) return { code: result.code, invalidText: text };
    values.push(result.value);
  }
  return { value: values };
}
