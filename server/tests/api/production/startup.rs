use super::deployment::{Deployment, OWNER_EMAIL};
use super::process::{ServerProcess, build_command};
use super::smtp_sink::SmtpSink;
use crate::support::database::TestDatabase;

#[tokio::test(flavor = "multi_thread")]
async fn code_that_arrives_by_smtp_signs_in() {
    let deployment = Deployment::start().await;

    let me = deployment.gym.admin.get("/me").await.expect_ok();

    assert_eq!(me["email"], OWNER_EMAIL);
}

#[tokio::test(flavor = "multi_thread")]
async fn missing_or_invalid_setting_stops_the_start_and_is_named() {
    let (database, smtp_sink) = (TestDatabase::create_empty().await, SmtpSink::start());
    for (name, value) in [
        ("DATABASE_URL", None),
        ("JWT_SECRET", None),
        ("SMTP_URL", None),
        ("MAIL_FROM", None),
        ("JWT_SECRET", Some("too-short")),
        ("SMTP_URL", Some("no-scheme")),
        ("DATABASE_POOL_SIZE", Some("0")),
        ("TRUSTED_PROXIES", Some("everyone")),
    ] {
        let mut command = build_command(&database, &smtp_sink.url);
        match value {
            Some(value) => command.env(name, value),
            None => command.env_remove(name),
        };
        let mut process = ServerProcess::spawn(&mut command);

        assert!(!process.wait_for_exit().await.success(), "{name}");
        let output = process.read_output();
        assert!(output.contains(name), "{name}: {output}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn two_instances_start_together_on_an_empty_database() {
    let (database, smtp_sink) = (TestDatabase::create_empty().await, SmtpSink::start());
    let spawn_process = || ServerProcess::spawn(&mut build_command(&database, &smtp_sink.url));

    let mut processes = [spawn_process(), spawn_process()];

    let mut migrating_count = 0;
    for process in &mut processes {
        process.wait_until_listening().await;
        migrating_count += usize::from(process.read_output().contains("applied migration"));
    }
    assert_eq!(migrating_count, 1);
}
