//! A cancellation credits nothing that was written off.

use super::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_written_off_membership_leaves_no_credit() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .add_adjustment("write_off", "-1000")
        .await
        .expect_ok();

    fixture
        .cancel_membership(&membership, json!({}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "0.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_partly_written_off_membership_credits_what_was_paid() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture.record_payment("400").await;
    fixture
        .add_adjustment("write_off", "-600")
        .await
        .expect_ok();

    fixture
        .cancel_membership(&membership, json!({}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "-400.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn prorated_credit_is_reduced_by_the_write_off() {
    let fixture = Fixture::create().await;
    let plan = json!({"type": "sessions", "durationValue": 4});
    let membership = fixture.sell_plan(plan).await;
    fixture.check_in().await.expect_ok();
    fixture.record_payment("400").await;
    fixture
        .add_adjustment("write_off", "-600")
        .await
        .expect_ok();

    let preview = fixture.post_membership(&membership, "cancellation/preview", json!({}));

    let credit = &preview.await.expect_ok()["credit"];
    let amounts = ["defaultAmount", "maxAmount", "writtenOffAmount"].map(|name| &credit[name]);
    assert_eq!(amounts, ["150.00", "400.00", "600.00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn admin_cannot_credit_a_written_off_amount() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .add_adjustment("write_off", "-600")
        .await
        .expect_ok();

    let reply = fixture.cancel_membership(&membership, json!({"creditAmount": "400.01"}));

    reply.await.assert_invalid_field("creditAmount");
    assert_eq!(fixture.get_balance().await, "400.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn write_off_of_an_earlier_membership_leaves_the_credit_of_a_later_one() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    fixture
        .add_adjustment("write_off", "-1000")
        .await
        .expect_ok();
    fixture.gym.set_date("2027-01-11");
    let renewal = fixture.sell_plan(json!({})).await;
    fixture.record_payment("1000").await;

    fixture
        .cancel_membership(&renewal, json!({}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "-1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_paid_and_a_written_off_membership_credits_only_the_paid_one() {
    let fixture = Fixture::create().await;
    let paid = fixture.sell_plan(json!({})).await;
    let written_off = fixture.sell_plan(json!({})).await;
    fixture.record_payment("1000").await;
    fixture
        .add_adjustment("write_off", "-1000")
        .await
        .expect_ok();
    fixture.gym.set_date("2027-01-11");

    fixture
        .cancel_membership(&paid, json!({}))
        .await
        .expect_ok();
    fixture
        .cancel_membership(&written_off, json!({}))
        .await
        .expect_ok();

    assert_eq!(fixture.get_balance().await, "-1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn changing_a_written_off_membership_charges_the_new_plan_in_full() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .add_adjustment("write_off", "-1000")
        .await
        .expect_ok();
    let plan = fixture.gym.create_plan(json!({"price": "1500"})).await;
    let body = json!({"id": generate_id(), "planId": plan["id"]});

    let reply = fixture.post_membership(&membership, "plan-change", body);

    reply.await.expect_ok();
    assert_eq!(fixture.get_balance().await, "1500.00");
}
