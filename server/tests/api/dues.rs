use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn dues_list_the_unpaid_remainder() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;

    gym.record_payment(&member, "400", json!({}))
        .await
        .expect_ok();

    let dues = gym.admin.get("/dues").await.expect_ok();
    assert_eq!(dues["items"][0]["memberId"], member["id"]);
    assert_eq!(dues["items"][0]["balance"], "600.00");
    assert_eq!(dues["totalAmount"], "600.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn paying_the_balance_clears_the_due() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;

    gym.record_payment(&member, "1000", json!({}))
        .await
        .expect_ok();

    assert!(gym.admin.list("/dues").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn dues_are_ordered_by_days_overdue() {
    let gym = TestGym::create().await;
    let plan = gym.create_plan(json!({})).await;
    for start_date in ["2027-01-08", "2027-02-01", "2027-01-01"] {
        let member = gym.create_member(json!({})).await;
        gym.sell_plan(&member, &plan, json!({"startDate": start_date}))
            .await
            .expect_ok();
    }

    let dues = gym.admin.list_all_pages("/dues?limit=2").await;

    assert_eq!(pluck_field(&dues, "daysOverdue"), [9, 2, 0]);
}
