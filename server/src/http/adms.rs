//! The routes of ADMS, the push protocol of ZKTeco and eSSL terminals. They are plain text and
//! are not part of the OpenAPI document.
//!
//! A terminal discards its punches when it reads `OK`, so no failure may contain that word.

use actix_web::http::StatusCode;
use actix_web::{HttpRequest, ResponseError, web};

use super::client_address::get_client_address;
use super::input::read_body;
use super::prelude::*;
use crate::domain::adms::split_lines;
use crate::services::punches::adms::{self, AdmsDevice};

/// About 200,000 punches. Terminals send far fewer in one request.
const MAX_UPLOAD_BYTES: usize = 8 * 1024 * 1024;
const ACKNOWLEDGEMENT: &str = "OK";

pub fn configure(config: &mut ServiceConfig) {
    for suffix in ["", ".aspx"] {
        let build_path = |name: &str| format!("/iclock/{name}{suffix}");
        config
            .route(&build_path("cdata"), web::get().to(handle_handshake))
            .route(&build_path("cdata"), web::post().to(handle_upload))
            .route(&build_path("getrequest"), web::get().to(handle_poll))
            .route(&build_path("ping"), web::get().to(handle_ping))
            .route(&build_path("devicecmd"), web::post().to(handle_ping));
    }
}

async fn handle_handshake(state: State, request: HttpRequest) -> HttpResponse {
    answer_device(&state, &request, async |device| {
        let serial_number = find_parameter(&request, "SN").unwrap_or_default();
        adms::answer_handshake(&state, device, serial_number.trim()).await
    })
    .await
}

async fn handle_poll(state: State, request: HttpRequest) -> HttpResponse {
    answer_device(&state, &request, async |device| {
        let command = adms::take_command(&state, device).await?;
        Ok(command.unwrap_or_else(|| ACKNOWLEDGEMENT.to_owned()))
    })
    .await
}

async fn handle_ping(state: State, request: HttpRequest) -> HttpResponse {
    answer_device(&state, &request, async |_| Ok(ACKNOWLEDGEMENT.to_owned())).await
}

/// Bodies other than ATTLOG hold fingerprints, photos and passwords: never store or log them.
async fn handle_upload(state: State, request: HttpRequest, payload: web::Payload) -> HttpResponse {
    answer_device(&state, &request, async |device| {
        let table = find_parameter(&request, "table")
            .ok_or_else(|| AppError::invalid_field("table", "is required"))?;
        let bytes = read_body(payload, MAX_UPLOAD_BYTES).await?;
        let body = String::from_utf8_lossy(&bytes);
        let line_count = match table.to_ascii_uppercase().as_str() {
            "ATTLOG" => adms::record_attendance_log(&state, device, &body).await?,
            "OPERLOG" => split_lines(&body).count(),
            "RTLOG" => {
                adms::record_wrong_mode(&state, device).await?;
                let message = "access-control mode is not supported";
                return Err(AppError::invalid_field("table", message));
            }
            _ => return Ok(ACKNOWLEDGEMENT.to_owned()),
        };
        Ok(format!("{ACKNOWLEDGEMENT}: {line_count}"))
    })
    .await
}

/// Authenticates the terminal, then replies with the text that `handle` returns.
async fn answer_device(
    state: &State,
    request: &HttpRequest,
    handle: impl AsyncFnOnce(&AdmsDevice) -> AppResult<String>,
) -> HttpResponse {
    let result = async {
        let serial_number = find_parameter(request, "SN")
            .and_then(|text| text.parse().ok())
            .ok_or_else(|| AppError::unauthenticated("SN is missing or invalid"))?;
        let address = get_client_address(request)?;
        handle(&adms::authenticate_device(state, &serial_number, address).await?).await
    };
    match result.await {
        Ok(text) => build_text_response(StatusCode::OK, text),
        Err(error) => {
            tracing::warn!(%error, "refused an ADMS request");
            let status = error.status_code();
            build_text_response(status, format!("ERROR: {}", status.as_u16()))
        }
    }
}

fn find_parameter(request: &HttpRequest, name: &str) -> Option<String> {
    url::form_urlencoded::parse(request.query_string().as_bytes())
        .find(|(key, _)| key == name)
        .map(|(_, value)| value.into_owned())
}

fn build_text_response(status: StatusCode, text: String) -> HttpResponse {
    let mut response = HttpResponse::build(status)
        .content_type("text/plain")
        .body(text);
    // A terminal sets its clock from `Date`, and its firmware may match header names by case.
    response.head_mut().set_camel_case_headers(true);
    response
}
