//! Adding and editing members.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::member_summary::publish_member_change;
use super::punches::unmatched::link_member_punches;
use super::state::AppState;
use super::transaction::Transaction;
use super::users::find_or_create_user;
use crate::db;
use crate::db::members::{Member, MemberColumns};
use crate::domain::access::{AccessScope, Role};
use crate::domain::contact::{Email, normalize_phone};
use crate::domain::ids::{BranchId, MemberId, UserId};
use crate::domain::live_events::Change;
use crate::domain::members::{BiometricId, Gender};
use crate::domain::text::{Name, ShortText, build_search_key};
use crate::domain::time::InputDate;
use crate::error::{AppError, AppResult};

/// The member form. An update replaces every field, so an absent one is cleared.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberRequest {
    /// Makes the creation idempotent. Ignored by an update.
    pub id: Option<MemberId>,
    pub branch_id: BranchId,
    pub name: Name,
    /// In the national form of the gym's country, or with + and a country code.
    pub phone: ShortText,
    /// Lets this address sign in as the member.
    pub email: Option<Email>,
    pub gender: Option<Gender>,
    pub birth_date: Option<InputDate>,
    pub emergency_contact: Option<ShortText>,
    pub biometric_id: Option<BiometricId>,
}

pub async fn create_member(
    state: &AppState,
    scope: &AccessScope,
    request: &MemberRequest,
) -> AppResult<Member> {
    let (gym_id, member_id) = (scope.gym.id, request.id.unwrap_or_else(MemberId::generate));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym_id, member_id.0, "member", request).await?;
            if claim.is_some() {
                return db::members::find_member(transaction, scope, member_id).await;
            }
            let columns = build_columns(transaction, scope, request).await?;
            let member = db::members::insert_member(
                transaction,
                scope,
                member_id,
                &columns,
                transaction.now,
            )
            .await?;
            publish_member_change(transaction, gym_id, &member);
            link_member_punches(transaction, &scope.gym, member).await
        })
        .await
}

pub async fn update_member(
    state: &AppState,
    scope: &AccessScope,
    member_id: MemberId,
    request: &MemberRequest,
) -> AppResult<Member> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let previous = db::members::lock_member(transaction, scope, member_id).await?;
            let columns = build_columns(transaction, scope, request).await?;
            let member =
                db::members::update_member(transaction, gym_id, member_id, &columns).await?;
            if previous.user_id != member.user_id {
                // Whoever had the previous address may have saved the pass.
                db::check_in_tokens::replace_token(transaction, gym_id, member_id).await?;
                for user_id in [previous.user_id, member.user_id].into_iter().flatten() {
                    transaction.publish(gym_id, Change::Access { user_id });
                }
            }
            if previous.branch_id != member.branch_id {
                publish_member_change(transaction, gym_id, &previous);
            }
            publish_member_change(transaction, gym_id, &member);
            link_member_punches(transaction, &scope.gym, member).await
        })
        .await
}

async fn build_columns<'a>(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &'a MemberRequest,
) -> AppResult<MemberColumns<'a>> {
    scope.require_branch(request.branch_id)?;
    let phone = normalize_phone(request.phone.as_str(), &scope.gym.country_code)
        .map_err(|message| AppError::invalid_field("phone", message))?;
    let birth_date = request.birth_date.map(InputDate::get);
    if birth_date > Some(scope.gym.to_local_date(transaction.now)) {
        let message = "must not be in the future";
        return Err(AppError::invalid_field("birthDate", message));
    }
    Ok(MemberColumns {
        branch_id: request.branch_id,
        user_id: link_user(transaction, scope, request).await?,
        name: request.name.as_str(),
        search_name: build_search_key(request.name.as_str()),
        phone,
        email: request.email.as_ref().map(Email::as_str),
        gender: request.gender,
        birth_date,
        emergency_contact: request.emergency_contact.as_ref().map(ShortText::as_str),
        biometric_id: request.biometric_id.as_ref().map(BiometricId::as_str),
    })
}

/// Returns the user of the member's address. An existing user's name and role stay as they are.
async fn link_user(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &MemberRequest,
) -> AppResult<Option<UserId>> {
    let Some(email) = &request.email else {
        return Ok(None);
    };
    let (gym_id, name) = (Some(scope.gym.id), request.name.as_str());
    let (user_id, _) = find_or_create_user(
        transaction,
        gym_id,
        email,
        name,
        Role::Member,
        transaction.now,
    )
    .await?;
    Ok(Some(user_id))
}
