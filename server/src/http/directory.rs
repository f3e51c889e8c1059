use super::prelude::*;
use crate::domain::ids::BranchId;
use crate::services::directory::DirectoryChanges;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_directory_changes);
}

#[utoipa::path(
    tag = "members",
    params(("id" = BranchId, Path), PageRequest),
    responses((status = 200, description = "The branch's members that changed after the cursor", body = DirectoryChanges))
)]
#[get("/branches/{id}/directory")]
async fn list_directory_changes(
    state: State,
    scope: DeskScope,
    id: Path<BranchId>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<DirectoryChanges>> {
    services::directory::list_directory_changes(&state, &scope, *id, &page)
        .await
        .map(Json)
}
