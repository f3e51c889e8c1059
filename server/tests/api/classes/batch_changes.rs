use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn editing_a_batch_changes_future_slots_only() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    gym.set_date(TUESDAY);

    gym.update_batch(&batch, json!({"name": "Ride", "startTime": "19:00"}))
        .await
        .expect_ok();

    let (past, future) = (
        gym.find_slot(&batch, MONDAY).await,
        gym.find_slot(&batch, TUESDAY).await,
    );
    assert_eq!(
        [&past["name"], &past["startsAt"]],
        ["Spin", "2027-01-11T12:30:00Z"]
    );
    assert_eq!(
        [&future["name"], &future["startsAt"]],
        ["Ride", "2027-01-12T13:30:00Z"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn editing_a_batch_keeps_bookings_and_notifies_those_booked() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let (member, _) = gym
        .add_booked_member(&gym.find_slot(&batch, MONDAY).await)
        .await;

    gym.update_batch(&batch, json!({"startTime": "19:00"}))
        .await
        .expect_ok();

    assert_eq!(gym.list_booking_states(&member).await, ["booked"]);
    assert_eq!(
        gym.list_booking_notification_kinds(&member).await,
        ["class_changed"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn editing_a_batch_keeps_the_substitute_and_capacity_of_a_slot() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let slot = gym.find_slot(&batch, MONDAY).await;
    let (substitute, _) = gym.create_trainer("Priya").await;
    gym.update_slot(&slot, json!({"trainerId": substitute["id"], "capacity": 4}))
        .await
        .expect_ok();

    gym.update_batch(&batch, json!({"capacity": 20}))
        .await
        .expect_ok();

    let slot = gym.get_slot(&slot).await;
    assert_eq!(slot["trainerName"], "Priya");
    assert_eq!(slot["capacity"], 4);
    assert_eq!(gym.find_slot(&batch, TUESDAY).await["capacity"], 20);
}

#[tokio::test(flavor = "multi_thread")]
async fn editing_a_batch_never_moves_a_slot_into_the_past() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;

    gym.update_batch(&batch, json!({"startTime": "07:00"}))
        .await
        .expect_ok();

    assert_eq!(
        gym.find_slot(&batch, "2027-01-10").await["startsAt"],
        "2027-01-10T12:30:00Z"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn batch_capacity_cannot_fall_below_the_bookings_of_a_slot() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let slot = gym.find_slot(&batch, TUESDAY).await;
    gym.add_booked_member(&slot).await;
    gym.add_booked_member(&slot).await;

    let reply = gym.update_batch(&batch, json!({"capacity": 1})).await;

    reply.assert_error(409, "capacity_below_booked");
    assert_eq!(gym.find_slot(&batch, MONDAY).await["capacity"], 10);
}

#[tokio::test(flavor = "multi_thread")]
async fn removing_a_weekday_cancels_its_booked_slots_and_deletes_the_others() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({"weekdays": [1, 2]})).await;
    let (member, _) = gym
        .add_booked_member(&gym.find_slot(&batch, MONDAY).await)
        .await;

    gym.update_batch(&batch, json!({"weekdays": [2]}))
        .await
        .expect_ok();

    let states = pluck_field(&gym.list_batch_slots(&batch).await, "state");
    assert_eq!(states, ["cancelled", "open", "open", "open", "open"]);
    assert_eq!(
        gym.list_booking_notification_kinds(&member).await,
        ["class_cancelled"]
    );
}

async fn end_batch(gym: &TestGym, batch: &Value, body: Value) {
    let path = format!("/batches/{}/ending", get_id(batch));
    gym.admin.post(&path, body).await.expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn ending_a_batch_notifies_the_booked_members() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let slot = gym.find_slot(&batch, MONDAY).await;
    let (member, _) = gym.add_booked_member(&slot).await;

    end_batch(&gym, &batch, json!({})).await;

    assert_eq!(gym.get_slot(&slot).await["state"], "cancelled");
    assert_eq!(
        gym.list_booking_notification_kinds(&member).await,
        ["class_cancelled"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn ended_batch_gets_no_new_slots() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    end_batch(&gym, &batch, json!({})).await;
    gym.set_date(TUESDAY);

    gym.server.run_jobs().await;

    assert!(gym.list_batch_slots(&batch).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn ended_batch_is_listed_only_as_ended() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;

    end_batch(&gym, &batch, json!({})).await;

    assert!(gym.admin.list("/batches").await.is_empty());
    assert_eq!(gym.admin.list("/batches?isEnded=true").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn ending_a_batch_on_a_date_keeps_the_slots_until_then() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({"weekdays": [1]})).await;

    end_batch(&gym, &batch, json!({"endDate": "2027-01-18"})).await;

    assert_eq!(
        pluck_field(&gym.list_batch_slots(&batch).await, "localDate"),
        [MONDAY, "2027-01-18"]
    );
}
