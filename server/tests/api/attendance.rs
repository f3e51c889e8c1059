use crate::support::*;

async fn create_member_with_sessions(gym: &TestGym, session_count: i32) -> Value {
    gym.create_member_with_plan(json!({"type": "sessions", "durationValue": session_count}))
        .await
}

async fn list_open_attendance(gym: &TestGym) -> Vec<Value> {
    gym.admin.list("/attendance/open").await
}

fn advance_minutes(gym: &TestGym, minutes: i64) {
    gym.server.clock.advance(SignedDuration::from_mins(minutes));
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_opens_an_attendance() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;

    gym.check_in(&member, json!({})).await.expect_ok();

    assert_eq!(
        pluck_field(&list_open_attendance(&gym).await, "memberId"),
        [member["id"].clone()]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_returns_409_after_expiry_although_the_stored_status_is_stale() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.set_date("2027-02-10");

    gym.check_in(&member, json!({}))
        .await
        .assert_error(409, "no_active_plan");

    assert!(list_open_attendance(&gym).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn override_admits_a_member_with_no_plan_and_stores_the_reason() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    gym.check_in(&member, json!({"overrideReason": "Pays tomorrow"}))
        .await
        .expect_ok();

    assert_eq!(
        list_open_attendance(&gym).await[0]["overrideReason"],
        "Pays tomorrow"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn late_check_in_is_judged_at_its_own_time() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.set_date("2027-02-10");

    gym.check_in(&member, json!({"checkIn": "2027-02-09T21:40:00+05:30"}))
        .await
        .expect_ok();

    assert_eq!(gym.admin.list("/attendance?date=2027-02-09").await.len(), 1);
    assert!(list_open_attendance(&gym).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_within_5_minutes_returns_the_first_attendance() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let first = gym.check_in(&member, json!({})).await.expect_ok();
    gym.check_out(&member, json!({})).await.expect_ok();
    advance_minutes(&gym, 4);

    let second = gym.check_in(&member, json!({})).await.expect_ok();

    assert_eq!(second["id"], first["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn late_check_in_inside_an_attendance_is_a_duplicate() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let first = gym.check_in(&member, json!({})).await.expect_ok();
    advance_minutes(&gym, 60);
    gym.check_out(&member, json!({})).await.expect_ok();

    let late = gym
        .check_in(&member, json!({"checkIn": "2027-01-10T10:30:00+05:30"}))
        .await;

    assert_eq!(late.expect_ok()["id"], first["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn repeating_a_duplicate_returns_the_same_attendance() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let first = gym.check_in(&member, json!({})).await.expect_ok();
    let overrides = json!({"id": generate_id()});
    gym.check_in(&member, overrides.clone()).await.expect_ok();
    gym.set_date("2027-01-11");

    let repeated = gym.check_in(&member, overrides).await.expect_ok();

    assert_eq!(repeated["id"], first["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_check_ins_use_one_session() {
    let gym = TestGym::create().await;
    let member = create_member_with_sessions(&gym, 10).await;

    for reply in join_all((0..8).map(|_| gym.check_in(&member, json!({})))).await {
        reply.expect_ok();
    }

    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 9);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_returns_409_after_the_last_session() {
    let gym = TestGym::create().await;
    let member = create_member_with_sessions(&gym, 1).await;
    gym.check_in(&member, json!({})).await.expect_ok();
    gym.set_date("2027-01-11");

    gym.check_in(&member, json!({}))
        .await
        .assert_error(409, "no_active_plan");
}

#[tokio::test(flavor = "multi_thread")]
async fn undoing_twice_returns_one_session() {
    let gym = TestGym::create().await;
    let member = create_member_with_sessions(&gym, 10).await;
    let attendance = gym.check_in(&member, json!({})).await.expect_ok();

    let path = format!("/attendance/{}/undo", get_id(&attendance));
    for reply in join_all((0..2).map(|_| gym.admin.post(&path, json!({})))).await {
        reply.expect_ok();
    }

    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 10);
    assert!(gym.admin.list("/attendance").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn check_out_closes_the_attendance() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();
    advance_minutes(&gym, 75);

    let attendance = gym.check_out(&member, json!({})).await.expect_ok();

    assert_eq!(attendance["checkOut"], "2027-01-10T05:45:00Z");
    assert!(list_open_attendance(&gym).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn check_out_returns_409_with_no_check_in() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;

    gym.check_out(&member, json!({}))
        .await
        .assert_error(409, "not_checked_in");
}

#[tokio::test(flavor = "multi_thread")]
async fn attendance_closes_by_itself_after_4_hours() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();

    advance_minutes(&gym, 239);
    assert_eq!(list_open_attendance(&gym).await.len(), 1);
    advance_minutes(&gym, 1);
    assert!(list_open_attendance(&gym).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn late_earlier_check_in_does_not_open_a_second_attendance() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();

    gym.check_in(&member, json!({"checkIn": "2027-01-10T08:00:00+05:30"}))
        .await
        .expect_ok();

    assert_eq!(list_open_attendance(&gym).await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_at_another_branch_closes_the_open_attendance() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();
    advance_minutes(&gym, 90);

    gym.check_in(&member, json!({"branchId": branch_id}))
        .await
        .expect_ok();

    assert_eq!(
        pluck_field(&list_open_attendance(&gym).await, "branchId"),
        [branch_id]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_need_the_exact_phone_to_check_in_a_visitor() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let staff = gym.create_user("staff", &branch_id).await;

    for (phone, expected_status) in [
        (None, 404),
        (Some("9900112233"), 404),
        (Some("98765 43210"), 200),
    ] {
        let overrides = json!({"branchId": branch_id, "visitorPhone": phone});
        let body = gym.build_check_in_request(&member, overrides);
        assert_eq!(
            staff.post("/attendance", body).await.status,
            expected_status
        );
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn visitor_lookup_shows_only_name_photo_and_plan_status() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let staff = gym
        .create_user("staff", &gym.create_branch("Hillcrest").await)
        .await;

    let visitors = staff.list("/visitors?phone=9876543210").await;

    let expected = json!({
        "id": member["id"], "name": "Meera Nair", "photoId": null, "status": "active",
        "planPhase": "current",
    });
    assert_eq!(visitors, [expected]);
}

#[tokio::test(flavor = "multi_thread")]
async fn duplicate_from_another_branch_omits_the_override_reason() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let overrides =
        json!({"branchId": gym.create_branch("Hillcrest").await, "overrideReason": "Ill"});
    let first = gym.check_in(&member, overrides).await.expect_ok();

    let body = gym.build_check_in_request(&member, json!({}));
    let duplicate = staff.post("/attendance", body).await.expect_ok();

    assert_eq!(duplicate["id"], first["id"]);
    assert_eq!(duplicate["overrideReason"], Value::Null);
}
