import type { ReactNode } from 'react';

import { convertTimestampToDate } from '../../domain/calendarDate';
import { SELF_CHECK_CATALOG } from '../../domain/catalog';
import { getAreaProgress, type Interview, listAnsweredAreas } from '../../domain/selfCheck';
import type { Quote } from '../../domain/types';
import { joinDetails } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { formatProgress, formatYen } from '../../i18n/numberFormats';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

function QuoteRow({ quote, title }: { quote: Quote; title: string }): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      detail={joinDetails([
        formatCalendarDate(convertTimestampToDate(quote.createdAt)),
        t(`authority.${quote.authority}`),
        t(`procedure.${quote.procedure}`),
      ])}
      accessory={<Text className="font-strong text-title">{formatYen(quote.totalYen)}</Text>}
      onPress={() => navigation.navigate('QuoteEditor', { quoteId: quote.id })}
    />
  );
}

function InterviewRow({ interview, title }: { interview: Interview; title: string }): ReactNode {
  const { language, formatCalendarDate } = useLocale();
  const navigation = useAppNavigation();
  const areaSummaries = listAnsweredAreas(interview).map(
    (area) =>
      `${SELF_CHECK_CATALOG[area].label[language]} ${formatProgress(getAreaProgress(area, interview))}`,
  );
  return (
    <ListRow
      title={title}
      detail={joinDetails([
        formatCalendarDate(convertTimestampToDate(interview.createdAt)),
        ...areaSummaries,
      ])}
      onPress={() => navigation.navigate('SelfCheck', { interviewId: interview.id })}
    />
  );
}

/** Opens a saved quote or self-check. `title` defaults to the name of the tool. */
export function SavedWorkRow({ record, title }: { record: Quote | Interview; title?: string }): ReactNode {
  const { t } = useLocale();
  return 'totalYen' in record ? (
    <QuoteRow quote={record} title={title ?? t('quote.title')} />
  ) : (
    <InterviewRow interview={record} title={title ?? t('selfCheck.title')} />
  );
}
