use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use frontrack_server::db::schema::attendance;
use frontrack_server::domain::ids::AttendanceId;
use frontrack_server::domain::time::add_days;
use jiff::Timestamp;

use super::*;

const MEMBER_COUNT: usize = 50;
const DAY_COUNT: i32 = 225;
const LINES_PER_REQUEST: usize = 128;

/// Returns 45,000 lines: each member punches twice on arriving and twice on leaving, every day.
fn build_backlog() -> Vec<String> {
    let mut lines = Vec::new();
    for day_index in 0..DAY_COUNT {
        let date = add_days(jiff::civil::date(2027, 1, 11), day_index);
        for time in ["06:00", "06:02", "07:15", "07:17"] {
            lines.extend((0..MEMBER_COUNT).map(|id| format!("{id}\t{date} {time}:00\t0\t1\t0")));
        }
    }
    lines
}

async fn upload_backlog(gym: &TestGym, lines: &[String]) {
    for batch in lines.chunks(LINES_PER_REQUEST) {
        let body = batch.join("\n");
        let (upload, read) = tokio::join!(
            gym.upload_table("ATTLOG", &body),
            gym.admin.get("/attendance/counts"),
        );
        assert_eq!(upload.expect_ok(), format!("OK: {}", batch.len()));
        read.expect_ok();
    }
}

async fn load_attendance(gym: &TestGym) -> Vec<(AttendanceId, Timestamp, Option<Timestamp>)> {
    let mut connection = gym.server.state.get_connection().await.unwrap();
    attendance::table
        .filter(attendance::undone_at.is_null())
        .order(attendance::id)
        .select((attendance::id, attendance::check_in, attendance::check_out))
        .load(&mut connection)
        .await
        .unwrap()
}

#[tokio::test(flavor = "multi_thread")]
async fn backlog_of_45000_punches_sent_twice_gives_the_same_attendance() {
    let gym = TestGym::create().await;
    gym.create_adms_device().await;
    let plan = gym.create_plan(json!({"durationValue": 12})).await;
    for id in 0..MEMBER_COUNT {
        let member = gym
            .create_member(json!({"biometricId": id.to_string()}))
            .await;
        gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    }
    gym.set_date("2027-09-01");
    let lines = build_backlog();
    assert_eq!(lines.len(), 45_000);

    upload_backlog(&gym, &lines).await;
    let first_result = load_attendance(&gym).await;
    upload_backlog(&gym, &lines).await;

    assert_eq!(first_result.len(), 11_250);
    let expected_duration = SignedDuration::from_mins(75);
    let mut rows = first_result.iter();
    assert!(rows.all(|(_, check_in, check_out)| *check_out == Some(*check_in + expected_duration)));
    assert!(load_attendance(&gym).await == first_result);
}
