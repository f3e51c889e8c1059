//! Registering a passkey and signing in with one.

use std::collections::HashMap;
use std::fmt::Display;

use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use webauthn_rs::prelude::PublicKeyCredential;

use super::sessions::start_session;
use super::state::AppState;
use super::tokens::TokenPair;
use super::transaction::Transaction;
use crate::db;
use crate::db::passkeys::{Ceremony, Passkey};
use crate::domain::ids::{AccountId, CeremonyId, PasskeyId};
use crate::domain::passkeys::{Challenge, RelyingParty, hash_credential_id};
use crate::domain::text::Name;
use crate::error::{AppError, AppResult, ErrorCode};

const CEREMONY_LIFETIME: SignedDuration = SignedDuration::from_mins(5);
const MAX_PASSKEY_COUNT: usize = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyChallenge {
    pub ceremony_id: CeremonyId,
    /// WebAuthn's `publicKey` options, in their JSON form.
    #[schema(value_type = HashMap<String, Value>)]
    pub options: Value,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyRequest {
    pub ceremony_id: CeremonyId,
    pub name: Name,
    /// The authenticator's registration response, in WebAuthn's JSON form.
    pub credential: HashMap<String, Value>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssertionRequest {
    pub ceremony_id: CeremonyId,
    /// The authenticator's authentication response, in WebAuthn's JSON form.
    pub credential: HashMap<String, Value>,
}

pub async fn start_registration(
    state: &AppState,
    account_id: AccountId,
) -> AppResult<PasskeyChallenge> {
    let relying_party = get_relying_party(state)?;
    state
        .run_transaction(async |transaction| {
            check_passkey_count(transaction, account_id).await?;
            let email = db::accounts::find_email(transaction, account_id).await?;
            let challenge = relying_party.start_registration(account_id, &email)?;
            save_ceremony(transaction, Some(account_id), challenge).await
        })
        .await
}

pub async fn finish_registration(
    state: &AppState,
    account_id: AccountId,
    request: &PasskeyRequest,
) -> AppResult<Passkey> {
    let relying_party = get_relying_party(state)?;
    let response = Value::from_iter(request.credential.clone());
    state
        .run_transaction(async |transaction| {
            let ceremony_state =
                take_ceremony_state(transaction, request.ceremony_id, Some(account_id)).await?;
            check_passkey_count(transaction, account_id).await?;
            let credential = relying_party
                .finish_registration(&ceremony_state, &response)
                .map_err(build_refusal)?;
            let passkey = Passkey {
                id: PasskeyId::generate(),
                name: request.name.as_str().to_owned(),
                created_at: transaction.now,
                last_used_at: None,
            };
            if !db::passkeys::insert_passkey(transaction, account_id, &passkey, &credential).await?
            {
                return Err(build_refusal("the credential is already registered"));
            }
            Ok(passkey)
        })
        .await
}

pub async fn start_sign_in(state: &AppState) -> AppResult<PasskeyChallenge> {
    let relying_party = get_relying_party(state)?;
    state
        .run_transaction(async |transaction| {
            let challenge = relying_party.start_authentication()?;
            save_ceremony(transaction, None, challenge).await
        })
        .await
}

/// Ignores the lock on one-time codes, so that a stranger's wrong codes lock nobody out.
pub async fn finish_sign_in(state: &AppState, request: &AssertionRequest) -> AppResult<TokenPair> {
    let relying_party = get_relying_party(state)?;
    let assertion: PublicKeyCredential =
        serde_json::from_value(Value::from_iter(request.credential.clone()))
            .map_err(|error| AppError::invalid_field("credential", error.to_string()))?;
    let id_hash = hash_credential_id(&assertion.raw_id);
    state
        .run_transaction(async |transaction| {
            let ceremony_state =
                take_ceremony_state(transaction, request.ceremony_id, None).await?;
            let Some(stored) = db::passkeys::lock_credential(transaction, &id_hash).await? else {
                let message = "no passkey has this credential id";
                return Err(AppError::refused(ErrorCode::PasskeyUnknown, message));
            };
            let credential = relying_party
                .finish_authentication(&ceremony_state, &assertion, &stored.credential)
                .map_err(build_refusal)?;
            let users = db::users::list_gym_users(transaction, stored.account_id).await?;
            let Some(user) = users.first() else {
                let message = "the passkey's account has no active user";
                return Err(AppError::refused(ErrorCode::AccountNotFound, message));
            };
            db::passkeys::record_use(transaction, stored.id, &credential, transaction.now).await?;
            start_session(state, transaction, user.user_id).await
        })
        .await
}

fn get_relying_party(state: &AppState) -> AppResult<&RelyingParty> {
    state.relying_party.as_deref().ok_or_else(|| {
        AppError::refused(ErrorCode::PasskeysUnavailable, "PASSKEY_DOMAIN is not set")
    })
}

async fn check_passkey_count(transaction: &Transaction, account_id: AccountId) -> AppResult<()> {
    let passkeys = db::passkeys::list_passkeys(transaction, account_id).await?;
    if passkeys.len() >= MAX_PASSKEY_COUNT {
        let message = format!("an account may have at most {MAX_PASSKEY_COUNT} passkeys");
        return Err(AppError::refused(ErrorCode::PasskeyLimitReached, message));
    }
    Ok(())
}

async fn save_ceremony(
    transaction: &Transaction,
    account_id: Option<AccountId>,
    challenge: Challenge,
) -> AppResult<PasskeyChallenge> {
    let ceremony = Ceremony {
        id: CeremonyId::generate(),
        account_id,
        state: challenge.state,
        expires_at: transaction.now + CEREMONY_LIFETIME,
    };
    db::passkeys::delete_expired_ceremonies(transaction, transaction.now).await?;
    db::passkeys::insert_ceremony(transaction, &ceremony).await?;
    Ok(PasskeyChallenge {
        ceremony_id: ceremony.id,
        options: challenge.options,
    })
}

/// webauthn-rs accepts a response twice against one state, so the state is deleted as it is read.
async fn take_ceremony_state(
    transaction: &Transaction,
    id: CeremonyId,
    account_id: Option<AccountId>,
) -> AppResult<String> {
    db::passkeys::take_ceremony_state(transaction, id, account_id, transaction.now)
        .await?
        .ok_or_else(|| build_refusal("ceremonyId is unknown, used or expired"))
}

fn build_refusal(cause: impl Display) -> AppError {
    AppError::refused(ErrorCode::PasskeyRefused, cause.to_string())
}
