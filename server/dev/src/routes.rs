//! Routes for the preview and the browser tests.

use std::sync::Arc;

use actix_web::web::{Data, Json, Path, Query, ServiceConfig};
use actix_web::{HttpResponse, get, post};
use frontrack_server::domain::ids::GymId;
use frontrack_server::domain::mail_messages::Mail;
use frontrack_server::error::AppResult;
use frontrack_server::gateways::push::PushMessage;
use frontrack_server::jobs::{self, Trigger};
use frontrack_server::services::auth::CodeRequest;
use frontrack_server::services::state::AppState;
use frontrack_server::services::users;
use frontrack_test_support::clock::ManualClock;
use frontrack_test_support::mailer::MemoryMailer;
use frontrack_test_support::passkeys::{IOS_ORIGIN, SoftwareAuthenticator};
use frontrack_test_support::push::MemoryPushGateway;
use jiff::Timestamp;
use serde::Deserialize;
use serde_json::Value;

use crate::accounts::{DemoAccount, list_demo_accounts};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_accounts)
        .service(list_mail)
        .service(list_pushes)
        .service(set_push_failure)
        .service(create_owner)
        .service(run_jobs)
        .service(create_credential)
        .service(create_assertion);
}

#[derive(Deserialize)]
struct MailFilter {
    to: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JobRunRequest {
    gym_id: GymId,
    time: Timestamp,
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

/// Runs one gym's jobs as `frontrack-server run-jobs` would at `time`.
#[post("/dev/job-runs")]
async fn run_jobs(state: Data<AppState>, body: Json<JobRunRequest>) -> AppResult<HttpResponse> {
    let state = AppState {
        clock: Arc::new(ManualClock::new(body.time)),
        ..state.get_ref().clone()
    };
    jobs::run_jobs_for_gyms(&state, &[body.gym_id], &jobs::list_jobs(), Trigger::Command).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/dev/owners")]
async fn create_owner(state: Data<AppState>, body: Json<CodeRequest>) -> AppResult<HttpResponse> {
    let connection = state.get_connection().await?;
    users::create_owner(&connection, &body.email, state.clock.now()).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/dev/credentials")]
async fn create_credential(
    authenticator: Data<SoftwareAuthenticator>,
    options: Json<Value>,
) -> AppResult<Json<Value>> {
    let credential = authenticator.create_credential(IOS_ORIGIN, options.0)?;
    Ok(Json(credential))
}

#[post("/dev/credentials/{id}/assertions")]
async fn create_assertion(
    authenticator: Data<SoftwareAuthenticator>,
    id: Path<String>,
    options: Json<Value>,
) -> AppResult<Json<Value>> {
    let assertion = authenticator.create_assertion(IOS_ORIGIN, &id, options.0)?;
    Ok(Json(assertion))
}
