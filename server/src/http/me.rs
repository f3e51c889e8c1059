use futures_util::try_join;

use super::prelude::*;
use crate::db::branches::Branch;
use crate::db::members::Member;
use crate::db::sessions::Caller;
use crate::db::users::GymUser;
use crate::domain::access::Role;
use crate::domain::gyms::Gym;
use crate::domain::ids::UserId;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_me);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Me {
    id: UserId,
    email: String,
    name: String,
    role: Role,
    /// `null` until the owner has set the gym up.
    #[schema(required = true)]
    gym: Option<Gym>,
    /// An employee's branches, or the branches of a member's profiles.
    branches: Vec<Branch>,
    /// The caller's own member profiles.
    members: Vec<Member>,
    /// Every user of the caller's account, this one included.
    gym_users: Vec<GymUser>,
}

#[utoipa::path(
    tag = "me",
    responses((status = 200, description = "The signed-in user", body = Me))
)]
#[get("/me")]
async fn get_me(state: State, caller: Caller) -> AppResult<Json<Me>> {
    let connection = state.get_connection().await?;
    let (email, gym_users) = try_join!(
        db::accounts::find_email(&connection, caller.account_id),
        db::users::list_gym_users(&connection, caller.account_id),
    )?;
    let (mut members, mut branches) = (Vec::new(), Vec::new());
    if let Some(gym) = &caller.gym {
        members = db::members::list_members_by_ids(&connection, gym.id, &caller.member_ids).await?;
        let branch_ids = match caller.role {
            Role::Member => members.iter().map(|member| member.branch_id).collect(),
            _ => caller.branch_ids,
        };
        branches = db::branches::list_branches(&connection, gym.id, &branch_ids).await?;
    }
    Ok(Json(Me {
        id: caller.user_id,
        email,
        name: caller.user_name,
        role: caller.role,
        gym: caller.gym,
        branches,
        members,
        gym_users,
    }))
}
