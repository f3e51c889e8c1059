//! Setting up a gym with its first branch.

use serde::Deserialize;
use utoipa::ToSchema;

use super::state::AppState;
use crate::db;
use crate::db::gyms::NewGym;
use crate::db::sessions::Caller;
use crate::domain::access::Role;
use crate::domain::contact::CountryCode;
use crate::domain::gyms::{Currency, Gym, GymTimeZone, derive_receipt_prefix};
use crate::domain::ids::GymId;
use crate::domain::text::Name;
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GymSetupRequest {
    pub name: Name,
    pub currency: Currency,
    pub timezone: GymTimeZone,
    pub country_code: CountryCode,
    pub branch_name: Name,
    /// The caller's own name, which receipts print as the collector.
    pub owner_name: Option<Name>,
}

pub async fn set_up_gym(
    state: &AppState,
    caller: &Caller,
    request: &GymSetupRequest,
) -> AppResult<Gym> {
    if caller.role != Role::Admin {
        return Err(AppError::refused(
            ErrorCode::Forbidden,
            "role must be admin",
        ));
    }
    let owner_name = request
        .owner_name
        .as_ref()
        .map_or(caller.user_name.as_str(), Name::as_str);
    state
        .run_transaction(async |transaction| {
            let new_gym = NewGym {
                id: GymId::generate(),
                name: request.name.as_str(),
                currency: &request.currency,
                timezone: &request.timezone,
                country_code: &request.country_code,
                receipt_prefix: derive_receipt_prefix(request.name.as_str()),
                created_at: transaction.now,
            };
            let gym = db::gyms::insert_gym(transaction, &new_gym).await?;
            if !db::users::assign_gym(transaction, caller.user_id, gym.id, owner_name).await? {
                let message = format!("user {} already has a gym", caller.user_id);
                return Err(AppError::refused(ErrorCode::GymAlreadySetUp, message));
            }
            let branch_name = request.branch_name.as_str();
            db::branches::insert_branch(transaction, gym.id, branch_name, transaction.now).await?;
            Ok(gym)
        })
        .await
}
