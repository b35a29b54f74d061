import type { ReactNode } from 'react';

import { ChangeRow } from '../../../components/clients/ChangeRow';
import { Button } from '../../../components/primitives/Button';
import { PagedRows } from '../../../components/primitives/PagedRows';
import { listChangesNewestFirst } from '../../../domain/changes';
import type { ClientCase } from '../../../domain/types';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { SectionCard } from './SectionCard';

export function ChangesSection({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <SectionCard
      icon="swap-horizontal-outline"
      title={t('change.section')}
      count={clientCase.changes.length}
      emptyMessage={t('change.empty')}
    >
      <PagedRows
        items={listChangesNewestFirst(clientCase)}
        renderRow={(change) => <ChangeRow clientCase={clientCase} change={change} />}
      />
      <Button
        variant="link"
        icon="add"
        label={t('change.add')}
        onPress={() => navigation.navigate('ChangeEditor', { clientId: clientCase.client.id })}
      />
    </SectionCard>
  );
}
