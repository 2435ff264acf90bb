// Shows the first few items, and a page more on each press, so that 800 never render at once.
import { Fragment, type ReactElement, useState } from 'react';

import { TextLink } from '@/components/ui/TextLink';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 50;

interface ExpandableListProps<Item> {
  items: Item[];
  /** Completes "Show 5 more" for screen readers. */
  itemsName: string;
  renderItem: (item: Item) => ReactElement;
}

export function ExpandableList<Item>({
  items,
  itemsName,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {nextCount > 0 && (
        <TextLink
          label={`Show ${nextCount} more`}
          accessibilityLabel={`Show ${nextCount} more ${itemsName}`}
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
