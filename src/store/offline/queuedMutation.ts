import { z } from 'zod/v3';

// These schemas describe values on installed phones, so they are written by
// hand and not generated. docs/offline.md says how to change them.
export const QUEUE_FORMAT_VERSION = 1;

// Loose, because a retry must send every field of the first attempt.
const requestSchema = z
  .object({ id: z.string(), memberId: z.string() })
  .passthrough();

const changeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('check_in'),
    request: requestSchema.extend({
      branchId: z.string(),
      checkIn: z.string(),
      overrideReason: z.string().nullish(),
    }),
  }),
  z.object({
    kind: z.literal('check_out'),
    request: requestSchema.extend({ checkOut: z.string() }),
  }),
  z.object({
    kind: z.literal('payment'),
    request: requestSchema.extend({
      branchId: z.string(),
      paidAt: z.string(),
      amount: z.string().regex(/^\d{1,13}\.\d{2}$/),
      method: z.enum(['cash', 'card', 'bank', 'online']),
      externalRef: z.string().nullish(),
      note: z.string().nullish(),
      isPending: z.boolean().nullish(),
    }),
  }),
]);

const envelopeSchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  /** The position in the queue. The clock is no order, because it can be set back. */
  sequence: z.number(),
  owner: z.object({
    gymId: z.string(),
    userId: z.string(),
    userName: z.string(),
  }),
  /** What the screens show of the member. */
  member: z.object({
    name: z.string(),
    photoId: z.string().nullable(),
    branchId: z.string(),
  }),
  /** False only while the server cannot have received the request. */
  isAttempted: z.boolean(),
  /** The user took an attempted check-in back, so it is to be undone on the server. */
  isUndone: z.boolean(),
  /** The API's refusal. Set, the item is in "Not saved" and is not sent. */
  rejection: z
    .object({ code: z.string(), fields: z.array(z.string()) })
    .nullable(),
});

const mutationSchema = z.intersection(envelopeSchema, changeSchema);

export type QueuedMutation = z.infer<typeof mutationSchema>;
export type MutationKind = QueuedMutation['kind'];
export type MutationOwner = QueuedMutation['owner'];
export type QueuedMutationOf<Kind extends MutationKind> = Extract<
  QueuedMutation,
  { kind: Kind }
>;

/** What a screen submits. `request` is the body, with its id and time. */
export type MutationDraft = {
  [Kind in MutationKind]: Pick<
    QueuedMutationOf<Kind>,
    'kind' | 'request' | 'member'
  >;
}[MutationKind];

/** The request field that holds the time of each kind. */
export const TIME_FIELDS = {
  check_in: 'checkIn',
  check_out: 'checkOut',
  payment: 'paidAt',
} as const;

/** Throws when `json` is corrupt or has another version. */
export function parseMutation(json: string): QueuedMutation {
  return mutationSchema.parse(JSON.parse(json));
}

export function getMutationTime({ kind, request }: MutationDraft): string {
  return request[TIME_FIELDS[kind]] as string;
}

export function filterByKind<Kind extends MutationKind>(
  mutations: readonly QueuedMutation[],
  kind: Kind,
): QueuedMutationOf<Kind>[] {
  return mutations.filter(
    (mutation): mutation is QueuedMutationOf<Kind> => mutation.kind === kind,
  );
}
