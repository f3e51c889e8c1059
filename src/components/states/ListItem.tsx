import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo } from 'react';
import type { ReactElement } from 'react';

interface ListItemProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactElement;
}

function RenderedItem<Item>({
  item,
  renderItem,
}: ListItemProps<Item>): ReactElement {
  return renderItem(item);
}

// RTK Query keeps identities by index, so an insertion replaces every later item with an equal copy.
function arePropsEqual<Item>(
  previous: ListItemProps<Item>,
  next: ListItemProps<Item>,
): boolean {
  return (
    previous.renderItem === next.renderItem &&
    copyWithStructuralSharing(previous.item, next.item) === previous.item
  );
}

/** Renders again only when `renderItem` or the content of `item` changes. */
export const ListItem = memo(
  RenderedItem,
  arePropsEqual,
) as typeof RenderedItem;
