use crate::support::*;

fn get_dates(membership: &Value) -> (&str, &str) {
    (
        membership["startDate"].as_str().unwrap(),
        membership["endDate"].as_str().unwrap(),
    )
}

async fn create_member_and_plan(gym: &TestGym) -> (Value, Value) {
    (
        gym.create_member(json!({})).await,
        gym.create_plan(json!({})).await,
    )
}

#[tokio::test(flavor = "multi_thread")]
async fn calendar_month_from_31_january_ends_on_28_february() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;

    let sale = gym
        .sell_plan(&member, &plan, json!({"startDate": "2027-01-31"}))
        .await;

    assert_eq!(sale.expect_ok()["endDate"], "2027-02-28");
}

#[tokio::test(flavor = "multi_thread")]
async fn renewals_queue_behind_the_last_membership() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;
    gym.set_date("2027-10-01");
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    gym.set_date("2027-10-25");
    let first = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    let second = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    assert_eq!(get_dates(&first), ("2027-11-01", "2027-11-30"));
    assert_eq!(get_dates(&second), ("2027-12-01", "2027-12-31"));
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_renewals_do_not_overlap() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;

    for reply in join_all((0..4).map(|_| gym.sell_plan(&member, &plan, json!({})))).await {
        reply.expect_ok();
    }

    assert_eq!(gym.get_member(&member).await["endDate"], "2027-05-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn start_date_defaults_to_today_in_the_gym_time_zone() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;
    gym.server.set_time("2027-01-10T19:00:00Z");

    let sale = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    assert_eq!(sale["startDate"], "2027-01-11");
}

#[tokio::test(flavor = "multi_thread")]
async fn sale_returns_409_when_the_start_date_overlaps() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    let reply = gym
        .sell_plan(&member, &plan, json!({"startDate": "2027-02-09"}))
        .await;

    reply.assert_error(409, "membership_overlap");
    assert_eq!(gym.get_member(&member).await["balance"], "1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn sale_returns_409_for_an_inactive_plan() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let plan = gym.create_plan(json!({"active": false})).await;

    gym.sell_plan(&member, &plan, json!({}))
        .await
        .assert_error(409, "plan_inactive");
}

#[tokio::test(flavor = "multi_thread")]
async fn sale_rejects_a_discount_above_the_price() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;

    let reply = gym
        .sell_plan(&member, &plan, json!({"discount": "1000.01"}))
        .await;

    reply.assert_invalid_field("discount");
}

#[tokio::test(flavor = "multi_thread")]
async fn sale_with_nothing_paid_has_no_receipt() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;

    let payment = json!({"id": generate_id(), "amount": "0", "method": "cash"});
    let sale = gym
        .sell_plan(&member, &plan, json!({"payment": payment}))
        .await;

    assert_eq!(sale.expect_ok()["payment"], Value::Null);
    assert!(gym.admin.list("/payments").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn refused_payment_rolls_the_sale_back() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;

    let payment = json!({"id": generate_id(), "amount": "5", "method": "cash", "isPending": true});
    let reply = gym
        .sell_plan(&member, &plan, json!({"payment": payment}))
        .await;

    reply.assert_invalid_field("isPending");
    assert_eq!(gym.get_member(&member).await["planPhase"], "none");
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_sale_charges_and_pays_once() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;
    let payment = json!({"id": generate_id(), "amount": "400", "method": "cash"});
    let overrides = json!({"id": generate_id(), "payment": payment});

    let first = gym
        .sell_plan(&member, &plan, overrides.clone())
        .await
        .expect_ok();
    let second = gym.sell_plan(&member, &plan, overrides).await.expect_ok();

    assert_eq!(first, second);
    assert_eq!(gym.get_member(&member).await["balance"], "600.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn quote_includes_the_earlier_balance_and_saves_nothing() {
    let gym = TestGym::create().await;
    let (member, plan) = create_member_and_plan(&gym).await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    let body = json!({"memberId": member["id"], "planId": plan["id"], "discount": "100"});
    let quote = gym.admin.post("/memberships/quote", body).await.expect_ok();

    assert_eq!(get_dates(&quote), ("2027-02-10", "2027-03-09"));
    assert_eq!(quote["balance"], "1900.00");
    assert_eq!(gym.get_member(&member).await["balance"], "1000.00");
}
