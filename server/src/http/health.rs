use diesel_async::SimpleAsyncConnection;

use super::prelude::*;

pub fn configure(config: &mut ServiceConfig) {
    config.service(check_health);
}

#[utoipa::path(
    tag = "health",
    security(()),
    responses((status = 200, description = "The database answers"))
)]
#[get("/health")]
async fn check_health(state: State) -> AppResult<HttpResponse> {
    let mut connection = state.get_connection().await?;
    connection.batch_execute("SELECT 1").await?;
    Ok(HttpResponse::Ok().finish())
}
