import type { ReactNode } from 'react';

import { FilingSheet } from '../../../components/deadlines/FilingSheet';
import { ListBody } from '../../../components/layout/ListBody';
import { Button } from '../../../components/primitives/Button';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { GroupHeading } from '../../../components/primitives/Headings';
import { compareDeadlines, type Deadline, getDeadlineKey } from '../../../domain/deadlines';
import { insertSectionHeadings, type KindFilter } from '../../../domain/deadlineSections';
import { useActions } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { AttentionNotice } from './AttentionNotice';
import { SwipeableDeadlineRow } from './SwipeableDeadlineRow';
import { useFilingFlow } from './useFilingFlow';

interface DeadlineListProps {
  deadlines: readonly Deadline[];
  kindFilter: KindFilter;
}

export function DeadlineList({ deadlines, kindFilter }: DeadlineListProps): ReactNode {
  const { t, formatCalendarMonth } = useLocale();
  const { setUiState } = useActions();
  const { sheetDeadline, exitingDeadline, openSheet, closeSheet } = useFilingFlow();
  const visibleDeadlines = exitingDeadline
    ? [...deadlines, exitingDeadline].sort(compareDeadlines)
    : deadlines;

  return (
    <>
      <ListBody
        data={insertSectionHeadings(visibleDeadlines)}
        keyExtractor={(item) => (item.kind === 'heading' ? item.sectionKey : getDeadlineKey(item))}
        getItemType={(item) => (item.kind === 'heading' ? 'heading' : 'deadline')}
        renderRow={(item) =>
          item.kind === 'heading' ? (
            <GroupHeading
              title={
                item.state === 'ok' ? formatCalendarMonth(item.firstDueDate) : t(`deadlineList.${item.state}`)
              }
            />
          ) : (
            <SwipeableDeadlineRow
              deadline={item}
              isExiting={item === exitingDeadline}
              onMarkFiled={openSheet}
            />
          )
        }
        filterKey={kindFilter}
        paddingTop={4}
        ListHeaderComponent={AttentionNotice}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('deadlineList.noMatchTitle')}
            message={t('deadlineList.noMatchMessage')}
          >
            <Button
              variant="secondary"
              label={t('deadlineList.showAll')}
              onPress={() => setUiState({ kindFilter: 'all' })}
            />
          </EmptyState>
        }
      />
      {sheetDeadline && (
        <FilingSheet clientCase={sheetDeadline.clientCase} target={sheetDeadline} onDismiss={closeSheet} />
      )}
    </>
  );
}
