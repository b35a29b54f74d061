import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { DaysLeftText } from '../../../components/deadlines/DaysLeftText';
import { DeadlineDetails } from '../../../components/deadlines/DeadlineDetails';
import { FilingSheet } from '../../../components/deadlines/FilingSheet';
import { Button } from '../../../components/primitives/Button';
import { RowsCard } from '../../../components/primitives/Card';
import { Icon } from '../../../components/primitives/Icon';
import { Notice } from '../../../components/primitives/Notice';
import { SplitRow } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import { type Deadline, getDeadlineKey, listOpenDeadlines } from '../../../domain/deadlines';
import { getEarliestFilingDate } from '../../../domain/filing';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { formatSpokenDeadline } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

function OpenDeadlineRow({
  deadline,
  onMarkFiled,
}: {
  deadline: Deadline;
  onMarkFiled: () => void;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const today = useToday();
  const { clientCase, kind, periodKey, dueDate, daysLeft } = deadline;
  const clientId = clientCase.client.id;
  const kindLabel = t(`kind.${kind}`);

  function openCasework(): void {
    if (kind === 'change') navigation.navigate('ChangeEditor', { clientId, changeId: periodKey });
    else navigation.navigate('Checklist', { clientId, procedure: kind });
  }

  return (
    <View className="pb-3 pt-2">
      <SplitRow>
        <Pressable
          role="button"
          aria-label={formatSpokenDeadline(locale, deadline, today)}
          accessibilityHint={t(kind === 'change' ? 'change.editTitle' : 'checklist.open')}
          onPress={openCasework}
          className="min-h-11 shrink grow flex-row items-center gap-1 active:opacity-60"
        >
          <Text className="shrink font-strong text-subheading">{kindLabel}</Text>
          <Icon name="chevron-forward" size={16} />
        </Pressable>
        {getEarliestFilingDate(deadline) <= today && (
          <Button
            variant="pill"
            label={t('filing.markFiled')}
            accessibilityLabel={t('filing.markFiledFor', { subject: kindLabel })}
            onPress={onMarkFiled}
          />
        )}
      </SplitRow>
      <Pressable aria-hidden tabIndex={-1} onPress={openCasework} className="active:opacity-60">
        <View className="flex-row flex-wrap gap-x-2">
          <Text className="shrink text-secondary">{locale.formatWeekdayDate(dueDate)}</Text>
          <DaysLeftText daysLeft={daysLeft} />
        </View>
        <DeadlineDetails deadline={deadline} />
      </Pressable>
    </View>
  );
}

export function OpenDeadlinesCard({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const [filingDeadline, setFilingDeadline] = useState<Deadline | null>(null);
  const deadlines = listOpenDeadlines([clientCase], today);
  if (deadlines.length === 0) return null;

  const isRenewalBlocked = deadlines.some(({ kind, state }) => kind !== 'renewal' && state === 'overdue');
  return (
    <>
      <RowsCard>
        {deadlines.map((deadline) => (
          <View key={getDeadlineKey(deadline)}>
            <OpenDeadlineRow deadline={deadline} onMarkFiled={() => setFilingDeadline(deadline)} />
            {deadline.kind === 'renewal' && isRenewalBlocked && (
              <View className="pb-3">
                <Notice tone="warning" message={t('clientProfile.fileOverdueFirst')} />
              </View>
            )}
          </View>
        ))}
      </RowsCard>
      {filingDeadline && (
        <FilingSheet
          clientCase={clientCase}
          target={filingDeadline}
          onDismiss={() => setFilingDeadline(null)}
        />
      )}
    </>
  );
}
