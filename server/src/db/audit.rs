use jiff::Timestamp;

use super::prelude::*;
use super::schema::audit_entries;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditChange, AuditDetails};
use crate::domain::ids::AuditEntryId;

pub async fn insert_audit_entry(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    action: AuditAction,
    details: &AuditDetails<'_>,
    now: Timestamp,
) -> AppResult<()> {
    insert_row(connection, scope, action, details, (None, None), now).await
}

pub async fn insert_change(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    change: &AuditChange<'_>,
    now: Timestamp,
) -> AppResult<()> {
    let details = AuditDetails {
        subject: Some(change.subject),
        ..AuditDetails::default()
    };
    let values = (change.old_value, change.new_value);
    insert_row(connection, scope, change.action, &details, values, now).await
}

async fn insert_row(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    action: AuditAction,
    details: &AuditDetails<'_>,
    (old_value, new_value): (Option<&str>, Option<&str>),
    now: Timestamp,
) -> AppResult<()> {
    diesel::insert_into(audit_entries::table)
        .values((
            audit_entries::gym_id.eq(scope.gym.id),
            audit_entries::id.eq(AuditEntryId::generate()),
            audit_entries::user_id.eq(scope.user_id),
            audit_entries::action.eq(action),
            audit_entries::member_id.eq(details.member_id),
            audit_entries::subject.eq(details.subject),
            audit_entries::amount.eq(details.amount),
            audit_entries::reason.eq(details.reason),
            audit_entries::old_value.eq(old_value),
            audit_entries::new_value.eq(new_value),
            audit_entries::created_at.eq(now),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}
