import { useLocale } from '../i18n/LocaleContext';
import { useActions } from './useAppStore';
import { useServices } from './useServices';

/** Returns a function that opens the share sheet and reports a failure in the snackbar. */
export function useShare(): (text: string) => void {
  const { t } = useLocale();
  const { shareText } = useServices();
  const { showSnackbar } = useActions();
  return (text) => {
    shareText(text).catch(() => showSnackbar(t('common.shareFailed')));
  };
}
