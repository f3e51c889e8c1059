//! Removes what identifies a member from every table. Amounts, dates and counts stay.
//!
//! A new column that can hold a member's details or free text about them belongs here.

use diesel::sql_types;
use jiff::Timestamp;

use super::members::Member;
use super::prelude::*;
use super::schema::{
    accounts, mail_outbox, members, notification_preferences, notifications, sessions, users,
};
use crate::domain::access::Role;
use crate::domain::ids::{AccountId, GymId, UserId};
use crate::domain::text::build_search_key;

const ERASED_NAME: &str = "Erased member";

/// `$1` is gym_id, `$2` member_id and `$3` the replacement name. Deleting a notification cascades
/// to its reminder and its outbox entry.
const ERASE_HISTORY_SQL: &str = "
    WITH member_payments AS (
        UPDATE payments SET note = NULL, external_ref = NULL
        WHERE gym_id = $1 AND member_id = $2 RETURNING id
    ), member_receipts AS (
        UPDATE receipts SET member_name = $3
        WHERE gym_id = $1 AND payment_id IN (SELECT id FROM member_payments)
    ), member_refunds AS (
        UPDATE refunds SET reason = 'Erased'
        WHERE gym_id = $1 AND payment_id IN (SELECT id FROM member_payments)
    ), member_adjustments AS (
        UPDATE adjustments SET reason = 'Erased' WHERE gym_id = $1 AND member_id = $2
    ), member_events AS (
        UPDATE membership_events SET reason = NULL WHERE gym_id = $1 AND member_id = $2
    ), member_overrides AS (
        UPDATE attendance SET override_reason = 'Erased'
        WHERE gym_id = $1 AND member_id = $2 AND override_reason IS NOT NULL
    ), member_audit_entries AS (
        UPDATE audit_entries SET reason = NULL WHERE gym_id = $1 AND member_id = $2
    ), member_notifications AS (
        DELETE FROM notifications WHERE gym_id = $1 AND member_id = $2
    ), member_punches AS (
        DELETE FROM punches WHERE gym_id = $1 AND member_id = $2
    ), member_lookups AS (
        DELETE FROM visitor_lookups WHERE gym_id = $1 AND member_id = $2
    ), member_tokens AS (
        DELETE FROM check_in_tokens WHERE gym_id = $1 AND member_id = $2
    )
    DELETE FROM member_photos WHERE gym_id = $1 AND member_id = $2";

/// Erases the locked, deleted `member`.
pub async fn erase_member(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member: &Member,
    now: Timestamp,
) -> AppResult<()> {
    diesel::update(members::table.find((gym_id, member.id)))
        .set((
            members::erased_at.eq(now),
            members::name.eq(ERASED_NAME),
            members::search_name.eq(build_search_key(ERASED_NAME)),
            members::phone.eq(""),
            members::email.eq(None::<String>),
            members::gender.eq(None::<String>),
            members::birth_date.eq(None::<jiff::civil::Date>),
            members::emergency_contact.eq(None::<String>),
            members::released_biometric_id.eq(None::<String>),
            members::photo_id.eq(None::<uuid::Uuid>),
            members::user_id.eq(None::<UserId>),
        ))
        .execute(&mut connection)
        .await?;
    diesel::sql_query(ERASE_HISTORY_SQL)
        .bind::<sql_types::Uuid, _>(gym_id)
        .bind::<sql_types::Uuid, _>(member.id)
        .bind::<sql_types::Text, _>(ERASED_NAME)
        .execute(&mut connection)
        .await?;
    erase_users(connection, gym_id, member).await
}

/// Covers the member's user, and the users that their earlier addresses left under their name.
/// An employee's user stays, and so does one that signs in for another member.
async fn erase_users(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member: &Member,
) -> AppResult<()> {
    let is_linked = users::id.nullable().eq(member.user_id);
    let candidates: Vec<(UserId, AccountId, String)> = users::table
        .filter(users::gym_id.eq(gym_id).and(users::role.eq(Role::Member)))
        .filter(users::name.eq(&member.name).or(is_linked))
        .select((users::id, users::account_id, users::name))
        .for_update()
        .load(&mut connection)
        .await?;
    for (user_id, account_id, user_name) in candidates {
        let other_member_name: Option<String> = members::table
            .filter(members::user_id.eq(user_id))
            .order(members::created_at)
            .select(members::name)
            .first(&mut connection)
            .await
            .optional()?;
        match other_member_name {
            None => erase_user(connection, gym_id, user_id, account_id).await?,
            Some(name) if user_name == member.name => {
                diesel::update(users::table.find(user_id))
                    .set(users::name.eq(name))
                    .execute(&mut connection)
                    .await?;
            }
            Some(_) => {}
        }
    }
    Ok(())
}

/// Bookings refer to the user row, so it stays, on an account whose address cannot exist.
async fn erase_user(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
    account_id: AccountId,
) -> AppResult<()> {
    let placeholder_id = AccountId::generate();
    diesel::insert_into(accounts::table)
        .values((
            accounts::id.eq(placeholder_id),
            accounts::email.eq(format!("{placeholder_id}@erased.invalid")),
        ))
        .execute(&mut connection)
        .await?;
    diesel::update(users::table.find(user_id))
        .set((
            users::account_id.eq(placeholder_id),
            users::name.eq(ERASED_NAME),
            users::active.eq(false),
        ))
        .execute(&mut connection)
        .await?;
    diesel::delete(sessions::table.filter(sessions::user_id.eq(user_id)))
        .execute(&mut connection)
        .await?;
    diesel::delete(notification_preferences::table.find((gym_id, user_id)))
        .execute(&mut connection)
        .await?;
    diesel::delete(notifications::table)
        .filter(notifications::gym_id.eq(gym_id))
        .filter(notifications::user_id.eq(user_id))
        .execute(&mut connection)
        .await?;
    diesel::delete(mail_outbox::table)
        .filter(mail_outbox::gym_id.eq(gym_id))
        .filter(mail_outbox::invited_user_id.eq(user_id))
        .execute(&mut connection)
        .await?;

    let other_gym_users = users::table.filter(users::account_id.eq(account_id));
    diesel::delete(accounts::table.find(account_id))
        .filter(diesel::dsl::not(diesel::dsl::exists(other_gym_users)))
        .execute(&mut connection)
        .await?;
    Ok(())
}
