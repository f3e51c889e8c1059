//! Sign-in with a one-time code.

use jiff::{SignedDuration, Timestamp};
use rand::Rng;
use serde::Deserialize;
use utoipa::ToSchema;

use super::sessions::start_session;
use super::state::AppState;
use super::tokens::TokenPair;
use super::transaction::Transaction;
use crate::db;
use crate::db::accounts::Account;
use crate::domain::contact::Email;
use crate::domain::ids::UserId;
use crate::domain::mail_messages::build_code_mail;
use crate::domain::text::ShortText;
use crate::error::{AppError, AppResult, ErrorCode};

const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
const LOCK_DURATION: SignedDuration = SignedDuration::from_mins(15);
const MAX_FAILURE_COUNT: i32 = 5;
const MAX_SENT_CODE_COUNT: i32 = 10;

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    pub email: Email,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyRequest {
    pub email: Email,
    pub code: ShortText,
}

/// Replaces the account's code and mails the new one. The failure count stays.
pub async fn send_code(state: &AppState, request: &CodeRequest) -> AppResult<()> {
    let code = format!("{:06}", rand::rng().random_range(0..1_000_000));
    state
        .run_transaction(async |transaction| {
            let Some((mut account, _)) = lock_sign_in_account(transaction, &request.email).await?
            else {
                let message = "no active user has this email";
                return Err(AppError::refused(ErrorCode::AccountNotFound, message));
            };
            account.sent_code_count = count_sent_code(&account, transaction.now)?;
            account.code_hash = Some(state.token_keys.hash_code(account.id, &code));
            account.code_expires_at = Some(transaction.now + CODE_LIFETIME);
            db::accounts::update_account(transaction, &account).await
        })
        .await?;

    let mail = build_code_mail(&request.email, &code, CODE_LIFETIME);
    state.mailer.send(&mail).await.map_err(|error| {
        tracing::error!(error = format!("{error:#}"), "cannot send a sign-in code");
        AppError::refused(ErrorCode::MailUnavailable, "the code could not be mailed")
    })
}

pub async fn verify_code(state: &AppState, request: &VerifyRequest) -> AppResult<TokenPair> {
    // A wrong code is `Ok(None)` inside the transaction, so that its failure count commits.
    let tokens = state
        .run_transaction(async |transaction| {
            let Some((account, user_id)) =
                lock_sign_in_account(transaction, &request.email).await?
            else {
                return Ok(None);
            };
            let code_hash = state
                .token_keys
                .hash_code(account.id, request.code.as_str());
            let is_valid = account.code_hash == Some(code_hash)
                && account.code_expires_at > Some(transaction.now);
            if !is_valid {
                let account = count_failure(account, transaction.now);
                db::accounts::update_account(transaction, &account).await?;
                return Ok(None);
            }
            db::accounts::update_account(transaction, &clear_code(account)).await?;
            start_session(state, transaction, user_id).await.map(Some)
        })
        .await?;
    tokens.ok_or_else(|| AppError::refused(ErrorCode::InvalidCode, "code is wrong or has expired"))
}

/// Returns the account and the user that it signs in as, or `None` when it has no such user.
async fn lock_sign_in_account(
    transaction: &Transaction,
    email: &Email,
) -> AppResult<Option<(Account, UserId)>> {
    let Some(account) = db::accounts::lock_account(transaction, email).await? else {
        return Ok(None);
    };
    if let Some(locked_until) = account.locked_until.filter(|end| *end > transaction.now) {
        let message = format!("codes for this email are locked until {locked_until}");
        return Err(AppError::refused(ErrorCode::AccountLocked, message));
    }
    let users = db::users::list_gym_users(transaction, account.id).await?;
    Ok(users.first().map(|user| (account, user.user_id)))
}

/// Refuses only while the last code is valid, so the owner of the address can still sign in.
fn count_sent_code(account: &Account, now: Timestamp) -> AppResult<i32> {
    match account.code_expires_at.filter(|end| *end > now) {
        None => Ok(1),
        Some(_) if account.sent_code_count < MAX_SENT_CODE_COUNT => Ok(account.sent_code_count + 1),
        Some(end) => Err(AppError::RateLimited {
            retry_after_seconds: end.duration_since(now).as_secs().unsigned_abs() + 1,
        }),
    }
}

fn count_failure(account: Account, now: Timestamp) -> Account {
    let failure_count = account.failure_count + 1;
    if failure_count < MAX_FAILURE_COUNT {
        return Account {
            failure_count,
            ..account
        };
    }
    Account {
        locked_until: Some(now + LOCK_DURATION),
        ..clear_code(account)
    }
}

fn clear_code(account: Account) -> Account {
    Account {
        id: account.id,
        code_hash: None,
        code_expires_at: None,
        failure_count: 0,
        locked_until: None,
        sent_code_count: 0,
    }
}
