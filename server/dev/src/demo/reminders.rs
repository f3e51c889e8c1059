//! The demo member, who also signs in for a child, and the gym's reminders.

use anyhow::Context;
use frontrack_server::domain::ids::MemberId;
use frontrack_server::domain::time::add_days;
use frontrack_server::services::mail_outbox::send_due_mail;
use frontrack_server::services::reminders::{send_reminder, send_scheduled_reminders};
use frontrack_server::services::{attendance, members, memberships};
use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};
use uuid::Uuid;

use super::gym::{DemoGym, parse_request};
use crate::accounts::find_demo_account;

const MAIL_DELAY: SignedDuration = SignedDuration::from_mins(1);
const PLAN_NAME: &str = "Monthly";
const PHONE: &str = "+14155550199";

pub async fn create_demo_family(demo: &DemoGym) -> anyhow::Result<()> {
    let account = find_demo_account("member")?;
    let details = json!({"name": account.name, "email": account.email, "birthDate": "1987-04-12"});
    let parent_id = create_member(demo, details, 70).await?;
    for (days_ago, method) in [(70, "cash"), (40, "card"), (9, "card")] {
        sell_monthly_plan(demo, parent_id, days_ago, ("60", method)).await?;
        if days_ago == 40 {
            remind_of_renewal(demo, parent_id, 12).await?;
        }
    }
    record_attendance(demo, parent_id, &[20, 17, 15, 13, 10, 8, 6, 4, 1]).await?;

    let details = json!({"name": "Oliver Kim", "email": account.email, "birthDate": "2012-09-03"});
    let child_id = create_member(demo, details, 27).await?;
    sell_monthly_plan(demo, child_id, 27, ("20", "cash")).await?;
    record_attendance(demo, child_id, &[16, 9, 2]).await
}

/// Runs the reminder job as of yesterday, and sends the resulting e-mail.
pub async fn send_demo_reminders(demo: &DemoGym) -> anyhow::Result<()> {
    let (gym, time) = (demo.gym(), get_morning(demo, 1)?);
    send_scheduled_reminders(&demo.build_state_at(time), gym, gym.to_local_date(time)).await?;
    Ok(send_due_mail(&demo.build_state_at(time + MAIL_DELAY)).await?)
}

fn get_morning(demo: &DemoGym, days_ago: i32) -> anyhow::Result<Timestamp> {
    demo.to_timestamp(add_days(demo.today(), -days_ago), 9 * 60)
}

async fn create_member(demo: &DemoGym, mut body: Value, days_ago: i32) -> anyhow::Result<MemberId> {
    body["id"] = json!(MemberId::generate());
    body["branchId"] = json!(demo.branch_ids[0]);
    body["phone"] = json!(PHONE);
    let state = demo.build_state_at(get_morning(demo, days_ago)?);
    let member = members::create_member(&state, &demo.desks[0], &parse_request(body)?).await?;
    Ok(member.id)
}

async fn sell_monthly_plan(
    demo: &DemoGym,
    member_id: MemberId,
    days_ago: i32,
    (amount, method): (&str, &str),
) -> anyhow::Result<()> {
    let mut plans = demo.plans.iter().map(|(plan, _)| plan);
    let plan = plans.find(|plan| plan.name == PLAN_NAME);
    let request = parse_request(json!({
        "id": Uuid::now_v7(), "memberId": member_id,
        "planId": plan.with_context(|| format!("no demo plan is named {PLAN_NAME}"))?.id,
        "payment": {"id": Uuid::now_v7(), "amount": amount, "method": method},
    }))?;
    let state = demo.build_state_at(get_morning(demo, days_ago)?);
    memberships::sell_membership(&state, &demo.desks[0], &request).await?;
    Ok(())
}

async fn remind_of_renewal(
    demo: &DemoGym,
    member_id: MemberId,
    days_ago: i32,
) -> anyhow::Result<()> {
    let time = get_morning(demo, days_ago)?;
    let request = parse_request(json!({"memberId": member_id, "kind": "renewal"}))?;
    send_reminder(&demo.build_state_at(time), &demo.desks[0], &request).await?;
    Ok(send_due_mail(&demo.build_state_at(time + MAIL_DELAY)).await?)
}

async fn record_attendance(
    demo: &DemoGym,
    member_id: MemberId,
    days_ago: &[i32],
) -> anyhow::Result<()> {
    for &day_count in days_ago {
        let offset = SignedDuration::from_mins(i64::from(day_count * 17 % 50));
        let check_in = get_morning(demo, day_count)? + offset;
        let body =
            json!({"id": Uuid::now_v7(), "memberId": member_id, "branchId": demo.branch_ids[0]});
        let state = demo.build_state_at(check_in);
        attendance::record_check_in(&state, &demo.desks[0], &parse_request(body)?).await?;

        let body = json!({"id": Uuid::now_v7(), "memberId": member_id});
        let state = demo.build_state_at(check_in + SignedDuration::from_mins(45) + offset);
        attendance::record_check_out(&state, &demo.desks[0], &parse_request(body)?).await?;
    }
    Ok(())
}
