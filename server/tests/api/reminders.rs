use frontrack_server::db::gyms::{find_gym, list_gym_ids};
use frontrack_server::services::reminders::send_scheduled_reminders;

use crate::support::*;

async fn mark_members_imported_today(gym: &TestGym) {
    gym.server
        .execute_sql("UPDATE members SET imported_on = '2027-01-10'")
        .await;
}

async fn freeze_from_today(gym: &TestGym, member: &Value, day_count: i32) {
    let path = format!("/members/{}/memberships", get_id(member));
    let memberships = gym.admin.list(&path).await;
    let path = format!("/memberships/{}/freezes", get_id(&memberships[0]));
    let body = json!({"id": generate_id(), "startDate": "2027-01-10", "dayCount": day_count});
    gym.admin.post(&path, body).await.expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn acceptance_check_9_running_the_job_twice_sends_a_single_push() {
    let gym = TestGym::create().await;
    gym.create_paid_member(4).await;

    gym.server.run_jobs().await;
    gym.server.run_jobs().await;

    assert_eq!(gym.server.list_push_titles(), ["Your plan ends in 3 days"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn acceptance_check_9_two_instances_running_the_job_at_once_send_a_single_push() {
    let gym = TestGym::create().await;
    gym.create_paid_member(4).await;
    let second = gym.server.start_second_instance();

    tokio::join!(gym.server.run_jobs(), second.run_jobs());

    let titles = [gym.server.list_push_titles(), second.list_push_titles()].concat();
    assert_eq!(titles, ["Your plan ends in 3 days"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn reminder_row_prevents_repeats_without_the_job_lock() {
    let gym = TestGym::create().await;
    gym.create_paid_member(4).await;
    let state = &gym.server.state;
    let connection = state.get_connection().await.unwrap();
    let gym_id = list_gym_ids(&connection).await.unwrap()[0];
    let settings = find_gym(&connection, gym_id).await.unwrap();
    let today = "2027-01-10".parse().unwrap();

    let runs = (0..5).map(|_| send_scheduled_reminders(state, &settings, today));
    assert!(join_all(runs).await.iter().all(Result::is_ok));

    assert_eq!(gym.server.list_push_titles().len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn renewal_reminders_go_out_on_the_lead_day_and_the_expiry_day() {
    let gym = TestGym::create().await;
    gym.create_paid_member(6).await;

    assert_eq!(gym.collect_push_days(10..=18).await, [12, 15]);
    assert_eq!(gym.server.list_push_titles()[1], "Your plan ends today");
}

#[tokio::test(flavor = "multi_thread")]
async fn missed_lead_day_is_caught_up_once() {
    let gym = TestGym::create().await;
    gym.create_paid_member(6).await;

    assert_eq!(gym.collect_push_days([10, 13, 14]).await, [13]);
}

#[tokio::test(flavor = "multi_thread")]
async fn renewed_member_is_reminded_only_of_the_new_end_date() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(4).await;
    gym.sell_paid_days(&member, 10).await;

    assert_eq!(gym.collect_push_days(10..=24).await, [20, 23]);
}

#[tokio::test(flavor = "multi_thread")]
async fn short_renewal_gets_its_own_lead_reminder() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(1).await;
    gym.server.run_jobs().await;
    gym.sell_paid_days(&member, 3).await;

    assert_eq!(gym.collect_push_days(10..=14).await, [11, 13]);
}

#[tokio::test(flavor = "multi_thread")]
async fn frozen_member_gets_no_renewal_reminder() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(2).await;
    freeze_from_today(&gym, &member, 2).await;

    assert_eq!(gym.collect_push_days(10..=12).await, [12]);
}

#[tokio::test(flavor = "multi_thread")]
async fn frozen_member_still_gets_dues_reminders() {
    let gym = TestGym::create().await;
    let member = gym.create_debtor(json!({})).await;
    freeze_from_today(&gym, &member, 30).await;

    assert_eq!(gym.collect_push_days([11]).await, [11]);
}

#[tokio::test(flavor = "multi_thread")]
async fn deleted_member_gets_no_reminder() {
    let gym = TestGym::create().await;
    let member = gym.create_debtor(json!({})).await;
    gym.delete_member(&member).await;

    assert!(gym.collect_push_days([11]).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn dues_reminders_repeat_every_7_days_from_the_first_overdue_day() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({})).await;

    assert_eq!(gym.collect_push_days(10..=26).await, [11, 18, 25]);
    assert_eq!(gym.server.list_push_titles()[0], "₹1,000.00 is due");
}

#[tokio::test(flavor = "multi_thread")]
async fn dues_reminders_stop_when_the_balance_is_paid() {
    let gym = TestGym::create().await;
    let member = gym.create_debtor(json!({})).await;
    gym.collect_push_days([11]).await;
    let payment = gym.record_payment(&member, "1000", json!({}));
    payment.await.expect_ok();

    assert!(gym.collect_push_days([18]).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn weeks_of_downtime_cause_one_dues_reminder() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({})).await;

    assert_eq!(gym.collect_push_days([30, 31]).await, [30]);
}

#[tokio::test(flavor = "multi_thread")]
async fn scheduler_sends_reminders_only_from_9_to_20_gym_time() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({})).await;

    let mut push_counts = Vec::new();
    for time in ["11T20:00", "12T08:59", "12T09:00"] {
        gym.server.set_time(&format!("2027-01-{time}:00+05:30"));
        gym.server.run_scheduler_tick().await;
        push_counts.push(gym.server.list_push_titles().len());
    }

    assert_eq!(push_counts, [0, 0, 1]);
}

#[tokio::test(flavor = "multi_thread")]
async fn run_jobs_command_sends_reminders_at_any_hour() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({})).await;
    gym.server.set_time("2027-01-11T03:00:00+05:30");

    gym.server.run_jobs().await;

    assert_eq!(gym.server.list_push_titles().len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn imported_balances_are_spread_over_the_second_week() {
    let gym = TestGym::create().await;
    for last_byte in 0..7 {
        let id = format!("{}{last_byte:02x}", &generate_id()[..34]);
        gym.create_debtor(json!({"id": id})).await;
    }
    mark_members_imported_today(&gym).await;

    let push_days = gym.collect_push_days(10..=23).await;

    assert_eq!(push_days, [17, 18, 19, 20, 21, 22, 23]);
}

#[tokio::test(flavor = "multi_thread")]
async fn imported_plans_get_only_the_reminders_that_fall_after_the_import() {
    let gym = TestGym::create().await;
    gym.create_paid_member(1).await;
    gym.create_paid_member(3).await;
    mark_members_imported_today(&gym).await;

    assert_eq!(gym.collect_push_days(10..=13).await, [12]);
}

#[tokio::test(flavor = "multi_thread")]
async fn send_reminder_and_the_job_share_one_reminder_a_day() {
    let gym = TestGym::create().await;
    let member = gym.create_debtor(json!({})).await;
    gym.set_date("2027-01-11");

    let first = gym.send_reminder(&member, "due").await.expect_ok();
    let second = gym.send_reminder(&member, "due").await.expect_ok();
    gym.server.run_jobs().await;

    assert_eq!(first, second);
    assert_eq!(gym.server.list_push_titles().len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn send_reminder_returns_409_when_nothing_is_due() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(30).await;

    let reply = gym.send_reminder(&member, "due").await;

    reply.assert_error(409, "reminder_not_needed");
    assert!(gym.server.list_push_titles().is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn reminder_of_a_member_with_no_email_has_no_channel() {
    let gym = TestGym::create().await;
    let member = gym.create_debtor(json!({"email": null})).await;

    gym.send_reminder(&member, "due").await.expect_ok();

    assert_eq!(gym.get_due_channel().await, "none");
}

#[tokio::test(flavor = "multi_thread")]
async fn remind_all_counts_sent_unreachable_and_skipped_members() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({})).await;
    gym.create_debtor(json!({"email": null})).await;
    let reminded = gym.create_debtor(json!({})).await;
    gym.send_reminder(&reminded, "due").await.expect_ok();

    let result = gym.admin.post("/dues/reminders", json!({})).await;

    let expected =
        json!({"sentCount": 1, "unreachableCount": 1, "skippedCount": 1, "nextCursor": null});
    assert_eq!(result.expect_ok(), expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn remind_all_handles_200_members_a_request() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({"email": null})).await;
    let copy_members = "INSERT INTO members (gym_id, id, branch_id, name, search_name, phone, \
            joined_on, created_by, created_at, balance, due_since) \
        SELECT gym_id, gen_random_uuid(), branch_id, name, search_name, phone, \
            joined_on, created_by, created_at, balance, due_since \
        FROM members, generate_series(1, 204)";
    gym.server.execute_sql(copy_members).await;

    let first = gym.admin.post("/dues/reminders", json!({})).await;
    let first = first.expect_ok();
    let body = json!({"cursor": first["nextCursor"]});
    let second = gym.admin.post("/dues/reminders", body).await.expect_ok();

    assert_eq!(first["unreachableCount"], 200);
    assert_eq!(second["unreachableCount"], 5);
    assert_eq!(second["nextCursor"], Value::Null);
}

#[tokio::test(flavor = "multi_thread")]
async fn remind_all_by_staff_leaves_other_branches_alone() {
    let gym = TestGym::create().await;
    gym.create_debtor(json!({})).await;
    let other_branch_id = gym.create_branch("Hillcrest").await;
    let staff = gym.create_user("staff", &other_branch_id).await;

    staff.post("/dues/reminders", json!({})).await.expect_ok();

    assert!(gym.server.list_push_titles().is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn expiring_list_is_ordered_by_end_date() {
    let gym = TestGym::create().await;
    let later = gym.create_paid_member(7).await;
    let sooner = gym.create_paid_member(2).await;
    gym.create_paid_member(8).await;

    let items = gym.admin.list_all_pages("/expiring-members?limit=1").await;

    let ids = pluck_field(&pluck_field(&items, "member"), "id");
    assert_eq!(ids, [sooner["id"].clone(), later["id"].clone()]);
}

#[tokio::test(flavor = "multi_thread")]
async fn expiring_list_shows_the_last_reminder() {
    let gym = TestGym::create().await;
    gym.create_paid_member(7).await;
    gym.create_paid_member(2).await;
    gym.server.run_jobs().await;

    let items = gym.admin.list_all_pages("/expiring-members?limit=1").await;

    let channels = pluck_field(&pluck_field(&items, "lastReminder"), "channel");
    assert_eq!(channels, [json!("pending"), Value::Null]);
}
