//! Recording that a notification has reached its recipient.

use serde::Deserialize;
use utoipa::ToSchema;

use super::member_summary::publish_member_change;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::domain::access::AccessScope;
use crate::domain::ids::{GymId, NotificationId};
use crate::domain::live_events::Change;
use crate::domain::notifications::DeliveryChannel;
use crate::error::AppResult;

#[derive(Debug, Deserialize, ToSchema)]
pub struct AcknowledgementRequest {
    pub ids: Vec<NotificationId>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct ReadRequest {
    /// Absent means all of the caller's notifications.
    pub ids: Option<Vec<NotificationId>>,
}

/// Records that an app has shown the notifications, which cancels their e-mail. Ids that are not
/// the caller's are ignored.
pub async fn acknowledge_notifications(
    state: &AppState,
    scope: &AccessScope,
    request: &AcknowledgementRequest,
) -> AppResult<()> {
    state
        .run_transaction(async |transaction| {
            let ids = db::notifications::filter_own_ids(transaction, scope, &request.ids).await?;
            record_app_delivery(transaction, scope.gym.id, &ids).await
        })
        .await
}

pub async fn mark_notifications_read(
    state: &AppState,
    scope: &AccessScope,
    request: &ReadRequest,
) -> AppResult<()> {
    let (ids, user_id) = (request.ids.as_deref(), scope.user_id);
    state
        .run_transaction(async |transaction| {
            let ids =
                db::notifications::mark_read(transaction, scope, ids, transaction.now).await?;
            transaction.publish(scope.gym.id, Change::Notifications { user_id });
            record_app_delivery(transaction, scope.gym.id, &ids).await
        })
        .await
}

async fn record_app_delivery(
    transaction: &Transaction,
    gym_id: GymId,
    ids: &[NotificationId],
) -> AppResult<()> {
    let changed =
        db::notifications::update_channel(transaction, gym_id, ids, DeliveryChannel::App).await?;
    db::mail_outbox::delete_notification_entries(transaction, gym_id, ids).await?;

    // The desk's lists show the channel of a reminder.
    let member_ids: Vec<_> = changed
        .into_iter()
        .filter_map(|(kind, member_id)| kind.get_reminder_kind().and(member_id))
        .collect();
    for member in db::members::list_members_by_ids(transaction, gym_id, &member_ids).await? {
        publish_member_change(transaction, gym_id, &member);
    }
    Ok(())
}
