use super::prelude::*;
use crate::db::expiring_members::ExpiringMember;
use crate::db::reminders::Reminder;
use crate::services::reminders::{DueRemindersRequest, DueRemindersResult, ReminderRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(send_reminder)
        .service(send_due_reminders)
        .service(list_expiring_members);
}

define_page!(ExpiringMemberPage, ExpiringMember);

#[utoipa::path(
    tag = "reminders",
    request_body = ReminderRequest,
    responses((status = 200, description = "Today's reminder, sent once", body = Reminder))
)]
#[post("/reminders")]
async fn send_reminder(
    state: State,
    scope: DeskScope,
    body: JsonBody<ReminderRequest>,
) -> AppResult<Json<Reminder>> {
    services::reminders::send_reminder(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "reminders",
    request_body = DueRemindersRequest,
    responses((status = 200, description = "The result for up to 200 members with dues", body = DueRemindersResult))
)]
#[post("/dues/reminders")]
async fn send_due_reminders(
    state: State,
    scope: DeskScope,
    body: JsonBody<DueRemindersRequest>,
) -> AppResult<Json<DueRemindersResult>> {
    services::reminders::send_due_reminders(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "members",
    params(BranchFilter, PageRequest),
    responses((status = 200, description = "Expiring members, earliest end date first", body = ExpiringMemberPage))
)]
#[get("/expiring-members")]
async fn list_expiring_members(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<ExpiringMemberPage>> {
    let (gym, branch_ids) = (&scope.gym, scope.select_branches(filter.branch_id)?);
    let today = gym.to_local_date(state.clock.now());
    let connection = state.get_connection().await?;
    let members =
        db::expiring_members::list_expiring_members(&connection, gym.id, branch_ids, today, &page);
    Ok(Json(members.await?.into()))
}
