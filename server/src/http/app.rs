use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header::CACHE_CONTROL;
use actix_web::middleware::DefaultHeaders;
use actix_web::{App, Error, HttpRequest, web};
use tracing_actix_web::TracingLogger;

use super::prelude::*;
use super::rate_limits::build_rate_limiter;
use super::request_span::RequestSpanBuilder;
use crate::services::state::AppState;

pub fn build_app(
    state: AppState,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = Error,
        InitError = (),
    >,
> {
    let path_config =
        web::PathConfig::default().error_handler(|_, request| build_route_error(request).into());
    let rate_limiter = build_rate_limiter(state.rate_counters.clone());
    App::new()
        .app_data(State::new(state))
        .app_data(path_config)
        .wrap(rate_limiter)
        // A phone's HTTP cache would otherwise keep members and payments after sign-out.
        .wrap(DefaultHeaders::new().add((CACHE_CONTROL, "no-store")))
        .wrap(TracingLogger::<RequestSpanBuilder>::new())
        .configure(|config| super::configure_routes(&mut ServiceConfig::Serving(config)))
        .default_service(web::to(async |request: HttpRequest| {
            HttpResponse::from_error(build_route_error(&request))
        }))
}

fn build_route_error(request: &HttpRequest) -> AppError {
    AppError::not_found("route", format!("{} {}", request.method(), request.path()))
}
