import { usePagedList } from '../../../api';
import type { EndpointArgs, PagedList, SlotPage } from '../../../api';

const PAGE_LIMIT = 200;

/** Like `usePagedList`, but `items` is undefined while it would still hold another week's slots. */
export function useWeekSlots(
  args: EndpointArgs<'listSlots'>,
): PagedList<SlotPage> {
  const slots = usePagedList('listSlots', { ...args, limit: PAGE_LIMIT });
  const firstDate = slots.items?.[0]?.localDate;
  const hasWeek = firstDate
    ? firstDate >= args.from && firstDate <= args.to
    : !slots.isFetching;
  return hasWeek ? slots : { ...slots, items: undefined };
}
