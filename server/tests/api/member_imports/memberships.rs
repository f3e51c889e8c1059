use super::*;

const FIELDS: &[&str] = &["planPhase", "startDate", "endDate", "sessionsLeft"];

async fn import_membership(gym: &TestGym, cells: &str) -> Value {
    let header = "Name,Phone,Plan,Start Date,End Date,Sessions Left";
    import_file(gym, format!("{header}\nMeera,9876543210,{cells}\n")).await;
    list_members(gym, FIELDS).await[0].clone()
}

#[tokio::test(flavor = "multi_thread")]
async fn membership_without_a_start_date_starts_today() {
    let member = import_membership(&TestGym::create().await, "Monthly,,2027-03-31,").await;

    assert_eq!(member, json!(["current", "2027-01-10", "2027-03-31", null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn ended_membership_without_a_start_date_starts_on_its_end_date() {
    let member = import_membership(&TestGym::create().await, "Monthly,,2026-11-30,").await;

    assert_eq!(member, json!(["ended", "2026-11-30", "2026-11-30", null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn sessions_without_an_end_date_stay_usable() {
    let member = import_membership(&TestGym::create().await, "10 classes,2025-01-01,,6").await;

    assert_eq!(member, json!(["current", "2025-01-01", "2028-01-10", 6]));
}

#[tokio::test(flavor = "multi_thread")]
async fn row_without_an_end_date_or_sessions_has_no_plan() {
    let member = import_membership(&TestGym::create().await, "Monthly,,,").await;

    assert_eq!(member, json!(["none", null, null, null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn zero_sessions_do_not_use_up_a_time_based_plan() {
    let gym = TestGym::create().await;
    gym.create_plan(json!({"name": "Monthly"})).await;

    let member = import_membership(&gym, "Monthly,,2027-03-31,0").await;

    assert_eq!(member, json!(["current", "2027-01-10", "2027-03-31", null]));
}

#[tokio::test(flavor = "multi_thread")]
async fn sessions_plan_requires_the_sessions_left() {
    let gym = TestGym::create().await;
    gym.create_plan(json!({"name": "Pack", "type": "sessions", "durationValue": 10}))
        .await;

    let report = preview_file(
        &gym,
        "Name,Phone,Plan,End Date\nMeera,9876543210,Pack,2027-03-31\n",
    )
    .await;

    assert_eq!(list_rejections(&report), json!([[2, "missing_sessions"]]));
}

#[tokio::test(flavor = "multi_thread")]
async fn only_unknown_plans_are_created_and_they_are_inactive() {
    let gym = TestGym::create().await;
    gym.create_plan(json!({"name": "MONTHLY"})).await;

    import_file(&gym, read_fixture("owner-register.csv")).await;

    assert_eq!(
        select_fields(&gym.admin.list("/plans").await.into(), &["name", "active"]),
        json!([["MONTHLY", true], ["Quarterly", false], ["Annual", false]])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn opening_balance_is_all_that_is_owed() {
    let gym = TestGym::create().await;
    gym.create_plan(json!({"name": "Monthly", "price": "1000"}))
        .await;
    import_file(
        &gym,
        "Name,Phone,Plan,End Date,Due\nMeera,9876543210,Monthly,2027-03-31,300\n",
    )
    .await;
    let member = &gym.admin.list("/members").await[0];

    gym.record_payment(member, "100", json!({}))
        .await
        .expect_ok();

    let expected = merge_json(member.clone(), json!({"balance": "200.00"}));
    assert_eq!(gym.get_member(member).await, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn imported_membership_admits_the_member() {
    let gym = TestGym::create().await;
    import_membership(&gym, "10 classes,,,6").await;
    let member = &gym.admin.list("/members").await[0];

    gym.check_in(member, json!({})).await.expect_ok();

    assert_eq!(gym.get_member(member).await["sessionsLeft"], 5);
}
