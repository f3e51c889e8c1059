use futures_util::try_join;

use super::prelude::*;
use crate::db::notification_preferences::{find_preferences, save_preferences};
use crate::db::notifications::Notification;
use crate::domain::notifications::NotificationPreferences;
use crate::services::notification_delivery::{self, AcknowledgementRequest, ReadRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_notifications)
        .service(get_notification_summary)
        .service(acknowledge_notifications)
        .service(mark_notifications_read)
        .service(get_notification_preferences)
        .service(update_notification_preferences);
}

define_page!(NotificationPage, Notification);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationSummary {
    unread_count: i64,
    /// The notifications that the app should show and acknowledge, newest first.
    undelivered: Vec<Notification>,
}

#[utoipa::path(
    tag = "notifications",
    params(PageRequest),
    responses((status = 200, description = "The caller's notifications, newest first", body = NotificationPage))
)]
#[get("/notifications")]
async fn list_notifications(
    state: State,
    scope: AccessScope,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<NotificationPage>> {
    let connection = state.get_connection().await?;
    let rows = db::notifications::list_notifications(&connection, &scope, &page).await?;
    Ok(Json(rows.into()))
}

#[utoipa::path(
    tag = "notifications",
    responses((status = 200, description = "What is unread and what is undelivered", body = NotificationSummary))
)]
#[get("/notifications/summary")]
async fn get_notification_summary(
    state: State,
    scope: AccessScope,
) -> AppResult<Json<NotificationSummary>> {
    let connection = state.get_connection().await?;
    let (unread_count, undelivered) = try_join!(
        db::notifications::count_unread(&connection, &scope),
        db::notifications::list_undelivered(&connection, &scope, state.clock.now()),
    )?;
    Ok(Json(NotificationSummary {
        unread_count,
        undelivered,
    }))
}

#[utoipa::path(
    tag = "notifications",
    request_body = AcknowledgementRequest,
    responses((status = 204, description = "The notifications will not be e-mailed"))
)]
#[post("/notifications/acknowledgements")]
async fn acknowledge_notifications(
    state: State,
    scope: AccessScope,
    body: JsonBody<AcknowledgementRequest>,
) -> AppResult<HttpResponse> {
    notification_delivery::acknowledge_notifications(&state, &scope, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    tag = "notifications",
    request_body = ReadRequest,
    responses((status = 204, description = "The notifications are read"))
)]
#[post("/notifications/reads")]
async fn mark_notifications_read(
    state: State,
    scope: AccessScope,
    body: JsonBody<ReadRequest>,
) -> AppResult<HttpResponse> {
    notification_delivery::mark_notifications_read(&state, &scope, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    tag = "preferences",
    responses((status = 200, description = "The caller's preferences", body = NotificationPreferences))
)]
#[get("/me/notification-preferences")]
async fn get_notification_preferences(
    state: State,
    scope: AccessScope,
) -> AppResult<Json<NotificationPreferences>> {
    let connection = state.get_connection().await?;
    find_preferences(&connection, scope.gym.id, scope.user_id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "preferences",
    request_body = NotificationPreferences,
    responses((status = 200, description = "The saved preferences", body = NotificationPreferences))
)]
#[put("/me/notification-preferences")]
async fn update_notification_preferences(
    state: State,
    scope: AccessScope,
    body: JsonBody<NotificationPreferences>,
) -> AppResult<Json<NotificationPreferences>> {
    let connection = state.get_connection().await?;
    save_preferences(&connection, scope.gym.id, scope.user_id, *body).await?;
    Ok(Json(*body))
}
