import type { ReactElement, ReactNode } from 'react';
import type { ListState } from '../../../components';

export interface ProfileRow {
  id: string;
  element: ReactElement;
}

/** The content of one tab. All tabs share one list, so the profile keeps its scroll position. */
export interface ProfileTab {
  label: string;
  list: ListState<ProfileRow>;
  empty: ReactNode;
  /** Drawn between the tab bar and the rows. */
  header?: ReactNode;
}

export function mapToProfileRows<Item extends { id: string }>(
  list: ListState<Item>,
  renderItem: (item: Item) => ReactElement,
): ListState<ProfileRow> {
  return {
    ...list,
    items: list.items?.map(item => ({
      id: item.id,
      element: renderItem(item),
    })),
  };
}
