use futures_util::try_join;

use super::prelude::*;
use crate::db::membership_changes::MembershipEvent;
use crate::domain::ids::MemberId;
use crate::domain::memberships::{Freeze, Membership, MembershipState};
use crate::services::memberships::{Quote, QuoteRequest, Sale, SaleRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_memberships)
        .service(quote_membership)
        .service(sell_membership);
}

#[derive(Serialize, ToSchema)]
pub struct MembershipDetails {
    #[serde(flatten)]
    membership: Membership,
    state: MembershipState,
    freezes: Vec<Freeze>,
    /// What happened after the sale, oldest first.
    events: Vec<MembershipEvent>,
}

define_page!(MembershipPage, MembershipDetails);

#[utoipa::path(
    tag = "memberships",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The plan history, newest first", body = MembershipPage))
)]
#[get("/members/{id}/memberships")]
async fn list_memberships(
    state: State,
    scope: AccessScope,
    id: Path<MemberId>,
) -> AppResult<Json<MembershipPage>> {
    let connection = state.get_connection().await?;
    let member = db::members::find_member(&connection, &scope, *id).await?;
    let (history, mut all_events) = try_join!(
        db::memberships::load_history(&connection, scope.gym.id, member.id),
        db::membership_changes::list_events(&connection, scope.gym.id, member.id),
    )?;
    if !scope.manages_branch(member.branch_id) {
        for event in &mut all_events {
            event.reason.take_if(|_| event.closure_id.is_none());
        }
    }
    let today = scope.gym.to_local_date(state.clock.now());
    let details = history.memberships.into_iter().rev().map(|membership| {
        let mut freezes = history.freezes.clone();
        freezes.retain(|freeze| freeze.membership_id == membership.id);
        let mut events = all_events.clone();
        events.retain(|event| event.membership_id == membership.id);
        MembershipDetails {
            state: membership.derive_state(today),
            freezes,
            events,
            membership,
        }
    });
    Ok(Json(details.collect::<Vec<_>>().into()))
}

#[utoipa::path(
    tag = "memberships",
    request_body = QuoteRequest,
    responses((status = 200, description = "What the sale would give; nothing is saved", body = Quote))
)]
#[post("/memberships/quote")]
async fn quote_membership(
    state: State,
    scope: DeskScope,
    body: JsonBody<QuoteRequest>,
) -> AppResult<Json<Quote>> {
    services::memberships::quote_membership(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    request_body = SaleRequest,
    responses((status = 200, description = "The new membership and its payment", body = Sale))
)]
#[post("/memberships")]
async fn sell_membership(
    state: State,
    scope: DeskScope,
    body: JsonBody<SaleRequest>,
) -> AppResult<Json<Sale>> {
    services::memberships::sell_membership(&state, &scope, &body)
        .await
        .map(Json)
}
