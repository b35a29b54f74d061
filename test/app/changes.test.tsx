import { screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fileDeadline,
  getButton,
  getOption,
  openClient,
  openTab,
  pickDate,
  selectOption,
  tapButton,
  tapCheckbox,
} from '../support/userActions';

async function openChanges(caseOverrides = {}) {
  const app = await renderApp({
    now: '2026-04-10',
    clientCases: [buildCase({ licenseDate: null, ...caseOverrides })],
  });
  await openClient();
  await tapButton('Changes');
  return app;
}

const storedChange = { id: 'change', description: 'New director' };

describe('change log', () => {
  it('preselects the window from the category', async () => {
    await openChanges();
    await tapButton('Log a change');

    await selectOption('Dedicated engineer');

    expect(getOption('2 weeks')).toBeChecked();
  });

  it('previews the due date of a future change', async () => {
    await openChanges();
    await tapButton('Log a change');

    await pickDate('Change date', '2026-06-01');

    expect(screen.getByText('Due Wed, Jul 1, 2026')).toBeOnTheScreen();
  });

  it('keeps a window that the user has picked when the category changes', async () => {
    await openChanges();
    await tapButton('Log a change');
    await selectOption('2 weeks');

    await selectOption('Capital');

    expect(getOption('2 weeks')).toBeChecked();
  });

  it('lists the other changes below the form, newest first', async () => {
    await openChanges({ changes: [{ changeDate: '2026-02-01' }, { changeDate: '2025-01-15' }] });

    await tapButton('Log a change');

    expect(screen.getAllByText(/^(Feb 1, 2026|Jan 15, 2025)$/).map(({ props }) => props.children)).toEqual([
      'Feb 1, 2026',
      'Jan 15, 2025',
    ]);
  });

  it('removes the deadline when the change is filed in the form', async () => {
    await openChanges({ changes: [storedChange] });
    await tapButton(/New director/);

    await tapCheckbox('Filed');
    await tapButton('Save');

    await openTab('Deadlines');
    expect(screen.getByText('No deadlines yet')).toBeOnTheScreen();
  });

  it('shows a filing from the deadline list in the form', async () => {
    await openChanges({ changes: [storedChange] });
    await openTab('Deadlines');
    await fileDeadline(/Change notice, Due/);

    await openTab('Clients');
    await tapButton(/New director/);

    expect(getButton('Filed on')).toHaveAccessibilityValue({ text: 'Fri, Apr 10, 2026' });
  });

  it('deletes a change together with its filed mark', async () => {
    const { loadRecords } = await openChanges({
      changes: [storedChange],
      filedMarks: [{ kind: 'change', periodKey: 'change' }],
    });
    await tapButton(/New director/);

    await tapButton('Delete change');
    await tapButton('Delete');

    expect((await loadRecords()).clientCases[0]).toMatchObject({ changes: [], filedMarks: [] });
  });
});
