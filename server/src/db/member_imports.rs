//! Bulk inserts of imported members with their users, memberships and opening balances.

use std::collections::{BTreeMap, BTreeSet, HashMap};
use std::sync::Arc;

use diesel::sql_types::Text;
use jiff::Timestamp;
use jiff::civil::Date;

use super::members::{MemberColumns, build_summary_columns};
use super::prelude::*;
use super::schema::{accounts, adjustments, members, memberships, users};
use super::users::NewUser;
use crate::domain::access::Role;
use crate::domain::ids::{AccountId, AdjustmentId, BranchId, GymId, MemberId, UserId};
use crate::domain::ledger::AdjustmentKind;
use crate::domain::member_imports::file::ParsedFile;
use crate::domain::member_imports::rows::MemberValues;
use crate::domain::member_summary::MemberSummary;
use crate::domain::memberships::Membership;
use crate::domain::money::Money;
use crate::domain::text::build_search_key;

/// Building and sending a statement takes about 15 kB of memory for each member row.
const ROWS_PER_STATEMENT: usize = 200;
/// A table is analyzed once it has grown by this many rows. A multiple of `ROWS_PER_STATEMENT`.
const ANALYZE_ROW_COUNT: usize = 1000;
const OPENING_BALANCE_REASON: &str = "Imported from a spreadsheet";

/// Who imports, into which gym, and when.
#[derive(Debug, Clone, Copy)]
pub struct ImportOrigin {
    pub gym_id: GymId,
    pub user_id: UserId,
    pub now: Timestamp,
    pub today: Date,
}

pub struct ImportedMember {
    pub id: MemberId,
    pub row_number: usize,
    pub values: Arc<MemberValues>,
    pub joined_on: Date,
    pub membership: Option<Membership>,
    pub summary: MemberSummary,
}

/// The members whom a file's rows may match or conflict with.
pub struct ExistingMembers {
    pub phones_and_names: Vec<(String, String)>,
    pub biometric_ids: Vec<(BranchId, String)>,
}

/// Makes a gym's imports run one at a time. The lock lasts until the transaction ends.
pub async fn lock_gym_imports(mut connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<()> {
    diesel::sql_query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))")
        .bind::<Text, _>(format!("member_imports:{gym_id}"))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Reads only the members with a phone number or a biometric ID that is in `file`.
pub async fn load_existing_members(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    file: &ParsedFile,
) -> AppResult<ExistingMembers> {
    let rows = file.rows.iter().filter_map(|row| row.values.as_ref().ok());
    let phones = rows.clone().map(|values| &values.phone);
    let branch_ids: BTreeSet<_> = rows.clone().map(|values| values.branch_id).collect();
    let biometric_ids = rows.filter_map(|values| values.biometric_id.as_ref());
    let gym_members = members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::deleted_at.is_null());
    // Not cached: a generic plan may compare each member with the whole array.
    Ok(ExistingMembers {
        phones_and_names: gym_members
            .filter(members::phone.eq_any(phones))
            .select((members::phone, members::name))
            .cache_statement_if(false)
            .load(&mut connection)
            .await?,
        biometric_ids: gym_members
            .filter(members::branch_id.eq_any(branch_ids))
            .filter(members::biometric_id.eq_any(biometric_ids))
            .select((members::branch_id, members::biometric_id.assume_not_null()))
            .cache_statement_if(false)
            .load(&mut connection)
            .await?,
    })
}

pub async fn insert_members(
    connection: &AsyncPgConnection,
    origin: ImportOrigin,
    imported: &[ImportedMember],
) -> AppResult<()> {
    let user_ids = find_or_insert_users(connection, origin, imported).await?;
    for chunk in imported.chunks(ROWS_PER_STATEMENT) {
        insert_member_rows(connection, origin, chunk, &user_ids).await?;
    }
    analyze_after_growth(connection, "members (gym_id, id)", imported.len()).await?;
    for (index, chunk) in imported.chunks(ROWS_PER_STATEMENT).enumerate() {
        insert_memberships(connection, origin, chunk).await?;
        let row_count = index * ROWS_PER_STATEMENT + chunk.len();
        if row_count == ANALYZE_ROW_COUNT {
            analyze_after_growth(connection, "memberships (gym_id, member_id)", row_count).await?;
        }
        insert_opening_balances(connection, origin, chunk).await?;
    }
    Ok(())
}

/// Returns the user of each address. An existing user's name and role stay as they are.
async fn find_or_insert_users(
    mut connection: &AsyncPgConnection,
    origin: ImportOrigin,
    imported: &[ImportedMember],
) -> AppResult<HashMap<String, UserId>> {
    // Sorted, so that two gyms' imports lock shared accounts in the same order.
    let names: BTreeMap<&str, &str> = (imported.iter().rev())
        .filter_map(|member| {
            Some((
                member.values.email.as_ref()?.as_str(),
                member.values.name.as_str(),
            ))
        })
        .collect();
    let emails: Vec<&str> = names.keys().copied().collect();
    for chunk in emails.chunks(ROWS_PER_STATEMENT) {
        let rows: Vec<_> = (chunk.iter())
            .map(|email| {
                (
                    accounts::id.eq(AccountId::generate()),
                    accounts::email.eq(*email),
                )
            })
            .collect();
        let insert = diesel::insert_into(accounts::table).values(rows);
        insert
            .on_conflict_do_nothing()
            .execute(&mut connection)
            .await?;
    }
    analyze_after_growth(connection, "accounts (id, email)", emails.len()).await?;

    let found_accounts: Vec<(AccountId, String)> = accounts::table
        .filter(accounts::email.eq_any(&emails))
        .select((accounts::id, accounts::email))
        .load(&mut connection)
        .await?;
    for chunk in found_accounts.chunks(ROWS_PER_STATEMENT) {
        let rows: Vec<_> = (chunk.iter())
            .map(|(account_id, email)| NewUser {
                id: UserId::generate(),
                gym_id: Some(origin.gym_id),
                account_id: *account_id,
                name: names[email.as_str()],
                role: Role::Member,
                created_at: origin.now,
            })
            .collect();
        let insert = diesel::insert_into(users::table).values(rows);
        insert
            .on_conflict_do_nothing()
            .execute(&mut connection)
            .await?;
    }
    analyze_after_growth(connection, "users (gym_id, id, account_id)", emails.len()).await?;

    let user_ids: Vec<(String, UserId)> = users::table
        .inner_join(accounts::table)
        .filter(
            users::gym_id
                .eq(origin.gym_id)
                .and(accounts::email.eq_any(&emails)),
        )
        .select((accounts::email, users::id))
        .load(&mut connection)
        .await?;
    Ok(user_ids.into_iter().collect())
}

/// A foreign key check or a trigger planned while its table was small scans the table per row.
async fn analyze_after_growth(
    mut connection: &AsyncPgConnection,
    table_and_columns: &'static str,
    inserted_count: usize,
) -> AppResult<()> {
    if inserted_count >= ANALYZE_ROW_COUNT {
        let statement = format!("ANALYZE (SKIP_LOCKED) {table_and_columns}");
        diesel::sql_query(statement)
            .execute(&mut connection)
            .await?;
    }
    Ok(())
}

async fn insert_member_rows(
    mut connection: &AsyncPgConnection,
    origin: ImportOrigin,
    imported: &[ImportedMember],
    user_ids: &HashMap<String, UserId>,
) -> AppResult<()> {
    let rows = imported.iter().map(|member| {
        let ImportedMember {
            values, summary, ..
        } = member;
        let email = values.email.as_ref().map(|email| email.as_str());
        (
            members::gym_id.eq(origin.gym_id),
            members::id.eq(member.id),
            members::joined_on.eq(member.joined_on),
            members::imported_on.eq(origin.today),
            members::created_by.eq(origin.user_id),
            members::created_at.eq(origin.now),
            MemberColumns {
                branch_id: values.branch_id,
                user_id: email.map(|email| user_ids[email]),
                name: values.name.as_str(),
                search_name: build_search_key(values.name.as_str()),
                phone: values.phone.clone(),
                email,
                gender: values.gender,
                birth_date: values.birth_date,
                emergency_contact: values.emergency_contact.as_ref().map(|text| text.as_str()),
                biometric_id: values.biometric_id.as_ref().map(|id| id.as_str()),
            },
            build_summary_columns!(summary),
        )
    });
    let insert = diesel::insert_into(members::table).values(rows.collect::<Vec<_>>());
    insert.execute(&mut connection).await?;
    Ok(())
}

async fn insert_memberships(
    mut connection: &AsyncPgConnection,
    origin: ImportOrigin,
    imported: &[ImportedMember],
) -> AppResult<()> {
    let rows = imported.iter().filter_map(|member| {
        let membership = member.membership.as_ref()?;
        Some((
            memberships::gym_id.eq(origin.gym_id),
            memberships::id.eq(membership.id),
            memberships::member_id.eq(member.id),
            memberships::branch_id.eq(member.values.branch_id),
            memberships::plan_id.eq(membership.plan_id),
            memberships::plan_name.eq(&membership.plan_name),
            memberships::plan_type.eq(membership.plan_type),
            memberships::duration_value.eq(membership.duration_value),
            memberships::max_bookings_per_week.eq(membership.max_bookings_per_week),
            memberships::start_date.eq(membership.start_date),
            memberships::end_date.eq(membership.end_date),
            memberships::sessions_left.eq(membership.sessions_left),
            memberships::price.eq(membership.price),
            memberships::discount.eq(membership.discount),
            memberships::sold_on.eq(origin.today),
            memberships::is_imported.eq(true),
            memberships::created_by.eq(origin.user_id),
            memberships::created_at.eq(origin.now),
        ))
    });
    let insert = diesel::insert_into(memberships::table).values(rows.collect::<Vec<_>>());
    insert.execute(&mut connection).await?;
    Ok(())
}

async fn insert_opening_balances(
    mut connection: &AsyncPgConnection,
    origin: ImportOrigin,
    imported: &[ImportedMember],
) -> AppResult<()> {
    let rows = (imported.iter())
        .filter(|member| member.values.balance != Money::ZERO)
        .map(|member| {
            (
                adjustments::gym_id.eq(origin.gym_id),
                adjustments::id.eq(AdjustmentId::generate()),
                adjustments::member_id.eq(member.id),
                adjustments::branch_id.eq(member.values.branch_id),
                adjustments::kind.eq(AdjustmentKind::OpeningBalance),
                adjustments::amount.eq(member.values.balance),
                adjustments::reason.eq(OPENING_BALANCE_REASON),
                adjustments::local_date.eq(origin.today),
                adjustments::created_by.eq(origin.user_id),
                adjustments::created_at.eq(origin.now),
            )
        });
    let insert = diesel::insert_into(adjustments::table).values(rows.collect::<Vec<_>>());
    insert.execute(&mut connection).await?;
    Ok(())
}
