use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn closure_cancels_its_slots_and_sends_each_booked_member_one_notification() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    for slot in &gym.list_batch_slots(&batch).await[1..4] {
        gym.book_slot(slot, &member).await.expect_ok();
    }

    gym.close_branch(json!({})).await.expect_ok();

    let states = pluck_field(&gym.list_batch_slots(&batch).await[..4], "state");
    assert_eq!(states, ["open", "cancelled", "cancelled", "open"]);
    assert_eq!(
        gym.list_booking_states(&member).await,
        ["booked", "cancelled", "cancelled"]
    );
    assert_eq!(
        gym.list_booking_notification_kinds(&member).await,
        ["branch_closed"]
    );
    assert_eq!(gym.get_member(&member).await["endDate"], "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_extends_the_plans_of_its_members_once() {
    let gym = TestGym::create().await;
    let member = gym.create_bookable_member(json!({})).await;
    let overrides = json!({"id": generate_id(), "extendsPlans": true});

    gym.close_branch(overrides.clone()).await.expect_ok();
    gym.close_branch(overrides).await.expect_ok();

    assert_eq!(gym.get_member(&member).await["endDate"], "2027-02-11");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_leaves_another_branch_and_its_members_alone() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;
    let branch_id = gym.create_branch("Hillcrest").await;

    gym.close_branch(json!({"branchId": branch_id, "extendsPlans": true}))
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
    gym.create_bookable_member(json!({})).await;
    gym.create_member(json!({})).await;

    let body = gym.build_closure_request(json!({}));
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
    gym.close_branch(json!({"startDate": "2027-03-01", "endDate": "2027-03-01"}))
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
    gym.close_branch(json!({})).await.expect_ok();

    let reply = gym
        .close_branch(json!({"startDate": TUESDAY, "endDate": WEDNESDAY}))
        .await;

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
        gym.close_branch(json!({field: date}))
            .await
            .assert_invalid_field(field);
    }
}
