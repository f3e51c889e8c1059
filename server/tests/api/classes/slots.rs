use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn slot_is_done_once_it_ends_without_any_job() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;

    gym.set_local_time(MONDAY, "19:00");

    assert_eq!(gym.get_slot(&slot).await["state"], "done");
}

#[tokio::test(flavor = "multi_thread")]
async fn list_slots_pages_through_slots_that_start_together() {
    let gym = TestGym::create().await;
    let (trainer, _) = gym.create_trainer("Priya").await;
    gym.create_batch(json!({})).await;
    gym.create_batch(json!({"trainerId": trainer["id"]})).await;
    let path = format!("/slots?from={MONDAY}&to={WEDNESDAY}");

    let paged = gym.admin.list_all_pages(&format!("{path}&limit=1")).await;

    assert_eq!(paged.len(), 6);
    assert_eq!(paged, gym.admin.list(&path).await);
}

#[tokio::test(flavor = "multi_thread")]
async fn list_slots_filters_by_trainer() {
    let gym = TestGym::create().await;
    let (trainer, _) = gym.create_trainer("Priya").await;
    gym.create_batch(json!({"name": "Yoga", "trainerId": trainer["id"]}))
        .await;
    gym.create_batch(json!({})).await;

    let path = format!(
        "/slots?from={MONDAY}&to={MONDAY}&trainerId={}",
        get_id(&trainer)
    );

    assert_eq!(pluck_field(&gym.admin.list(&path).await, "name"), ["Yoga"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn list_slots_filters_by_branch() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    gym.create_batch(json!({"name": "Boxing", "branchId": branch_id}))
        .await;
    gym.create_batch(json!({"startTime": "07:00"})).await;

    let path = format!("/slots?from={MONDAY}&to={MONDAY}&branchId={branch_id}");

    assert_eq!(
        pluck_field(&gym.admin.list(&path).await, "name"),
        ["Boxing"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_slot_notifies_everyone_booked_or_waiting_once() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 1})).await;
    let (booked, _) = gym.add_booked_member(&slot).await;
    let (waiting, _) = gym.add_waiting_member(&slot).await;

    gym.cancel_slot(&slot).await.expect_ok();
    let cancelled = gym.cancel_slot(&slot).await.expect_ok();

    assert_eq!(cancelled["cancellationReason"], "Trainer is ill");
    assert_eq!(
        [&cancelled["bookedCount"], &cancelled["waitlistCount"]],
        [0, 0]
    );
    for member in [booked, waiting] {
        assert_eq!(
            gym.list_booking_notification_kinds(&member).await,
            ["class_cancelled"]
        );
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_slot_clears_its_late_cancellations() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (member, booking) = gym.add_booked_member(&slot).await;
    gym.set_local_time(MONDAY, "17:00");
    gym.cancel_booking(&booking).await.expect_ok();

    gym.cancel_slot(&slot).await.expect_ok();
    gym.set_date(TUESDAY);

    assert_eq!(gym.list_booking_states(&member).await, ["cancelled"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn slot_that_has_ended_cannot_be_cancelled() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    gym.set_date(TUESDAY);

    gym.cancel_slot(&slot).await.assert_error(409, "slot_ended");
}

#[tokio::test(flavor = "multi_thread")]
async fn slot_with_a_member_marked_present_cannot_be_cancelled() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (_, booking) = gym.add_booked_member(&slot).await;
    gym.set_local_time(MONDAY, "18:05");
    gym.mark_booking(&booking, "attended").await.expect_ok();

    gym.cancel_slot(&slot)
        .await
        .assert_error(409, "already_marked");
}

#[tokio::test(flavor = "multi_thread")]
async fn capacity_cannot_be_reduced_below_the_booked_count() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    gym.add_booked_member(&slot).await;
    gym.add_booked_member(&slot).await;

    let reply = gym.update_slot(&slot, json!({"capacity": 1})).await;

    reply.assert_error(409, "capacity_below_booked");
    assert_eq!(gym.get_slot(&slot).await["capacity"], 10);
}

#[tokio::test(flavor = "multi_thread")]
async fn capacity_equal_to_the_booked_count_makes_the_slot_full() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    gym.add_booked_member(&slot).await;

    let changed = gym
        .update_slot(&slot, json!({"capacity": 1}))
        .await
        .expect_ok();

    assert_eq!(changed["state"], "full");
}

#[tokio::test(flavor = "multi_thread")]
async fn naming_a_substitute_notifies_the_members() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (member, _) = gym.add_booked_member(&slot).await;
    let (substitute, _) = gym.create_trainer("Priya").await;

    gym.update_slot(&slot, json!({"trainerId": substitute["id"]}))
        .await
        .expect_ok();

    assert_eq!(
        gym.list_booking_notification_kinds(&member).await,
        ["class_changed"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn naming_a_substitute_notifies_the_substitute() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (substitute, client) = gym.create_trainer("Priya").await;

    gym.update_slot(&slot, json!({"trainerId": substitute["id"]}))
        .await
        .expect_ok();

    assert_eq!(
        pluck_field(&client.list("/notifications").await, "kind"),
        ["class_assigned"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn substitute_with_another_slot_at_that_time_is_refused() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let (substitute, _) = gym.create_trainer("Priya").await;
    gym.create_batch(json!({"name": "Yoga", "trainerId": substitute["id"]}))
        .await;

    let reply = gym
        .update_slot(&slot, json!({"trainerId": substitute["id"]}))
        .await;

    reply.assert_error(409, "trainer_clash");
    assert_eq!(reply.body["fields"]["trainerId"], "Yoga");
    assert_eq!(gym.get_slot(&slot).await["trainerName"], "Nadia");
}
