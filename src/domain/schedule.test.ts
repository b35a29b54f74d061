import { buildClient } from '../../test/support/builders';
import { buildScheduleFields, createScheduleDraft, validateScheduleDraft } from './scheduleDraft';

const ministerDraft = createScheduleDraft(buildClient({ authority: 'minister' }));

function listStepDates(editedDayCounts) {
  return buildScheduleFields({ ...ministerDraft, editedDayCounts }, '2026-05-01').steps.map(
    ({ start, end }) => [start, end],
  );
}

describe('buildScheduleFields', () => {
  it('starts each step of a minister schedule on the day after the previous one', () => {
    expect(listStepDates({})).toEqual([
      ['2026-05-01', '2026-05-07'],
      ['2026-05-08', '2026-05-28'],
      ['2026-05-29', '2026-05-29'],
      ['2026-05-30', '2026-08-27'],
      ['2026-08-28', '2026-08-28'],
    ]);
  });

  it('puts the notice on Jul 29 with 60 processing days', () => {
    expect(listStepDates({ processing: '６０日' }).at(-1)).toEqual(['2026-07-29', '2026-07-29']);
  });

  it('gives a step of 0 days one date and no time', () => {
    expect(listStepDates({ requirementCheck: '0' }).slice(0, 2)).toEqual([
      ['2026-05-01', '2026-05-01'],
      ['2026-05-01', '2026-05-21'],
    ]);
  });
});

describe('validateScheduleDraft', () => {
  it.each(['1', '365'])('accepts %s processing days', (processing) => {
    expect(validateScheduleDraft({ ...ministerDraft, editedDayCounts: { processing } })).toEqual({});
  });

  it.each(['-1', '366', ''])('rejects a step length of "%s"', (application) => {
    expect(validateScheduleDraft({ ...ministerDraft, editedDayCounts: { application } })).toEqual({
      application: 'stepDaysInvalid',
    });
  });
});
