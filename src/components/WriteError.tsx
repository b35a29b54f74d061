import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLocale } from '../i18n/LocaleContext';
import { Notice } from './primitives/Notice';

export function WriteError(): ReactNode {
  const message = useLocale().t('common.writeFailed');
  useAnnouncement(message);
  return <Notice tone="error" message={message} />;
}
