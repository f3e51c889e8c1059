use super::*;

async fn link_id(gym: &TestGym, member: &Value) -> Reply {
    let body = json!({"branchId": gym.branch_id, "biometricId": "99", "memberId": member["id"]});
    gym.admin.post("/unmatched-punches/link", body).await
}

async fn ignore_id(gym: &TestGym, is_ignored: bool) {
    let body = json!({"branchId": gym.branch_id, "biometricId": "99", "isIgnored": is_ignored});
    let reply = gym.admin.post("/unmatched-punches/ignore", body).await;
    reply.expect_ok();
}

async fn list_unmatched_ids(gym: &TestGym) -> Vec<Value> {
    let rows = gym.admin.list_all_pages("/unmatched-punches?limit=1").await;
    pluck_field(&rows, "biometricId")
}

#[tokio::test(flavor = "multi_thread")]
async fn unknown_id_is_listed_once_with_its_punch_count() {
    let (gym, device) = create_gym_with_device().await;

    let outcomes = gym
        .punch_at(&device, "99", &["07:15", "06:00", "06:00"])
        .await;

    assert_eq!(outcomes, ["unmatched", "unmatched", "duplicate"]);
    let rows = gym.admin.list("/unmatched-punches").await;
    assert_eq!(pluck_field(&rows, "punchCount"), [2]);
    assert_eq!(rows[0]["lastPunchedAt"], "2027-01-11T01:45:00Z");
}

#[tokio::test(flavor = "multi_thread")]
async fn unmatched_ids_are_paged_newest_first() {
    let (gym, device) = create_gym_with_device().await;
    for (biometric_id, time) in [("1", "06:00"), ("2", "07:00"), ("3", "07:00")] {
        gym.punch_at(&device, biometric_id, &[time]).await;
    }

    assert_eq!(list_unmatched_ids(&gym).await, ["2", "3", "1"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn id_of_another_branch_is_unmatched() {
    let (gym, device) = create_gym_with_device().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    gym.create_member(json!({"branchId": branch_id, "biometricId": "42"}))
        .await;

    assert_eq!(gym.punch_at(&device, "42", &["06:00"]).await, ["unmatched"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn linking_turns_earlier_punches_into_attendance() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;
    gym.punch_at(&device, "99", &["01:00", "06:00", "07:15"])
        .await;

    let linked = link_id(&gym, &member).await.expect_ok();

    assert_eq!(linked["biometricId"], "99");
    assert_eq!(linked["sessionsLeft"], 8);
    assert_eq!(
        gym.list_attendance_times(&member).await,
        ["01:00-", "06:00-07:15"]
    );
    assert!(list_unmatched_ids(&gym).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn linking_a_member_of_another_branch_returns_422() {
    let (gym, device) = create_gym_with_device().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let member = gym.create_member(json!({"branchId": branch_id})).await;
    gym.punch_at(&device, "99", &["06:00"]).await;

    link_id(&gym, &member)
        .await
        .assert_invalid_field("memberId");

    assert_eq!(list_unmatched_ids(&gym).await, ["99"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn creating_a_member_links_their_id() {
    let (gym, device) = create_gym_with_device().await;
    gym.punch_at(&device, "99", &["06:00"]).await;

    let member = gym.create_member(json!({"biometricId": "99"})).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn editing_a_member_links_their_id() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_member(json!({})).await;
    gym.punch_at(&device, "99", &["06:00"]).await;

    gym.update_member(&member, json!({"biometricId": "99"}))
        .await;

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_during_a_link_is_never_left_unmatched() {
    let (gym, device) = create_gym_with_device().await;
    let timestamp = format_instant("06:00");

    for index in 0..20 {
        let biometric_id = index.to_string();
        let (_, reply) = tokio::join!(
            gym.create_member(json!({"biometricId": biometric_id})),
            gym.post_punch(&device, &biometric_id, &timestamp),
        );
        reply.expect_ok();
    }

    assert_eq!(gym.admin.list("/attendance/open").await.len(), 20);
}

#[tokio::test(flavor = "multi_thread")]
async fn ignored_id_stays_off_the_list() {
    let (gym, device) = create_gym_with_device().await;
    gym.punch_at(&device, "99", &["06:00"]).await;

    ignore_id(&gym, true).await;
    gym.punch_at(&device, "99", &["07:00"]).await;

    assert!(list_unmatched_ids(&gym).await.is_empty());
    let counts = gym.admin.get("/unmatched-punches/counts").await.expect_ok();
    assert_eq!(counts, json!({"unmatchedCount": 0, "ignoredCount": 1}));
}

#[tokio::test(flavor = "multi_thread")]
async fn ignored_id_can_be_restored() {
    let (gym, device) = create_gym_with_device().await;
    gym.punch_at(&device, "99", &["06:00"]).await;
    ignore_id(&gym, true).await;

    ignore_id(&gym, false).await;

    assert_eq!(list_unmatched_ids(&gym).await, ["99"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn member_who_reuses_an_ignored_id_gets_none_of_its_punches() {
    let (gym, device) = create_gym_with_device().await;
    gym.punch_at(&device, "99", &["06:00"]).await;
    ignore_id(&gym, true).await;

    let member = gym.create_enrolled_member("99").await;

    assert!(gym.list_attendance_times(&member).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn restoring_a_member_links_the_punches_since_their_deletion() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("99").await;
    gym.delete_member(&member).await;
    assert_eq!(gym.punch_at(&device, "99", &["06:00"]).await, ["unmatched"]);

    gym.restore_member(&member).await.expect_ok();
    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-"]);
}
