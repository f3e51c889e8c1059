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
