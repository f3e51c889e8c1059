//! A database that a release filled, opened after the later migrations.

use diesel_async::{AsyncMigrationHarness, SimpleAsyncConnection};
use diesel_migrations::MigrationHarness;
use frontrack_server::db::connection::connect;
use frontrack_server::db::migrations::{MIGRATIONS, run_migrations};

use crate::support::database::TestDatabase;
use crate::support::*;

const RELEASED_DUMP: &str = include_str!("../../fixtures/releases/0.1.0.sql");
const OWNER_EMAIL: &str = "owner@example.com";
/// Owes 720 after a sale, a payment, a refund and a fee.
const MEMBER_ID: &str = "37f225cf-257e-4200-9461-7b0970b854e9";
const BRANCH_ID: &str = "01a2fe03-35d2-7609-b9bb-e47faad3beb2";

async fn start_on_released_database() -> TestServer {
    let database = TestDatabase::create_empty().await;
    let mut connection = connect(&database.url).await.unwrap();
    connection.batch_execute(RELEASED_DUMP).await.unwrap();
    TestServer::start_on(database)
}

async fn start_upgraded_server() -> TestServer {
    let server = start_on_released_database().await;
    run_migrations(&server.database.url).await.unwrap();
    server
}

/// Returns every row as JSON, with the name of its table.
async fn list_rows(server: &TestServer) -> Vec<(String, Value)> {
    let query = "SELECT string_agg(tablename, ' ') FROM pg_tables WHERE schemaname = 'public'";
    let mut rows = Vec::new();
    for table in server.query_text(query).await.split(' ') {
        let query = format!("SELECT coalesce(jsonb_agg(t), '[]') FROM {table} t");
        let values: Vec<Value> = serde_json::from_str(&server.query_text(&query).await).unwrap();
        rows.extend(values.into_iter().map(|row| (table.to_owned(), row)));
    }
    rows
}

#[tokio::test(flavor = "multi_thread")]
async fn upgrade_keeps_every_stored_value() {
    let server = start_on_released_database().await;
    let mut lost_rows = list_rows(&server).await;

    run_migrations(&server.database.url).await.unwrap();

    for (table, row) in list_rows(&server).await {
        lost_rows.retain(|(old_table, old_row)| {
            *old_table != table || merge_json(row.clone(), old_row.clone()) != row
        });
    }
    assert_eq!(lost_rows, []);
}

/// Fails when a released migration was edited, since the upgrade does not run it again.
#[tokio::test(flavor = "multi_thread")]
async fn upgrade_gives_the_schema_of_a_new_database() {
    const SCHEMA_SQL: &str = "SELECT string_agg(line, E'\\n' ORDER BY line) FROM (
        SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
            FROM information_schema.columns WHERE table_schema = 'public'
        UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
        UNION SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
        UNION SELECT proname || md5(prosrc) FROM pg_proc WHERE pronamespace = 'public'::regnamespace
    ) definitions (line)";
    let expected = TestServer::start().await.query_text(SCHEMA_SQL).await;

    let actual = start_upgraded_server().await.query_text(SCHEMA_SQL).await;

    assert_eq!(actual, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn upgraded_gym_reports_the_same_revenue() {
    let server = start_upgraded_server().await;
    let owner = server.sign_in(OWNER_EMAIL).await;

    let path = "/reports/revenue?from=2027-01-10&to=2027-01-10";
    let report = owner.get(path).await.expect_ok();

    let figures = ["total", "refunded", "tax", "outstanding"].map(|field| &report[field]);
    assert_eq!(figures, ["360.00", "100.00", "2.86", "760.00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_after_the_upgrade_continues_the_ledger_and_the_receipts() {
    let server = start_upgraded_server().await;
    let owner = server.sign_in(OWNER_EMAIL).await;
    let body = json!({
        "id": generate_id(), "memberId": MEMBER_ID, "branchId": BRANCH_ID, "amount": "20",
        "method": "cash",
    });

    let payment = owner.post("/payments", body).await.expect_ok();

    let path = format!("/payments/{}/receipt", get_id(&payment));
    let receipt = owner.get(&path).await.expect_ok();
    assert_eq!(
        [&receipt["receiptNo"], &receipt["balance"]],
        ["IRON-000003", "700.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn payment_retried_across_the_upgrade_returns_its_first_result() {
    let server = start_upgraded_server().await;
    let owner = server.sign_in(OWNER_EMAIL).await;
    let body = json!({
        "id": "e6799447-18e5-4589-9479-c49827b8fd30", "branchId": BRANCH_ID, "amount": "60",
        "memberId": "7fcd9a34-0249-444a-9f1f-f4da491fdf63", "method": "cash",
    });

    let payment = owner.post("/payments", body).await.expect_ok();

    assert_eq!(payment["receiptNo"], "IRON-000002");
}

#[tokio::test(flavor = "multi_thread")]
async fn migrations_run_down_and_up() {
    const TABLE_COUNT_SQL: &str = "SELECT count(*) FROM pg_tables
        WHERE schemaname = 'public' AND tablename <> '__diesel_schema_migrations'";
    let gym = TestGym::create().await;
    gym.create_member_with_plan(json!({})).await;
    let (server, url) = (&gym.server, &gym.server.database.url);
    let expected_count = server.query_text(TABLE_COUNT_SQL).await;

    let mut harness = AsyncMigrationHarness::new(connect(url).await.unwrap());
    harness.revert_all_migrations(MIGRATIONS).unwrap();
    assert_eq!(server.query_text(TABLE_COUNT_SQL).await, "0");

    run_migrations(url).await.unwrap();
    assert_eq!(server.query_text(TABLE_COUNT_SQL).await, expected_count);
}
