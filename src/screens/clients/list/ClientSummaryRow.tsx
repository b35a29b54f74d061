import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { LicenseBadges, StatusBadge } from '../../../components/clients/ClientBadges';
import { DaysLeftText } from '../../../components/deadlines/DaysLeftText';
import { Card } from '../../../components/primitives/Card';
import { Icon, type IconName } from '../../../components/primitives/Icon';
import { SplitRow } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import { listOpenDeadlines } from '../../../domain/deadlines';
import { getLicenseTerm, isLicenseDateExpected } from '../../../domain/renewal';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { joinDetails } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

function StatusLine({
  icon,
  text,
  daysLeft,
}: {
  icon: IconName;
  text: string;
  daysLeft?: number;
}): ReactNode {
  return (
    <SplitRow>
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name={icon} size={16} />
        <Text className="shrink text-secondary text-muted">{text}</Text>
      </View>
      {daysLeft !== undefined && <DaysLeftText daysLeft={daysLeft} />}
    </SplitRow>
  );
}

function DeadlineSummary({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const today = useToday();
  const [nextDeadline] = listOpenDeadlines([clientCase], today);
  const isUntracked = isLicenseDateExpected(clientCase.client);
  return (
    <View className="mt-1 gap-1 border-t border-border pt-2">
      {nextDeadline && (
        <StatusLine
          icon="calendar-outline"
          text={joinDetails([
            t(`kind.${nextDeadline.kind}`),
            formatCalendarDate(nextDeadline.dueDate, today),
          ])}
          daysLeft={nextDeadline.daysLeft}
        />
      )}
      {!nextDeadline && !isUntracked && (
        <StatusLine icon="calendar-outline" text={t('clientList.noDeadlines')} />
      )}
      {isUntracked && <StatusLine icon="alert-circle-outline" text={t('clientProfile.noLicenseDate')} />}
      {getLicenseTerm(clientCase)?.renewalFiledOn ? (
        <StatusLine icon="hourglass-outline" text={t('clientProfile.awaitingLicenseDate')} />
      ) : null}
    </View>
  );
}

export function ClientSummaryRow({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { client } = clientCase;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ClientProfile', { clientId: client.id })}
      className="active:opacity-70"
    >
      <Card className="gap-1 pb-2.5 pt-3">
        <SplitRow>
          <Text className="shrink font-strong text-subheading text-title">{client.tradeName}</Text>
          <StatusBadge status={client.status} />
        </SplitRow>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <LicenseBadges client={client} />
          <Text className="shrink text-caption text-muted">
            {client.licenseNumber ?? t('clientList.noLicenseNumber')}
          </Text>
        </View>
        <DeadlineSummary clientCase={clientCase} />
      </Card>
    </Pressable>
  );
}
