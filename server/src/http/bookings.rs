use super::prelude::*;
use crate::db::booking_lists::{self, Booking, BookingFilter, BookingWeek, BookingWeekFilter};
use crate::domain::ids::BookingId;
use crate::services::bookings::{BookingRequest, FullSlotPolicy};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_bookings)
        .service(get_booking_week)
        .service(create_booking)
        .service(join_waitlist)
        .service(cancel_booking);
}

define_page!(BookingPage, Booking);

#[utoipa::path(
    tag = "schedule",
    params(BookingFilter, PageRequest),
    responses((status = 200, description = "One member's bookings", body = BookingPage))
)]
#[get("/bookings")]
async fn list_bookings(
    state: State,
    scope: AccessScope,
    filter: QueryParams<BookingFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<BookingPage>> {
    let now = state.clock.now();
    let connection = state.get_connection().await?;
    let bookings = booking_lists::list_bookings(&connection, &scope, &filter, now, &page).await?;
    Ok(Json(bookings.into()))
}

#[utoipa::path(
    tag = "schedule",
    params(BookingWeekFilter),
    responses((status = 200, description = "A week's bookings and allowance", body = BookingWeek))
)]
#[get("/bookings/week")]
async fn get_booking_week(
    state: State,
    scope: AccessScope,
    filter: QueryParams<BookingWeekFilter>,
) -> AppResult<Json<BookingWeek>> {
    let connection = state.get_connection().await?;
    booking_lists::load_booking_week(&connection, &scope, &filter, state.clock.now())
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    request_body = BookingRequest,
    responses((status = 200, description = "The booking", body = Booking))
)]
#[post("/bookings")]
async fn create_booking(
    state: State,
    scope: AccessScope,
    body: JsonBody<BookingRequest>,
) -> AppResult<Json<Booking>> {
    services::bookings::create_booking(&state, &scope, &body, FullSlotPolicy::Refuse)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    request_body = BookingRequest,
    responses((
        status = 200,
        description = "The booking: `waitlisted`, or `booked` when a seat was free",
        body = Booking
    ))
)]
#[post("/waitlist-entries")]
async fn join_waitlist(
    state: State,
    scope: AccessScope,
    body: JsonBody<BookingRequest>,
) -> AppResult<Json<Booking>> {
    services::bookings::create_booking(&state, &scope, &body, FullSlotPolicy::JoinWaitlist)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = BookingId, Path)),
    responses((status = 200, description = "The cancelled booking or waitlist entry", body = Booking))
)]
#[post("/bookings/{id}/cancellation")]
async fn cancel_booking(
    state: State,
    scope: AccessScope,
    id: Path<BookingId>,
) -> AppResult<Json<Booking>> {
    services::bookings::cancel_booking(&state, &scope, *id)
        .await
        .map(Json)
}
