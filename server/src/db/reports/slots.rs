//! Classes that were run: slots that have ended and were not cancelled.

use std::collections::BTreeMap;

use diesel::dsl::{count_star, sum};
use futures_util::try_join;
use serde::Serialize;
use utoipa::ToSchema;

use super::figures::{Figures, ReportScope, load_breakdown, load_series};
use crate::db::prelude::*;
use crate::db::schema::slots;
use crate::domain::ids::UserId;
use crate::domain::reports::{Metric, ReportPeriod, calculate_percentage};
use crate::domain::time::add_days;

const SLOT_METRICS: [Metric; 5] = [
    Metric::Slots,
    Metric::SlotCapacity,
    Metric::SlotBookings,
    Metric::SlotAttendance,
    Metric::SlotNoShows,
];

#[derive(Debug, Clone, Copy, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlotTotals {
    pub slot_count: i64,
    pub capacity: i64,
    pub booked_count: i64,
    pub attended_count: i64,
    pub no_show_count: i64,
    /// `bookedCount` as a percentage of `capacity`.
    #[schema(required = true)]
    pub fill_percentage: Option<i64>,
}

/// Counts in the order of `SLOT_METRICS`.
type SlotCounts = [i64; 5];
type TrainerRow = (UserId, (i64, i64, i64, i64, i64));

impl SlotTotals {
    fn add_counts(&mut self, [slots, capacity, booked, attended, no_shows]: SlotCounts) {
        self.slot_count += slots;
        self.capacity += capacity;
        self.booked_count += booked;
        self.attended_count += attended;
        self.no_show_count += no_shows;
        self.fill_percentage = calculate_percentage(self.booked_count, self.capacity);
    }
}

pub async fn sum_slots(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<SlotTotals> {
    let past_days = period.truncate_to(add_days(scope.today, -1));
    let (stored, ended_today) = try_join!(
        load_series(connection, scope, &SLOT_METRICS, past_days),
        count_slots_ended_today(connection, scope, period),
    )?;
    let mut totals = SlotTotals::default();
    totals.add_counts(SLOT_METRICS.map(|metric| stored.sum(metric).count));
    for (_, counts) in ended_today {
        totals.add_counts(counts);
    }
    Ok(totals)
}

/// Returns the totals keyed by the trainer's id, as text.
pub async fn sum_slots_by_trainer(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<BTreeMap<String, SlotTotals>> {
    let past_days = period.truncate_to(add_days(scope.today, -1));
    let (stored, ended_today): (Figures<String>, _) = try_join!(
        load_breakdown(connection, scope, &SLOT_METRICS, past_days),
        count_slots_ended_today(connection, scope, period),
    )?;
    let stored_counts = stored.iter(Metric::Slots).map(|(key, _)| {
        let counts = SLOT_METRICS.map(|metric| stored.get(metric, key).count);
        (key.clone(), counts)
    });
    let mut totals: BTreeMap<String, SlotTotals> = BTreeMap::new();
    for (key, counts) in stored_counts.chain(ended_today) {
        totals.entry(key).or_default().add_counts(counts);
    }
    Ok(totals)
}

/// Today's stored totals include slots that are still to come, so today is read from `slots`.
async fn count_slots_ended_today(
    mut connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<Vec<(String, SlotCounts)>> {
    if !period.contains(scope.today) {
        return Ok(Vec::new());
    }
    let rows: Vec<TrainerRow> = slots::table
        .filter(slots::gym_id.eq(scope.gym_id))
        .filter(slots::branch_id.eq_any(&scope.branch_ids))
        .filter(slots::local_date.eq(scope.today))
        .filter(slots::ends_at.le(scope.now))
        .filter(slots::cancelled_at.is_null())
        .group_by(slots::trainer_id)
        .select((
            slots::trainer_id,
            (
                count_star(),
                sum(slots::capacity).assume_not_null(),
                sum(slots::booked_count).assume_not_null(),
                sum(slots::attended_count).assume_not_null(),
                sum(slots::no_show_count).assume_not_null(),
            ),
        ))
        .load(&mut connection)
        .await?;
    let rows = rows.into_iter();
    Ok(rows
        .map(|(id, counts)| (id.to_string(), counts.into()))
        .collect())
}
