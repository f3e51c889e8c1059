//! Keyset pagination. A cursor is the sort key of the last row, encoded opaquely.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use jiff::fmt::temporal::Pieces;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::IntoParams;

use super::macros::define_integer;
use crate::error::{AppError, AppResult};

const DEFAULT_PAGE_LIMIT: i32 = 50;

define_integer!(PageLimit, 1..=200);

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageRequest {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[param(inline)]
    pub limit: Option<PageLimit>,
}

pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<String>,
}

impl PageRequest {
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> AppResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let build_error = || AppError::invalid_field("cursor", "must be a nextCursor of this list");
        let json = BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .map_err(|_| build_error())?;
        let key: Value = serde_json::from_slice(&json).map_err(|_| build_error())?;
        if !is_storable(&key) {
            return Err(build_error());
        }
        serde_json::from_value(key).map_err(|_| build_error())
    }

    /// One more than the page holds: the extra row shows that a next page exists.
    pub fn fetch_limit(&self) -> i64 {
        i64::from(self.item_limit()) + 1
    }

    /// Builds the page from `rows`, which a query limited to `fetch_limit` returned.
    pub fn build_page<T, K: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_key: impl Fn(&T) -> K,
    ) -> AppResult<Page<T>> {
        let item_limit = self.item_limit() as usize;
        let mut next_cursor = None;
        if rows.len() > item_limit {
            rows.truncate(item_limit);
            let key = get_key(&rows[item_limit - 1]);
            next_cursor = Some(encode_cursor(&key)?);
        }
        Ok(Page {
            items: rows,
            next_cursor,
        })
    }

    pub fn item_limit(&self) -> i32 {
        self.limit.map_or(DEFAULT_PAGE_LIMIT, PageLimit::get)
    }
}

/// PostgreSQL refuses a NUL in text, and the earliest years that jiff accepts.
fn is_storable(key: &Value) -> bool {
    match key {
        Value::Array(items) => items.iter().all(is_storable),
        Value::Object(fields) => fields.values().all(is_storable),
        Value::String(text) => {
            let is_too_early = Pieces::parse(text).is_ok_and(|pieces| pieces.date().year() < -4000);
            !is_too_early && !text.contains('\0')
        }
        _ => true,
    }
}

pub fn encode_cursor(key: &impl Serialize) -> AppResult<String> {
    let json = serde_json::to_vec(key).map_err(anyhow::Error::from)?;
    Ok(BASE64_URL_SAFE_NO_PAD.encode(json))
}
