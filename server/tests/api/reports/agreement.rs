use super::*;

/// Clocks in America/Chicago go back an hour on this date, so it has 25 hours.
const DATE: &str = "2026-11-01";

/// Leaves a revenue of 100 + 200 + 400 + 800 − 50 − 25 = 1,425 on `DATE`, in 6 entries.
async fn create_day_of_payments(gym: &TestGym) {
    let pay_at = async |time: &str, amount: &str, method: &str| {
        gym.server.set_time(time);
        create_payment(gym, amount, json!({"method": method})).await
    };
    let previous_day_payment = pay_at("2026-10-31T23:55:00-05:00", "3000", "cash").await;
    let deleted_member_payment = pay_at("2026-11-01T00:05:00-05:00", "100", "cash").await;
    let first_pass_payment = pay_at("2026-11-01T01:30:00-05:00", "200", "card").await;
    pay_at("2026-11-01T01:30:00-06:00", "400", "online").await;
    refund_payment(gym, &previous_day_payment, "50").await;
    gym.server.run_jobs().await;
    refund_payment(gym, &first_pass_payment, "25").await;
    gym.delete_member(&json!({"id": deleted_member_payment["memberId"]}))
        .await;

    gym.server.set_time("2026-11-01T23:58:00-06:00");
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let member = gym.create_member(json!({})).await;
    let taken_offline = json!({"paidAt": "2026-11-01T23:30:00-06:00"});
    let body = gym.build_payment_request(&member, "800", taken_offline);
    gym.server.set_time("2026-11-02T08:00:00-06:00");
    staff.post("/payments", body).await.expect_ok();
    pay_at("2026-11-02T08:05:00-06:00", "7000", "cash").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn dashboard_report_daily_revenue_staff_performance_and_files_agree() {
    let gym = TestGym::create_with(json!({"timezone": "America/Chicago"})).await;
    create_day_of_payments(&gym).await;
    let day = format!("from={DATE}&to={DATE}");
    let daily_revenue_path = format!("/daily-revenue?branchId={}&date={DATE}", gym.branch_id);

    let dashboard = gym.admin.get("/dashboard").await.expect_ok();
    let report = get_report(&gym, "revenue", &day).await;
    let daily_revenue = gym.admin.get(&daily_revenue_path).await.expect_ok();
    let staff = get_report(&gym, "staff", &day).await;
    let summary = get_report(&gym, "revenue/export-summary", &day).await;
    let revenue_rows = download_rows(&gym, "revenue", &day).await;
    let accounting_rows = download_rows(&gym, "accounting", &day).await;
    let staff_rows = download_rows(&gym, "staff", &day).await;

    let totals = json!({
        "dashboard": dashboard["revenueByDay"][12],
        "report": report["total"],
        "dayClose": daily_revenue["total"],
        "staff": staff["total"],
        "exportSummary": summary["total"],
        "revenueFile": sum_column(&revenue_rows, "Amount"),
        "accountingFile": sum_column(&accounting_rows, "Amount"),
        "staffFile": sum_column(&staff_rows, "Fees Collected"),
    });
    for (source, total) in totals.as_object().unwrap() {
        assert_eq!(total, "1425.00", "{source}");
    }
    assert_eq!(report["byMethod"], daily_revenue["byMethod"]);
    assert_eq!(
        pluck_field(staff["items"].as_array().unwrap(), "revenue"),
        pluck_field(daily_revenue["byCollector"].as_array().unwrap(), "total"),
    );
    assert_eq!((&summary["rowCount"], revenue_rows.len()), (&json!(6), 6));
}
