//! Keeps the slots of the next four weeks in step with their batches.

use jiff::ToSpan;
use jiff::civil::Date;

use super::slots::{cancel_and_notify, save_slot_change};
use super::state::AppState;
use super::transaction::Transaction;
use super::waitlist::lock_slots_with_waitlists;
use crate::db;
use crate::db::slots::NewSlot;
use crate::domain::batches::{BatchRecord, calculate_horizon};
use crate::domain::gyms::Gym;
use crate::domain::ids::SlotId;
use crate::domain::live_events::Change;
use crate::domain::slots::{SlotRecord, collect_slot_ids};
use crate::domain::time::add_days;
use crate::error::AppResult;

pub async fn top_up_slots(state: &AppState, gym: &Gym) -> AppResult<()> {
    state
        .run_transaction(async |transaction| begin_schedule_change(transaction, gym).await)
        .await?;
    Ok(())
}

/// Locks the schedule and generates any slots that are due, so that a clash check sees all of
/// them even when the nightly job is late. Returns the batches that have not ended.
pub async fn begin_schedule_change(
    transaction: &Transaction,
    gym: &Gym,
) -> AppResult<Vec<BatchRecord>> {
    // The gym's row is the schedule lock: two changes cannot each pass the clash check.
    db::gyms::lock_gym(transaction, gym.id).await?;
    let today = gym.to_local_date(transaction.now);
    let horizon = calculate_horizon(today);
    let mut batches = db::batches::list_running_batches(transaction, gym.id, today).await?;
    for batch in batches
        .iter_mut()
        .filter(|batch| batch.generated_through < horizon)
    {
        let first_date = add_days(batch.generated_through, 1).max(today);
        batch.generated_through = horizon;
        generate_slots(transaction, gym, batch, first_date).await?;
        db::batches::upsert_batch(transaction, gym.id, batch).await?;
    }
    Ok(batches)
}

/// Changes, removes and adds the batch's upcoming slots to match it. The schedule must be locked.
pub async fn apply_batch_to_slots(
    transaction: &Transaction,
    gym: &Gym,
    batch: &BatchRecord,
) -> AppResult<()> {
    let (today, now) = (gym.to_local_date(transaction.now), transaction.now);
    let slot_ids =
        db::slots::list_upcoming_batch_slot_ids(transaction, gym.id, batch.id, today, now).await?;
    let mut slots = lock_slots_with_waitlists(transaction, gym.id, &slot_ids, &[]).await?;
    slots.retain(SlotRecord::is_pending);
    let (kept, removed): (Vec<_>, Vec<_>) = slots
        .into_iter()
        .partition(|slot| batch.runs_on(slot.local_date));
    for slot in &kept {
        let changed = slot.apply_batch(batch, gym.time_zone(), now)?;
        save_slot_change(transaction, gym, slot, &changed).await?;
    }
    remove_slots(transaction, gym, removed).await?;
    generate_slots(transaction, gym, batch, today).await
}

/// Moves every upcoming slot to its wall-clock time in the new time zone of `gym`.
pub async fn reapply_batches(transaction: &Transaction, gym: &Gym) -> AppResult<()> {
    for batch in begin_schedule_change(transaction, gym).await? {
        apply_batch_to_slots(transaction, gym, &batch).await?;
    }
    Ok(())
}

/// A slot inside a closure is created cancelled, so that the schedule shows the reason.
pub async fn generate_slots(
    transaction: &Transaction,
    gym: &Gym,
    batch: &BatchRecord,
    first_date: Date,
) -> AppResult<()> {
    let branch_id = batch.branch_id;
    let closures =
        db::closures::list_closures(transaction, gym.id, &[branch_id], first_date).await?;
    let dates = first_date
        .series(1.day())
        .take_while(|date| *date <= batch.generated_through)
        .filter(|date| batch.runs_on(*date));
    let mut rows = Vec::new();
    for date in dates {
        let (starts_at, ends_at) = batch.calculate_interval(date, gym.time_zone())?;
        let closure = closures
            .iter()
            .find(|closure| (closure.start_date..=closure.end_date).contains(&date));
        rows.push(NewSlot {
            gym_id: gym.id,
            id: SlotId::generate(),
            batch_id: batch.id,
            branch_id,
            name: &batch.name,
            trainer_id: batch.trainer_id,
            room: batch.room.as_deref(),
            local_date: date,
            starts_at,
            ends_at,
            capacity: batch.capacity,
            cancelled_at: closure.map(|_| transaction.now),
            cancellation_reason: closure.map(|closure| closure.reason.as_str()),
        });
    }
    rows.retain(|row| row.starts_at > transaction.now);
    transaction.publish(gym.id, Change::Schedule { branch_id });
    db::slots::insert_missing_slots(transaction, &rows).await
}

/// Deletes the locked `slots` that nobody has booked and cancels the others.
async fn remove_slots(
    transaction: &Transaction,
    gym: &Gym,
    mut slots: Vec<SlotRecord>,
) -> AppResult<()> {
    let slot_ids = collect_slot_ids(&slots);
    let deleted_ids = db::slots::delete_unbooked_slots(transaction, gym.id, &slot_ids).await?;
    slots.retain(|slot| !deleted_ids.contains(&slot.id));
    cancel_and_notify(transaction, gym, &slots, None).await
}
