use std::cell::Cell;
use std::rc::Rc;
use std::time::Duration;

use diesel::QueryDsl;
use diesel_async::RunQueryDsl;
use frontrack_server::db::schema::sessions;
use frontrack_server::error::AppResult;
use frontrack_server::jobs::{Job, JobContext, Trigger, run_jobs, run_scheduler};
use tokio::sync::Notify;

use crate::support::*;

async fn create_member_ending_today(gym: &TestGym) -> Value {
    gym.create_member_with_plan(json!({"type": "days", "durationValue": 1}))
        .await
}

/// Returns a daily job and the number of times that it has run.
fn build_counting_job() -> (Job, Rc<Cell<u32>>) {
    let run_count = Rc::new(Cell::new(0));
    let counter = run_count.clone();
    let job = Job::daily("count_runs", async move |_: &JobContext| {
        counter.set(counter.get() + 1);
        tokio::time::sleep(Duration::from_millis(50)).await;
        Ok(())
    });
    (job, run_count)
}

async fn fail_job(_: &JobContext) -> AppResult<()> {
    Err(anyhow::anyhow!("expected failure").into())
}

async fn run_tick(server: &TestServer, jobs: &[Job]) -> anyhow::Result<()> {
    run_jobs(&server.state, jobs, Trigger::Scheduler).await
}

#[tokio::test(flavor = "multi_thread")]
async fn acceptance_check_2_nightly_job_expires_member_whose_plan_ended() {
    let gym = TestGym::create().await;
    let member = create_member_ending_today(&gym).await;
    assert_eq!(gym.get_member(&member).await["status"], "expiring");

    gym.set_date("2027-01-11");
    gym.server.run_jobs().await;

    assert_eq!(gym.get_member(&member).await["status"], "expired");
}

#[tokio::test(flavor = "multi_thread")]
async fn each_gym_changes_date_in_its_own_time_zone() {
    let kolkata = TestGym::create().await;
    let overrides = json!({"timezone": "America/Chicago"});
    let chicago = TestGym::create_on(kolkata.server.clone(), overrides).await;
    kolkata.server.set_time("2027-01-10T12:00:00Z");
    let kolkata_member = create_member_ending_today(&kolkata).await;
    let chicago_member = create_member_ending_today(&chicago).await;

    kolkata.server.set_time("2027-01-11T00:00:00+05:30");
    kolkata.server.run_scheduler_tick().await;

    assert_eq!(
        kolkata.get_member(&kolkata_member).await["status"],
        "expired"
    );
    assert_eq!(
        chicago.get_member(&chicago_member).await["status"],
        "expiring"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn scheduler_catches_up_when_it_starts_after_downtime() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.server.run_jobs().await;
    gym.set_date("2027-02-20");

    let is_expired = async || gym.get_member(&member).await["status"] == "expired";
    tokio::select! {
        result = run_scheduler(&gym.server.state) => panic!("scheduler stopped: {result:?}"),
        () = wait_until("the member has expired", is_expired) => {}
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn daily_job_runs_once_per_local_date() {
    let gym = TestGym::create().await;
    let (job, run_count) = build_counting_job();
    let jobs = [job];

    let mut run_counts = Vec::new();
    for time in ["10T10:00", "10T23:59", "11T00:00", "25T10:00"] {
        gym.server.set_time(&format!("2027-01-{time}:00+05:30"));
        run_tick(&gym.server, &jobs).await.unwrap();
        run_counts.push(run_count.get());
    }

    assert_eq!(run_counts, [1, 1, 2, 3]);
}

#[tokio::test(flavor = "multi_thread")]
async fn two_instances_run_a_daily_job_once() {
    let gym = TestGym::create().await;
    let second_instance = gym.server.start_second_instance();
    let (job, run_count) = build_counting_job();
    let jobs = [job];

    tokio::try_join!(
        run_tick(&gym.server, &jobs),
        run_tick(&second_instance, &jobs),
        run_jobs(&second_instance.state, &jobs, Trigger::Command),
    )
    .unwrap();

    assert_eq!(run_count.get(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn interrupted_daily_job_releases_its_lock_and_runs_again() {
    let gym = TestGym::create().await;
    let started = Rc::new(Notify::new());
    let notifier = started.clone();
    let endless_jobs = [Job::daily("count_runs", async move |_: &JobContext| {
        notifier.notify_one();
        std::future::pending().await
    })];
    tokio::select! {
        result = run_tick(&gym.server, &endless_jobs) => panic!("job ended: {result:?}"),
        () = started.notified() => {}
    }

    let (job, run_count) = build_counting_job();
    let jobs = [job];
    run_jobs(&gym.server.state, &jobs, Trigger::Command)
        .await
        .unwrap();

    assert_eq!(run_count.get(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn failed_daily_job_runs_again_on_the_next_tick() {
    let gym = TestGym::create().await;
    let failing_jobs = [Job::daily("count_runs", fail_job)];
    run_tick(&gym.server, &failing_jobs).await.unwrap_err();
    let (job, run_count) = build_counting_job();

    run_tick(&gym.server, &[job]).await.unwrap();

    assert_eq!(run_count.get(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn failure_stops_neither_other_jobs_nor_other_gyms() {
    let gym = TestGym::create().await;
    gym.create_other_gym().await;
    let (counting_job, run_count) = build_counting_job();
    let jobs = [
        Job::on_every_tick("fail", fail_job),
        Job::on_every_tick("panic", async |_: &JobContext| panic!("expected panic")),
        counting_job,
    ];

    let error = run_tick(&gym.server, &jobs).await.unwrap_err();

    assert_eq!(error.to_string(), "job failures: 4");
    assert_eq!(run_count.get(), 2);
}

#[tokio::test(flavor = "multi_thread")]
async fn jobs_run_on_a_pool_of_one_connection() {
    let gym = TestGym::create().await;
    let member = create_member_ending_today(&gym).await;
    gym.server.state.pool.resize(1);

    gym.set_date("2027-01-11");
    gym.server.run_jobs().await;

    assert_eq!(gym.get_member(&member).await["status"], "expired");
}

#[tokio::test(flavor = "multi_thread")]
async fn only_expired_sessions_are_purged() {
    let gym = TestGym::create().await;
    gym.set_date("2029-01-10");
    let staff = gym.create_user("staff", &gym.branch_id).await;

    gym.server.run_jobs().await;

    staff.get("/me").await.expect_ok();
    let mut connection = gym.server.state.get_connection().await.unwrap();
    let session_count: i64 = sessions::table
        .count()
        .get_result(&mut connection)
        .await
        .unwrap();
    assert_eq!(session_count, 1);
}
