import type { ReactNode } from 'react';

import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { Notice } from '../../../components/primitives/Notice';
import { getRenewedLicenseDate } from '../../../domain/deadlineRules';
import { getAttentionReason, getLicenseTerm, isLicenseDateExpected } from '../../../domain/renewal';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

/** Asks for the license date when there is none, or when a filed renewal awaits the next one. */
export function LicenseDateCard({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const { client } = clientCase;
  const term = getLicenseTerm(clientCase);
  if (term?.renewalFiledOn === null) return null;

  const missingDateKey = isLicenseDateExpected(client)
    ? 'clientProfile.noLicenseDate'
    : 'clientProfile.prospectHint';
  const prefilledLicenseDate = term ? getRenewedLicenseDate(term.expiryDate) : undefined;
  return (
    <Card>
      <Notice
        tone={getAttentionReason(clientCase, today) ? 'warning' : 'info'}
        message={t(term ? 'clientProfile.awaitingLicenseDate' : missingDateKey)}
      />
      <Button
        variant="link"
        icon="calendar-outline"
        label={t(term ? 'clientProfile.enterNewLicenseDate' : 'clientProfile.enterLicenseDate')}
        onPress={() => navigation.navigate('ClientEditor', { clientId: client.id, prefilledLicenseDate })}
        className="-my-2"
      />
    </Card>
  );
}
