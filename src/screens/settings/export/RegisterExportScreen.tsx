import { type ReactNode, useMemo } from 'react';

import { AddClientButton } from '../../../components/clients/AddClientButton';
import { ExplanationCard } from '../../../components/ExplanationCard';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/primitives/Button';
import { RowsCard } from '../../../components/primitives/Card';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { ListRow } from '../../../components/primitives/ListRow';
import { Notice } from '../../../components/primitives/Notice';
import { useClientCases, useToday } from '../../../hooks/useAppStore';
import { useShare } from '../../../hooks/useShare';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatRegisterParts } from '../../../i18n/registerText';

const TOPICS = [
  { topic: 'leaves', icon: 'exit-outline' },
  { topic: 'included', icon: 'checkmark-circle-outline' },
  { topic: 'excluded', icon: 'remove-circle-outline' },
  { topic: 'restore', icon: 'phone-portrait-outline' },
] as const;

export function RegisterExportScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const shareText = useShare();
  const clientCases = useClientCases();
  const today = useToday();
  const parts = useMemo(() => formatRegisterParts(locale, clientCases, today), [locale, clientCases, today]);
  const onlyPart = parts.length === 1 ? parts[0] : undefined;

  return (
    <Screen
      header={<PageHeader title={t('registerExport.title')} />}
      footer={
        onlyPart && (
          <Button
            icon="share-outline"
            label={t('registerExport.share', { count: onlyPart.clientCount })}
            onPress={() => shareText(onlyPart.text)}
          />
        )
      }
    >
      <ScrollBody>
        {parts.length === 0 ? (
          <EmptyState
            icon="people-outline"
            title={t('clientList.emptyTitle')}
            message={t('registerExport.emptyMessage')}
          >
            <AddClientButton />
          </EmptyState>
        ) : (
          <ExplanationCard
            items={TOPICS.map(({ topic, icon }) => ({
              icon,
              title: t(`registerExport.${topic}Title`),
              message: t(`registerExport.${topic}Message`),
            }))}
          />
        )}
        {parts.length > 1 && (
          <>
            <Notice tone="info" message={t('registerExport.partsHint', { count: parts.length })} />
            <RowsCard>
              {parts.map(({ text, clientCount }, index) => (
                <ListRow
                  key={index}
                  icon="share-outline"
                  title={t('registerExport.part', { partNumber: index + 1, partCount: parts.length })}
                  detail={t('clientList.count', { count: clientCount })}
                  onPress={() => shareText(text)}
                />
              ))}
            </RowsCard>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
