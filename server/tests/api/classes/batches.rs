use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn create_batch_generates_slots_four_weeks_ahead() {
    let gym = TestGym::create().await;

    let batch = gym.create_batch(json!({"weekdays": [1]})).await;

    let dates = pluck_field(&gym.list_batch_slots(&batch).await, "localDate");
    assert_eq!(
        dates,
        ["2027-01-11", "2027-01-18", "2027-01-25", "2027-02-01"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn create_batch_skips_a_time_that_has_passed_today() {
    let gym = TestGym::create().await;

    let batch = gym.create_batch(json!({"startTime": "09:00"})).await;

    assert_eq!(gym.list_batch_slots(&batch).await[0]["localDate"], MONDAY);
}

#[tokio::test(flavor = "multi_thread")]
async fn create_batch_with_the_same_id_saves_once() {
    let gym = TestGym::create().await;
    let overrides = json!({"id": generate_id()});

    gym.create_batch(overrides.clone()).await;
    gym.create_batch(overrides).await;

    assert_eq!(gym.admin.list("/batches").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn create_batch_names_the_invalid_field() {
    let gym = TestGym::create().await;

    for (field, value) in [
        ("capacity", json!(0)),
        ("capacity", json!(501)),
        ("weekdays", json!([])),
        ("weekdays", json!([0])),
        ("weekdays", json!([8])),
        ("startTime", json!("24:00")),
        ("startTime", json!("18:00:30")),
        ("durationMin", json!(0)),
    ] {
        gym.post_batch(json!({field: value}))
            .await
            .assert_invalid_field(field);
    }

    assert!(gym.admin.list("/batches").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn create_batch_refuses_a_deactivated_trainer() {
    let gym = TestGym::create().await;
    let (trainer, _) = gym.create_trainer("Priya").await;
    gym.update_user(&trainer, json!({"active": false}))
        .await
        .expect_ok();

    let reply = gym.post_batch(json!({"trainerId": trainer["id"]})).await;

    reply.assert_invalid_field("trainerId");
}

#[tokio::test(flavor = "multi_thread")]
async fn slot_keeps_its_wall_clock_time_across_a_clock_change() {
    let gym = TestGym::create_with(json!({"timezone": "America/Chicago"})).await;
    gym.set_date("2027-03-01");

    let batch = gym
        .create_batch(json!({"weekdays": [7], "startTime": "15:00"}))
        .await;

    let starts = pluck_field(&gym.list_batch_slots(&batch).await, "startsAt");
    assert_eq!(
        starts[..2],
        ["2027-03-07T21:00:00Z", "2027-03-14T20:00:00Z"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn changing_the_time_zone_keeps_the_wall_clock_time_of_slots() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;

    gym.update_settings(json!({"timezone": "Europe/London"}))
        .await
        .expect_ok();

    assert_eq!(
        gym.get_slot(&slot).await["startsAt"],
        "2027-01-11T18:00:00Z"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn nightly_job_tops_slots_up_to_four_weeks_after_missed_nights() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({"weekdays": [1]})).await;
    gym.set_date("2027-01-26");

    gym.server.run_jobs().await;

    let dates = pluck_field(&gym.list_batch_slots(&batch).await, "localDate");
    assert_eq!(dates[4..], ["2027-02-08", "2027-02-15", "2027-02-22"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelled_slot_never_comes_back() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    gym.cancel_slot(&gym.find_slot(&batch, TUESDAY).await)
        .await
        .expect_ok();

    gym.update_batch(&batch, json!({"startTime": "19:00"}))
        .await
        .expect_ok();
    gym.set_date(MONDAY);
    gym.server.run_jobs().await;

    let slots = gym
        .admin
        .list(&format!("/slots?from={TUESDAY}&to={TUESDAY}"))
        .await;
    assert_eq!(pluck_field(&slots, "state"), ["cancelled"]);
}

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
        gym.list_class_notification_kinds(&member).await,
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
        gym.list_class_notification_kinds(&member).await,
        ["class_cancelled"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn trainer_clash_is_refused_with_the_name_of_the_other_class() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({"name": "Yoga"})).await;

    let reply = gym.post_batch(json!({"startTime": "18:30"})).await;

    reply.assert_error(409, "trainer_clash");
    assert_eq!(reply.body["fields"]["trainerId"], "Yoga");
    assert_eq!(gym.admin.list("/batches").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn room_clash_is_refused_with_the_name_of_the_other_class() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({"name": "Yoga", "room": "Studio A"}))
        .await;
    let (trainer, _) = gym.create_trainer("Priya").await;

    let reply = gym
        .post_batch(json!({"trainerId": trainer["id"], "room": "studio a"}))
        .await;

    reply.assert_error(409, "room_clash");
    assert_eq!(reply.body["fields"]["room"], "Yoga");
}

#[tokio::test(flavor = "multi_thread")]
async fn rooms_with_one_name_in_two_branches_do_not_clash() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({"room": "Studio A"})).await;
    let (trainer, _) = gym.create_trainer("Priya").await;
    let branch_id = gym.create_branch("Hillcrest").await;

    let overrides = json!({"branchId": branch_id, "trainerId": trainer["id"], "room": "Studio A"});

    assert_eq!(gym.post_batch(overrides).await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn consecutive_classes_do_not_clash() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({})).await;

    assert_eq!(
        gym.post_batch(json!({"startTime": "19:00"})).await.status,
        200
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn class_that_runs_past_sunday_midnight_clashes_with_one_on_monday() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({"weekdays": [7], "startTime": "23:30"}))
        .await;

    let reply = gym
        .post_batch(json!({"weekdays": [1], "startTime": "00:15"}))
        .await;

    reply.assert_error(409, "trainer_clash");
}

#[tokio::test(flavor = "multi_thread")]
async fn batch_clashes_with_a_batch_whose_slots_are_all_cancelled() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({"weekdays": [1]})).await;
    for slot in gym.list_batch_slots(&batch).await {
        gym.cancel_slot(&slot).await.expect_ok();
    }

    gym.post_batch(json!({}))
        .await
        .assert_error(409, "trainer_clash");
}

#[tokio::test(flavor = "multi_thread")]
async fn ending_a_batch_cancels_upcoming_bookings_and_stops_new_slots() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({})).await;
    let (member, _) = gym
        .add_booked_member(&gym.find_slot(&batch, MONDAY).await)
        .await;

    let path = format!("/batches/{}/ending", get_id(&batch));
    gym.admin.post(&path, json!({})).await.expect_ok();
    gym.set_date(TUESDAY);
    gym.server.run_jobs().await;

    assert_eq!(
        pluck_field(&gym.list_batch_slots(&batch).await, "state"),
        ["cancelled"]
    );
    assert_eq!(
        gym.list_class_notification_kinds(&member).await,
        ["class_cancelled"]
    );
    assert!(gym.admin.list("/batches").await.is_empty());
    assert_eq!(gym.admin.list("/batches?isEnded=true").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn ending_a_batch_on_a_date_keeps_the_slots_until_then() {
    let gym = TestGym::create().await;
    let batch = gym.create_batch(json!({"weekdays": [1]})).await;

    let path = format!("/batches/{}/ending", get_id(&batch));
    gym.admin
        .post(&path, json!({"endDate": "2027-01-18"}))
        .await
        .expect_ok();

    assert_eq!(
        pluck_field(&gym.list_batch_slots(&batch).await, "localDate"),
        [MONDAY, "2027-01-18"]
    );
}
