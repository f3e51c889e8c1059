//! The audit log.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::members::find_gym_member;
use super::prelude::*;
use super::schema::{audit_entries, members, users};
use super::users::find_user;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditCategory, AuditChange, AuditDetails};
use crate::domain::gyms::Gym;
use crate::domain::ids::{AuditEntryId, MemberId, UserId};
use crate::domain::money::Money;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::time::{InputDate, add_days};

#[derive(Debug, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: AuditEntryId,
    pub action: AuditAction,
    pub user_id: UserId,
    pub user_name: String,
    #[schema(required = true)]
    pub member_id: Option<MemberId>,
    #[schema(required = true)]
    pub member_name: Option<String>,
    /// A plan's name, a receipt number, a user's name, or the field name of a setting.
    #[schema(required = true)]
    pub subject: Option<String>,
    #[schema(required = true)]
    pub amount: Option<Money>,
    #[schema(required = true)]
    pub reason: Option<String>,
    #[schema(required = true)]
    pub old_value: Option<String>,
    #[schema(required = true)]
    pub new_value: Option<String>,
    pub created_at: Timestamp,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AuditFilter {
    #[param(inline)]
    pub category: Option<AuditCategory>,
    /// The user who acted.
    pub user_id: Option<UserId>,
    pub member_id: Option<MemberId>,
    pub from: Option<InputDate>,
    pub to: Option<InputDate>,
}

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

/// Lists entries, newest first.
pub async fn list_audit_entries(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    filter: &AuditFilter,
    page: &PageRequest,
) -> AppResult<Page<AuditEntry>> {
    use audit_entries::{action, created_at, gym_id, id, member_id, user_id};
    let is_entry_member = members::gym_id
        .eq(gym_id)
        .and(members::id.nullable().eq(member_id));
    let mut query = audit_entries::table
        .inner_join(users::table.on(users::id.eq(user_id)))
        .left_join(members::table.on(is_entry_member))
        .filter(gym_id.eq(gym.id))
        .select((
            id,
            action,
            user_id,
            users::name,
            member_id,
            members::name.nullable(),
            audit_entries::subject,
            audit_entries::amount,
            audit_entries::reason,
            audit_entries::old_value,
            audit_entries::new_value,
            created_at,
        ))
        .into_boxed();
    if let Some(category) = filter.category {
        query = query.filter(action.eq_any(category.list_actions()));
    }
    if let Some(filter_user_id) = filter.user_id {
        find_user(connection, gym.id, filter_user_id).await?;
        query = query.filter(user_id.eq(filter_user_id));
    }
    if let Some(filter_member_id) = filter.member_id {
        find_gym_member(connection, gym.id, filter_member_id).await?;
        query = query.filter(member_id.eq(filter_member_id));
    }
    if let Some(from) = filter.from {
        query = query.filter(created_at.ge(gym.to_start_of_day(from.get())?));
    }
    if let Some(to) = filter.to {
        query = query.filter(created_at.lt(gym.to_start_of_day(add_days(to.get(), 1))?));
    }
    if let Some((last_time, last_id)) = page.decode_cursor::<(Timestamp, AuditEntryId)>()? {
        query = query
            .filter(created_at.le(last_time))
            .filter(created_at.lt(last_time).or(id.lt(last_id)));
    }
    let rows: Vec<AuditEntry> = query
        .order((created_at.desc(), id.desc()))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.created_at, row.id))
}
