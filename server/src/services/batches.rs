//! Creating, editing and ending batches.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::slot_generation::{apply_batch_to_slots, begin_schedule_change};
use super::slots::{require_no_clash, require_trainer};
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::batches::{Batch, find_batch};
use crate::domain::access::AccessScope;
use crate::domain::batches::{
    BatchRecord, Capacity, DurationMin, StartTime, Weekdays, calculate_horizon,
};
use crate::domain::gyms::Gym;
use crate::domain::ids::{BatchId, BranchId, UserId};
use crate::domain::text::Name;
use crate::domain::time::{InputDate, add_days};
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BatchRequest {
    /// Makes the creation idempotent. Ignored by an update.
    pub id: Option<BatchId>,
    /// An update cannot change it.
    pub branch_id: BranchId,
    pub name: Name,
    pub trainer_id: UserId,
    pub weekdays: Weekdays,
    pub start_time: StartTime,
    pub duration_min: DurationMin,
    pub capacity: Capacity,
    pub room: Option<Name>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BatchEndingRequest {
    /// The last date with a class, today or later. Absent removes every upcoming slot.
    pub end_date: Option<InputDate>,
}

pub async fn create_batch(
    state: &AppState,
    scope: &AccessScope,
    request: &BatchRequest,
) -> AppResult<Batch> {
    let gym = &scope.gym;
    let batch_id = request.id.unwrap_or_else(BatchId::generate);
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, batch_id.0, "batch", request).await?;
            if claim.is_none() {
                scope.require_branch(request.branch_id)?;
                require_trainer(transaction, gym.id, request.trainer_id).await?;
                let others = begin_schedule_change(transaction, gym).await?;
                let batch = build_record(transaction, gym, batch_id, request);
                save_batch(transaction, gym, &batch, &others).await?;
            }
            find_batch(transaction, scope, batch_id).await
        })
        .await
}

/// Changes the slots that have not started, keeps their bookings and tells those booked.
pub async fn update_batch(
    state: &AppState,
    scope: &AccessScope,
    batch_id: BatchId,
    request: &BatchRequest,
) -> AppResult<Batch> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            let others = begin_schedule_change(transaction, gym).await?;
            let stored = find_managed_batch(transaction, scope, batch_id).await?;
            if !others.iter().any(|other| other.id == batch_id) {
                let message = format!("batch {batch_id} has ended");
                return Err(AppError::refused(ErrorCode::BatchEnded, message));
            }
            scope.require_branch(request.branch_id)?;
            if request.branch_id != stored.branch_id {
                let message = format!("must stay {}", stored.branch_id);
                return Err(AppError::invalid_field("branchId", message));
            }
            if request.trainer_id != stored.trainer_id {
                require_trainer(transaction, gym.id, request.trainer_id).await?;
            }
            let batch = BatchRecord {
                end_date: stored.end_date,
                ..build_record(transaction, gym, batch_id, request)
            };
            save_batch(transaction, gym, &batch, &others).await?;
            find_batch(transaction, scope, batch_id).await
        })
        .await
}

/// An end date can only move earlier, because the removed slots' times may have been taken since.
pub async fn end_batch(
    state: &AppState,
    scope: &AccessScope,
    batch_id: BatchId,
    request: &BatchEndingRequest,
) -> AppResult<Batch> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            begin_schedule_change(transaction, gym).await?;
            let mut batch = find_managed_batch(transaction, scope, batch_id).await?;
            let today = gym.to_local_date(transaction.now);
            let latest_date = batch.end_date.unwrap_or(jiff::civil::Date::MAX);
            batch.end_date = Some(match request.end_date.map(InputDate::get) {
                None => add_days(today, -1).min(latest_date),
                Some(date) if (today..=latest_date).contains(&date) => date,
                Some(date) => {
                    let message = format!("must be from {today} to {latest_date}, got {date}");
                    return Err(AppError::invalid_field("endDate", message));
                }
            });
            db::batches::upsert_batch(transaction, gym.id, &batch).await?;
            apply_batch_to_slots(transaction, gym, &batch).await?;
            find_batch(transaction, scope, batch_id).await
        })
        .await
}

async fn find_managed_batch(
    transaction: &Transaction,
    scope: &AccessScope,
    batch_id: BatchId,
) -> AppResult<BatchRecord> {
    let batch = find_batch(transaction, scope, batch_id).await?.record;
    if !scope.manages_branch(batch.branch_id) {
        return Err(AppError::not_found("batch", batch_id));
    }
    Ok(batch)
}

fn build_record(
    transaction: &Transaction,
    gym: &Gym,
    id: BatchId,
    request: &BatchRequest,
) -> BatchRecord {
    BatchRecord {
        id,
        branch_id: request.branch_id,
        name: request.name.to_string(),
        trainer_id: request.trainer_id,
        weekdays: request.weekdays.clone(),
        start_time: request.start_time,
        duration_min: request.duration_min.get(),
        capacity: request.capacity.get(),
        room: request.room.as_ref().map(ToString::to_string),
        end_date: None,
        generated_through: calculate_horizon(gym.to_local_date(transaction.now)),
    }
}

/// Checks the slots for clashes, which covers substitutes, and the weekly patterns of the batches
/// that continue beyond the slots.
async fn save_batch(
    transaction: &Transaction,
    gym: &Gym,
    batch: &BatchRecord,
    others: &[BatchRecord],
) -> AppResult<()> {
    let mut continuing = others.iter().filter(|other| other.continues_beyond_slots());
    if batch.continues_beyond_slots()
        && let Some(clash) = continuing.find_map(|other| batch.find_clash(other))
    {
        return Err(clash.into());
    }
    db::batches::upsert_batch(transaction, gym.id, batch).await?;
    apply_batch_to_slots(transaction, gym, batch).await?;
    let (today, now) = (gym.to_local_date(transaction.now), transaction.now);
    let slot_ids =
        db::slots::list_upcoming_batch_slot_ids(transaction, gym.id, batch.id, today, now).await?;
    require_no_clash(transaction, gym.id, &slot_ids).await
}
