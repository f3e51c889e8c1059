//! The demo gym's devices and their punches of the last hour.

use std::net::Ipv4Addr;

use anyhow::Context;
use diesel::dsl::{exists, not};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use frontrack_server::db::schema::{attendance, members};
use frontrack_server::domain::ids::BranchId;
use frontrack_server::domain::member_summary::MemberStatus;
use frontrack_server::services::devices::create_device;
use frontrack_server::services::punches::{adms, record_punch};
use jiff::{SignedDuration, Timestamp};
use serde_json::json;

use super::gym::{DemoGym, parse_request};

/// The default of `npm run terminal`.
const SERIAL_NUMBER: &str = "DEMO7232460001";
const UNMATCHED_ID: &str = "731";

/// Call it once the members' summaries are up to date.
pub async fn seed_devices(demo: &DemoGym) -> anyhow::Result<()> {
    let [first_branch_id, second_branch_id] = demo.branch_ids;
    let state = demo.build_state_at(demo.now - SignedDuration::from_hours(30 * 24));
    let adms_device = parse_request(
        json!({"branchId": first_branch_id, "name": "Front door", "serialNumber": SERIAL_NUMBER}),
    )?;
    create_device(&state, &demo.owner, &adms_device).await?;
    let turnstile = parse_request(
        json!({"branchId": second_branch_id, "name": "Turnstile", "direction": "entry"}),
    )?;
    let device_key = create_device(&state, &demo.owner, &turnstile)
        .await?
        .device_key;

    upload_attendance_log(demo, first_branch_id).await?;
    let ids = list_absent_ids(demo, second_branch_id, MemberStatus::Active, 3).await?;
    for (index, id) in (0..).zip(ids) {
        let time = subtract_minutes(demo, 40 - index * 16);
        let punch =
            parse_request(json!({"deviceKey": device_key, "biometricId": id, "timestamp": time}))?;
        record_punch(&demo.build_state_at(time), &punch).await?;
    }
    Ok(())
}

async fn upload_attendance_log(demo: &DemoGym, branch_id: BranchId) -> anyhow::Result<()> {
    let format_line = |id: &str, minutes_ago: i64| {
        let time = subtract_minutes(demo, minutes_ago);
        let local_time = demo.gym().time_zone().to_datetime(time);
        format!("{id}\t{}\t0\t1\t0\n", local_time.strftime("%F %T"))
    };
    let expired_ids = list_absent_ids(demo, branch_id, MemberStatus::Expired, 1).await?;
    let active_ids = list_absent_ids(demo, branch_id, MemberStatus::Active, 8).await?;

    let mut body = "117\t2000-01-01 00:03:09\t0\t1\t0\n118\t20\n".to_owned();
    for (index, id) in (0..).zip(&active_ids) {
        body += &format_line(id, 58 - index * 8);
    }
    body += &format_line(UNMATCHED_ID, 26 * 60);
    body += &format_line(UNMATCHED_ID, 21);
    body += &format_line(expired_ids.first().context("no member has expired")?, 4);

    let serial_number = SERIAL_NUMBER.parse().map_err(anyhow::Error::msg)?;
    let address = Ipv4Addr::LOCALHOST.into();
    let device = adms::authenticate_device(&demo.state, &serial_number, address).await?;
    adms::record_attendance_log(&demo.state, &device, &body).await?;
    Ok(())
}

fn subtract_minutes(demo: &DemoGym, minutes: i64) -> Timestamp {
    demo.now - SignedDuration::from_mins(minutes)
}

/// Lists the biometric IDs of members who have not visited in the last day.
async fn list_absent_ids(
    demo: &DemoGym,
    branch_id: BranchId,
    status: MemberStatus,
    limit: i64,
) -> anyhow::Result<Vec<String>> {
    let recent_attendance = attendance::table
        .filter(attendance::member_id.eq(members::id))
        .filter(attendance::check_in.gt(subtract_minutes(demo, 24 * 60)));
    Ok(members::table
        .filter(members::branch_id.eq(branch_id))
        .filter(members::status.eq(status))
        .filter(members::end_date.is_not_null())
        .filter(members::biometric_id.is_not_null())
        .filter(not(exists(recent_attendance)))
        .order(members::phone)
        .limit(limit)
        .select(members::biometric_id.assume_not_null())
        .load(&mut demo.state.get_connection().await?)
        .await?)
}
