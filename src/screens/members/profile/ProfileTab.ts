import type { ReactElement, ReactNode } from 'react';
import type { ListState } from '../../../components';

export interface ProfileRow {
  item: { id: string };
  renderItem(item: { id: string }): ReactElement;
}

/** The content of one tab. All tabs share one list, so the profile keeps its scroll position. */
export interface ProfileTab {
  label: string;
  list: ListState<ProfileRow>;
  empty: ReactNode;
  /** Drawn between the tab bar and the rows. */
  header?: ReactNode;
}

/** A new identity of `renderItem` renders every row. */
export function mapToProfileRows<Item extends { id: string }>(
  list: ListState<Item>,
  renderItem: (item: Item) => ReactElement,
): ListState<ProfileRow> {
  return { ...list, items: list.items?.map(item => ({ item, renderItem })) };
}

export function renderProfileRow({
  item,
  renderItem,
}: ProfileRow): ReactElement {
  return renderItem(item);
}
