import { type ReactNode, useState } from 'react';

import { FiledBadge } from '../../../components/deadlines/FiledBadge';
import { FilingSheet } from '../../../components/deadlines/FilingSheet';
import { ListRow } from '../../../components/primitives/ListRow';
import { PagedRows } from '../../../components/primitives/PagedRows';
import { listFilingHistory } from '../../../domain/filing';
import type { ClientCase, FiledMark } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { formatFilingTarget } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { SectionCard } from './SectionCard';

export function FilingHistorySection({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const [editedMark, setEditedMark] = useState<FiledMark | null>(null);
  return (
    <SectionCard
      icon="checkmark-done-outline"
      title={t('clientProfile.history')}
      count={clientCase.filedMarks.length}
      emptyMessage={t('clientProfile.noHistory')}
    >
      <PagedRows
        items={listFilingHistory(clientCase)}
        renderRow={(mark) => (
          <ListRow
            title={t(`kind.${mark.kind}`)}
            detail={formatFilingTarget(locale, clientCase, mark, today)}
            accessory={<FiledBadge filedOn={mark.filedOn} />}
            onPress={() => setEditedMark(mark)}
          />
        )}
      />
      {editedMark && (
        <FilingSheet clientCase={clientCase} target={editedMark} onDismiss={() => setEditedMark(null)} />
      )}
    </SectionCard>
  );
}
