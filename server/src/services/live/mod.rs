//! Live events: from a committed transaction to the subscribers of every instance.

mod hub;
mod relay;

pub use hub::{LiveHub, Subscription};
pub use relay::{publish_events_during, run_event_relay};

use std::collections::HashSet;

use super::sessions::authenticate_caller;
use super::state::AppState;
use crate::db;
use crate::domain::ids::GymId;
use crate::domain::live_events::{Audience, list_scope_audiences};
use crate::error::{AppError, AppResult};

/// Subscribes the holder of `access_token` to the changes that their scope covers.
pub async fn subscribe_caller(state: &AppState, access_token: &str) -> AppResult<Subscription> {
    let (gym_id, audiences) = load_audiences(state, access_token).await?;
    let subscription = state.live_hub.subscribe(gym_id, &audiences).await;
    // A `Change::Access` delivered between the first read and `subscribe` would otherwise be missed.
    let (_, current_audiences) = load_audiences(state, access_token).await?;
    if current_audiences != audiences {
        return Err(AppError::unauthenticated("scope changed while subscribing"));
    }
    Ok(subscription)
}

async fn load_audiences(
    state: &AppState,
    access_token: &str,
) -> AppResult<(GymId, HashSet<Audience>)> {
    let caller = authenticate_caller(state, access_token).await?;
    let scope = caller.into_scope()?;
    let connection = state.get_connection().await?;
    let members =
        db::members::list_members_by_ids(&connection, scope.gym.id, &scope.member_ids).await?;
    let home_branch_ids: Vec<_> = members.iter().map(|member| member.branch_id).collect();
    let audiences = list_scope_audiences(&scope, &home_branch_ids);
    Ok((scope.gym.id, audiences.into_iter().collect()))
}
