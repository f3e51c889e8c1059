//! Routes for the preview and the browser tests.

use actix_web::web::{Data, Json, Query, ServiceConfig};
use actix_web::{HttpResponse, get, post};
use frontrack_server::error::AppResult;
use frontrack_server::gateways::mailer::Mail;
use frontrack_server::gateways::push::PushMessage;
use frontrack_server::services::auth::CodeRequest;
use frontrack_server::services::state::AppState;
use frontrack_server::services::users;
use serde::Deserialize;

use crate::accounts::{DemoAccount, list_demo_accounts};
use crate::mailer::MemoryMailer;
use crate::push::MemoryPushGateway;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_accounts)
        .service(list_mail)
        .service(list_pushes)
        .service(set_push_failure)
        .service(create_owner);
}

#[derive(Deserialize)]
struct MailFilter {
    to: Option<String>,
}

#[get("/dev/accounts")]
async fn list_accounts() -> AppResult<Json<Vec<DemoAccount>>> {
    Ok(Json(list_demo_accounts()?))
}

#[get("/dev/mail")]
async fn list_mail(mailer: Data<MemoryMailer>, filter: Query<MailFilter>) -> Json<Vec<Mail>> {
    Json(mailer.list_mail(filter.to.as_deref()))
}

#[get("/dev/pushes")]
async fn list_pushes(gateway: Data<MemoryPushGateway>) -> Json<Vec<PushMessage>> {
    Json(gateway.list_pushes())
}

/// The body is `true` to make every push fail, and `false` to end that.
#[post("/dev/push-failure")]
async fn set_push_failure(gateway: Data<MemoryPushGateway>, body: Json<bool>) -> HttpResponse {
    gateway.set_failing(*body);
    HttpResponse::NoContent().finish()
}

#[post("/dev/owners")]
async fn create_owner(state: Data<AppState>, body: Json<CodeRequest>) -> AppResult<HttpResponse> {
    let connection = state.get_connection().await?;
    users::create_owner(&connection, &body.email, state.clock.now()).await?;
    Ok(HttpResponse::NoContent().finish())
}
