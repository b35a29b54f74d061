import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../i18n/LocaleContext';
import { PageHeader } from './layout/PageHeader';
import { Screen } from './layout/Screen';
import { ScrollBody } from './layout/ScrollBody';
import { Button } from './primitives/Button';
import { EmptyState } from './primitives/EmptyState';

/** Replaces a screen whose record was deleted while it was open, such as from another tab. */
export function DeletedRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen header={<PageHeader title={title} />}>
      <ScrollBody>
        <EmptyState
          icon="trash-outline"
          title={t('common.deletedTitle')}
          message={t('common.deletedMessage')}
        >
          <Button variant="secondary" label={t('common.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
