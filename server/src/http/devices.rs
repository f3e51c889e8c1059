use super::prelude::*;
use crate::db::punches::rejected::{self, FlaggedPunch, UnreadablePunch};
use crate::domain::devices::Device;
use crate::domain::ids::DeviceId;
use crate::services::devices::{
    ApproveAddressRequest, CreateDeviceRequest, DeviceWithKey, UpdateDeviceRequest,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_devices)
        .service(create_device)
        .service(update_device)
        .service(remove_device)
        .service(rotate_device_key)
        .service(approve_device_address)
        .service(list_flagged_punches)
        .service(list_unreadable_punches);
}

define_page!(DevicePage, Device);
define_page!(FlaggedPunchPage, FlaggedPunch);
define_page!(UnreadablePunchPage, UnreadablePunch);

#[utoipa::path(
    tag = "devices",
    params(BranchFilter),
    responses((status = 200, description = "Every device, by name", body = DevicePage))
)]
#[get("/devices")]
async fn list_devices(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchFilter>,
) -> AppResult<Json<DevicePage>> {
    let branch_ids = scope.select_branches(filter.branch_id)?;
    let connection = state.get_connection().await?;
    let records = db::devices::list_devices(&connection, scope.gym.id, &branch_ids).await?;
    let now = state.clock.now();
    let devices = records.into_iter().map(|record| record.into_device(now));
    Ok(Json(devices.collect::<Vec<_>>().into()))
}

#[utoipa::path(
    tag = "devices",
    request_body = CreateDeviceRequest,
    responses((status = 200, description = "The device; a repeat has no key", body = DeviceWithKey))
)]
#[post("/devices")]
async fn create_device(
    state: State,
    scope: AdminScope,
    body: JsonBody<CreateDeviceRequest>,
) -> AppResult<Json<DeviceWithKey>> {
    services::devices::create_device(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "devices",
    params(("id" = DeviceId, Path)),
    request_body = UpdateDeviceRequest,
    responses((status = 200, description = "The device", body = Device))
)]
#[put("/devices/{id}")]
async fn update_device(
    state: State,
    scope: AdminScope,
    id: Path<DeviceId>,
    body: JsonBody<UpdateDeviceRequest>,
) -> AppResult<Json<Device>> {
    services::devices::update_device(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "devices",
    params(("id" = DeviceId, Path)),
    responses((status = 204, description = "The device is refused from now on"))
)]
#[delete("/devices/{id}")]
async fn remove_device(
    state: State,
    scope: AdminScope,
    id: Path<DeviceId>,
) -> AppResult<HttpResponse> {
    services::devices::remove_device(&state, &scope, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    tag = "devices",
    params(("id" = DeviceId, Path)),
    responses((status = 200, description = "The device and its new key", body = DeviceWithKey))
)]
#[post("/devices/{id}/key-rotation")]
async fn rotate_device_key(
    state: State,
    scope: AdminScope,
    id: Path<DeviceId>,
) -> AppResult<Json<DeviceWithKey>> {
    services::devices::rotate_device_key(&state, &scope, *id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "devices",
    params(("id" = DeviceId, Path)),
    request_body = ApproveAddressRequest,
    responses((status = 200, description = "The device, pinned to the address", body = Device))
)]
#[post("/devices/{id}/address-approval")]
async fn approve_device_address(
    state: State,
    scope: DeskScope,
    id: Path<DeviceId>,
    body: JsonBody<ApproveAddressRequest>,
) -> AppResult<Json<Device>> {
    services::devices::approve_device_address(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "devices",
    params(("id" = DeviceId, Path), PageRequest),
    responses((status = 200, description = "Punches with an impossible time", body = FlaggedPunchPage))
)]
#[get("/devices/{id}/flagged-punches")]
async fn list_flagged_punches(
    state: State,
    scope: AdminScope,
    id: Path<DeviceId>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<FlaggedPunchPage>> {
    let connection = state.get_connection().await?;
    let device = db::devices::find_device(&connection, &scope, *id).await?;
    let rows = rejected::list_flagged_punches(&connection, &device, &page).await?;
    Ok(Json(rows.into()))
}

#[utoipa::path(
    tag = "devices",
    params(("id" = DeviceId, Path), PageRequest),
    responses((status = 200, description = "Lines that are no punch", body = UnreadablePunchPage))
)]
#[get("/devices/{id}/unreadable-punches")]
async fn list_unreadable_punches(
    state: State,
    scope: AdminScope,
    id: Path<DeviceId>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<UnreadablePunchPage>> {
    let connection = state.get_connection().await?;
    let device = db::devices::find_device(&connection, &scope, *id).await?;
    let rows = rejected::list_unreadable_punches(&connection, &device, &page).await?;
    Ok(Json(rows.into()))
}
