import { z } from 'zod/v3';
import type { NotificationData } from '../../services';

const targetSchema = z.object({
  /** The notifications that the message stands for. Empty for one that the app scheduled. */
  ids: z.array(z.string()),
  /** Absent when the message stands for several notifications. */
  kind: z.string().optional(),
  memberId: z.string().nullish(),
  slotId: z.string().nullish(),
  slotDate: z.string().nullish(),
});

/** What a tap on a notification opens. */
export type NotificationTarget = z.infer<typeof targetSchema>;

export function encodeTarget(target: NotificationTarget): NotificationData {
  return { target: JSON.stringify(targetSchema.parse(target)) };
}

/** Data that another app version wrote in another shape leads to the list. */
export function decodeTarget(data: NotificationData): NotificationTarget {
  const json: unknown = data.target && JSON.parse(data.target);
  return targetSchema.safeParse(json).data ?? { ids: [] };
}
