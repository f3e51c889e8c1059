//! What a real month adds to the demo gym: freezes, refunds, pending payments and cancellations.

use anyhow::Context;
use frontrack_server::db;
use frontrack_server::db::members::Member;
use frontrack_server::domain::ids::MembershipId;
use frontrack_server::domain::pagination::PageRequest;
use frontrack_server::domain::time::add_days;
use frontrack_server::services::membership_changes::{cancellation, freeze, plan_change};
use frontrack_server::services::{adjustments, deleted_members, payment_changes, payments};
use serde_json::json;
use uuid::Uuid;

use super::gym::{DemoGym, parse_request};
use crate::accounts::find_demo_account;

/// Days from today to the start, length in days, and reason.
const FREEZES: [(i32, i32, &str); 4] = [
    (0, 21, "Travelling for work"),
    (0, 30, "Knee injury"),
    (0, 14, "Exams"),
    (5, 10, "Family holiday"),
];

pub async fn seed_corrections(demo: &DemoGym) -> anyhow::Result<()> {
    let mut members = list_members(demo, "active").await?;
    let next_week = add_days(demo.today(), 7);
    let signed_in_member = find_demo_account("member")?;
    members.retain(|member| {
        let summary = &member.summary;
        summary.sessions_left.is_none()
            && summary.start_date < Some(demo.today())
            && summary.end_date > Some(next_week)
            && member.email.as_deref() != Some(signed_in_member.email.as_str())
    });
    let mut take_member = || members.pop().context("too few active demo members");

    for (day_offset, day_count, reason) in FREEZES {
        let id = find_current_membership(demo, &take_member()?).await?;
        let request = parse_request(json!({
            "id": Uuid::now_v7(), "startDate": add_days(demo.today(), day_offset),
            "dayCount": day_count, "reason": reason,
        }))?;
        freeze::freeze_membership(&demo.state, &demo.desks[0], id, &request).await?;
    }
    cancel_and_change_plans(demo, &take_member()?, &take_member()?).await?;
    record_unsettled_payments(demo, &take_member()?, &take_member()?).await?;
    add_credit(demo, &take_member()?).await?;
    refund_and_correct_payments(demo).await?;
    for member in list_members(demo, "expired").await?.iter().take(2) {
        deleted_members::delete_member(&demo.state, &demo.owner, member.id).await?;
    }
    Ok(())
}

async fn list_members(demo: &DemoGym, status: &str) -> anyhow::Result<Vec<Member>> {
    let filter = parse_request(json!({"status": status, "branchId": demo.branch_ids[0]}))?;
    let (connection, page) = (demo.state.get_connection().await?, PageRequest::default());
    let members = db::member_search::list_members(&connection, &demo.owner, &filter, &page);
    Ok(members.await?.items)
}

async fn find_current_membership(demo: &DemoGym, member: &Member) -> anyhow::Result<MembershipId> {
    let connection = demo.state.get_connection().await?;
    let history = db::memberships::load_history(&connection, demo.gym().id, member.id).await?;
    let current = history.find_usable_membership(demo.today(), demo.now);
    Ok(current
        .context("the demo member has no current membership")?
        .id)
}

async fn cancel_and_change_plans(
    demo: &DemoGym,
    leaver: &Member,
    upgrader: &Member,
) -> anyhow::Result<()> {
    let (state, desk) = (&demo.state, &demo.desks[0]);
    let id = find_current_membership(demo, leaver).await?;
    let request = parse_request(json!({"reason": "Moving to Portland"}))?;
    cancellation::cancel_membership(state, desk, id, &request).await?;

    let id = find_current_membership(demo, upgrader).await?;
    let (plan, _) = demo
        .plans
        .iter()
        .max_by_key(|(plan, _)| plan.price)
        .context("no demo plan")?;
    let request = parse_request(json!({"id": Uuid::now_v7(), "planId": plan.id}))?;
    plan_change::change_plan(state, desk, id, &request).await?;
    Ok(())
}

async fn record_unsettled_payments(
    demo: &DemoGym,
    pending_payer: &Member,
    failed_payer: &Member,
) -> anyhow::Result<()> {
    let (state, desk) = (&demo.state, &demo.desks[0]);
    let build_request = |member: &Member, method: &str, reference: &str| {
        parse_request(json!({
            "id": Uuid::now_v7(), "memberId": member.id, "branchId": member.branch_id,
            "amount": "160", "method": method, "externalRef": reference, "isPending": true,
        }))
    };
    payments::record_payment(
        state,
        desk,
        &build_request(pending_payer, "bank", "ACH-48213")?,
    )
    .await?;
    let request = build_request(failed_payer, "online", "PAY-90417")?;
    let failed = payments::record_payment(state, desk, &request).await?;
    payment_changes::fail_payment(state, desk, failed.id).await?;
    Ok(())
}

async fn add_credit(demo: &DemoGym, member: &Member) -> anyhow::Result<()> {
    let request = parse_request(json!({
        "id": Uuid::now_v7(), "memberId": member.id, "kind": "other", "amount": "-20",
        "reason": "Referred a friend",
    }))?;
    adjustments::add_adjustment(&demo.state, &demo.owner, &request).await?;
    Ok(())
}

async fn refund_and_correct_payments(demo: &DemoGym) -> anyhow::Result<()> {
    let filter = parse_request(json!({
        "branchId": demo.branch_ids[0], "status": "paid", "to": add_days(demo.today(), -2),
    }))?;
    let (connection, page) = (demo.state.get_connection().await?, PageRequest::default());
    let recent = db::payments::list_payments(&connection, &demo.owner, &filter, &page).await?;
    let [full, partial, mistyped, ..] = &recent.items[..] else {
        anyhow::bail!("too few demo payments");
    };

    let yesterday_evening = demo.to_timestamp(add_days(demo.today(), -1), 18 * 60)?;
    let state = &demo.build_state_at(yesterday_evening);
    let refunds = [
        (full, full.amount, "The card was declined later"),
        (
            partial,
            partial.amount.prorate(1, 4),
            "Overpaid at the desk",
        ),
    ];
    for (payment, amount, reason) in refunds {
        let request =
            parse_request(json!({"id": Uuid::now_v7(), "amount": amount, "reason": reason}))?;
        payment_changes::refund_payment(state, &demo.owner, payment.id, &request).await?;
    }
    let request = parse_request(json!({
        "id": Uuid::now_v7(), "amount": mistyped.amount, "method": "online",
        "reason": "Recorded under the wrong method",
    }))?;
    payment_changes::correct_payment(&demo.state, &demo.owner, mistyped.id, &request).await?;
    Ok(())
}
