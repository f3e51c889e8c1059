use crate::support::*;

async fn get_dashboard(gym: &TestGym) -> Value {
    gym.admin.get("/dashboard").await.expect_ok()
}

#[tokio::test(flavor = "multi_thread")]
async fn revenue_counts_the_day_of_the_gym_time_zone() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    for (amount, paid_at) in [
        ("100", "2027-01-09T23:50:00+05:30"),
        ("200", "2027-01-10T00:10:00+05:30"),
    ] {
        gym.record_payment(&member, amount, json!({"paidAt": paid_at}))
            .await
            .expect_ok();
    }

    let dashboard = get_dashboard(&gym).await;

    assert_eq!(dashboard["revenue"], "200.00");
    assert_eq!(dashboard["paymentCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_ins_are_counted_by_local_hour() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();

    let dashboard = get_dashboard(&gym).await;

    assert_eq!(dashboard["checkInsByHour"][10], 1);
    assert_eq!(dashboard["checkInCount"], 1);
    assert_eq!(dashboard["openAttendanceCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn charge_is_overdue_from_the_day_after_its_start_date() {
    let gym = TestGym::create().await;
    gym.create_member_with_plan(json!({})).await;
    assert_eq!(get_dashboard(&gym).await["overdueCount"], 0);

    gym.set_date("2027-01-11");

    let dashboard = get_dashboard(&gym).await;
    assert_eq!(dashboard["overdueCount"], 1);
    assert_eq!(dashboard["overdueAmount"], "1000.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn expiring_count_covers_the_next_7_days() {
    let gym = TestGym::create().await;
    for day_count in [1, 7, 8] {
        gym.create_member_with_plan(json!({"type": "days", "durationValue": day_count}))
            .await;
    }

    let dashboard = get_dashboard(&gym).await;

    assert_eq!(dashboard["members"]["expiringCount"], 2);
    assert_eq!(dashboard["endingTodayCount"], 1);
}
