use super::*;

async fn get_performance(gym: &TestGym, name: &str) -> Value {
    let report = get_report(gym, "staff", JANUARY).await;
    let mut items = report["items"].as_array().unwrap().iter();
    items.find(|item| item["name"] == name).unwrap().clone()
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_reduces_the_revenue_of_the_collector() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let member = gym.create_member(json!({})).await;
    let body = gym.build_payment_request(&member, "1000", json!({}));
    let payment = staff.post("/payments", body).await.expect_ok();

    refund_payment(&gym, &payment, "300").await;

    assert_eq!(get_performance(&gym, "Sam").await["revenue"], "700.00");
    assert_eq!(get_performance(&gym, "Nadia").await["revenue"], "0.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn deactivated_user_keeps_the_members_they_added() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    staff
        .post("/members", gym.build_member_request(json!({})))
        .await
        .expect_ok();
    let user = staff.get("/me").await.expect_ok();

    gym.update_user(&user, json!({"active": false}))
        .await
        .expect_ok();

    assert_eq!(get_performance(&gym, "Sam").await["addedMemberCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn substitute_gets_the_credit_for_a_slot() {
    let gym = TestGym::create().await;
    let (trainer, _) = gym.create_trainer("Tara").await;
    let slot = gym
        .create_slot(json!({"weekdays": [1], "capacity": 2}))
        .await;
    gym.add_booked_member(&slot).await;
    gym.update_slot(&slot, json!({"trainerId": trainer["id"]}))
        .await
        .expect_ok();
    gym.set_date("2027-01-12");

    let slots = &get_performance(&gym, "Tara").await["slots"];

    assert_eq!([&slots["slotCount"], &slots["fillPercentage"]], [1, 50]);
    assert_eq!(
        get_performance(&gym, "Nadia").await["slots"]["slotCount"],
        0
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelled_slot_is_not_counted() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"weekdays": [1]})).await;
    gym.cancel_slot(&slot).await.expect_ok();

    gym.set_date("2027-01-12");

    assert_eq!(
        get_performance(&gym, "Nadia").await["slots"]["slotCount"],
        0
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn former_employee_who_stayed_a_member_keeps_their_revenue() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let user = staff.get("/me").await.expect_ok();
    let member = gym.create_member(json!({"email": user["email"]})).await;
    let body = gym.build_payment_request(&member, "1000", json!({}));
    staff.post("/payments", body).await.expect_ok();

    gym.update_user(&user, json!({"role": "member"}))
        .await
        .expect_ok();

    assert_eq!(get_performance(&gym, "Sam").await["revenue"], "1000.00");
}
