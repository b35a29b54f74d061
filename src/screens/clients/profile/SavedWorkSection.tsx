import type { ReactNode } from 'react';

import { SavedWorkRow } from '../../../components/clients/SavedWorkRow';
import { Button } from '../../../components/primitives/Button';
import { PagedRows } from '../../../components/primitives/PagedRows';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import { compareStrings } from '../../../domain/collections';
import { listInterviews } from '../../../domain/selfCheck';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { SectionCard } from './SectionCard';

export function SavedWorkSection({ clientId }: { clientId: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const allQuotes = useAppStore((state) => state.records.quotes);
  const allResults = useAppStore((state) => state.records.selfCheckResults);
  const quotes = allQuotes.filter((quote) => quote.clientId === clientId);
  const interviews = listInterviews(allResults.filter((result) => result.clientId === clientId));
  const records = [...quotes, ...interviews].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
  return (
    <SectionCard
      icon="calculator-outline"
      title={t('clientProfile.savedWork')}
      count={records.length}
      emptyMessage={t('clientProfile.noSavedWork')}
    >
      <PagedRows items={records} renderRow={(record) => <SavedWorkRow record={record} />} />
      <TwoColumns>
        <Button
          variant="link"
          icon="add"
          label={t('selfCheck.title')}
          onPress={() => navigation.navigate('SelfCheck', { clientId })}
        />
        <Button
          variant="link"
          icon="add"
          label={t('quote.title')}
          onPress={() => navigation.navigate('QuoteEditor', { clientId })}
        />
      </TwoColumns>
    </SectionCard>
  );
}
