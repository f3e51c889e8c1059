//! Starting, refreshing and ending a session.

use serde::Deserialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

use super::state::AppState;
use super::tokens::{REFRESH_TOKEN_LIFETIME, TokenKind, TokenPair};
use super::transaction::Transaction;
use crate::db;
use crate::db::sessions::{Caller, Session};
use crate::domain::ids::{GymId, SessionId, UserId};
use crate::domain::live_events::Change;
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    pub refresh_token: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SwitchGymRequest {
    /// `null` selects the account's gym that is not set up yet.
    #[schema(required = true)]
    pub gym_id: Option<GymId>,
}

pub async fn start_session(
    state: &AppState,
    transaction: &Transaction,
    user_id: UserId,
) -> AppResult<TokenPair> {
    let session = Session {
        id: SessionId::generate(),
        user_id,
        used_generation: 0,
        used_token_hash: None,
        created_at: transaction.now,
        expires_at: transaction.now + REFRESH_TOKEN_LIFETIME,
    };
    db::sessions::insert_session(transaction, &session).await?;
    Ok(state
        .token_keys
        .issue_tokens(session.id, 1, transaction.now)?)
}

/// Starts a session for the caller's user in another gym. The current session stays valid, because
/// the reply may be lost.
pub async fn switch_gym(
    state: &AppState,
    caller: &Caller,
    request: &SwitchGymRequest,
) -> AppResult<TokenPair> {
    state
        .run_transaction(async |transaction| {
            let users = db::users::list_gym_users(transaction, caller.account_id).await?;
            let Some(user) = users.iter().find(|user| user.gym_id == request.gym_id) else {
                let message = "the account has no active user with this gymId";
                return Err(AppError::refused(ErrorCode::NotFound, message));
            };
            start_session(state, transaction, user.user_id).await
        })
        .await
}

pub async fn authenticate_caller(state: &AppState, access_token: &str) -> AppResult<Caller> {
    let claims =
        state
            .token_keys
            .verify_token(access_token, TokenKind::Access, state.clock.now())?;
    let connection = state.get_connection().await?;
    db::sessions::find_caller(&connection, claims.session_id)
        .await?
        .ok_or_else(|| AppError::unauthenticated("session has ended"))
}

/// Rotates the refresh token. The last one used stays valid until its successor is used, because
/// the reply may have been lost. Any older token revokes the session.
pub async fn refresh_session(state: &AppState, request: &RefreshRequest) -> AppResult<TokenPair> {
    let keys = &state.token_keys;
    let claims = keys.verify_token(
        &request.refresh_token,
        TokenKind::Refresh,
        state.clock.now(),
    )?;
    let token_hash = Some(Sha256::digest(&request.refresh_token).to_vec());

    // A refusal is `Ok(None)` inside the transaction, so that the revocation commits.
    let tokens = state
        .run_transaction(async |transaction| {
            let session = db::sessions::lock_session(transaction, claims.session_id).await?;
            let Some(mut session) = session else {
                return Ok(None);
            };
            let is_current = claims.generation > session.used_generation
                || session.used_token_hash == token_hash;
            let caller = db::sessions::find_caller(transaction, session.id).await?;
            if !is_current || caller.is_none() {
                revoke_session(transaction, session.id).await?;
                return Ok(None);
            }
            session.used_generation = claims.generation;
            session.used_token_hash = token_hash.clone();
            session.expires_at = transaction.now + REFRESH_TOKEN_LIFETIME;
            db::sessions::update_session(transaction, &session).await?;
            let tokens = keys.issue_tokens(session.id, claims.generation + 1, transaction.now)?;
            Ok(Some(tokens))
        })
        .await?;
    tokens.ok_or_else(|| AppError::unauthenticated("session has ended"))
}

/// Ends the session of `refresh_token`, which revokes its access tokens too.
pub async fn end_session(state: &AppState, request: &RefreshRequest) -> AppResult<()> {
    let keys = &state.token_keys;
    let claims = keys.verify_token(
        &request.refresh_token,
        TokenKind::Refresh,
        state.clock.now(),
    )?;
    state
        .run_transaction(async |transaction| revoke_session(transaction, claims.session_id).await)
        .await
}

/// Ends the sessions of the caller's account in every gym, the caller's own included.
pub async fn end_account_sessions(state: &AppState, caller: &Caller) -> AppResult<()> {
    state
        .run_transaction(async |transaction| {
            let users =
                db::sessions::delete_account_sessions(transaction, caller.account_id).await?;
            for (user_id, gym_id) in users {
                if let Some(gym_id) = gym_id {
                    transaction.publish(gym_id, Change::Access { user_id });
                }
            }
            Ok(())
        })
        .await
}

/// Closes all of the user's WebSockets; those of their other sessions reconnect.
async fn revoke_session(transaction: &Transaction, session_id: SessionId) -> AppResult<()> {
    if let Some(caller) = db::sessions::find_caller(transaction, session_id).await?
        && let Some(gym) = caller.gym
    {
        let user_id = caller.user_id;
        transaction.publish(gym.id, Change::Access { user_id });
    }
    db::sessions::delete_session(transaction, session_id).await
}
