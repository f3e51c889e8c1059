//! Freezing, cancelling and changing a sold membership, each with a preview.

pub mod cancellation;
pub mod freeze;
pub mod plan_change;

use std::slice;

use diesel_async::AsyncPgConnection;
use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::coverage::save_coverage_changes;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::db::membership_changes::EventCause;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::MembershipId;
use crate::domain::ledger::Ledger;
use crate::domain::membership_changes::{BalanceTimeline, CoverageChange, MembershipEventKind};
use crate::domain::memberships::{Freeze, Membership};
use crate::domain::money::Money;
use crate::error::{AppError, AppResult};

/// What a change does to the member's other memberships and freezes.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SideEffects {
    /// The queued renewals that move, with their new dates.
    pub moved_renewals: Vec<Membership>,
    /// The future freezes that are removed.
    pub removed_freezes: Vec<Freeze>,
}

/// A membership with everything that a change to it depends on.
struct ChangeTarget<'a> {
    scope: &'a AccessScope,
    member: Member,
    membership: Membership,
    ledger: Ledger,
    timeline: BalanceTimeline,
    attendance_dates: Vec<Date>,
    now: Timestamp,
    today: Date,
}

impl<'a> ChangeTarget<'a> {
    /// Loads the target of a preview.
    async fn read(state: &AppState, scope: &'a AccessScope, id: MembershipId) -> AppResult<Self> {
        let connection = state.get_connection().await?;
        let membership = db::memberships::find_membership(&connection, scope.gym.id, id).await?;
        let member_id = membership.member_id;
        let member = db::members::find_gym_member(&connection, scope.gym.id, member_id).await?;
        Self::load(&connection, scope, member, &membership, state.clock.now()).await
    }

    /// Loads the target of a change, with its member locked.
    async fn lock(
        transaction: &Transaction,
        scope: &'a AccessScope,
        id: MembershipId,
    ) -> AppResult<Self> {
        let membership = db::memberships::find_membership(transaction, scope.gym.id, id).await?;
        let member_id = membership.member_id;
        let member = db::members::lock_gym_member(transaction, scope.gym.id, member_id).await?;
        Self::load(transaction, scope, member, &membership, transaction.now).await
    }

    async fn load(
        connection: &AsyncPgConnection,
        scope: &'a AccessScope,
        member: Member,
        unlocked: &Membership,
        now: Timestamp,
    ) -> AppResult<Self> {
        let build_error = || AppError::not_found("membership", unlocked.id);
        if member.deleted_at.is_some() || !scope.manages_branch(member.branch_id) {
            return Err(build_error());
        }
        let (ledger, timeline, attendance_dates) = try_join!(
            db::ledger::load_ledger(connection, scope.gym.id, member.id),
            db::write_offs::load_balance_timeline(connection, scope.gym.id, member.id),
            db::membership_changes::list_attendance_dates(connection, scope.gym.id, unlocked),
        )?;
        let membership = ledger.history.find_membership(unlocked.id);
        Ok(Self {
            scope,
            member,
            membership: membership.ok_or_else(build_error)?.clone(),
            ledger,
            timeline,
            attendance_dates,
            now,
            today: scope.gym.to_local_date(now),
        })
    }

    fn start_change(&self) -> CoverageChange {
        CoverageChange::new(&self.ledger.history, self.today)
    }

    fn list_side_effects(&self, change: &CoverageChange) -> SideEffects {
        let events = change.events.iter();
        let moved_renewals = events
            .filter(|event| event.kind == MembershipEventKind::Rescheduled)
            .filter_map(|event| change.history.find_membership(event.membership_id));
        SideEffects {
            moved_renewals: moved_renewals.cloned().collect(),
            removed_freezes: change.iter_removed_freezes().cloned().collect(),
        }
    }

    /// Stores `change` and its audit entry.
    async fn save(
        &self,
        transaction: &Transaction,
        change: &CoverageChange,
        action: AuditAction,
        amount: Option<Money>,
        reason: Option<&str>,
    ) -> AppResult<()> {
        let (scope, member) = (self.scope, &self.member);
        let cause = EventCause {
            user_id: scope.user_id,
            reason,
            closure_id: None,
        };
        save_coverage_changes(transaction, &scope.gym, slice::from_ref(change), cause).await?;
        let details = AuditDetails {
            member_id: Some(member.id),
            subject: Some(&self.membership.plan_name),
            amount,
            reason,
        };
        transaction.record_audit(scope, action, details).await
    }
}
