import type { EndpointArgs, EndpointName, EndpointResult } from '../../api';
import type { CalendarDate } from '../../utils';
import type { CurrentGym } from '../session';
import type { QueuedMutation } from './queuedMutation';
import type { SessionCache } from './SessionCache';

export interface ReadContext {
  cache: SessionCache;
  gym: CurrentGym;
  selectedBranchId: string;
  today: CalendarDate;
  /** The current user's items that wait to be sent. */
  pendingMutations: QueuedMutation[];
}

/** How one query works without a connection, and with changes still queued. */
export interface OfflineReader<Name extends EndpointName> {
  /** Answers from storage, pending changes included. Resolves to null when it cannot. */
  readOffline: (
    args: EndpointArgs<Name>,
    context: ReadContext,
  ) => Promise<EndpointResult<Name> | null>;
  /** Returns the server's `response` with the pending changes applied. */
  applyPending: (
    response: EndpointResult<Name>,
    args: EndpointArgs<Name>,
    context: ReadContext,
  ) => EndpointResult<Name> | Promise<EndpointResult<Name>>;
  /** Stores the server's `response` for `readOffline`. */
  saveResponse?: (
    response: EndpointResult<Name>,
    args: EndpointArgs<Name>,
    context: ReadContext,
  ) => Promise<void>;
}

export type OfflineReaders = { [Name in EndpointName]?: OfflineReader<Name> };
