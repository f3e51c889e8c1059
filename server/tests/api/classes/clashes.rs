use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn trainer_clash_is_refused_with_the_name_of_the_other_batch() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({"name": "Yoga"})).await;

    let reply = gym.post_batch(json!({"startTime": "18:30"})).await;

    reply.assert_error(409, "trainer_clash");
    assert_eq!(reply.body["fields"]["trainerId"], "Yoga");
    assert_eq!(gym.admin.list("/batches").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn room_clash_is_refused_with_the_name_of_the_other_batch() {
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
async fn consecutive_batches_do_not_clash() {
    let gym = TestGym::create().await;
    gym.create_batch(json!({})).await;

    assert_eq!(
        gym.post_batch(json!({"startTime": "19:00"})).await.status,
        200
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn batch_that_runs_past_sunday_midnight_clashes_with_one_on_monday() {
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
