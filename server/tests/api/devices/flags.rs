use super::*;

/// Returns a member with no plan whom a device has admitted, and that attendance.
async fn create_flagged_attendance() -> (TestGym, Value, Value) {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_member(json!({"biometricId": "42"})).await;
    let outcomes = gym.punch_at(&device, "42", &["07:00"]).await;
    assert_eq!(outcomes, ["no_active_plan"]);
    let attendance = gym.admin.list("/attendance/open").await.remove(0);
    (gym, member, attendance)
}

#[tokio::test(flavor = "multi_thread")]
async fn flagged_attendance_is_listed_first() {
    let (gym, member, _) = create_flagged_attendance().await;
    let other_member = gym.create_enrolled_member("43").await;
    gym.check_in(&other_member, json!({})).await.expect_ok();

    let open = gym.admin.list("/attendance/open").await;

    assert_eq!(open[0]["memberId"], member["id"]);
    assert_eq!(pluck_field(&open, "isFlagged"), [true, false]);
}

#[tokio::test(flavor = "multi_thread")]
async fn flagged_attendance_alerts_the_desk_of_its_branch_only() {
    let (gym, device) = create_gym_with_device().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let other_branch_id = gym.create_branch("Hillcrest").await;
    let other_staff = gym.create_user("staff", &other_branch_id).await;
    gym.create_member(json!({"biometricId": "42"})).await;

    gym.punch_at(&device, "42", &["07:00"]).await;

    let notifications = staff.list("/notifications").await;
    assert_eq!(pluck_field(&notifications, "kind"), ["check_in_flagged"]);
    assert!(other_staff.list("/notifications").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn flagged_attendance_that_is_over_sends_no_alert() {
    let (gym, device) = create_gym_with_device().await;
    gym.create_member(json!({"biometricId": "42"})).await;

    gym.punch_at(&device, "42", &["01:00"]).await;

    assert!(gym.admin.list("/notifications").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_resolves_the_flag_and_uses_a_session() {
    let (gym, member, _) = create_flagged_attendance().await;

    gym.sell_sessions(&member).await;

    let open = gym.admin.list("/attendance/open").await;
    assert_eq!(pluck_field(&open, "isFlagged"), [false]);
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 9);
}

#[tokio::test(flavor = "multi_thread")]
async fn plan_that_starts_later_leaves_the_flag() {
    let (gym, member, _) = create_flagged_attendance().await;
    let plan = gym.create_plan(json!({})).await;

    let sale = gym.sell_plan(&member, &plan, json!({"startDate": "2027-01-12"}));
    sale.await.expect_ok();

    let open = gym.admin.list("/attendance/open").await;
    assert_eq!(pluck_field(&open, "isFlagged"), [true]);
}

#[tokio::test(flavor = "multi_thread")]
async fn override_resolves_the_flag_with_its_reason() {
    let (gym, _, attendance) = create_flagged_attendance().await;

    let path = format!("/attendance/{}/override", get_id(&attendance));
    let reply = gym
        .admin
        .post(&path, json!({"reason": "Pays tomorrow"}))
        .await;

    let overridden = reply.expect_ok();
    assert_eq!(overridden["isFlagged"], false);
    assert_eq!(overridden["overrideReason"], "Pays tomorrow");
}

#[tokio::test(flavor = "multi_thread")]
async fn removed_attendance_uses_no_session_of_a_later_renewal() {
    let (gym, member, attendance) = create_flagged_attendance().await;
    gym.undo_check_in(&attendance).await;

    gym.sell_sessions(&member).await;

    assert!(gym.admin.list("/attendance/open").await.is_empty());
    assert_eq!(gym.get_member(&member).await["sessionsLeft"], 10);
}

/// Flags a punch during a freeze. Returns the path of the membership and the freeze.
async fn create_flag_during_freeze() -> (TestGym, String, Value) {
    let (gym, device) = create_gym_with_device().await;
    let member = gym.create_member(json!({"biometricId": "42"})).await;
    let plan = gym.create_plan(json!({})).await;
    let membership = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    let path = format!("/memberships/{}", get_id(&membership));
    let freeze = json!({"id": generate_id(), "startDate": "2027-01-12", "dayCount": 10});
    let reply = gym
        .admin
        .post(&format!("{path}/freezes"), freeze.clone())
        .await;
    reply.expect_ok();
    gym.set_date("2027-01-14");
    let reply = gym.post_punch(&device, "42", "2027-01-14T04:00:00Z").await;
    assert_eq!(reply.expect_ok()["outcome"], "no_active_plan");
    (gym, path, freeze)
}

#[tokio::test(flavor = "multi_thread")]
async fn ending_a_freeze_resolves_the_flag() {
    let (gym, path, freeze) = create_flag_during_freeze().await;

    let body = json!({"id": generate_id(), "freezeId": freeze["id"]});
    let reply = gym.admin.post(&format!("{path}/unfreeze"), body).await;

    reply.expect_ok();
    let open = gym.admin.list("/attendance/open").await;
    assert_eq!(pluck_field(&open, "isFlagged"), [false]);
}

#[tokio::test(flavor = "multi_thread")]
async fn cancelling_a_frozen_membership_leaves_the_flag() {
    let (gym, path, _) = create_flag_during_freeze().await;

    let body = json!({"reason": "Moved away"});
    let reply = gym.admin.post(&format!("{path}/cancellation"), body).await;

    reply.expect_ok();
    let open = gym.admin.list("/attendance/open").await;
    assert_eq!(pluck_field(&open, "isFlagged"), [true]);
}
