import type { ReactNode } from 'react';

import type { Client, ClientStatus } from '../../domain/types';
import { useLocale } from '../../i18n/LocaleContext';
import { Badge, type BadgeTone } from '../primitives/Badge';

const STATUS_TONES: Record<ClientStatus, BadgeTone> = {
  prospect: 'neutral',
  engaged: 'primary',
  retainer: 'success',
};

export function StatusBadge({ status }: { status: ClientStatus }): ReactNode {
  const { t } = useLocale();
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function LicenseBadges({ client }: { client: Client }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Badge tone="outlined" label={t(`authority.${client.authority}`)} />
      <Badge tone="outlined" label={t(`licenseType.${client.licenseType}`)} />
    </>
  );
}
