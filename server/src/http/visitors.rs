//! Members of any branch, as much of them as a check-in needs.

use super::prelude::*;
use crate::db::members::Member;
use crate::domain::contact::normalize_phone;
use crate::domain::ids::{MemberId, PhotoId};
use crate::domain::member_summary::{MemberStatus, PlanPhase};
use crate::domain::text::ShortText;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_visitors);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct VisitorFilter {
    /// The whole number, in national or international form.
    #[param(inline)]
    phone: ShortText,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visitor {
    id: MemberId,
    name: String,
    #[schema(required = true)]
    photo_id: Option<PhotoId>,
    status: MemberStatus,
    plan_phase: PlanPhase,
}

impl From<Member> for Visitor {
    fn from(member: Member) -> Self {
        Self {
            id: member.id,
            name: member.name,
            photo_id: member.photo_id,
            status: member.summary.status,
            plan_phase: member.summary.plan_phase,
        }
    }
}

define_page!(VisitorPage, Visitor);

#[utoipa::path(
    tag = "members",
    params(VisitorFilter),
    responses((status = 200, description = "Members of any branch with this number", body = VisitorPage))
)]
#[get("/visitors")]
async fn list_visitors(
    state: State,
    scope: DeskScope,
    filter: QueryParams<VisitorFilter>,
) -> AppResult<Json<VisitorPage>> {
    let phone = normalize_phone(filter.phone.as_str(), &scope.gym.country_code)
        .map_err(|message| AppError::invalid_field("phone", message))?;
    let connection = state.get_connection().await?;
    let members =
        db::member_search::list_members_by_phone(&connection, scope.gym.id, &phone).await?;
    for member in &members {
        db::visitor_lookups::record_lookup(&connection, &scope, member, state.clock.now()).await?;
    }
    let visitors: Vec<Visitor> = members.into_iter().map(Visitor::from).collect();
    Ok(Json(visitors.into()))
}
