use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::member_search::select_members;
use super::members::Member;
use super::prelude::*;
use super::reminders::{Reminder, find_latest_reminders};
use super::schema::members;
use crate::domain::ids::{BranchId, GymId, MemberId};
use crate::domain::money::Money;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::reminders::ReminderKind;
use crate::domain::time::{InputDate, count_days_between};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Due {
    pub member_id: MemberId,
    pub balance: Money,
    /// 0 when the oldest charge that is not cleared is due today or later.
    pub days_overdue: i32,
    pub member: Member,
    #[schema(required = true)]
    pub last_reminder: Option<Reminder>,
}

/// Lists the members whose balance is above 0, longest overdue first.
pub async fn list_dues(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    today: Date,
    page: &PageRequest,
) -> AppResult<Page<Due>> {
    let mut query =
        select_members(gym_id, branch_ids.to_vec()).filter(members::due_since.is_not_null());
    if let Some((date, id)) = page.decode_cursor::<(InputDate, MemberId)>()? {
        query = query
            .filter(members::due_since.ge(date.get()))
            .filter(members::due_since.gt(date.get()).or(members::id.gt(id)));
    }
    let rows: Vec<(Member, Date)> = query
        .order((members::due_since, members::id))
        .limit(page.fetch_limit())
        .select((Member::as_select(), members::due_since.assume_not_null()))
        .load(&mut connection)
        .await?;
    let member_ids: Vec<_> = rows.iter().map(|(member, _)| member.id).collect();
    let mut reminders =
        find_latest_reminders(connection, gym_id, &member_ids, ReminderKind::Due).await?;
    let dues = rows.into_iter().map(|(member, due_since)| Due {
        member_id: member.id,
        balance: member.summary.balance,
        days_overdue: count_days_between(due_since, today).max(0),
        last_reminder: reminders.remove(&member.id),
        member,
    });
    page.build_page(dues.collect(), |due| {
        (due.member.summary.due_since, due.member_id)
    })
}
