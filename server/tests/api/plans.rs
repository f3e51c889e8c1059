use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn editing_a_plan_leaves_past_sales_unchanged() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let plan = gym.create_plan(json!({})).await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();

    let changes = merge_json(plan.clone(), json!({"name": "Premium", "price": "2000"}));
    let path = format!("/plans/{}", get_id(&plan));
    gym.admin.put(&path, changes).await.expect_ok();

    let path = format!("/members/{}/memberships", get_id(&member));
    let membership = &gym.admin.list(&path).await[0];
    assert_eq!(membership["planName"], "Monthly");
    assert_eq!(membership["price"], "1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn create_plan_accepts_a_price_of_zero() {
    let gym = TestGym::create().await;

    let plan = gym.create_plan(json!({"price": "0"})).await;

    assert_eq!(plan["price"], "0.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn create_plan_returns_403_for_staff() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;

    let body = json!({"name": "Day", "type": "days", "durationValue": 1, "price": "5"});
    staff
        .post("/plans", body)
        .await
        .assert_error(403, "forbidden");

    assert!(gym.admin.list("/plans").await.is_empty());
}
