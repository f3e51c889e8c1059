//! The demo gym's settings, a former employee, and the owner's second gym.

use frontrack_server::services::{gym_settings, gyms, user_updates, users};
use jiff::SignedDuration;
use serde_json::json;

use super::gym::{DemoGym, invite_user, parse_request, sign_in};
use crate::accounts::find_demo_account;

/// Runs before the first payment, so that every receipt prints the address.
pub async fn set_gym_address(demo: &mut DemoGym) -> anyhow::Result<()> {
    let state = demo.build_state_at(demo.gym().created_at);
    let request = parse_request(json!({"address": "48 Foundry Street, Portland, OR 97209"}))?;
    let settings = gym_settings::update_gym_settings(&state, &demo.owner, &request).await?;
    for scope in demo.desks.iter_mut().chain([&mut demo.owner]) {
        scope.gym = settings.gym.clone();
    }
    Ok(())
}

pub async fn seed_staff_history(demo: &DemoGym) -> anyhow::Result<()> {
    let build_state =
        |days_ago: i64| demo.build_state_at(demo.now - SignedDuration::from_hours(24 * days_ago));
    let invitation = json!({
        "email": "alex@example.com", "name": "Alex Moreno", "role": "staff",
        "branchIds": [demo.branch_ids[0]],
    });
    let user_id = invite_user(&build_state(120), &demo.owner, invitation).await?;
    for (days_ago, changes) in [
        (60, json!({"branchIds": demo.branch_ids})),
        (2, json!({"active": false})),
    ] {
        let request = parse_request(changes)?;
        user_updates::update_user(&build_state(days_ago), &demo.owner, user_id, &request).await?;
    }
    create_second_gym(demo).await
}

/// Gives the owner's account a gym switcher.
async fn create_second_gym(demo: &DemoGym) -> anyhow::Result<()> {
    let account = find_demo_account("owner")?;
    let connection = demo.state.get_connection().await?;
    let owner_id = users::create_owner(&connection, &account.email, demo.now).await?;
    drop(connection);
    let setup = parse_request(json!({
        "name": "Lakeside Yoga", "currency": "USD", "timezone": "America/Los_Angeles",
        "countryCode": "US", "branchName": "Lakeside", "ownerName": account.name,
    }))?;
    gyms::set_up_gym(&demo.state, &sign_in(&demo.state, owner_id).await?, &setup).await?;
    Ok(())
}
