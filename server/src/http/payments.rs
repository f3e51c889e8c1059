use super::prelude::*;
use crate::db::payments::{Payment, PaymentFilter};
use crate::db::receipts::ReceiptSnapshot;
use crate::domain::ids::PaymentId;
use crate::domain::money::Money;
use crate::services::payments::PaymentRequest;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_payments)
        .service(get_payment)
        .service(get_receipt)
        .service(record_payment);
}

define_page!(PaymentPage, Payment);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Receipt {
    #[serde(flatten)]
    snapshot: ReceiptSnapshot,
    /// The tax included in the amount; `null` when the payment has no tax rate.
    #[schema(required = true)]
    tax_amount: Option<Money>,
    payment: Payment,
}

#[utoipa::path(
    tag = "payments",
    params(PaymentFilter, PageRequest),
    responses((status = 200, description = "Payments, newest first", body = PaymentPage))
)]
#[get("/payments")]
async fn list_payments(
    state: State,
    scope: AccessScope,
    filter: QueryParams<PaymentFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<PaymentPage>> {
    if filter.member_id.is_none() {
        scope.require_desk()?;
    }
    let connection = state.get_connection().await?;
    let payments = db::payments::list_payments(&connection, &scope, &filter, &page).await?;
    Ok(Json(payments.into()))
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    responses((status = 200, description = "The payment", body = Payment))
)]
#[get("/payments/{id}")]
async fn get_payment(
    state: State,
    scope: AccessScope,
    id: Path<PaymentId>,
) -> AppResult<Json<Payment>> {
    let connection = state.get_connection().await?;
    db::payments::find_payment(&connection, &scope, *id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    responses((status = 200, description = "The receipt as it was issued", body = Receipt))
)]
#[get("/payments/{id}/receipt")]
async fn get_receipt(
    state: State,
    scope: AccessScope,
    id: Path<PaymentId>,
) -> AppResult<Json<Receipt>> {
    let connection = state.get_connection().await?;
    let payment = db::payments::find_payment(&connection, &scope, *id).await?;
    Ok(Json(Receipt {
        snapshot: db::receipts::find_receipt(&connection, scope.gym.id, payment.id).await?,
        tax_amount: payment
            .tax_rate
            .map(|rate| rate.calculate_tax(payment.amount)),
        payment,
    }))
}

#[utoipa::path(
    tag = "payments",
    request_body = PaymentRequest,
    responses((status = 200, description = "The payment, saved once per id", body = Payment))
)]
#[post("/payments")]
async fn record_payment(
    state: State,
    scope: DeskScope,
    body: JsonBody<PaymentRequest>,
) -> AppResult<Json<Payment>> {
    services::payments::record_payment(&state, &scope, &body)
        .await
        .map(Json)
}
