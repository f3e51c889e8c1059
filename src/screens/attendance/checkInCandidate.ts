import type { Member, Visitor } from '../../api';

/** A member of a branch outside the user's scope, with the phone number that identified them. */
export type VisitorCandidate = Visitor & { visitorPhone: string };

export type CheckInCandidate = Member | VisitorCandidate;

export function isVisitor(
  candidate: CheckInCandidate,
): candidate is VisitorCandidate {
  return 'visitorPhone' in candidate;
}
