import { type ChecklistState, findChecklist, getChecklistState } from '../../domain/checklists';
import { removeById, upsertById } from '../../domain/collections';
import { updateClientCase } from '../../domain/records';
import type { Checklist, ChecklistItem, Procedure } from '../../domain/types';
import type { ActionContext } from '../actionContext';

export interface ChecklistKey {
  clientId: string;
  procedure: Procedure;
}

export interface ChecklistActions {
  toggleChecklistItem: (key: ChecklistKey, itemId: string) => Promise<void>;
  saveCustomItem: (key: ChecklistKey, item: Omit<ChecklistItem, 'custom'>) => Promise<void>;
  deleteCustomItem: (key: ChecklistKey, itemId: string) => Promise<void>;
  /** Unchecks every item. Custom items remain. */
  clearCheckedItems: (key: ChecklistKey) => Promise<void>;
  /** Assigns the items that were checked for another period to the open one. */
  keepCheckedItems: (key: ChecklistKey) => Promise<void>;
}

type ChecklistPatch = Partial<Pick<Checklist, 'items' | 'periodKey'>>;

export function createChecklistActions({
  store,
  commitRecords,
  commitDeletion,
  createId,
  getTimestamp,
}: ActionContext): ChecklistActions {
  function commitChecklist(
    { clientId, procedure }: ChecklistKey,
    getPatch: (state: ChecklistState) => ChecklistPatch,
    commit = commitRecords,
  ): Promise<void> {
    return commit((records) =>
      updateClientCase(records, clientId, (clientCase) => {
        const state = getChecklistState(clientCase, procedure, store.getState().today);
        const checklist: Checklist = {
          id: findChecklist(clientCase, procedure)?.id ?? createId(),
          clientId,
          procedure,
          periodKey: state.periodKey,
          items: state.items,
          updatedAt: getTimestamp(),
          ...getPatch(state),
        };
        return { ...clientCase, checklists: upsertById(clientCase.checklists, checklist) };
      }),
    );
  }

  return {
    toggleChecklistItem: (key, itemId) =>
      commitChecklist(key, ({ items }) => ({
        items: items.map((item) => (item.id === itemId ? { ...item, checked: !item.checked } : item)),
      })),

    saveCustomItem: (key, item) =>
      commitChecklist(key, ({ items }) => ({ items: upsertById(items, { ...item, custom: true }) })),

    deleteCustomItem: (key, itemId) =>
      commitChecklist(key, ({ items }) => ({ items: removeById(items, itemId) }), commitDeletion),

    clearCheckedItems: (key) =>
      commitChecklist(key, ({ items }) => ({ items: items.map((item) => ({ ...item, checked: false })) })),

    keepCheckedItems: (key) => commitChecklist(key, ({ openPeriodKey }) => ({ periodKey: openPeriodKey })),
  };
}
