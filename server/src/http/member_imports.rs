use actix_multipart::{Field, Multipart, MultipartError};
use futures_util::TryStreamExt;
use serde::de::DeserializeOwned;

use super::input::MAX_BODY_BYTES;
use super::prelude::*;
use crate::domain::ids::BranchId;
use crate::domain::member_imports::dates::DateOrder;
use crate::domain::member_imports::file::ReadOptions;
use crate::domain::member_imports::sheet::MAX_FILE_BYTES;
use crate::error::ErrorCode;
use crate::services::member_imports::{MemberImport, MemberImportRequest};

const MAX_PART_COUNT: usize = 6;

pub fn configure(config: &mut ServiceConfig) {
    config.service(import_members);
}

/// A field is `None` until its part has been read.
#[derive(Default, ToSchema)]
#[schema(rename_all = "camelCase")]
struct MemberImportForm {
    /// CSV, xlsx, xls or ods, of at most 10 MB and 50,000 member rows.
    #[schema(value_type = String, format = Binary)]
    file: Option<Vec<u8>>,
    /// The branch of rows that name none.
    #[schema(value_type = BranchId)]
    branch_id: Option<BranchId>,
    /// When true, nothing is saved.
    #[schema(value_type = bool)]
    dry_run: Option<bool>,
    /// A JSON array with an `ImportField` or null for each of the reply's `columns`.
    mapping: Option<String>,
    date_order: Option<DateOrder>,
    sheet_name: Option<String>,
}

#[utoipa::path(
    tag = "members",
    request_body(content = MemberImportForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "What became of each row", body = MemberImport))
)]
#[post("/member-imports")]
async fn import_members(
    state: State,
    scope: AdminScope,
    body: Multipart,
) -> AppResult<Json<MemberImport>> {
    let request = build_request(read_form(body).await?)?;
    services::member_imports::import_members(&state, &scope, request)
        .await
        .map(Json)
}

async fn read_form(mut body: Multipart) -> AppResult<MemberImportForm> {
    let mut form = MemberImportForm::default();
    for _ in 0..=MAX_PART_COUNT {
        let Some(part) = body.try_next().await.map_err(convert_multipart_error)? else {
            return Ok(form);
        };
        let name = part.name().unwrap_or_default().to_owned();
        if name == "file" {
            form.file = Some(read_part(part, &name, MAX_FILE_BYTES).await?);
            continue;
        }
        let text = String::from_utf8(read_part(part, &name, MAX_BODY_BYTES).await?)
            .map_err(|error| AppError::invalid_field(&name, error.to_string()))?;
        let json_string = serde_json::Value::from(text.as_str()).to_string();
        match name.as_str() {
            "branchId" => form.branch_id = Some(parse_json(&name, &json_string)?),
            "dryRun" => form.dry_run = Some(parse_json(&name, &text)?),
            "dateOrder" => form.date_order = Some(parse_json(&name, &json_string)?),
            "mapping" => form.mapping = Some(text),
            "sheetName" => form.sheet_name = Some(text),
            _ => return Err(AppError::invalid_field(name, "is not a field of this form")),
        }
    }
    let message = format!("must have at most {MAX_PART_COUNT} parts");
    Err(AppError::invalid_field("body", message))
}

fn build_request(form: MemberImportForm) -> AppResult<MemberImportRequest> {
    let build_missing_error = |name: &str| AppError::invalid_field(name, "is required");
    Ok(MemberImportRequest {
        file: form.file.ok_or_else(|| build_missing_error("file"))?,
        branch_id: form
            .branch_id
            .ok_or_else(|| build_missing_error("branchId"))?,
        is_dry_run: form.dry_run.ok_or_else(|| build_missing_error("dryRun"))?,
        options: ReadOptions {
            sheet_name: form.sheet_name,
            mapping: form
                .mapping
                .map(|json| parse_json("mapping", &json))
                .transpose()?,
            date_order: form.date_order,
        },
    })
}

async fn read_part(mut part: Field, name: &str, max_bytes: usize) -> AppResult<Vec<u8>> {
    let mut bytes = Vec::new();
    // `Field::bytes` would read an oversized part to its end before refusing it.
    while let Some(chunk) = part.try_next().await.map_err(convert_multipart_error)? {
        if bytes.len() + chunk.len() > max_bytes {
            let message = format!("{name} must have at most {max_bytes} bytes");
            return Err(AppError::refused(ErrorCode::PayloadTooLarge, message));
        }
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}

fn parse_json<T: DeserializeOwned>(name: &str, json: &str) -> AppResult<T> {
    serde_json::from_str(json).map_err(|error| AppError::invalid_field(name, error.to_string()))
}

fn convert_multipart_error(error: MultipartError) -> AppError {
    let message = format!("must be complete multipart/form-data: {error}");
    match error {
        MultipartError::Incomplete | MultipartError::Payload(_) => {
            AppError::refused(ErrorCode::RequestIncomplete, format!("body {message}"))
        }
        _ => AppError::invalid_field("body", message),
    }
}
