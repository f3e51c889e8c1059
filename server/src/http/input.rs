//! Extractors that name the field at fault. Limits live in the field types, in `domain`.

use std::fmt::Display;
use std::future::{Ready, ready};
use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

use super::prelude::*;
use crate::domain::ids::BranchId;
use crate::error::ErrorCode;

pub const MAX_BODY_BYTES: usize = 64 * 1024;

/// A JSON body of at most `MAX_BYTES`.
pub struct JsonBody<T, const MAX_BYTES: usize = MAX_BODY_BYTES>(pub T);

/// A query string. A handler may take several, each reading its own parameters.
pub struct QueryParams<T>(pub T);

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct BranchFilter {
    /// Defaults to all of the caller's branches.
    pub branch_id: Option<BranchId>,
}

impl<T, const MAX_BYTES: usize> Deref for JsonBody<T, MAX_BYTES> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T> Deref for QueryParams<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned, const MAX_BYTES: usize> FromRequest for JsonBody<T, MAX_BYTES> {
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let payload = payload.await.map_err(build_incomplete_error)?;
            let bytes = read_body(payload, MAX_BYTES).await?;
            serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_slice(&bytes))
                .map(Self)
                .map_err(build_field_error)
        })
    }
}

impl<T: DeserializeOwned> FromRequest for QueryParams<T> {
    type Error = AppError;
    type Future = Ready<AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(result.map(Self).map_err(build_field_error))
    }
}

pub async fn read_body(payload: web::Payload, max_bytes: usize) -> AppResult<web::Bytes> {
    let body = payload.to_bytes_limited(max_bytes).await.map_err(|_| {
        let message = format!("body must be at most {max_bytes} bytes");
        AppError::refused(ErrorCode::PayloadTooLarge, message)
    })?;
    body.map_err(build_incomplete_error)
}

fn build_incomplete_error(error: actix_web::Error) -> AppError {
    let message = format!("body could not be read: {error}");
    AppError::refused(ErrorCode::RequestIncomplete, message)
}

fn build_field_error<E: Display>(error: serde_path_to_error::Error<E>) -> AppError {
    let message = error.inner().to_string();
    let mut segments: Vec<String> = error.path().iter().map(ToString::to_string).collect();
    // Serde reports a missing field at the path of the object that lacks it.
    if let Some((name, _)) = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split_once('`'))
    {
        segments.push(name.to_owned());
    }
    if segments.is_empty() {
        segments.push("body".to_owned());
    }
    AppError::invalid_field(segments.join("."), message)
}
