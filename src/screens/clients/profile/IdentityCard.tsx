import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LicenseBadges, StatusBadge } from '../../../components/clients/ClientBadges';
import { Badge } from '../../../components/primitives/Badge';
import { Card } from '../../../components/primitives/Card';
import { ProgressBar } from '../../../components/primitives/ProgressBar';
import { LabeledValue, SplitRow } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import { type CalendarDate, countDaysBetween } from '../../../domain/calendarDate';
import { listTrades } from '../../../domain/catalog';
import { getLicenseTerm, type LicenseTerm } from '../../../domain/renewal';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { formatYearEnd } from '../../../i18n/labels';
import type { Locale } from '../../../i18n/locale';
import { useLocale } from '../../../i18n/LocaleContext';

function formatTermStatus({ t }: Locale, term: LicenseTerm, today: CalendarDate): string {
  // The license holds while its renewal is pending (Act art. 3(4)), also past the expiry date.
  if (term.renewalFiledOn !== null) return t('clientProfile.renewalPending');
  const daysLeft = countDaysBetween(today, term.expiryDate);
  if (daysLeft < 0) return t('clientProfile.termEnded');
  return daysLeft === 0 ? t('clientProfile.expiresToday') : t('clientProfile.expiresIn', { count: daysLeft });
}

function LicenseTermSummary({ term }: { term: LicenseTerm }): ReactNode {
  const locale = useLocale();
  const { t, formatEraDate } = locale;
  const today = useToday();
  const { licenseDate, expiryDate } = term;
  return (
    <>
      <SplitRow>
        <Text className="font-strong text-secondary">{t('clientProfile.licenseTerm')}</Text>
        <Text className="shrink text-secondary text-muted">{formatTermStatus(locale, term, today)}</Text>
      </SplitRow>
      <ProgressBar
        value={countDaysBetween(licenseDate, today)}
        maximum={countDaysBetween(licenseDate, expiryDate)}
      />
      <LabeledValue label={t('field.licenseDate')} value={formatEraDate(licenseDate)} />
      <LabeledValue label={t('clientProfile.expiryDate')} value={formatEraDate(expiryDate)} />
    </>
  );
}

export function IdentityCard({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const locale = useLocale();
  const { client } = clientCase;
  const term = getLicenseTerm(clientCase);
  return (
    <Card className="gap-2.5">
      <View>
        <SplitRow>
          <Text role="heading" selectable className="shrink font-strong text-heading text-title">
            {client.tradeName}
          </Text>
          <StatusBadge status={client.status} />
        </SplitRow>
        <Text selectable className="text-secondary text-muted">
          {client.licenseNumber ?? locale.t('clientList.noLicenseNumber')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <LicenseBadges client={client} />
        {listTrades(client.trades).map(({ id, label }) => (
          <Badge key={id} tone="outlined" label={label[locale.language]} />
        ))}
      </View>
      <View className="gap-1.5">
        {term && <LicenseTermSummary term={term} />}
        <LabeledValue label={locale.t('field.fiscalYearEnd')} value={formatYearEnd(locale, client)} />
      </View>
    </Card>
  );
}
