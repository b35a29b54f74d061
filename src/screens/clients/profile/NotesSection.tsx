import type { ReactNode } from 'react';

import { Button } from '../../../components/primitives/Button';
import { Text } from '../../../components/primitives/Text';
import type { Client } from '../../../domain/types';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { SectionCard } from './SectionCard';

export function NotesSection({ client }: { client: Client }): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const hasNotes = client.notes !== '';
  return (
    <SectionCard
      key={String(hasNotes)}
      icon="reader-outline"
      title={t('field.notes')}
      isInitiallyExpanded={hasNotes}
      isEmpty={!hasNotes}
      emptyMessage={t('clientProfile.noNotes')}
    >
      {hasNotes && (
        <Text selectable className="pt-3">
          {client.notes}
        </Text>
      )}
      <Button
        variant="link"
        icon="create-outline"
        label={t('clientProfile.editNotes')}
        onPress={() => navigation.navigate('ClientEditor', { clientId: client.id, focusesNotes: true })}
      />
    </SectionCard>
  );
}
