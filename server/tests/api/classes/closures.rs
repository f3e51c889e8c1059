use crate::support::classes::*;
use crate::support::*;

/// Defaults to Monday and Tuesday, without extending plans.
fn build_closure_request(gym: &TestGym, overrides: Value) -> Value {
    let defaults = json!({
        "id": generate_id(), "branchId": gym.branch_id, "startDate": MONDAY, "endDate": TUESDAY,
        "reason": "Holiday", "extendsPlans": false,
    });
    merge_json(defaults, overrides)
}

async fn close_branch(gym: &TestGym, overrides: Value) -> Reply {
    gym.admin
        .post("/closures", build_closure_request(gym, overrides))
        .await
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_cancels_its_slots_and_sends_each_booked_member_one_notification() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let member = gym.create_class_member(json!({})).await;
    for slot in &gym.list_batch_slots(&batch).await[1..4] {
        gym.book_slot(slot, &member).await.expect_ok();
    }

    close_branch(&gym, json!({})).await.expect_ok();

    let states = pluck_field(&gym.list_batch_slots(&batch).await[..4], "state");
    assert_eq!(states, ["open", "cancelled", "cancelled", "open"]);
    assert_eq!(
        gym.list_booking_states(&member).await,
        ["booked", "cancelled", "cancelled"]
    );
    assert_eq!(
        gym.list_class_notification_kinds(&member).await,
        ["branch_closed"]
    );
    assert_eq!(gym.get_member(&member).await["endDate"], "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_extends_the_plans_of_its_members_once() {
    let gym = TestGym::create().await;
    let member = gym.create_class_member(json!({})).await;
    let overrides = json!({"id": generate_id(), "extendsPlans": true});

    close_branch(&gym, overrides.clone()).await.expect_ok();
    close_branch(&gym, overrides).await.expect_ok();

    assert_eq!(gym.get_member(&member).await["endDate"], "2027-02-11");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_leaves_another_branch_and_its_members_alone() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_class_member(json!({})).await;
    let branch_id = gym.create_branch("Hillcrest").await;

    close_branch(&gym, json!({"branchId": branch_id, "extendsPlans": true}))
        .await
        .expect_ok();

    assert_eq!(gym.get_slot(&slot).await["state"], "open");
    assert_eq!(gym.get_member(&member).await["endDate"], "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_preview_counts_what_is_affected_and_changes_nothing() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    gym.add_booked_member(&slot).await;
    gym.create_class_member(json!({})).await;
    gym.create_member(json!({})).await;

    let body = build_closure_request(&gym, json!({}));
    let preview = gym.admin.post("/closures/preview", body).await.expect_ok();

    assert_eq!(
        preview,
        json!({"slotCount": 2, "bookedMemberCount": 1, "coveredMemberCount": 2})
    );
    assert_eq!(gym.get_slot(&slot).await["state"], "open");
}

#[tokio::test(flavor = "multi_thread")]
async fn slot_generated_later_inside_a_closure_is_cancelled() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    close_branch(
        &gym,
        json!({"startDate": "2027-03-01", "endDate": "2027-03-01"}),
    )
    .await
    .expect_ok();

    gym.set_date("2027-02-10");
    gym.server.run_jobs().await;

    let slot = gym.find_slot(&batch, "2027-03-01").await;
    assert_eq!(
        [&slot["state"], &slot["cancellationReason"]],
        ["cancelled", "Holiday"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn overlapping_closure_is_refused() {
    let gym = TestGym::create().await;
    close_branch(&gym, json!({})).await.expect_ok();

    let reply = close_branch(&gym, json!({"startDate": TUESDAY, "endDate": WEDNESDAY})).await;

    reply.assert_error(409, "closure_overlap");
    assert_eq!(gym.admin.list("/closures").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_names_the_invalid_date() {
    let gym = TestGym::create().await;

    for (field, date) in [
        ("startDate", "2027-01-09"),
        ("endDate", "2027-01-10"),
        ("endDate", "2027-04-11"),
    ] {
        close_branch(&gym, json!({field: date}))
            .await
            .assert_invalid_field(field);
    }
}
