//! Request rates per client address on the routes that take no bearer token.

use std::future::{Ready, ready};
use std::time::Duration;

use actix_extensible_rate_limit::backend::memory::InMemoryBackend;
use actix_extensible_rate_limit::backend::{SimpleInput, SimpleOutput};
use actix_extensible_rate_limit::{HeaderCompatibleOutput, RateLimiter};
use actix_web::ResponseError;
use actix_web::dev::ServiceRequest;

use super::client_address::get_client_address;
use super::prelude::*;
use crate::services::rate_counters::RateCounters;

const WINDOW: Duration = Duration::from_secs(60);
pub const MAX_SIGN_IN_REQUESTS: u64 = 600;
pub const MAX_DEVICE_REQUESTS: u64 = 6000;

type InputFuture = Ready<actix_web::Result<SimpleInput>>;

pub fn build_rate_limiter(
    counters: RateCounters,
) -> RateLimiter<InMemoryBackend, SimpleOutput, impl Fn(&ServiceRequest) -> InputFuture> {
    let backend = counters.backend.clone();
    let read_input = move |request: &ServiceRequest| -> InputFuture {
        ready(build_input(&counters, request).map_err(Into::into))
    };
    RateLimiter::builder(backend, read_input)
        .request_denied_response(|output: &SimpleOutput| {
            let retry_after_seconds = output.seconds_until_reset();
            AppError::RateLimited {
                retry_after_seconds,
            }
            .error_response()
        })
        .build()
}

fn build_input(counters: &RateCounters, request: &ServiceRequest) -> AppResult<SimpleInput> {
    // The percent-decoded path, which the router matches.
    let path = request.match_info().as_str();
    let limit = match path.split('/').nth(1) {
        Some("auth") => Some(("auth", MAX_SIGN_IN_REQUESTS)),
        Some("device" | "iclock") => Some(("device", MAX_DEVICE_REQUESTS)),
        _ => None,
    };
    let (key, max_requests) = match limit {
        Some((group, max_requests)) => {
            let address = get_client_address(request.request())?;
            (counters.build_key(group, address), max_requests)
        }
        // The middleware cannot skip a request.
        None => (String::new(), u64::MAX),
    };
    Ok(SimpleInput {
        interval: WINDOW,
        max_requests,
        key,
    })
}
