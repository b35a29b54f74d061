import type { ReactNode } from 'react';

import { useLocale } from '../i18n/LocaleContext';
import { ExplanationCard } from './ExplanationCard';

const TOPICS = [
  { topic: 'reference', icon: 'information-circle-outline' },
  { topic: 'confirm', icon: 'library-outline' },
  { topic: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function DisclaimerCard(): ReactNode {
  const { t } = useLocale();
  return (
    <ExplanationCard
      items={TOPICS.map(({ topic, icon }) => ({
        icon,
        title: t(`disclaimer.${topic}Title`),
        message: t(`disclaimer.${topic}Message`),
      }))}
    />
  );
}
