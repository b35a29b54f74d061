import { CHANGE_CATEGORIES, FILING_WINDOWS, LICENSE_TYPES } from '../types';
import { CHANGE_CATALOG, DOCUMENT_TEMPLATES, SELF_CHECK_CATALOG, TRADES } from '.';

const groups = Object.values(SELF_CHECK_CATALOG).flatMap((area) => area.groups);

describe('catalog', () => {
  it('has 29 trades with distinct abbreviations', () => {
    expect(new Set(TRADES.map(({ abbreviation }) => abbreviation)).size).toBe(29);
  });

  it.each(CHANGE_CATEGORIES)('gives the change category %s a known default window', (category) => {
    expect(FILING_WINDOWS).toContain(CHANGE_CATALOG[category].defaultWindow);
  });

  it.each(groups)('gives the self-check group $id a known rule and license type', ({ rule, licenseType }) => {
    expect(['anyOf', 'allOf']).toContain(rule);
    expect([...LICENSE_TYPES, null]).toContain(licenseType);
  });

  it.each([...Object.entries(DOCUMENT_TEMPLATES), ['self-check', groups.flatMap(({ items }) => items)]])(
    'has distinct ids in the %s items',
    (_name, items) => {
      expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
    },
  );
});
