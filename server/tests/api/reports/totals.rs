//! The stored totals against the raw rows.

use super::*;

const REPORTS: [&str; 4] = ["revenue", "attendance", "members", "staff"];

/// Makes every kind of write that the totals follow, merging once on the way.
async fn create_activity(gym: &TestGym) {
    let other_branch = json!({"branchId": gym.create_branch("Hillcrest").await});
    let slot = gym.create_slot(json!({})).await;
    let (member, _) = gym.add_booked_member(&slot).await;
    let undone = gym.check_in(&member, json!({})).await.expect_ok();
    let refunded = gym
        .record_payment(&member, "700", json!({}))
        .await
        .expect_ok();
    let pending = create_payment(gym, "90", json!({"method": "bank", "isPending": true})).await;
    create_payment(gym, "50", json!({"method": "online", "isPending": true})).await;
    let deleted = create_payment(gym, "40", other_branch.clone()).await;
    gym.server.run_jobs().await;

    gym.set_date("2027-01-13");
    gym.undo_check_in(&undone).await;
    refund_payment(gym, &refunded, "700").await;
    gym.delete_member(&json!({"id": deleted["memberId"]})).await;
    let path = format!("/payments/{}/confirmation", get_id(&pending));
    gym.admin.post(&path, json!({})).await.expect_ok();
    let late_time = "2027-01-11T07:00:00+05:30";
    gym.record_payment(&member, "5", json!({"paidAt": late_time}))
        .await
        .expect_ok();
    gym.check_in(&member, json!({"checkIn": late_time}))
        .await
        .expect_ok();
    gym.check_in(&member, other_branch).await.expect_ok();
}

async fn get_every_report(gym: &TestGym) -> Vec<Value> {
    join_all(REPORTS.map(|name| get_report(gym, name, JANUARY))).await
}

#[tokio::test(flavor = "multi_thread")]
async fn totals_equal_the_raw_rows() {
    let gym = TestGym::create().await;
    create_activity(&gym).await;

    let raw_revenue = "(SELECT sum(amount) FROM payments WHERE status IN ('paid', 'refunded')) \
        - (SELECT sum(amount) FROM refunds)";
    let raw_check_ins = "SELECT count(*) FROM attendance WHERE undone_at IS NULL";
    let discrepancies = "SELECT array(SELECT facts FROM gyms, list_report_discrepancies(id) facts)";

    let reports = get_every_report(&gym).await;
    assert_eq!(
        reports[0]["total"],
        gym.server.query_text(raw_revenue).await
    );
    assert_eq!(
        reports[1]["checkInCount"].to_string(),
        gym.server.query_text(raw_check_ins).await
    );
    assert_eq!(gym.server.query_text(discrepancies).await, "{}");
}

#[tokio::test(flavor = "multi_thread")]
async fn merging_empties_the_journal_and_changes_no_report() {
    let gym = TestGym::create().await;
    create_activity(&gym).await;
    let expected_reports = get_every_report(&gym).await;

    gym.server.run_jobs().await;

    assert_eq!(
        gym.server
            .query_text("SELECT count(*) FROM report_changes")
            .await,
        "0"
    );
    assert_eq!(get_every_report(&gym).await, expected_reports);
}

#[tokio::test(flavor = "multi_thread")]
async fn rebuilding_restores_every_report() {
    let gym = TestGym::create().await;
    create_activity(&gym).await;
    let expected_reports = get_every_report(&gym).await;
    gym.server
        .execute_sql("TRUNCATE report_totals, report_changes, membership_outcomes")
        .await;

    gym.server
        .execute_sql("SELECT rebuild_report_totals(id) FROM gyms")
        .await;

    assert_eq!(get_every_report(&gym).await, expected_reports);
}

#[tokio::test(flavor = "multi_thread")]
async fn merging_during_payments_loses_none() {
    let gym = TestGym::create().await;
    let payments = join_all((0..12).map(|_| create_payment(&gym, "10", json!({}))));
    let merge = async || {
        for _ in 0..20 {
            gym.server
                .execute_sql("SELECT merge_report_changes(id) FROM gyms")
                .await;
        }
    };

    tokio::join!(payments, merge(), merge());

    assert_eq!(
        get_report(&gym, "revenue", JANUARY).await["total"],
        "120.00"
    );
}
