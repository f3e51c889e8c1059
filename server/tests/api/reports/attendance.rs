use super::*;

#[tokio::test(flavor = "multi_thread")]
async fn late_check_in_counts_at_its_own_weekday_and_hour() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.set_date("2027-01-13");
    let monday_night = json!({"checkIn": "2027-01-11T23:40:00+05:30"});
    gym.check_in(&member, monday_night).await.expect_ok();

    let report = get_report(&gym, "attendance", JANUARY).await;

    assert_eq!(
        report["series"][10],
        json!({"date": "2027-01-11", "count": 1})
    );
    assert_eq!(report["heatMap"][0][23], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn undone_check_in_is_left_out() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let attendance = gym.check_in(&member, json!({})).await.expect_ok();
    gym.server.run_jobs().await;

    gym.undo_check_in(&attendance).await;

    assert_eq!(
        get_report(&gym, "attendance", JANUARY).await["checkInCount"],
        0
    );
    assert!(download_rows(&gym, "attendance", JANUARY).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn average_duration_ignores_attendance_without_a_check_out() {
    let gym = TestGym::create().await;
    let first = gym.create_member_with_plan(json!({})).await;
    let second = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&first, json!({})).await.expect_ok();
    gym.check_in(&second, json!({})).await.expect_ok();
    gym.server.set_time("2027-01-10T11:15:00+05:30");
    gym.check_out(&first, json!({})).await.expect_ok();

    let report = get_report(&gym, "attendance", JANUARY).await;

    assert_eq!(report["averageDurationMin"], 75);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_ins_per_member_include_members_who_stayed_away() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.create_member_with_plan(json!({})).await;
    for date in ["2027-02-01", "2027-02-02", "2027-02-03"] {
        gym.set_date(date);
        gym.check_in(&member, json!({})).await.expect_ok();
    }

    let report = get_report(&gym, "attendance", "from=2027-02-01&to=2027-02-28").await;

    assert_eq!(report["checkInsPerMember"], 1.5);
}

#[tokio::test(flavor = "multi_thread")]
async fn member_attendance_counts_the_period_only() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.create_member(json!({"name": "Zoya Khan"})).await;
    for time in ["2027-01-31T23:50:00+05:30", "2027-02-01T05:00:00+05:30"] {
        gym.server.set_time(time);
        gym.check_in(&member, json!({})).await.expect_ok();
    }

    let path = format!("/reports/member-attendance?{JANUARY}&limit=1");
    let rows = gym.admin.list_all_pages(&path).await;

    assert_eq!(pluck_field(&rows, "checkInCount"), [1, 0]);
}

#[tokio::test(flavor = "multi_thread")]
async fn slot_counts_from_its_end_with_its_fill_and_no_shows() {
    let gym = TestGym::create().await;
    let slot = gym
        .create_slot(json!({"weekdays": [1], "capacity": 4}))
        .await;
    let (_, booking) = gym.add_booked_member(&slot).await;
    gym.set_local_time("2027-01-11", "18:30");
    gym.mark_booking(&booking, "no_show").await.expect_ok();
    assert_eq!(
        get_report(&gym, "attendance", JANUARY).await["slots"]["slotCount"],
        0
    );

    for date in ["2027-01-11", "2027-01-12"] {
        gym.set_local_time(date, "19:00");
        let expected = json!({
            "slotCount": 1, "capacity": 4, "bookedCount": 1, "attendedCount": 0,
            "noShowCount": 1, "fillPercentage": 25,
        });
        assert_eq!(
            get_report(&gym, "attendance", JANUARY).await["slots"],
            expected
        );
    }
}
