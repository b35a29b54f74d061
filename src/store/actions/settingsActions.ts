import { listFeeOverrides } from '../../domain/feeDefaults';
import { EMPTY_RECORDS } from '../../domain/records';
import type { AppMeta, FeeKey, LanguageSetting } from '../../domain/types';
import type { ActionContext } from '../actionContext';
import { INITIAL_UI_STATE } from '../appState';

export interface SettingsActions {
  acceptDisclaimer: () => Promise<void>;
  saveLanguage: (language: LanguageSetting) => Promise<void>;
  saveFeeDefaults: (amountsYen: Record<FeeKey, number>) => Promise<void>;
  /** Deletes every record. The disclaimer stays accepted and the language stays selected. */
  deleteAllData: (options: { resetsFeeDefaults: boolean }) => Promise<void>;
}

export function createSettingsActions({
  store,
  commitRecords,
  commitDeletion,
}: ActionContext): SettingsActions {
  function commitAppMeta(patch: Partial<AppMeta>): Promise<void> {
    return commitRecords((records) => ({ ...records, appMeta: { ...records.appMeta, ...patch } }));
  }

  return {
    acceptDisclaimer: () => commitAppMeta({ disclaimerAccepted: true }),

    saveLanguage: (language) => commitAppMeta({ language }),

    saveFeeDefaults: (amountsYen) =>
      commitRecords((records) => ({ ...records, feeDefaults: listFeeOverrides(amountsYen) })),

    deleteAllData: async ({ resetsFeeDefaults }) => {
      await commitDeletion(({ appMeta, feeDefaults }) => ({
        ...EMPTY_RECORDS,
        appMeta,
        feeDefaults: resetsFeeDefaults ? [] : feeDefaults,
      }));
      store.setState(({ resetCount }) => ({ ...INITIAL_UI_STATE, resetCount: resetCount + 1 }));
    },
  };
}
