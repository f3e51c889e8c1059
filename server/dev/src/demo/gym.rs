//! The demo gym's branches, staff and plans.

use std::sync::Arc;

use frontrack_server::db::plans::Plan;
use frontrack_server::db::sessions::Caller;
use frontrack_server::domain::access::AccessScope;
use frontrack_server::domain::gyms::Gym;
use frontrack_server::domain::ids::{BranchId, UserId};
use frontrack_server::services::mail_outbox::send_due_mail;
use frontrack_server::services::state::AppState;
use frontrack_server::services::{branches, gyms, plans, sessions, users};
use frontrack_test_support::clock::ManualClock;
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use crate::accounts::find_demo_account;

pub const HISTORY_DAYS: i32 = 183;

/// Name, type, duration, price, weekly booking limit, and relative frequency of sale.
type PlanRow<'a> = (&'a str, &'a str, i32, &'a str, Option<i32>, u32);

const PLANS: [PlanRow; 5] = [
    ("Monthly", "calendar_month", 1, "60", Some(3), 50),
    ("Quarterly", "calendar_month", 3, "160", None, 24),
    ("Annual", "calendar_month", 12, "540", None, 13),
    ("10-class pack", "sessions", 10, "90", None, 11),
    ("Two-week trial", "days", 14, "25", Some(2), 2),
];

pub struct DemoGym {
    pub state: AppState,
    pub now: Timestamp,
    pub owner: AccessScope,
    /// The desk user of each branch, in the order of `branch_ids`.
    pub desks: [AccessScope; 2],
    pub branch_ids: [BranchId; 2],
    /// Each plan with its relative frequency of sale.
    pub plans: Vec<(Plan, u32)>,
}

impl DemoGym {
    pub fn gym(&self) -> &Gym {
        &self.owner.gym
    }

    pub fn today(&self) -> Date {
        self.gym().to_local_date(self.now)
    }

    /// Returns the state with its clock stopped at `time`.
    pub fn build_state_at(&self, time: Timestamp) -> AppState {
        stop_clock(&self.state, time)
    }

    /// Returns the instant that is `minute` minutes into the gym's `date`.
    pub fn to_timestamp(&self, date: Date, minute: i64) -> anyhow::Result<Timestamp> {
        Ok(self.gym().to_start_of_day(date)? + SignedDuration::from_mins(minute))
    }
}

/// Builds a service's request from its JSON form.
pub fn parse_request<T: DeserializeOwned>(body: Value) -> anyhow::Result<T> {
    Ok(serde_json::from_value(body)?)
}

pub async fn sign_in(state: &AppState, user_id: UserId) -> anyhow::Result<Caller> {
    let tokens = state
        .run_transaction(async |transaction| {
            sessions::start_session(state, transaction, user_id).await
        })
        .await?;
    Ok(sessions::authenticate_caller(state, &tokens.access_token).await?)
}

/// Sends the invitation at the time of `state`; later, the outbox would drop it as too old.
pub async fn invite_user(
    state: &AppState,
    owner: &AccessScope,
    body: Value,
) -> anyhow::Result<UserId> {
    let user = users::create_user(state, owner, &parse_request(body)?).await?;
    send_due_mail(state).await?;
    Ok(user.id)
}

pub async fn create_demo_gym(current_state: &AppState) -> anyhow::Result<DemoGym> {
    let now = current_state.clock.now();
    let opened_at = now - SignedDuration::from_hours(24 * i64::from(HISTORY_DAYS + 1));
    let state = &stop_clock(current_state, opened_at);

    let account = find_demo_account("owner")?;
    let connection = state.get_connection().await?;
    let owner_id = users::create_owner(&connection, &account.email, opened_at).await?;
    let setup = parse_request(json!({
        "name": "Ironworks Gym", "currency": "USD", "timezone": "America/Los_Angeles",
        "countryCode": "US", "branchName": "Riverside", "ownerName": account.name,
    }))?;
    gyms::set_up_gym(state, &sign_in(state, owner_id).await?, &setup).await?;
    let mut owner = sign_in(state, owner_id).await?.into_scope()?;
    let branch = parse_request(json!({"name": "Hillcrest"}))?;
    let second_branch = branches::create_branch(state, &owner, &branch).await?;
    owner.branch_ids.push(second_branch.id);
    let branch_ids = [owner.branch_ids[0], second_branch.id];

    let desk = find_demo_account("desk")?;
    let desks = [
        create_desk(
            state,
            &owner,
            desk.email.as_str(),
            &desk.name,
            branch_ids[0],
        )
        .await?,
        create_desk(state, &owner, "jo@example.com", "Jo Tanaka", branch_ids[1]).await?,
    ];
    Ok(DemoGym {
        state: current_state.clone(),
        now,
        plans: create_plans(state, &owner).await?,
        owner,
        desks,
        branch_ids,
    })
}

async fn create_desk(
    state: &AppState,
    owner: &AccessScope,
    email: &str,
    name: &str,
    branch_id: BranchId,
) -> anyhow::Result<AccessScope> {
    let body = json!({"email": email, "name": name, "role": "staff", "branchIds": [branch_id]});
    let user_id = invite_user(state, owner, body).await?;
    Ok(sign_in(state, user_id).await?.into_scope()?)
}

async fn create_plans(state: &AppState, owner: &AccessScope) -> anyhow::Result<Vec<(Plan, u32)>> {
    let mut created = Vec::new();
    for (name, plan_type, duration_value, price, weekly_limit, frequency) in PLANS {
        let request = parse_request(json!({
            "name": name, "type": plan_type, "durationValue": duration_value, "price": price,
            "maxBookingsPerWeek": weekly_limit,
        }))?;
        created.push((plans::create_plan(state, owner, &request).await?, frequency));
    }
    Ok(created)
}

fn stop_clock(state: &AppState, time: Timestamp) -> AppState {
    AppState {
        clock: Arc::new(ManualClock::new(time)),
        ..state.clone()
    }
}
