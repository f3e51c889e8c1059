use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn fifty_simultaneous_payments_get_consecutive_receipt_numbers() {
    let gym = TestGym::create().await;
    let members = join_all((0..50).map(|_| gym.create_member(json!({})))).await;

    let replies = join_all(
        members
            .iter()
            .map(|member| gym.record_payment(member, "10", json!({}))),
    )
    .await;

    let mut receipt_numbers: Vec<String> = replies
        .into_iter()
        .map(|reply| reply.expect_ok()["receiptNo"].as_str().unwrap().to_owned())
        .collect();
    receipt_numbers.sort();
    let expected: Vec<String> = (1..=50).map(|number| format!("IRON-{number:06}")).collect();
    assert_eq!(receipt_numbers, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn one_payment_sent_20_times_at_once_is_saved_once() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let body = gym.build_payment_request(&member, "10", json!({}));

    let replies = join_all((0..20).map(|_| gym.admin.post("/payments", body.clone()))).await;

    for reply in replies {
        assert_eq!(reply.expect_ok()["receiptNo"], "IRON-000001");
    }
    assert_eq!(gym.admin.list("/payments").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn reusing_an_id_with_another_amount_returns_409() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let overrides = json!({"id": generate_id()});
    gym.record_payment(&member, "10", overrides.clone())
        .await
        .expect_ok();

    let reply = gym.record_payment(&member, "20", overrides).await;

    reply.assert_error(409, "idempotency_conflict");
    assert_eq!(gym.get_member(&member).await["balance"], "-10.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn refused_payment_frees_its_id_and_uses_no_receipt_number() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let id = generate_id();
    let too_old = json!({"id": id, "paidAt": "2026-12-01T00:00:00Z"});
    gym.record_payment(&member, "10", too_old)
        .await
        .assert_invalid_field("paidAt");

    let payment = gym.record_payment(&member, "10", json!({"id": id})).await;

    assert_eq!(payment.expect_ok()["receiptNo"], "IRON-000001");
}

#[tokio::test(flavor = "multi_thread")]
async fn gyms_have_separate_ids_and_receipt_sequences() {
    let gym = TestGym::create().await;
    let other_gym = gym.create_other_gym().await;
    let overrides = json!({"id": generate_id()});
    let member = gym.create_member(json!({})).await;
    gym.record_payment(&member, "10", overrides.clone())
        .await
        .expect_ok();

    let other_member = other_gym.create_member(json!({})).await;
    let payment = other_gym
        .record_payment(&other_member, "20", overrides)
        .await;

    assert_eq!(payment.expect_ok()["receiptNo"], "OTHE-000001");
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_rejects_an_invalid_amount() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    for amount in [
        json!("0"),
        json!("-5"),
        json!("10.005"),
        json!("1e3"),
        json!(10),
    ] {
        let reply = gym
            .record_payment(&member, "1", json!({"amount": amount}))
            .await;
        reply.assert_invalid_field("amount");
    }

    assert!(gym.admin.list("/payments").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn future_paid_at_is_taken_as_now() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    let reply = gym
        .record_payment(&member, "10", json!({"paidAt": "2027-06-01T00:00:00Z"}))
        .await;

    assert_eq!(reply.expect_ok()["paidAt"], "2027-01-10T04:30:00Z");
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_belongs_to_the_oldest_uncleared_membership() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.record_payment(&member, "1000", json!({}))
        .await
        .expect_ok();
    let plan = gym.create_plan(json!({})).await;
    let second = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    let payment = gym
        .record_payment(&member, "10", json!({}))
        .await
        .expect_ok();

    assert_eq!(payment["membershipId"], second["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn receipt_reads_the_same_after_later_changes() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let payment = gym
        .record_payment(&member, "400", json!({}))
        .await
        .expect_ok();

    gym.record_payment(&member, "600", json!({}))
        .await
        .expect_ok();
    gym.update_member(&member, json!({"name": "Meera Menon"}))
        .await;

    let path = format!("/payments/{}/receipt", get_id(&payment));
    let receipt = gym.admin.get(&path).await.expect_ok();
    assert_eq!(receipt["memberName"], "Meera Nair");
    assert_eq!(receipt["balance"], "600.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn pages_hold_each_payment_once() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    for reply in join_all((0..5).map(|_| gym.record_payment(&member, "10", json!({})))).await {
        reply.expect_ok();
    }

    let paged = gym.admin.list_all_pages("/payments?limit=2").await;

    assert_eq!(paged, gym.admin.list("/payments").await);
}
