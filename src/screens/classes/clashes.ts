import { hasErrorCode, isApiError } from '../../api';

export interface Clash {
  field: 'trainerId' | 'room';
  /** The slot that already has the trainer or the room. */
  slotName: string;
  message: string;
}

/** Names the other class when `error` refuses a trainer or a room that is taken. */
export function findClash(error: unknown): Clash | undefined {
  const fields = isApiError(error) ? error.fields : undefined;
  if (hasErrorCode(error, 'trainer_clash') && fields?.trainerId) {
    return {
      field: 'trainerId',
      slotName: fields.trainerId,
      message: `This trainer teaches ${fields.trainerId} at that time.`,
    };
  }
  if (hasErrorCode(error, 'room_clash') && fields?.room) {
    return {
      field: 'room',
      slotName: fields.room,
      message: `${fields.room} is in this room at that time.`,
    };
  }
  return undefined;
}
