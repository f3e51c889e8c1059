use crate::support::*;

async fn create_reminded_member(gym: &TestGym, overrides: Value) -> Value {
    let member = gym.create_debtor(overrides).await;
    gym.send_reminder(&member, "due").await.expect_ok();
    member
}

async fn get_summary(client: &Client) -> Value {
    client.get("/notifications/summary").await.expect_ok()
}

async fn acknowledge_notifications(client: &Client, notifications: &[Value]) {
    let body = json!({"ids": pluck_field(notifications, "id")});
    let reply = client.post("/notifications/acknowledgements", body).await;
    reply.expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn parent_lists_the_notifications_of_every_profile_and_no_others() {
    let gym = TestGym::create().await;
    let parent = create_reminded_member(&gym, json!({"name": "Meera"})).await;
    create_reminded_member(&gym, json!({"name": "Arun", "email": parent["email"]})).await;
    create_reminded_member(&gym, json!({"name": "Zoya"})).await;

    let client = gym.sign_in_as(&parent).await;
    let items = client.list_all_pages("/notifications?limit=1").await;

    assert_eq!(pluck_field(&items, "memberName"), ["Arun", "Meera"]);
    assert_eq!(pluck_field(&items, "kind"), ["due", "due"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn notifications_follow_a_corrected_email_address() {
    let gym = TestGym::create().await;
    let stranger = gym.create_paid_member(30).await;
    let member = create_reminded_member(&gym, json!({"email": stranger["email"]})).await;

    let corrected = gym
        .update_member(&member, json!({"email": "meera@example.com"}))
        .await;

    let stranger_client = gym.sign_in_as(&stranger).await;
    assert!(stranger_client.list("/notifications").await.is_empty());
    let client = gym.sign_in_as(&corrected).await;
    assert_eq!(client.list("/notifications").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn marking_all_read_clears_only_the_callers_unread_count() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;
    let other = create_reminded_member(&gym, json!({})).await;
    let client = gym.sign_in_as(&member).await;

    let reply = client.post("/notifications/reads", json!({})).await;
    reply.expect_ok();

    assert_eq!(get_summary(&client).await["unreadCount"], 0);
    let other_client = gym.sign_in_as(&other).await;
    assert_eq!(get_summary(&other_client).await["unreadCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn acknowledged_notification_stays_unread_and_is_not_emailed() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;
    let client = gym.sign_in_as(&member).await;

    let summary = get_summary(&client).await;
    acknowledge_notifications(&client, summary["undelivered"].as_array().unwrap()).await;
    gym.server.send_mail_after(1).await;

    let expected_summary = json!({"unreadCount": 1, "undelivered": []});
    assert_eq!(get_summary(&client).await, expected_summary);
    assert!(gym.server.list_mail_of(&member).is_empty());
    assert_eq!(gym.get_due_channel().await, "app");
}

#[tokio::test(flavor = "multi_thread")]
async fn old_notification_is_unread_but_no_longer_offered_as_a_push() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;
    gym.set_date("2027-01-11");

    let summary = get_summary(&gym.sign_in_as(&member).await).await;

    assert_eq!(summary, json!({"unreadCount": 1, "undelivered": []}));
}

#[tokio::test(flavor = "multi_thread")]
async fn acknowledgement_by_another_user_is_ignored() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;
    let items = gym.sign_in_as(&member).await.list("/notifications").await;

    acknowledge_notifications(&gym.admin, &items).await;

    assert_eq!(gym.get_due_channel().await, "pending");
}

#[tokio::test(flavor = "multi_thread")]
async fn unacknowledged_notification_is_emailed_once_after_a_minute() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;

    let mut mail_counts = Vec::new();
    for minutes in [0, 1, 60] {
        gym.server.send_mail_after(minutes).await;
        mail_counts.push(gym.server.list_mail_of(&member).len());
    }

    assert_eq!(mail_counts, [0, 1, 1]);
    let mail = &gym.server.list_mail_of(&member)[0];
    assert_eq!(mail.subject, "Ironworks Gym: ₹1,000.00 is due");
    assert_eq!(gym.get_due_channel().await, "email");
}

#[tokio::test(flavor = "multi_thread")]
async fn failed_push_leaves_the_reminder_in_the_list_and_falls_back_to_email() {
    let gym = TestGym::create().await;
    gym.server.push_gateway.set_failing(true);

    let member = create_reminded_member(&gym, json!({})).await;
    gym.server.send_mail_after(1).await;

    let client = gym.sign_in_as(&member).await;
    assert_eq!(client.list("/notifications").await.len(), 1);
    assert_eq!(gym.server.list_mail_of(&member).len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn mail_is_sent_once_when_the_mail_server_comes_back() {
    let gym = TestGym::create().await;
    gym.server.mailer.set_failing(true);
    let member = create_reminded_member(&gym, json!({})).await;
    for _ in 0..8 {
        gym.server.send_mail_after(30).await;
    }
    assert_eq!(gym.get_due_channel().await, "none");

    gym.server.mailer.set_failing(false);
    gym.server.send_mail_after(30).await;
    gym.server.send_mail_after(30).await;

    assert_eq!(gym.server.list_mail_of(&member).len(), 1);
    assert_eq!(gym.get_due_channel().await, "email");
}

#[tokio::test(flavor = "multi_thread")]
async fn two_instances_send_each_email_once() {
    let gym = TestGym::create().await;
    let mut members = Vec::new();
    for _ in 0..10 {
        members.push(create_reminded_member(&gym, json!({})).await);
    }
    let second = gym.server.start_second_instance();
    gym.server.set_time("2027-01-10T10:05:00+05:30");

    tokio::join!(gym.server.send_mail_after(0), second.send_mail_after(0));

    for member in &members {
        assert_eq!(gym.server.list_mail_of(member).len(), 1);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn dues_email_is_dropped_once_the_member_has_paid() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;
    let payment = gym.record_payment(&member, "1000", json!({}));
    payment.await.expect_ok();

    gym.server.send_mail_after(1).await;

    assert!(gym.server.list_mail_of(&member).is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_email_is_dropped_once_the_member_has_renewed() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(4).await;
    gym.server.run_jobs().await;
    gym.sell_paid_days(&member, 30).await;

    gym.server.send_mail_after(1).await;

    assert!(gym.server.list_mail_of(&member).is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn preference_switches_off_only_its_own_kind_of_email() {
    let gym = TestGym::create().await;
    let member = create_reminded_member(&gym, json!({})).await;
    gym.send_reminder(&member, "renewal").await.expect_ok();
    let client = gym.sign_in_as(&member).await;
    let path = "/me/notification-preferences";
    let preferences = client.get(path).await.expect_ok();

    let body = merge_json(preferences, json!({"dueEmails": false}));
    client.put(path, body).await.expect_ok();
    gym.server.send_mail_after(1).await;

    let mail = gym.server.list_mail_of(&member);
    assert_eq!(mail.len(), 1);
    assert!(mail[0].subject.contains("Your plan ends"));
}

#[tokio::test(flavor = "multi_thread")]
async fn line_break_in_the_gym_name_stays_out_of_the_subject() {
    let gym = TestGym::create_with(json!({"name": "Iron\r\nBcc: x@example.com"})).await;
    let member = create_reminded_member(&gym, json!({})).await;

    gym.server.send_mail_after(1).await;

    let mail = &gym.server.list_mail_of(&member)[0];
    assert_eq!(mail.subject, "Iron Bcc: x@example.com: ₹1,000.00 is due");
}

#[tokio::test(flavor = "multi_thread")]
async fn invitation_succeeds_while_mail_is_down_and_is_sent_later() {
    let gym = TestGym::create().await;
    gym.server.mailer.set_failing(true);
    let body = json!({"email": "sam@example.com", "name": "Sam", "role": "admin", "branchIds": []});
    let user = gym.admin.post("/users", body).await.expect_ok();
    gym.server.send_mail_after(0).await;

    gym.server.mailer.set_failing(false);
    gym.server.send_mail_after(1).await;

    let mail = gym.server.list_mail_of(&user);
    assert_eq!(mail.len(), 1);
    assert_eq!(mail[0].subject, "Join Ironworks Gym on Frontrack");
}
