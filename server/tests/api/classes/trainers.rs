use crate::support::classes::*;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn acceptance_check_7_trainer_sees_only_the_slots_of_their_batch() {
    let gym = TestGym::create().await;
    let (trainer_a, client) = gym.create_trainer("Trainer A").await;
    let batch_x = gym
        .create_batch(json!({"name": "X", "trainerId": trainer_a["id"]}))
        .await;
    gym.create_batch(json!({"name": "Y"})).await;

    let slots = client
        .list_all_pages("/slots?from=2027-01-01&to=2027-12-31")
        .await;

    assert_eq!(slots.len(), 29);
    assert!(slots.iter().all(|slot| slot["batchId"] == batch_x["id"]));
    assert_eq!(pluck_field(&client.list("/batches").await, "name"), ["X"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn trainer_gets_404_for_the_slot_and_roster_of_another_trainer() {
    let gym = TestGym::create().await;
    let (_, client) = gym.create_trainer("Priya").await;
    let path = format!("/slots/{}", get_id(&gym.create_slot(json!({})).await));

    client.get(&path).await.assert_error(404, "not_found");
    client
        .get(&format!("{path}/roster"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn substitute_sees_the_roster_and_gets_the_credit() {
    let gym = TestGym::create().await;
    let (regular, regular_client) = gym.create_trainer("Marcus").await;
    let (substitute, substitute_client) = gym.create_trainer("Priya").await;
    let slot = gym
        .create_slot(json!({"trainerId": regular["id"], "weekdays": [1]}))
        .await;

    gym.update_slot(&slot, json!({"trainerId": substitute["id"]}))
        .await
        .expect_ok();
    gym.set_date(TUESDAY);

    let roster_path = format!("/slots/{}/roster", get_id(&slot));
    for (client, expected_status, expected_count) in
        [(substitute_client, 200, 1), (regular_client, 404, 0)]
    {
        let summary = client.get("/me/teaching-summary").await.expect_ok();
        assert_eq!(client.get(&roster_path).await.status, expected_status);
        assert_eq!(summary["week"]["slotCount"], expected_count);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn slots_run_leave_out_cancelled_and_upcoming_slots() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    gym.cancel_slot(&slot).await.expect_ok();
    gym.set_date(WEDNESDAY);

    let summary = gym.admin.get("/me/teaching-summary").await.expect_ok();

    assert_eq!(
        [
            &summary["week"]["slotCount"],
            &summary["month"]["slotCount"]
        ],
        [1, 2]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_list_active_trainers_without_their_email() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let (former, _) = gym.create_trainer("Former").await;
    gym.update_user(&former, json!({"active": false}))
        .await
        .expect_ok();
    gym.create_trainer("Priya").await;

    let trainers = staff.list("/trainers").await;

    assert_eq!(pluck_field(&trainers, "name"), ["Nadia", "Priya", "Sam"]);
    assert!(
        trainers
            .iter()
            .all(|trainer| trainer.get("email").is_none())
    );
}
