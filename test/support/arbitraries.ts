import * as fc from 'fast-check';

import { addDays, getMaxDaysInMonth } from '../../src/domain/calendarDate';
import { TRADES } from '../../src/domain/catalog';
import { getExpiryDate } from '../../src/domain/deadlineRules';
import { getPeriodEnd } from '../../src/domain/fiscalPeriods';
import {
  AUTHORITIES,
  CHANGE_CATEGORIES,
  CLIENT_STATUSES,
  FILING_WINDOWS,
  LICENSE_TYPES,
} from '../../src/domain/types';
import { buildCase } from './builders';

const TEXT_FRAGMENTS = [
  '"',
  "'",
  '\t',
  '\n',
  '=',
  '+',
  '-',
  '@',
  ',',
  ';',
  '|',
  ' ',
  '\\',
  '0',
  '12',
  'a',
  'なし',
  '株式会社',
  '𠮷',
  '商号',
  "'); DROP TABLE clients; --",
];

export const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength: 5 })
  .map((fragments) => fragments.join('').trim())
  .filter((text) => text.length <= 100);

export const pastDateArbitrary = fc.nat(2500).map((dayCount) => addDays('2026-08-03', -dayCount));

export const changeFieldsArbitrary = fc.record({
  category: fc.constantFrom(...CHANGE_CATEGORIES),
  description: textArbitrary.map((text) => text.replaceAll('\n', ' ')),
  changeDate: pastDateArbitrary,
  window: fc.constantFrom(...FILING_WINDOWS),
});

export const clientFieldsArbitrary = fc
  .record({
    tradeName: textArbitrary.filter((text) => text !== ''),
    licenseNumber: textArbitrary.map((text) => text || null),
    authority: fc.constantFrom(...AUTHORITIES),
    licenseType: fc.constantFrom(...LICENSE_TYPES),
    trades: fc.subarray(TRADES.map(({ id }) => id)),
    licenseDate: fc.option(pastDateArbitrary),
    status: fc.constantFrom(...CLIENT_STATUSES),
    notes: textArbitrary,
    fiscalEndMonth: fc.integer({ min: 1, max: 12 }),
    fiscalEndDay: fc.constantFrom(1, 20, 28, 29, 30, 31),
    priorPeriodEnds: fc.subarray(['2021-09-30', '2024-03-31', '2025-11-15']),
    firstYear: fc.integer({ min: 2021, max: 2026 }),
  })
  .map(({ firstYear, ...fields }) => {
    const yearEnd = {
      fiscalEndMonth: fields.fiscalEndMonth,
      fiscalEndDay: Math.min(fields.fiscalEndDay, getMaxDaysInMonth(fields.fiscalEndMonth)),
    };
    return { ...fields, ...yearEnd, firstTrackedPeriodEnd: getPeriodEnd(yearEnd, firstYear) };
  });

export const clientCaseArbitrary = fc
  .record({
    fields: clientFieldsArbitrary,
    filedYears: fc.subarray([2021, 2022, 2023, 2024, 2025]),
    renewalFiledOn: fc.option(pastDateArbitrary, { freq: 2 }),
    changes: fc.array(changeFieldsArbitrary, { maxLength: 3 }),
  })
  .map(({ fields, filedYears, renewalFiledOn, changes }) => {
    const fiscalMarks = filedYears.map((year) => ({ kind: 'fiscal', periodKey: getPeriodEnd(fields, year) }));
    const renewalMarks =
      fields.licenseDate && renewalFiledOn
        ? [{ kind: 'renewal', periodKey: getExpiryDate(fields.licenseDate), filedOn: renewalFiledOn }]
        : [];
    return buildCase({ ...fields, changes, filedMarks: [...fiscalMarks, ...renewalMarks] });
  });
