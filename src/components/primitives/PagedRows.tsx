import { Fragment, type ReactNode, useState } from 'react';

import type { Identified } from '../../domain/collections';
import { useLocale } from '../../i18n/LocaleContext';
import { Button } from './Button';
import { DividedRows } from './Card';

const PAGE_SIZE = 8;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** Rows inside a scrolling page, mounted one page at a time so that years of history stay cheap. */
export function PagedRows<Item extends Identified>({ items, renderRow }: PagedRowsProps<Item>): ReactNode {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <DividedRows>
      {items.slice(0, visibleCount).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={t('common.showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </DividedRows>
  );
}
