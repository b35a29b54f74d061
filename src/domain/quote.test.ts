import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/property';
import { getTaxYen } from './quote';

describe('getTaxYen', () => {
  it.each([
    [100, 29, 29],
    [3000, 8.2, 246],
    [999, 10, 99],
    [200_000, 0, 0],
  ])('taxes ¥%i at %d percent as ¥%i', (officeFeeYen, taxRatePct, expectedYen) => {
    expect(getTaxYen(officeFeeYen, taxRatePct)).toBe(expectedYen);
  });

  it('equals BigInt arithmetic for every rate and up to a million maximum lines', () => {
    const officeFee = fc.oneof(fc.nat(100_000), fc.integer({ min: 0, max: 99_999_999_000_000 }));

    fc.assert(
      fc.property(officeFee, fc.nat(10_000), (officeFeeYen, basisPoints) => {
        expect(BigInt(getTaxYen(officeFeeYen, basisPoints / 100))).toBe(
          (BigInt(officeFeeYen) * BigInt(basisPoints)) / 10_000n,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
