//! Locks and writes of slots. The reads that the API returns are in `slot_lists`.

use diesel::dsl::{exists, not};
use diesel::sql_types::{Array, Bool, Text, Uuid};
use jiff::Timestamp;
use jiff::civil::Date;

use super::prelude::*;
use super::schema::{bookings, slots};
use crate::domain::batches::Clash;
use crate::domain::ids::{BatchId, BranchId, GymId, SlotId, UserId};
use crate::domain::slots::SlotRecord;

impl_selectable!(
    SlotRecord,
    slots {
        id,
        batch_id,
        branch_id,
        name,
        trainer_id,
        room,
        local_date,
        starts_at,
        ends_at,
        capacity,
        has_substitute,
        has_own_capacity,
        booked_count,
        waitlist_count,
        attended_count,
        no_show_count,
        cancelled_at,
        cancellation_reason,
    }
);

#[derive(Insertable)]
#[diesel(table_name = slots, treat_none_as_default_value = false)]
pub struct NewSlot<'a> {
    pub gym_id: GymId,
    pub id: SlotId,
    pub batch_id: BatchId,
    pub branch_id: BranchId,
    pub name: &'a str,
    pub trainer_id: UserId,
    pub room: Option<&'a str>,
    pub local_date: Date,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub capacity: i32,
    pub cancelled_at: Option<Timestamp>,
    pub cancellation_reason: Option<&'a str>,
}

#[derive(QueryableByName)]
struct ClashRow {
    #[diesel(sql_type = Bool)]
    is_same_trainer: bool,
    #[diesel(sql_type = Text)]
    batch_name: String,
}

/// Skips each date on which the batch already has a slot, so a cancelled slot never comes back.
pub async fn insert_missing_slots(
    mut connection: &AsyncPgConnection,
    rows: &[NewSlot<'_>],
) -> AppResult<()> {
    diesel::insert_into(slots::table)
        .values(rows)
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds any slot of the gym. The caller checks access.
pub async fn find_slot_record(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_id: SlotId,
) -> AppResult<SlotRecord> {
    slots::table
        .find((gym_id, slot_id))
        .select(SlotRecord::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("slot", slot_id))
}

pub async fn lock_slots(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<Vec<SlotRecord>> {
    Ok(slots::table
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::id.eq_any(slot_ids))
        .order(slots::id)
        .select(SlotRecord::as_select())
        .for_no_key_update()
        .load(&mut connection)
        .await?)
}

pub async fn lock_slot(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_id: SlotId,
) -> AppResult<SlotRecord> {
    let mut slots = lock_slots(connection, gym_id, &[slot_id]).await?;
    slots
        .pop()
        .ok_or_else(|| AppError::not_found("slot", slot_id))
}

/// Lists the batch's slots that are not cancelled and start after `now`.
pub async fn list_upcoming_batch_slot_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    batch_id: BatchId,
    today: Date,
    now: Timestamp,
) -> AppResult<Vec<SlotId>> {
    Ok(slots::table
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::batch_id.eq(batch_id))
        .filter(slots::local_date.ge(today))
        .filter(slots::starts_at.gt(now))
        .filter(slots::cancelled_at.is_null())
        .select(slots::id)
        .load(&mut connection)
        .await?)
}

/// Lists the branch's slots within `dates` that are not cancelled and start after `now`.
pub async fn list_upcoming_branch_slot_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    dates: (Date, Date),
    now: Timestamp,
) -> AppResult<Vec<SlotId>> {
    Ok(slots::table
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::branch_id.eq(branch_id))
        .filter(slots::local_date.between(dates.0, dates.1))
        .filter(slots::starts_at.gt(now))
        .filter(slots::cancelled_at.is_null())
        .select(slots::id)
        .load(&mut connection)
        .await?)
}

/// The conditional update that prevents overbooking. Returns `false` when the slot is full,
/// cancelled or started; otherwise the slot stays locked until commit.
pub async fn increment_booked_count(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_id: SlotId,
    now: Timestamp,
) -> AppResult<bool> {
    let row_count = diesel::update(slots::table.find((gym_id, slot_id)))
        .filter(slots::booked_count.lt(slots::capacity))
        .filter(slots::cancelled_at.is_null())
        .filter(slots::starts_at.gt(now))
        .set(slots::booked_count.eq(slots::booked_count + 1))
        .cache_statement()
        .execute(&mut connection)
        .await?;
    Ok(row_count == 1)
}

pub async fn decrement_booked_count(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_id: SlotId,
) -> AppResult<()> {
    diesel::update(slots::table.find((gym_id, slot_id)))
        .set(slots::booked_count.eq(slots::booked_count - 1))
        .cache_statement()
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// The one writer of the counts by state. The slots must be locked.
pub async fn recount_bookings(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<()> {
    diesel::sql_query(
        "UPDATE slots SET (waitlist_count, attended_count, no_show_count) = (
             SELECT count(*) FILTER (WHERE state = 'waitlisted'),
                 count(*) FILTER (WHERE state = 'attended'),
                 count(*) FILTER (WHERE state = 'no_show')
             FROM bookings
             WHERE bookings.gym_id = slots.gym_id AND bookings.slot_id = slots.id
         )
         WHERE gym_id = $1 AND id = ANY($2)",
    )
    .bind::<Uuid, _>(gym_id)
    .bind::<Array<Uuid>, _>(slot_ids)
    .execute(&mut connection)
    .await?;
    Ok(())
}

/// Saves the columns that staff can change. The slot must be locked.
pub async fn update_slot_terms(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot: &SlotRecord,
) -> AppResult<()> {
    diesel::update(slots::table.find((gym_id, slot.id)))
        .set((
            slots::name.eq(&slot.name),
            slots::trainer_id.eq(slot.trainer_id),
            slots::room.eq(&slot.room),
            slots::starts_at.eq(slot.starts_at),
            slots::ends_at.eq(slot.ends_at),
            slots::capacity.eq(slot.capacity),
            slots::has_substitute.eq(slot.has_substitute),
            slots::has_own_capacity.eq(slot.has_own_capacity),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn mark_slots_cancelled(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
    reason: Option<&str>,
    now: Timestamp,
) -> AppResult<()> {
    diesel::update(slots::table)
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::id.eq_any(slot_ids))
        .set((
            slots::cancelled_at.eq(now),
            slots::cancellation_reason.eq(reason),
            slots::booked_count.eq(0),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Deletes those of `slot_ids` that nobody has ever booked, and returns their ids.
pub async fn delete_unbooked_slots(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<Vec<SlotId>> {
    let slot_bookings = bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::slot_id.eq(slots::id));
    Ok(diesel::delete(slots::table)
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::id.eq_any(slot_ids))
        .filter(not(exists(slot_bookings)))
        .returning(slots::id)
        .get_results(&mut connection)
        .await?)
}

/// Finds a slot that overlaps one of `slot_ids` and has its trainer or its room.
pub async fn find_clash(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<Option<Clash>> {
    let row: Option<ClashRow> = diesel::sql_query(
        "SELECT other.trainer_id = slot.trainer_id AS is_same_trainer, other.name AS batch_name
         FROM slots AS slot
         JOIN slots AS other ON other.gym_id = slot.gym_id AND other.id <> slot.id
             AND other.local_date BETWEEN slot.local_date - 1 AND slot.local_date + 1
             AND other.starts_at < slot.ends_at AND slot.starts_at < other.ends_at
             AND other.cancelled_at IS NULL
             AND (other.trainer_id = slot.trainer_id
                 OR (other.branch_id = slot.branch_id AND lower(other.room) = lower(slot.room)))
         WHERE slot.gym_id = $1 AND slot.id = ANY($2)
         ORDER BY is_same_trainer DESC, other.starts_at
         LIMIT 1",
    )
    .bind::<Uuid, _>(gym_id)
    .bind::<Array<Uuid>, _>(slot_ids)
    .get_result(&mut connection)
    .await
    .optional()?;
    Ok(row.map(|row| Clash {
        is_same_trainer: row.is_same_trainer,
        batch_name: row.batch_name,
    }))
}
