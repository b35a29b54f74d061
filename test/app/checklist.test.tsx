import { fireEvent, screen, within } from '@testing-library/react-native';

import { DOCUMENT_TEMPLATES } from '../../src/domain/catalog';
import { buildCase, buildCheckedItem } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterText, getButton, getCheckbox, tapButton, tapCheckbox } from '../support/userActions';

const customItem = { id: 'seal', label: 'Seal certificate', checked: true, custom: true };

async function openRenewalChecklist(checklist?) {
  const checklists = checklist ? [{ procedure: 'renewal', periodKey: '2029-06-09', ...checklist }] : [];
  const app = await renderApp({ clientCases: [buildCase({ licenseDate: '2024-06-10', checklists })] });
  await tapButton(/Renewal, Due/);
  await tapButton(/^Renewal, Due/);
  return app;
}

describe('document checklist', () => {
  it('shows progress on the deadline row after three taps from it', async () => {
    await openRenewalChecklist();

    await tapCheckbox('License application');

    await tapButton('Back');
    await tapButton('Back');
    expect(within(getButton(/Renewal, Due/)).getByText('1/10')).toBeOnTheScreen();
  });

  it('stores ten checks that are made before the first write finishes', async () => {
    const { loadRecords } = await openRenewalChecklist();

    for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
    await advanceTime(0);

    expect(
      (await loadRecords()).clientCases[0].checklists[0].items.filter(({ checked }) => checked),
    ).toHaveLength(10);
  });

  it('leaves an item unchecked when its write fails', async () => {
    const { failWrites } = await openRenewalChecklist();
    failWrites();

    await tapCheckbox('License application');

    expect(getCheckbox('License application')).not.toBeChecked();
  });

  it('adds a custom item', async () => {
    await openRenewalChecklist();
    await tapButton('Add item');

    await enterText('Document name', 'Seal certificate');
    await tapButton('Add');

    expect(getCheckbox('Seal certificate')).not.toBeChecked();
  });

  it('rejects an empty custom item in place', async () => {
    await openRenewalChecklist();
    await tapButton('Add item');

    await tapButton('Add');

    expect(screen.getByText('Enter the name of the document.')).toBeOnTheScreen();
  });

  it('removes a custom item', async () => {
    await openRenewalChecklist({ items: [customItem] });

    await tapButton('Remove Seal certificate');

    expect(screen.getByText('0/10')).toBeOnTheScreen();
  });

  it('keeps custom items when it is cleared', async () => {
    await openRenewalChecklist({ items: [customItem] });

    await tapButton('Clear');
    await tapButton('Clear ticks');

    expect(getCheckbox('Seal certificate')).not.toBeChecked();
  });

  it('names the period of items that were checked for another one', async () => {
    await openRenewalChecklist({ periodKey: '2024-06-09', items: [buildCheckedItem('pledge')] });

    expect(screen.getByText(/another period: Term through Jun 9, 2024/)).toBeOnTheScreen();
  });

  it.each([
    ['Keep ticks', '1/10'],
    ['Clear ticks', '0/10'],
  ])('resolves items from another period with "%s" to %s', async (answer, expectedProgress) => {
    await openRenewalChecklist({ periodKey: '2024-06-09', items: [buildCheckedItem('pledge')] });

    await tapButton(answer);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
    expect(screen.queryByText(/another period/)).not.toBeOnTheScreen();
  });

  it('shares only the unchecked items', async () => {
    const { shareText } = await openRenewalChecklist({
      items: DOCUMENT_TEMPLATES.renewal.slice(1, -1).map(({ id }) => buildCheckedItem(id)),
    });

    await tapButton('Share missing');

    expect(shareText).toHaveBeenCalledWith(
      expect.stringContaining(
        'license renewal:\n\n- License application (Form 1)\n- Proof of full-time work\n\nPlease send',
      ),
    );
  });

  it('reports a share sheet that fails to open', async () => {
    const { shareText } = await openRenewalChecklist();
    shareText.mockRejectedValue(new Error('No activity found'));

    await tapButton('Share missing');

    expect(screen.getByText('Could not open the share sheet. Try again.')).toBeOnTheScreen();
  });
});
