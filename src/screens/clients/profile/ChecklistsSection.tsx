import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DividedRows } from '../../../components/primitives/Card';
import { Icon } from '../../../components/primitives/Icon';
import { ProgressBar } from '../../../components/primitives/ProgressBar';
import { Text } from '../../../components/primitives/Text';
import { getChecklistProgress, getChecklistState } from '../../../domain/checklists';
import { type ClientCase, type Procedure, PROCEDURES } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatProgress } from '../../../i18n/numberFormats';
import { useAppNavigation } from '../../../navigation/routes';
import { SectionCard } from './SectionCard';

function ProcedureRow({
  clientCase,
  procedure,
}: {
  clientCase: ClientCase;
  procedure: Procedure;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const progress = getChecklistProgress(getChecklistState(clientCase, procedure, useToday()));
  const label = t(`procedure.${procedure}`);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${t('deadline.documentProgress', { ...progress })}`}
      onPress={() => navigation.navigate('Checklist', { clientId: clientCase.client.id, procedure })}
      className="min-h-12 flex-row items-center gap-2 py-2 active:opacity-60"
    >
      <Text className="flex-1">{label}</Text>
      <View className="w-1/5">
        <ProgressBar value={progress.checkedCount} maximum={progress.totalCount} />
      </View>
      <Text className="min-w-10 text-right text-secondary text-muted">{formatProgress(progress)}</Text>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

export function ChecklistsSection({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t } = useLocale();
  return (
    <SectionCard
      icon="folder-outline"
      title={t('checklist.title')}
      isInitiallyExpanded
      isEmpty={clientCase.checklists.length === 0}
      emptyMessage={t('checklist.notStarted')}
    >
      <DividedRows>
        {PROCEDURES.map((procedure) => (
          <ProcedureRow key={procedure} clientCase={clientCase} procedure={procedure} />
        ))}
      </DividedRows>
    </SectionCard>
  );
}
