import { overrideColumn } from './columns';

describe('overrideColumn', () => {
  it.each([
    ['tradeName', { 2: 'tradeName' }],
    ['notes', { 1: 'notes', 2: 'notes' }],
  ])('assigns %s to a second column as %j', (field, expectedOverrides) => {
    expect(overrideColumn({ 1: field }, 2, field)).toEqual(expectedOverrides);
  });
});
