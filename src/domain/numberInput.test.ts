import { yenAmountSchema } from './numberInput';

describe('yenAmountSchema', () => {
  it.each([
    ['0', 0],
    ['99,999,999', 99_999_999],
    ['９５０００', 95_000],
    ['２００，０００', 200_000],
    ['¥1,000', 1000],
    ['￥ 1000', 1000],
    [' 1000円 ', 1000],
  ])('reads "%s" as %i', (text, expectedYen) => {
    expect(yenAmountSchema.parse(text)).toBe(expectedYen);
  });

  it.each(['-1', '1.5', '1.000', '100000000', '8,2', '1,0000', '1e3', '0x10', '.', '¥', 'abc'])(
    'rejects "%s"',
    (text) => {
      expect(yenAmountSchema.safeParse(text).error.issues).toMatchObject([{ message: 'amountInvalid' }]);
    },
  );
});
