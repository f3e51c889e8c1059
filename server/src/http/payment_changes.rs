use super::prelude::*;
use crate::db::payment_changes::{PaymentContext, Refund};
use crate::db::payments::Payment;
use crate::domain::ids::PaymentId;
use crate::domain::payments::PaymentStatus;
use crate::services::payment_changes::{
    PaymentCorrectionRequest, RefundRequest, can_correct_payment,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_payment_details)
        .service(refund_payment)
        .service(correct_payment)
        .service(confirm_payment)
        .service(fail_payment);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PaymentDetails {
    payment: Payment,
    #[serde(flatten)]
    context: PaymentContext,
    /// Whether the caller may correct the payment now.
    is_correctable: bool,
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    responses((status = 200, description = "The payment with its refunds", body = PaymentDetails))
)]
#[get("/payments/{id}/details")]
async fn get_payment_details(
    state: State,
    scope: AccessScope,
    id: Path<PaymentId>,
) -> AppResult<Json<PaymentDetails>> {
    let connection = state.get_connection().await?;
    let payment = db::payments::find_payment(&connection, &scope, *id).await?;
    let mut context =
        db::payment_changes::load_payment_context(&connection, scope.gym.id, &payment).await?;
    if !scope.manages_any_branch([payment.branch_id, payment.member_branch_id]) {
        for refund in &mut context.refunds {
            refund.reason = None;
        }
    }
    Ok(Json(PaymentDetails {
        context,
        is_correctable: payment.status == PaymentStatus::Paid
            && can_correct_payment(&scope, &payment, state.clock.now()),
        payment,
    }))
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    request_body = RefundRequest,
    responses((status = 200, description = "The refund, saved once per id", body = Refund))
)]
#[post("/payments/{id}/refunds")]
async fn refund_payment(
    state: State,
    scope: AdminScope,
    id: Path<PaymentId>,
    body: JsonBody<RefundRequest>,
) -> AppResult<Json<Refund>> {
    services::payment_changes::refund_payment(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    request_body = PaymentCorrectionRequest,
    responses((status = 200, description = "The new payment", body = Payment))
)]
#[post("/payments/{id}/correction")]
async fn correct_payment(
    state: State,
    scope: DeskScope,
    id: Path<PaymentId>,
    body: JsonBody<PaymentCorrectionRequest>,
) -> AppResult<Json<Payment>> {
    services::payment_changes::correct_payment(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    responses((status = 200, description = "The payment with its receipt number", body = Payment))
)]
#[post("/payments/{id}/confirmation")]
async fn confirm_payment(
    state: State,
    scope: DeskScope,
    id: Path<PaymentId>,
) -> AppResult<Json<Payment>> {
    services::payment_changes::confirm_payment(&state, &scope, *id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "payments",
    params(("id" = PaymentId, Path)),
    responses((status = 200, description = "The failed payment", body = Payment))
)]
#[post("/payments/{id}/failure")]
async fn fail_payment(
    state: State,
    scope: DeskScope,
    id: Path<PaymentId>,
) -> AppResult<Json<Payment>> {
    services::payment_changes::fail_payment(&state, &scope, *id)
        .await
        .map(Json)
}
