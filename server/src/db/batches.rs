use diesel::dsl::auto_type;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::prelude::*;
use super::schema::{batches, users};
use crate::domain::access::AccessScope;
use crate::domain::batches::BatchRecord;
use crate::domain::ids::{BatchId, BranchId, GymId};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::text::Name;

impl_selectable!(
    BatchRecord,
    batches {
        id,
        branch_id,
        name,
        trainer_id,
        weekdays,
        start_time,
        duration_min,
        capacity,
        room,
        end_date,
        generated_through,
    }
);

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = batches)]
#[serde(rename_all = "camelCase")]
pub struct Batch {
    #[diesel(embed)]
    #[serde(flatten)]
    pub record: BatchRecord,
    #[diesel(select_expression = users::name)]
    pub trainer_name: String,
    #[diesel(select_expression = users::active)]
    pub is_trainer_active: bool,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct BatchFilter {
    pub branch_id: Option<BranchId>,
    /// `true` lists the batches whose end date has passed instead of the others.
    pub is_ended: Option<bool>,
}

#[auto_type]
fn join_batch_tables() -> _ {
    batches::table.inner_join(users::table.on(users::id.eq(batches::trainer_id)))
}

pub async fn upsert_batch(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    batch: &BatchRecord,
) -> AppResult<()> {
    let columns = (
        batches::name.eq(&batch.name),
        batches::trainer_id.eq(batch.trainer_id),
        batches::weekdays.eq(&batch.weekdays),
        batches::start_time.eq(batch.start_time),
        batches::duration_min.eq(batch.duration_min),
        batches::capacity.eq(batch.capacity),
        batches::room.eq(&batch.room),
        batches::end_date.eq(batch.end_date),
        batches::generated_through.eq(batch.generated_through),
    );
    diesel::insert_into(batches::table)
        .values((
            batches::gym_id.eq(gym_id),
            batches::id.eq(batch.id),
            batches::branch_id.eq(batch.branch_id),
            columns,
        ))
        .on_conflict((batches::gym_id, batches::id))
        .do_update()
        .set(columns)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds a batch of a branch that the caller manages, or one that the caller teaches.
pub async fn find_batch(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    batch_id: BatchId,
) -> AppResult<Batch> {
    join_batch_tables()
        .filter(batches::gym_id.eq(scope.gym.id))
        .filter(batches::id.eq(batch_id))
        .select(Batch::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .filter(|Batch { record, .. }| {
            scope.manages_branch(record.branch_id) || record.trainer_id == scope.user_id
        })
        .ok_or_else(|| AppError::not_found("batch", batch_id))
}

/// Lists the gym's batches that have no end date or one on or after `date`.
pub async fn list_running_batches(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    date: Date,
) -> AppResult<Vec<BatchRecord>> {
    Ok(batches::table
        .filter(batches::gym_id.eq(gym_id))
        .filter(batches::end_date.is_null().or(batches::end_date.ge(date)))
        .select(BatchRecord::as_select())
        .load(&mut connection)
        .await?)
}

/// Lists by name the batches of the desk's branches, or those that a trainer teaches.
pub async fn list_batches(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &BatchFilter,
    today: Date,
    page: &PageRequest,
) -> AppResult<Page<Batch>> {
    let mut query = join_batch_tables()
        .filter(batches::gym_id.eq(scope.gym.id))
        .select(Batch::as_select())
        .into_boxed();
    if scope.role.is_desk() {
        query = query.filter(batches::branch_id.eq_any(scope.select_branches(filter.branch_id)?));
    } else {
        query = query.filter(batches::trainer_id.eq(scope.user_id));
        if let Some(branch_id) = filter.branch_id {
            if !scope.branch_ids.contains(&branch_id) {
                return Err(AppError::not_found("branch", branch_id));
            }
            query = query.filter(batches::branch_id.eq(branch_id));
        }
    }
    query = if filter.is_ended == Some(true) {
        query.filter(batches::end_date.lt(today))
    } else {
        query.filter(batches::end_date.is_null().or(batches::end_date.ge(today)))
    };
    if let Some((name, id)) = page.decode_cursor::<(Name, BatchId)>()? {
        query = query
            .filter(batches::name.ge(name.clone()))
            .filter(batches::name.gt(name).or(batches::id.gt(id)));
    }
    let rows = query
        .order((batches::name, batches::id))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.record.name.clone(), row.record.id))
}
