use super::prelude::*;
use crate::db::audit::{AuditEntry, AuditFilter};

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_audit_entries);
}

define_page!(AuditEntryPage, AuditEntry);

#[utoipa::path(
    tag = "audit",
    params(AuditFilter, PageRequest),
    responses((status = 200, description = "The audit log, newest first", body = AuditEntryPage))
)]
#[get("/audit-entries")]
async fn list_audit_entries(
    state: State,
    scope: AdminScope,
    filter: QueryParams<AuditFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<AuditEntryPage>> {
    let connection = state.get_connection().await?;
    let entries = db::audit::list_audit_entries(&connection, &scope.gym, &filter, &page).await?;
    Ok(Json(entries.into()))
}
