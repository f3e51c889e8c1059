//! The ledgers and stored summaries of many members at once.

use std::collections::HashMap;

use diesel::dsl::sum;
use diesel::sql_types::{Array, Date, Integer, Nullable, Numeric, Text, Uuid};
use futures_util::try_join;

use super::memberships::load_histories;
use super::prelude::*;
use super::schema::{adjustments, payments};
use crate::domain::ids::{GymId, MemberId};
use crate::domain::ledger::{Ledger, LedgerAdjustment};
use crate::domain::member_summary::MemberSummary;
use crate::domain::money::Money;
use crate::domain::payments::PaymentStatus;

/// A member with no membership, adjustment or payment has no entry.
pub async fn load_ledgers(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
) -> AppResult<HashMap<MemberId, Ledger>> {
    let load_money = async {
        Ok(try_join!(
            adjustments::table
                .filter(adjustments::gym_id.eq(gym_id))
                .filter(adjustments::member_id.eq_any(member_ids))
                .select(LedgerAdjustment::as_select())
                .load::<LedgerAdjustment>(&mut &*connection),
            payments::table
                .filter(payments::gym_id.eq(gym_id))
                .filter(payments::member_id.eq_any(member_ids))
                .filter(payments::status.eq_any(PaymentStatus::RECEIVED))
                .group_by(payments::member_id)
                .select((
                    payments::member_id,
                    sum(payments::amount - payments::refunded_amount).assume_not_null(),
                ))
                .load::<(MemberId, Money)>(&mut &*connection),
        )?)
    };
    let (histories, (adjustments, paid_amounts)) =
        try_join!(load_histories(connection, gym_id, member_ids), load_money)?;
    let mut ledgers: HashMap<MemberId, Ledger> = HashMap::new();
    for (member_id, history) in histories {
        ledgers.entry(member_id).or_default().history = history;
    }
    for adjustment in adjustments {
        let ledger = ledgers.entry(adjustment.member_id).or_default();
        ledger.adjustments.push(adjustment);
    }
    for (member_id, net_paid) in paid_amounts {
        ledgers.entry(member_id).or_default().net_paid = net_paid;
    }
    Ok(ledgers)
}

/// `summaries` is in the order of `member_ids`.
pub async fn update_summaries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
    summaries: &[MemberSummary],
) -> AppResult<()> {
    diesel::sql_query(
        "UPDATE members SET (status, plan_phase, plan_name, start_date, end_date, sessions_left,
                 frozen_until, balance, due_since, summary_expires_on)
             = (new.status, new.plan_phase, new.plan_name, new.start_date, new.end_date,
                 new.sessions_left, new.frozen_until, new.balance, new.due_since, new.expires_on)
         FROM unnest($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
             AS new (id, status, plan_phase, plan_name, start_date, end_date, sessions_left,
                 frozen_until, balance, due_since, expires_on)
         WHERE members.gym_id = $1 AND members.id = new.id",
    )
    .bind::<Uuid, _>(gym_id)
    .bind::<Array<Uuid>, _>(member_ids)
    .bind::<Array<Text>, _>(collect_column(summaries, |row| row.status))
    .bind::<Array<Text>, _>(collect_column(summaries, |row| row.plan_phase))
    .bind::<Array<Nullable<Text>>, _>(collect_column(summaries, |row| row.plan_name.clone()))
    .bind::<Array<Nullable<Date>>, _>(collect_column(summaries, |row| row.start_date))
    .bind::<Array<Nullable<Date>>, _>(collect_column(summaries, |row| row.end_date))
    .bind::<Array<Nullable<Integer>>, _>(collect_column(summaries, |row| row.sessions_left))
    .bind::<Array<Nullable<Date>>, _>(collect_column(summaries, |row| row.frozen_until))
    .bind::<Array<Numeric>, _>(collect_column(summaries, |row| row.balance))
    .bind::<Array<Nullable<Date>>, _>(collect_column(summaries, |row| row.due_since))
    .bind::<Array<Nullable<Date>>, _>(collect_column(summaries, |row| row.summary_expires_on))
    .execute(&mut connection)
    .await?;
    Ok(())
}

fn collect_column<T>(summaries: &[MemberSummary], get_value: fn(&MemberSummary) -> T) -> Vec<T> {
    summaries.iter().map(get_value).collect()
}
