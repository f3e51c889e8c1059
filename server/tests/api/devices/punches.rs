use super::*;

#[tokio::test(flavor = "multi_thread")]
async fn punch_opens_an_attendance() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    let outcomes = gym.punch_at(&device, "42", &["08:00"]).await;

    assert_eq!(outcomes, ["checked_in"]);
    let open = gym.admin.list("/attendance/open").await;
    assert_eq!(pluck_field(&open, "memberId"), [member["id"].clone()]);
    assert_eq!(open[0]["source"], "biometric");
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_punches_are_one_attendance_and_one_session() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    let times = ["06:00", "06:02", "07:15", "07:17"];
    let outcomes = gym.punch_at(&device, "42", &times).await;

    assert_eq!(
        outcomes,
        ["checked_in", "duplicate", "checked_out", "duplicate"]
    );
    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-07:15"]);
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 9);
}

#[tokio::test(flavor = "multi_thread")]
async fn punches_in_reverse_order_are_one_attendance_and_one_session() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    let times = ["07:17", "07:15", "06:02", "06:00"];
    gym.punch_at(&device, "42", &times).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-07:15"]);
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 9);
}

#[tokio::test(flavor = "multi_thread")]
async fn exit_that_arrives_before_its_entry_closes_the_attendance() {
    let gym = TestGym::create().await;
    let entry = gym.create_device(json!({"direction": "entry"})).await;
    let exit = gym.create_device(json!({"direction": "exit"})).await;
    let member = gym.create_enrolled_member("42").await;
    gym.server.set_time(&format_instant("08:00"));

    gym.punch_at(&exit, "42", &["07:15"]).await;
    gym.punch_at(&entry, "42", &["06:00", "06:40"]).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-07:15"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_punches_use_one_session() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    let timestamps = ["06:00", "06:00", "06:01", "06:02", "07:15"].map(format_instant);
    let requests = timestamps.iter();
    join_all(requests.map(|timestamp| gym.post_punch(&device, "42", timestamp))).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-07:15"]);
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 9);
}

#[tokio::test(flavor = "multi_thread")]
async fn late_punch_is_judged_on_the_last_day_of_the_plan() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_member(json!({"biometricId": "42"})).await;
    let plan = gym
        .create_plan(json!({"type": "days", "durationValue": 1}))
        .await;
    gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    gym.set_date("2027-01-12");

    let outcomes = gym.punch_at(&device, "42", &["21:40"]).await;

    assert_eq!(outcomes, ["checked_in"]);
    assert_eq!(gym.admin.list("/attendance?date=2027-01-11").await.len(), 1);
    assert!(gym.admin.list("/attendance/open").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn late_manual_check_in_inside_punched_attendance_is_a_duplicate() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;
    gym.punch_at(&device, "42", &["06:00", "07:15"]).await;

    let request = json!({"checkIn": format_instant("06:30")});
    gym.check_in(&member, request).await.expect_ok();

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-07:15"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn late_manual_check_in_turns_a_later_punch_into_its_check_out() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;
    gym.punch_at(&device, "42", &["07:15"]).await;

    let request = json!({"checkIn": format_instant("06:00")});
    gym.check_in(&member, request).await.expect_ok();

    assert_eq!(gym.list_attendance_times(&member).await, ["06:00-07:15"]);
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 9);
}

#[tokio::test(flavor = "multi_thread")]
async fn late_punch_does_not_restore_undone_attendance() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;
    gym.punch_at(&device, "42", &["07:00"]).await;
    let attendance = &gym.admin.list("/attendance/open").await[0];
    gym.undo_check_in(attendance).await;

    gym.punch_at(&device, "42", &["05:00", "06:00"]).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["05:00-06:00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn late_punch_does_not_turn_the_repeated_check_out_of_undone_attendance_into_a_check_in() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;
    gym.punch_at(&device, "42", &["06:00", "07:15", "07:17"])
        .await;
    let attendance = &gym.list_member_attendance(&member).await[0];
    gym.undo_check_in(attendance).await;

    gym.punch_at(&device, "42", &["04:00", "05:00"]).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["04:00-05:00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_before_registration_creates_no_attendance() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    let reply = gym.post_punch(&device, "42", "2027-01-10T04:29:59Z").await;

    assert_eq!(reply.expect_ok()["outcome"], "before_registration");
    assert!(gym.list_attendance_times(&member).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_over_10_minutes_ahead_never_creates_attendance() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    let outcomes = gym.punch_at(&device, "42", &["08:11"]).await;
    gym.server.set_time(&format_instant("09:00"));
    gym.punch_at(&device, "42", &["08:11"]).await;

    assert_eq!(outcomes, ["in_future"]);
    assert!(gym.list_attendance_times(&member).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_up_to_10_minutes_ahead_is_taken_as_now() {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_enrolled_member("42").await;

    gym.punch_at(&device, "42", &["08:10"]).await;

    assert_eq!(gym.list_attendance_times(&member).await, ["08:00-"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_with_an_impossible_year_returns_422() {
    let (gym, device) = create_gym_with_device().await;

    let reply = gym
        .post_punch(&device, "42", "-009000-01-01T00:00:00Z")
        .await;

    reply.assert_invalid_field("timestamp");
}
