//! The figures of the Dashboard.

use diesel::dsl::{count_star, sum};
use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::attendance_lists::{count_check_ins_by_hour, count_open_attendance};
use super::member_search::select_members;
use super::member_totals::{MemberTotals, sum_member_totals};
use super::prelude::*;
use super::schema::{members, payments, refunds};
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, GymId};
use crate::domain::member_summary::MemberStatus;
use crate::domain::money::Money;
use crate::domain::payments::PaymentStatus;
use crate::domain::time::{add_days, count_days_between};

const REVENUE_TREND_DAYS: usize = 14;
const JOIN_TREND_DAYS: usize = 30;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    /// Today in the gym's time zone.
    pub date: Date,
    pub open_attendance_count: i64,
    pub check_in_count: i64,
    /// 24 counts, indexed by local hour.
    pub check_ins_by_hour: Vec<i64>,
    /// Today's payments minus today's refunds.
    pub revenue: Money,
    pub payment_count: i64,
    /// The last 14 days, today last.
    pub revenue_by_day: Vec<Money>,
    /// Members who joined on each of the last 30 days, today last.
    pub joins_by_day: Vec<i64>,
    /// Members whose oldest uncleared charge was due yesterday or earlier.
    pub overdue_count: i64,
    pub overdue_amount: Money,
    pub ending_today_count: i64,
    pub members: MemberTotals,
}

pub async fn load_dashboard(
    connection: &AsyncPgConnection,
    gym: &Gym,
    branch_ids: &[BranchId],
    now: Timestamp,
) -> AppResult<Dashboard> {
    let today = gym.to_local_date(now);
    let (open_count, check_ins_by_hour, revenue, joins_by_day, totals, not_overdue, ending_count) =
        try_join!(
            count_open_attendance(connection, gym.id, branch_ids, now),
            count_check_ins_by_hour(connection, gym.id, branch_ids, today),
            sum_revenue_by_day(connection, gym.id, branch_ids, today),
            count_joins_by_day(connection, gym.id, branch_ids, today),
            sum_member_totals(connection, gym.id, branch_ids),
            sum_dues_not_overdue(connection, gym.id, branch_ids, today),
            count_ending_members(connection, gym.id, branch_ids, today),
        )?;
    let (revenue_by_day, payment_count) = revenue;
    let (not_overdue_count, not_overdue_amount) = not_overdue;
    Ok(Dashboard {
        date: today,
        open_attendance_count: open_count,
        check_in_count: check_ins_by_hour.iter().sum(),
        check_ins_by_hour,
        revenue: revenue_by_day[REVENUE_TREND_DAYS - 1],
        payment_count,
        revenue_by_day,
        joins_by_day,
        overdue_count: i64::from(totals.debtor_count) - not_overdue_count,
        overdue_amount: totals.due_amount - not_overdue_amount,
        ending_today_count: ending_count,
        members: totals,
    })
}

/// Returns the revenue of each day up to `today`, and today's payment count.
async fn sum_revenue_by_day(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    today: Date,
) -> AppResult<(Vec<Money>, i64)> {
    let first_date = add_days(today, 1 - REVENUE_TREND_DAYS as i32);
    let (collected, refunded) = try_join!(
        payments::table
            .filter(payments::gym_id.eq(gym_id))
            .filter(payments::branch_id.eq_any(branch_ids))
            .filter(payments::local_date.between(first_date, today))
            .filter(payments::status.eq_any(PaymentStatus::RECEIVED))
            .group_by(payments::local_date)
            .select((payments::local_date, sum(payments::amount), count_star()))
            .load::<(Date, Option<Money>, i64)>(&mut &*connection),
        refunds::table
            .filter(refunds::gym_id.eq(gym_id))
            .filter(refunds::branch_id.eq_any(branch_ids))
            .filter(refunds::local_date.between(first_date, today))
            .group_by(refunds::local_date)
            .select((refunds::local_date, sum(refunds::amount)))
            .load::<(Date, Option<Money>)>(&mut &*connection),
    )?;
    let mut revenue = vec![Money::ZERO; REVENUE_TREND_DAYS];
    let mut payment_count = 0;
    for (date, amount, count) in collected {
        revenue[count_days_between(first_date, date) as usize] += amount.unwrap_or_default();
        if date == today {
            payment_count = count;
        }
    }
    for (date, amount) in refunded {
        revenue[count_days_between(first_date, date) as usize] -= amount.unwrap_or_default();
    }
    Ok((revenue, payment_count))
}

async fn count_joins_by_day(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    today: Date,
) -> AppResult<Vec<i64>> {
    let first_date = add_days(today, 1 - JOIN_TREND_DAYS as i32);
    let rows: Vec<(Date, i64)> = members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::branch_id.eq_any(branch_ids))
        .filter(members::deleted_at.is_null())
        .filter(members::joined_on.between(first_date, today))
        .group_by(members::joined_on)
        .select((members::joined_on, count_star()))
        .load(&mut connection)
        .await?;
    let mut counts = vec![0; JOIN_TREND_DAYS];
    for (date, count) in rows {
        counts[count_days_between(first_date, date) as usize] = count;
    }
    Ok(counts)
}

/// These debtors are few, so subtracting them from the stored totals beats counting the others.
async fn sum_dues_not_overdue(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    today: Date,
) -> AppResult<(i64, Money)> {
    let (count, amount): (i64, Option<Money>) = select_members(gym_id, branch_ids.to_vec())
        .filter(members::due_since.ge(today))
        .select((count_star(), sum(members::balance)))
        .get_result(&mut connection)
        .await?;
    Ok((count, amount.unwrap_or_default()))
}

async fn count_ending_members(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    today: Date,
) -> AppResult<i64> {
    Ok(select_members(gym_id, branch_ids.to_vec())
        .filter(members::end_date.eq(today))
        .filter(members::status.eq(MemberStatus::Expiring))
        .count()
        .get_result(&mut connection)
        .await?)
}
