use actix_web::body::SizedStream;
use actix_web::http::header::ContentDisposition;
use actix_web::web::Bytes;
use futures_util::TryStreamExt;

use super::prelude::*;
use crate::services::exports::{
    Export, ExportExpectation, ExportFilter, ExportKind, ExportSummary,
};

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_export_summary).service(download_export);
}

#[utoipa::path(
    tag = "reports",
    params(("kind" = ExportKind, Path), ExportFilter),
    responses((status = 200, description = "What the CSV file would hold", body = ExportSummary))
)]
#[get("/reports/{kind}/export-summary")]
async fn get_export_summary(
    state: State,
    scope: AdminScope,
    kind: Path<ExportKind>,
    filter: QueryParams<ExportFilter>,
) -> AppResult<Json<ExportSummary>> {
    let export = Export::new(&state, &scope, *kind, &filter)?;
    let connection = state.get_connection().await?;
    export.summarize(&connection).await.map(Json)
}

#[utoipa::path(
    tag = "reports",
    params(("kind" = ExportKind, Path), ExportFilter, ExportExpectation),
    responses((status = 200, description = "The file", content_type = "text/csv", body = String))
)]
#[get("/reports/{kind}.csv")]
async fn download_export(
    state: State,
    scope: AdminScope,
    kind: Path<ExportKind>,
    filter: QueryParams<ExportFilter>,
    expectation: QueryParams<ExportExpectation>,
) -> AppResult<HttpResponse> {
    let export = Export::new(&state, &scope, *kind, &filter)?;
    let file = export.create_file(&state, &scope, &expectation).await?;
    let body = SizedStream::new(file.byte_count, file.into_chunks().map_ok(Bytes::from));
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment(export.format_file_name()))
        .body(body))
}
