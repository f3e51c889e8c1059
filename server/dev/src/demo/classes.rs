//! The demo gym's trainers, timetable, past rosters and upcoming bookings.

use diesel::{ExpressionMethods, PgExpressionMethods, QueryDsl};
use diesel_async::RunQueryDsl;
use frontrack_server::db;
use frontrack_server::db::schema::members;
use frontrack_server::domain::access::AccessScope;
use frontrack_server::domain::ids::{BatchId, BookingId, MemberId, UserId};
use frontrack_server::domain::slots::SlotRecord;
use frontrack_server::domain::time::{add_days, count_days_between};
use frontrack_server::error::ErrorCode;
use frontrack_server::services::bookings::{BookingRequest, FullSlotPolicy, create_booking};
use frontrack_server::services::{batches, rosters, slot_generation, slots};
use futures_util::{StreamExt, TryStreamExt, stream};
use jiff::SignedDuration;
use rand::prelude::*;
use serde_json::json;

use super::gym::{DemoGym, invite_user, parse_request};
use crate::accounts::find_demo_account;

const PAST_DAYS: i32 = 21;
const BOOKED_AHEAD_DAYS: i32 = 6;
const CONCURRENCY: usize = 4;
const BOOKING_LEAD_TIME: SignedDuration = SignedDuration::from_hours(48);
/// The class whose upcoming slots are full and have a waitlist.
const FULL_CLASS_NAME: &str = "Spin";

/// The trainers after the demo account, which is first.
const OTHER_TRAINERS: [(&str, &str); 3] = [
    ("Priya Raman", "priya@example.com"),
    ("Tomas Novak", "tomas@example.com"),
    ("Lena Fischer", "lena@example.com"),
];

/// Name, branch index, trainer index, weekdays, start time, minutes, capacity and room.
type DemoBatch = (
    &'static str,
    usize,
    usize,
    &'static [i32],
    &'static str,
    i32,
    i32,
    &'static str,
);

#[rustfmt::skip]
const TIMETABLE: [DemoBatch; 7] = [
    ("Sunrise Yoga", 0, 1, &[2, 4, 7], "06:30", 60, 12, "Studio B"),
    ("HIIT Circuit", 0, 0, &[1, 2, 3, 4, 5, 6, 7], "10:00", 45, 12, "Studio A"),
    (FULL_CLASS_NAME, 0, 2, &[2, 4, 7], "12:15", 45, 8, "Cycle room"),
    ("Barbell Club", 0, 0, &[1, 2, 3, 5, 6, 7], "18:00", 60, 8, "Main floor"),
    ("Dance Fit", 0, 3, &[2, 4, 6, 7], "19:30", 60, 14, "Studio A"),
    ("Pilates", 1, 1, &[1, 3, 5], "09:00", 50, 10, "Studio"),
    ("Boxing Basics", 1, 3, &[1, 3], "18:30", 60, 10, "Ring"),
];

/// A batch with the members who book it and the desk that books for them.
struct DemoClass<'a> {
    batch_id: BatchId,
    desk: &'a AccessScope,
    regular_ids: Vec<MemberId>,
}

pub async fn seed_classes(demo: &DemoGym) -> anyhow::Result<()> {
    let classes = create_classes(demo).await?;
    slot_generation::top_up_slots(&demo.state, demo.gym()).await?;
    let all_slots = list_slots(demo).await?;
    stream::iter(&classes)
        .map(Ok)
        .try_for_each_concurrent(CONCURRENCY, async |class| {
            let mut rng = StdRng::seed_from_u64(class.regular_ids.len() as u64);
            for slot in all_slots
                .iter()
                .filter(|slot| slot.batch_id == class.batch_id)
            {
                simulate_slot(demo, class, slot, &mut rng).await?;
            }
            anyhow::Ok(())
        })
        .await?;
    book_for_demo_member(demo, &all_slots).await?;
    Ok(slots::settle_past_slots(&demo.state, demo.gym()).await?)
}

async fn create_trainers(demo: &DemoGym) -> anyhow::Result<Vec<UserId>> {
    let state = demo.build_state_at(demo.gym().created_at);
    let account = find_demo_account("trainer")?;
    let mut trainer_ids = Vec::new();
    for (name, email) in [(account.name.as_str(), account.email.as_str())]
        .into_iter()
        .chain(OTHER_TRAINERS)
    {
        let invitation = json!({
            "email": email, "name": name, "role": "trainer", "branchIds": demo.branch_ids,
        });
        trainer_ids.push(invite_user(&state, &demo.owner, invitation).await?);
    }
    Ok(trainer_ids)
}

async fn create_classes(demo: &DemoGym) -> anyhow::Result<Vec<DemoClass<'_>>> {
    let trainer_ids = create_trainers(demo).await?;
    let state = demo.build_state_at(demo.to_timestamp(add_days(demo.today(), -PAST_DAYS), 0)?);
    let mut member_ids = [
        list_member_ids(demo, 0).await?,
        list_member_ids(demo, 1).await?,
    ];
    let mut classes = Vec::new();
    for (name, branch, trainer, weekdays, start_time, minutes, capacity, room) in TIMETABLE {
        let request = parse_request(json!({
            "branchId": demo.branch_ids[branch], "name": name, "trainerId": trainer_ids[trainer],
            "weekdays": weekdays, "startTime": start_time, "durationMin": minutes,
            "capacity": capacity, "room": room,
        }))?;
        let desk = &demo.desks[branch];
        let batch = batches::create_batch(&state, desk, &request).await?;
        let regular_count = capacity as usize + 3 * weekdays.len();
        let first_index = member_ids[branch].len().saturating_sub(regular_count);
        classes.push(DemoClass {
            batch_id: batch.record.id,
            desk,
            regular_ids: member_ids[branch].split_off(first_index),
        });
    }
    Ok(classes)
}

/// Lists in random order the branch's members with a current plan, other than the demo account's.
async fn list_member_ids(demo: &DemoGym, branch_index: usize) -> anyhow::Result<Vec<MemberId>> {
    let account = find_demo_account("member")?;
    let mut member_ids: Vec<MemberId> = members::table
        .filter(members::gym_id.eq(demo.gym().id))
        .filter(members::branch_id.eq(demo.branch_ids[branch_index]))
        .filter(members::deleted_at.is_null())
        .filter(members::end_date.gt(demo.today()))
        .filter(members::email.is_distinct_from(account.email.as_str()))
        .order(members::phone)
        .select(members::id)
        .load(&mut demo.state.get_connection().await?)
        .await?;
    member_ids.shuffle(&mut StdRng::seed_from_u64(0));
    Ok(member_ids)
}

async fn list_slots(demo: &DemoGym) -> anyhow::Result<Vec<SlotRecord>> {
    let filter = parse_request(json!({
        "from": add_days(demo.today(), -PAST_DAYS), "to": add_days(demo.today(), BOOKED_AHEAD_DAYS),
    }))?;
    let page = parse_request(json!({"limit": 200}))?;
    let connection = demo.state.get_connection().await?;
    let page =
        db::slot_lists::list_slots(&connection, &demo.owner, &filter, demo.now, &page).await?;
    Ok(page.items.into_iter().map(|slot| slot.record).collect())
}

async fn simulate_slot(
    demo: &DemoGym,
    class: &DemoClass<'_>,
    slot: &SlotRecord,
    rng: &mut StdRng,
) -> anyhow::Result<()> {
    let days_ahead = count_days_between(demo.today(), slot.local_date);
    let demand = match days_ahead {
        0.. if slot.name == FULL_CLASS_NAME => slot.capacity + 1,
        2.. => rng.random_range(1..=slot.capacity / 2),
        _ => rng.random_range(slot.capacity / 2..slot.capacity),
    };
    let mut candidate_ids = class.regular_ids.clone();
    candidate_ids.shuffle(rng);
    let mut booking_ids = Vec::new();
    for member_id in candidate_ids {
        if booking_ids.len() < demand as usize {
            booking_ids.extend(try_booking(demo, class.desk, slot, member_id).await?);
        }
    }
    if slot.starts_at > demo.now {
        return Ok(());
    }

    // The roster of a class that is running is half marked.
    if slot.ends_at > demo.now {
        booking_ids.truncate(booking_ids.len().div_ceil(2));
    }
    let (absent_ids, present_ids): (Vec<_>, Vec<_>) =
        booking_ids.iter().partition(|_| rng.random_bool(0.1));
    mark_bookings(demo, slot, &present_ids, "attended").await?;
    mark_bookings(demo, slot, &absent_ids, "no_show").await
}

async fn mark_bookings(
    demo: &DemoGym,
    slot: &SlotRecord,
    booking_ids: &[BookingId],
    mark: &str,
) -> anyhow::Result<()> {
    let request = parse_request(json!({"bookingIds": booking_ids, "state": mark}))?;
    let state = demo.build_state_at(slot.starts_at);
    rosters::mark_roster(&state, &demo.owner, slot.id, &request).await?;
    Ok(())
}

/// Books a seat or joins the waitlist. Returns `None` when the member's plan does not allow it.
async fn try_booking(
    demo: &DemoGym,
    desk: &AccessScope,
    slot: &SlotRecord,
    member_id: MemberId,
) -> anyhow::Result<Option<BookingId>> {
    use ErrorCode::{NoActivePlan, NoSessionsLeft, WeeklyLimitReached};
    let state = demo.build_state_at((slot.starts_at - BOOKING_LEAD_TIME).min(demo.now));
    let request = BookingRequest {
        id: BookingId::generate(),
        slot_id: slot.id,
        member_id,
    };
    match create_booking(&state, desk, &request, FullSlotPolicy::JoinWaitlist).await {
        Ok(_) => Ok(Some(request.id)),
        Err(error)
            if matches!(
                error.code(),
                NoActivePlan | NoSessionsLeft | WeeklyLimitReached
            ) =>
        {
            Ok(None)
        }
        Err(error) => Err(error.into()),
    }
}

/// Gives the demo member two upcoming seats, a waitlist entry, a past and a cancelled class.
async fn book_for_demo_member(demo: &DemoGym, slots: &[SlotRecord]) -> anyhow::Result<()> {
    let member_id = members::table
        .filter(members::gym_id.eq(demo.gym().id))
        .filter(members::email.eq(find_demo_account("member")?.email.as_str()))
        .order(members::created_at)
        .select(members::id)
        .get_result(&mut demo.state.get_connection().await?)
        .await?;
    let desk = &demo.desks[0];
    if let Some(slot) = slots.iter().rfind(|slot| slot.name == "Barbell Club") {
        try_booking(demo, desk, slot, member_id).await?;
        let request = parse_request(json!({"reason": "The platforms are being resurfaced"}))?;
        slots::cancel_slot(&demo.state, desk, slot.id, &request).await?;
    }
    for name in [FULL_CLASS_NAME, "Sunrise Yoga", "HIIT Circuit"] {
        let mut later_slots = slots.iter().filter(|slot| slot.local_date > demo.today());
        if let Some(slot) = later_slots.find(|slot| slot.name == name) {
            try_booking(demo, desk, slot, member_id).await?;
        }
    }
    if let Some(slot) = slots.iter().find(|slot| slot.name == "Dance Fit") {
        let booking_id = try_booking(demo, desk, slot, member_id).await?;
        mark_bookings(demo, slot, booking_id.as_slice(), "attended").await?;
    }
    Ok(())
}
