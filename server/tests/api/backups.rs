use std::collections::BTreeMap;
use std::fs;
use std::path::PathBuf;

use age::pq::Identity;
use diesel::dsl::sql;
use diesel::sql_types::{Array, Text};
use diesel_async::RunQueryDsl;
use frontrack_server::db::backups::count_tables;
use frontrack_server::db::connection::{DatabaseUrl, connect};
use frontrack_server::gateways::clock::Clock;
use frontrack_server::services::backups::restore::restore_backup;
use frontrack_server::services::backups::{BackupSettings, create_backup, create_due_backup};
use tempfile::TempDir;

use crate::access::create_site;
use crate::support::database::TestDatabase;
use crate::support::*;

/// A backup directory and key for one server.
struct Backups<'a> {
    server: &'a TestServer,
    directory: TempDir,
    identity: Identity,
    settings: BackupSettings,
}

impl<'a> Backups<'a> {
    fn new(server: &'a TestServer) -> Self {
        let directory = TempDir::new().unwrap();
        let identity = Identity::generate();
        let settings = BackupSettings {
            database_url: server.database.url.clone(),
            store: format!("file://{}", directory.path().display())
                .parse()
                .unwrap(),
            recipient: identity.to_public().to_string().parse().unwrap(),
            hour: 2.try_into().unwrap(),
            retention_days: 30.try_into().unwrap(),
        };
        Self {
            server,
            directory,
            identity,
            settings,
        }
    }

    async fn create(&self) -> PathBuf {
        let file_name = create_backup(&self.settings, self.server.clock.now()).await;
        self.directory.path().join(file_name.unwrap())
    }

    async fn restore(&self, database: &TestDatabase) -> anyhow::Result<String> {
        let identities = vec![Box::new(self.identity.clone()) as _];
        let now = self.server.clock.now();
        restore_backup(&database.url, &self.settings.store, identities, None, now).await
    }

    fn count_files(&self) -> usize {
        fs::read_dir(self.directory.path()).unwrap().count()
    }
}

/// Returns a digest of the rows of each table, by table name.
async fn digest_tables(url: &DatabaseUrl) -> BTreeMap<String, String> {
    let mut connection = connect(url).await.unwrap();
    let names = "ARRAY(SELECT tablename::text FROM pg_tables WHERE schemaname = 'public')";
    let query = diesel::select(sql::<Array<Text>>(names));
    let mut digests = BTreeMap::new();
    for name in query
        .get_result::<Vec<String>>(&mut connection)
        .await
        .unwrap()
    {
        let digest = format!(
            "(SELECT md5(coalesce(string_agg(t::text, '' ORDER BY t::text), '')) FROM {name} t)"
        );
        let query = diesel::select(sql::<Text>(&digest));
        digests.insert(name, query.get_result(&mut connection).await.unwrap());
    }
    digests
}

async fn assert_empty(database: &TestDatabase) {
    let connection = connect(&database.url).await.unwrap();
    assert_eq!(count_tables(&connection).await.unwrap(), 0);
}

async fn get_status(gym: &TestGym) -> Value {
    gym.admin.get("/backups/status").await.expect_ok()
}

#[tokio::test(flavor = "multi_thread")]
async fn restored_gym_equals_the_original_except_for_the_receipt_counters() {
    let gym = create_site(TestGym::create().await).await.gym;
    let backups = Backups::new(&gym.server);
    backups.create().await;

    let restored = TestDatabase::create_empty().await;
    backups.restore(&restored).await.unwrap();

    let mut expected = digest_tables(&gym.server.database.url).await;
    let mut actual = digest_tables(&restored.url).await;
    assert_ne!(
        actual.remove("receipt_counters"),
        expected.remove("receipt_counters")
    );
    assert_eq!(actual, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn restore_does_not_reuse_a_receipt_number_issued_after_the_backup() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let backups = Backups::new(&gym.server);
    backups.create().await;
    gym.record_payment(&member, "10", json!({}))
        .await
        .expect_ok();
    gym.server.clock.advance(SignedDuration::from_hours(1));

    let restored = TestDatabase::create_empty().await;
    backups.restore(&restored).await.unwrap();

    let server = TestServer::start_on(restored);
    let email = gym.admin.get("/me").await.expect_ok()["email"].clone();
    let admin = server.sign_in(email.as_str().unwrap()).await;
    let payment = admin.post(
        "/payments",
        gym.build_payment_request(&member, "10", json!({})),
    );
    assert_eq!(payment.await.expect_ok()["receiptNo"], "IRON-011201");
}

#[tokio::test(flavor = "multi_thread")]
async fn restore_refuses_a_database_that_is_not_empty() {
    let server = TestServer::start().await;
    let backups = Backups::new(&server);
    backups.create().await;

    let error = backups.restore(&server.database).await.unwrap_err();

    assert!(error.to_string().contains("must be empty"), "{error}");
}

#[tokio::test(flavor = "multi_thread")]
async fn restore_refuses_another_identity() {
    let server = TestServer::start().await;
    let mut backups = Backups::new(&server);
    backups.create().await;
    backups.identity = Identity::generate();

    let restored = TestDatabase::create_empty().await;
    let error = backups.restore(&restored).await.unwrap_err();

    assert!(error.to_string().contains("cannot decrypt"), "{error}");
    assert_empty(&restored).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn restore_refuses_a_truncated_backup() {
    let server = TestServer::start().await;
    let backups = Backups::new(&server);
    let path = backups.create().await;
    let bytes = fs::read(&path).unwrap();
    fs::write(&path, &bytes[..bytes.len() - 100]).unwrap();

    let restored = TestDatabase::create_empty().await;
    let error = backups.restore(&restored).await.unwrap_err();

    assert!(error.to_string().contains("damaged"), "{error}");
    assert_empty(&restored).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn retention_deletes_only_expired_backups() {
    let server = TestServer::start().await;
    let backups = Backups::new(&server);
    let unrelated = backups.directory.path().join("notes.txt");
    fs::write(&unrelated, "").unwrap();
    let expired = backups.create().await;
    server.set_time("2027-01-20T02:00:00Z");
    let retained = backups.create().await;

    server.set_time("2027-02-10T02:00:00Z");
    backups.create().await;

    assert_eq!(
        [expired, retained, unrelated].map(|path| path.exists()),
        [false, true, true]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn two_instances_make_one_nightly_backup() {
    let server = TestServer::start().await;
    let backups = Backups::new(&server);

    let times = [0, 1].map(|second| server.clock.now() + SignedDuration::from_secs(second));
    for result in join_all(times.map(|now| create_due_backup(&backups.settings, now))).await {
        result.unwrap();
    }

    assert_eq!(backups.count_files(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn failed_upload_is_not_recorded_as_a_success() {
    let gym = TestGym::create().await;
    let mut backups = Backups::new(&gym.server);
    let file = tempfile::NamedTempFile::new().unwrap();
    backups.settings.store = format!("file://{}", file.path().display()).parse().unwrap();

    create_backup(&backups.settings, gym.server.clock.now())
        .await
        .unwrap_err();

    assert_eq!(get_status(&gym).await["lastSuccessAt"], Value::Null);
}

#[tokio::test(flavor = "multi_thread")]
async fn status_is_overdue_two_days_after_the_last_success() {
    let gym = TestGym::create().await;
    gym.set_date("2027-01-20");
    Backups::new(&gym.server).create().await;

    gym.set_date("2027-01-22");
    assert_eq!(get_status(&gym).await["isOverdue"], false);
    gym.set_date("2027-01-23");
    assert_eq!(get_status(&gym).await["isOverdue"], true);
}

#[tokio::test(flavor = "multi_thread")]
async fn status_is_overdue_for_a_gym_that_never_had_a_backup() {
    let gym = TestGym::create().await;

    gym.set_date("2027-01-13");

    assert_eq!(get_status(&gym).await["isOverdue"], true);
}
