import type { Member, Visitor } from '../../api';

/** A member of a branch outside the user's scope, identified by phone number or by pass. */
export type VisitorCandidate = Visitor & { visitorPhone?: string };

export type CheckInCandidate = (Member | VisitorCandidate) & {
  /** The text of the pass, when one was scanned. */
  checkInToken?: string;
};

export function isVisitor(
  candidate: CheckInCandidate,
): candidate is VisitorCandidate {
  return !('branchId' in candidate);
}

/** Judges by the member's summary. The server decides from the memberships themselves. */
export function hasActivePlan({
  planPhase,
  status,
}: CheckInCandidate): boolean {
  return planPhase === 'current' && status !== 'frozen';
}
