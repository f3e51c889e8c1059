use jiff::Timestamp;

use super::prelude::*;
use crate::domain::backups::is_backup_overdue;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_backup_status);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BackupStatus {
    /// Whether this server makes nightly backups.
    is_scheduled: bool,
    #[schema(required = true)]
    last_success_at: Option<Timestamp>,
    /// The gym's data has had no backup for more than two days.
    is_overdue: bool,
}

#[utoipa::path(
    tag = "backups",
    responses((status = 200, description = "The state of the backups", body = BackupStatus))
)]
#[get("/backups/status")]
async fn get_backup_status(state: State, scope: AdminScope) -> AppResult<Json<BackupStatus>> {
    let connection = state.get_connection().await?;
    let last_success_at = db::backups::find_last_success(&connection).await?;
    let unprotected_since = last_success_at.unwrap_or(scope.gym.created_at);
    Ok(Json(BackupStatus {
        is_scheduled: state.backup_settings.is_some(),
        last_success_at,
        is_overdue: is_backup_overdue(unprotected_since, state.clock.now()),
    }))
}
