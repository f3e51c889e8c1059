use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::member_search::select_members;
use super::members::Member;
use super::prelude::*;
use super::reminders::{Reminder, find_latest_reminders};
use super::schema::members;
use crate::domain::ids::{BranchId, GymId, MemberId};
use crate::domain::member_summary::{EXPIRING_DAYS, MemberStatus};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::reminders::ReminderKind;
use crate::domain::time::{InputDate, add_days};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpiringMember {
    pub member: Member,
    /// The latest reminder of the member's current end date.
    #[schema(required = true)]
    pub last_reminder: Option<Reminder>,
}

/// Lists the members whose status is `expiring`, earliest end date first.
pub async fn list_expiring_members(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: Vec<BranchId>,
    today: Date,
    page: &PageRequest,
) -> AppResult<Page<ExpiringMember>> {
    let mut query = select_members(gym_id, branch_ids)
        .filter(members::end_date.between(today, add_days(today, EXPIRING_DAYS)))
        .filter(members::status.eq(MemberStatus::Expiring));
    if let Some((date, id)) = page.decode_cursor::<(InputDate, MemberId)>()? {
        query = query
            .filter(members::end_date.ge(date.get()))
            .filter(members::end_date.gt(date.get()).or(members::id.gt(id)));
    }
    let rows: Vec<Member> = query
        .order((members::end_date, members::id))
        .limit(page.fetch_limit())
        .select(Member::as_select())
        .load(&mut connection)
        .await?;
    let member_ids: Vec<_> = rows.iter().map(|member| member.id).collect();
    let mut reminders =
        find_latest_reminders(connection, gym_id, &member_ids, ReminderKind::Renewal).await?;
    let items = rows.into_iter().map(|member| ExpiringMember {
        last_reminder: reminders
            .remove(&member.id)
            .filter(|reminder| reminder.end_date == member.summary.end_date),
        member,
    });
    page.build_page(items.collect(), |item| {
        (item.member.summary.end_date, item.member.id)
    })
}
