use reqwest::{Method, Response};

use super::*;

const KINDS: [&str; 6] = [
    "revenue",
    "accounting",
    "attendance",
    "members",
    "dues",
    "staff",
];

async fn start_download(gym: &TestGym, kind: &str) -> Response {
    let path = format!("/reports/{kind}.csv?{JANUARY}");
    let request = gym.admin.build_request(Method::GET, &path);
    request.send().await.unwrap()
}

async fn list_export_audits(gym: &TestGym) -> Vec<Value> {
    let mut entries = gym.admin.list("/audit-entries").await;
    entries.retain(|entry| entry["action"] == "data_exported");
    entries
}

/// Copies the gym's only payment, with a note of 500 characters.
async fn duplicate_payment(gym: &TestGym, copy_count: usize) {
    let statement = format!(
        "INSERT INTO payments SELECT copy.* FROM payments, generate_series(1, {copy_count}) number,
            jsonb_populate_record(payments, jsonb_build_object(
                'id', md5(number::text), 'note', repeat('x', 500))) copy"
    );
    gym.server.execute_sql(&statement).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn file_is_utf8_with_a_byte_order_mark_and_crlf() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({"name": "मीरा, \"M\""})).await;
    gym.record_payment(&member, "600", json!({}))
        .await
        .expect_ok();

    let bytes = start_download(&gym, "accounting")
        .await
        .bytes()
        .await
        .unwrap();

    let expected = "\u{feff}Date,Description,Amount\r\n\
        2027-01-10,\"Payment / IRON-000001 / मीरा, \"\"M\"\" / cash\",600.00\r\n";
    assert_eq!(std::str::from_utf8(&bytes).unwrap(), expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn formula_stays_text() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({"name": "=SUM(A1)"})).await;
    let note = json!({"note": "@cmd", "method": "online", "externalRef": "-1+1"});
    gym.record_payment(&member, "600", note).await.expect_ok();

    let rows = download_rows(&gym, "revenue", JANUARY).await;

    let texts = ["Member", "Note", "Reference"].map(|column| &rows[0][column]);
    assert_eq!(texts, ["'=SUM(A1)", "'@cmd", "'-1+1"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_stays_a_number() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let payment = gym
        .record_payment(&member, "600", json!({}))
        .await
        .expect_ok();
    refund_payment(&gym, &payment, "600").await;

    let rows = download_rows(&gym, "revenue", JANUARY).await;

    assert_eq!(
        [&rows[1]["Type"], &rows[1]["Amount"]],
        ["Refund", "-600.00"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn summary_states_the_row_count_of_every_file() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.check_in(&member, json!({})).await.expect_ok();
    let payment = create_payment(&gym, "100", json!({})).await;
    refund_payment(&gym, &payment, "40").await;
    gym.delete_member(&json!({"id": create_payment(&gym, "5", json!({})).await["memberId"]}))
        .await;

    for (kind, expected_count) in KINDS.into_iter().zip([3, 3, 1, 2, 1, 1]) {
        let summary = get_report(&gym, &format!("{kind}/export-summary"), JANUARY).await;
        let rows = download_rows(&gym, kind, JANUARY).await;

        assert_eq!(summary["rowCount"], expected_count, "{kind}");
        assert_eq!(rows.len(), expected_count, "{kind}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn dues_file_adds_up_to_its_summary() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    gym.record_payment(&member, "400", json!({}))
        .await
        .expect_ok();
    gym.create_member_with_plan(json!({})).await;

    let summary = get_report(&gym, "dues/export-summary", "").await;
    let rows = download_rows(&gym, "dues", "").await;

    assert_eq!(summary["total"], "1600.00");
    assert_eq!(sum_column(&rows, "Balance"), "1600.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn file_that_differs_from_the_stated_figures_is_refused() {
    let gym = TestGym::create().await;
    create_payment(&gym, "100", json!({})).await;

    for expectation in [
        "expectedRowCount=0",
        "expectedRowCount=1&expectedTotal=99.00",
    ] {
        let path = format!("/reports/revenue.csv?{JANUARY}&{expectation}");
        gym.admin
            .get(&path)
            .await
            .assert_error(409, "export_changed");
    }

    assert!(list_export_audits(&gym).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn export_is_audited_with_its_file_name_and_total() {
    let gym = TestGym::create().await;
    create_payment(&gym, "100", json!({})).await;

    download_rows(&gym, "revenue", JANUARY).await;

    let entry = &list_export_audits(&gym).await[0];
    assert_eq!(entry["subject"], "revenue-2027-01-01-to-2027-01-31.csv");
    assert_eq!(entry["amount"], "100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn file_of_a_period_requires_its_dates() {
    let gym = TestGym::create().await;

    let reply = gym.admin.get("/reports/revenue.csv?to=2027-01-31").await;

    reply.assert_invalid_field("from");
}

#[tokio::test(flavor = "multi_thread")]
async fn failure_on_the_last_row_is_an_error_status() {
    let gym = TestGym::create().await;
    create_payment(&gym, "100", json!({})).await;
    duplicate_payment(&gym, 500).await;
    gym.set_date("2027-01-11");
    create_payment(&gym, "7", json!({})).await;
    let corrupt_last_row = "ALTER TABLE payments DROP CONSTRAINT payments_method_check;
        UPDATE payments SET method = 'unknown' WHERE amount = 7";
    gym.server.execute_sql(corrupt_last_row).await;

    let reply = gym
        .admin
        .get(&format!("/reports/revenue.csv?{JANUARY}"))
        .await;

    reply.assert_error(500, "internal");
}

#[tokio::test(flavor = "multi_thread")]
async fn unread_downloads_hold_no_database_connection() {
    let gym = TestGym::create().await;
    create_payment(&gym, "1", json!({})).await;
    duplicate_payment(&gym, 10_000).await;
    let pool_size = gym.server.state.pool.status().max_size;

    let mut downloads = join_all((0..=pool_size).map(|_| start_download(&gym, "revenue"))).await;

    create_payment(&gym, "1", json!({})).await;
    let download = downloads.pop().unwrap();
    let stated_length = download.content_length().unwrap();
    let bytes = download.bytes().await.unwrap();
    assert_eq!(bytes.len() as u64, stated_length);
    assert_eq!(
        csv::Reader::from_reader(&bytes[..]).records().count(),
        10_001
    );
}
