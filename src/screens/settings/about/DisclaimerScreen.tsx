import type { ReactNode } from 'react';

import { DisclaimerCard } from '../../../components/DisclaimerCard';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useLocale } from '../../../i18n/LocaleContext';

export function DisclaimerScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen header={<PageHeader title={t('disclaimer.title')} />}>
      <ScrollBody>
        <DisclaimerCard />
      </ScrollBody>
    </Screen>
  );
}
