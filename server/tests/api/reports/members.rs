use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::*;

/// Creates a member with a 5-day membership that ends on 14 January. Returns it with its plan.
async fn create_short_membership(gym: &TestGym) -> (Value, Value, Value) {
    let plan = gym
        .create_plan(json!({"type": "days", "durationValue": 5}))
        .await;
    let member = gym.create_member(json!({})).await;
    let membership = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    (member, plan, membership)
}

/// Returns January's counts of renewed, retained and lapsed memberships.
async fn get_movement(gym: &TestGym) -> [i64; 3] {
    let report = get_report(gym, "members", JANUARY).await;
    ["renewedCount", "retainedCount", "lapsedCount"].map(|field| report[field].as_i64().unwrap())
}

async fn list_absent_members(gym: &TestGym) -> Vec<Value> {
    gym.admin
        .list_all_pages("/reports/absent-members?limit=1")
        .await
}

#[tokio::test(flavor = "multi_thread")]
async fn deleted_member_is_not_new() {
    let gym = TestGym::create().await;
    gym.create_member(json!({})).await;
    let duplicate = gym.create_member(json!({})).await;

    gym.delete_member(&duplicate).await;

    assert_eq!(get_report(&gym, "members", JANUARY).await["newCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn membership_lapses_on_the_day_after_its_end() {
    let gym = TestGym::create().await;
    create_short_membership(&gym).await;
    gym.set_date("2027-01-14");
    assert_eq!(get_movement(&gym).await, [0, 0, 0]);

    gym.set_date("2027-01-15");

    assert_eq!(get_movement(&gym).await, [0, 0, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_rate_is_the_share_of_ended_memberships_that_were_renewed() {
    let gym = TestGym::create().await;
    let (member, plan, _) = create_short_membership(&gym).await;
    create_short_membership(&gym).await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    gym.set_date("2027-01-16");

    assert_eq!(get_movement(&gym).await, [1, 1, 1]);
    assert_eq!(
        get_report(&gym, "members", JANUARY).await["renewalPercentage"],
        50
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_reverses_a_lapse_only_within_30_days() {
    let gym = TestGym::create().await;
    let (prompt_member, plan, _) = create_short_membership(&gym).await;
    let (late_member, _, _) = create_short_membership(&gym).await;

    for (member, date) in [(prompt_member, "2027-02-13"), (late_member, "2027-02-14")] {
        gym.set_date(date);
        gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    }

    assert_eq!(get_movement(&gym).await, [0, 1, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn cancellation_is_a_lapse_on_its_date() {
    let gym = TestGym::create().await;
    let (_, _, membership) = create_short_membership(&gym).await;
    gym.set_date("2027-01-12");

    let path = format!("/memberships/{}/cancellation", get_id(&membership));
    gym.admin
        .post(&path, json!({"reason": "Moved away"}))
        .await
        .expect_ok();

    assert_eq!(get_movement(&gym).await, [0, 0, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_change_is_neither_a_renewal_nor_a_lapse() {
    let gym = TestGym::create().await;
    let (_, _, membership) = create_short_membership(&gym).await;
    let plan = gym.create_plan(json!({})).await;
    gym.set_date("2027-01-12");

    let path = format!("/memberships/{}/plan-change", get_id(&membership));
    let body = json!({"id": generate_id(), "planId": plan["id"], "reason": "Upgrade"});
    gym.admin.post(&path, body).await.expect_ok();

    gym.set_date("2027-01-31");
    assert_eq!(get_movement(&gym).await, [0, 0, 0]);
}

#[tokio::test(flavor = "multi_thread")]
async fn sessions_membership_ends_with_its_last_session() {
    let gym = TestGym::create().await;
    let member = gym.create_sessions_member(1).await;
    gym.check_in(&member, json!({})).await.expect_ok();

    gym.set_date("2027-01-11");

    assert_eq!(get_movement(&gym).await, [0, 0, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn sessions_membership_ends_with_the_punch_that_uses_its_last_session() {
    let gym = TestGym::create().await;
    let device = gym.create_device(json!({})).await;
    let member = gym.create_member(json!({"biometricId": "42"})).await;
    let plan = gym
        .create_plan(json!({"type": "sessions", "durationValue": 1}))
        .await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    gym.set_date("2027-01-11");
    gym.punch_at(&device, "42", &["07:00"]).await;

    gym.set_date("2027-01-12");

    assert_eq!(get_movement(&gym).await, [0, 0, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn member_is_absent_14_days_after_the_last_check_in() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.set_date("2027-01-12");
    gym.check_in(&member, json!({})).await.expect_ok();
    gym.set_date("2027-01-25");
    assert!(list_absent_members(&gym).await.is_empty());

    gym.set_date("2027-01-26");

    let rows = list_absent_members(&gym).await;
    assert_eq!(pluck_field(&rows, "lastAttendanceDate"), ["2027-01-12"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn absent_members_exclude_new_and_expired_members() {
    let gym = TestGym::create().await;
    create_short_membership(&gym).await;
    let absent_member = gym.create_member_with_plan(json!({})).await;
    gym.set_date("2027-01-24");
    gym.create_member_with_plan(json!({})).await;
    gym.server.run_jobs().await;

    let rows = list_absent_members(&gym).await;

    assert_eq!(rows.len(), 1);
    assert_eq!(rows[0]["member"]["id"], absent_member["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn import_creates_no_sale_join_renewal_or_lapse() {
    let gym = TestGym::create().await;
    let file = "Name,Phone,Plan,End Date\n\
        Asha Rao,9876543210,Gold,2027-03-31\nRavi Das,9876543211,Gold,2027-01-05\n";
    let form = Form::new()
        .part("file", Part::text(file).file_name("members.csv"))
        .text("branchId", gym.branch_id.clone())
        .text("dryRun", "false");
    let request = gym.admin.build_request(Method::POST, "/member-imports");

    let result = Reply::receive(request.multipart(form)).await.expect_ok();

    assert_eq!(result["createdCount"], 2);
    assert_eq!(get_report(&gym, "revenue", JANUARY).await["saleCount"], 0);
    assert_eq!(get_report(&gym, "members", JANUARY).await["newCount"], 0);
    assert_eq!(get_movement(&gym).await, [0, 0, 0]);
}
