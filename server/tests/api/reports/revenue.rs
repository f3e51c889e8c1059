use super::*;

#[tokio::test(flavor = "multi_thread")]
async fn october_in_kolkata_is_300_in_the_report_and_in_the_file() {
    let gym = TestGym::create().await;
    for (amount, time) in [
        ("100", "2027-10-01T00:10:00+05:30"),
        ("200", "2027-10-31T23:50:00+05:30"),
        ("400", "2027-11-01T05:15:00+05:30"),
    ] {
        gym.server.set_time(time);
        create_payment(&gym, amount, json!({})).await;
    }
    let october = "from=2027-10-01&to=2027-10-31";

    let report = get_report(&gym, "revenue", october).await;
    let rows = download_rows(&gym, "revenue", october).await;

    assert_eq!(report["total"], "300.00");
    assert_eq!(sum_column(&rows, "Amount"), "300.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn refund_counts_on_its_own_date() {
    let gym = TestGym::create().await;
    let payment = create_payment(&gym, "1000", json!({})).await;
    gym.set_date("2027-02-03");
    refund_payment(&gym, &payment, "1000").await;

    let january = get_report(&gym, "revenue", JANUARY).await;
    let february = get_report(&gym, "revenue", "from=2027-02-01&to=2027-02-28").await;

    assert_eq!(january["total"], "1000.00");
    assert_eq!(february["refunded"], "1000.00");
    assert_eq!(
        february["series"][2],
        json!({"date": "2027-02-03", "total": "-1000.00"})
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn pending_payment_counts_on_the_date_of_its_confirmation() {
    let gym = TestGym::create().await;
    let payment = create_payment(&gym, "500", json!({"method": "bank", "isPending": true})).await;
    assert_eq!(get_report(&gym, "revenue", JANUARY).await["total"], "0.00");

    gym.set_date("2027-01-12");
    let path = format!("/payments/{}/confirmation", get_id(&payment));
    gym.admin.post(&path, json!({})).await.expect_ok();

    let report = get_report(&gym, "revenue", JANUARY).await;
    assert_eq!(report["total"], "500.00");
    assert_eq!(report["series"][11]["total"], "500.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn revenue_is_split_by_method() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let card = json!({"method": "card"});
    let payment = gym.record_payment(&member, "900", card).await.expect_ok();
    refund_payment(&gym, &payment, "100").await;
    create_payment(&gym, "50", json!({})).await;

    let report = get_report(&gym, "revenue", JANUARY).await;

    assert_eq!(
        report["byMethod"][0],
        json!({"method": "card", "total": "800.00"})
    );
    assert_eq!(
        report["byMethod"][1],
        json!({"method": "cash", "total": "50.00"})
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn revenue_is_split_by_plan() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({})).await;
    let card = json!({"method": "card"});
    let payment = gym.record_payment(&member, "900", card).await.expect_ok();
    refund_payment(&gym, &payment, "100").await;
    create_payment(&gym, "50", json!({})).await;

    let report = get_report(&gym, "revenue", JANUARY).await;

    let by_plan = report["byPlan"].as_array().unwrap();
    assert_eq!(
        pluck_field(by_plan, "planName"),
        [json!("Monthly"), Value::Null]
    );
    assert_eq!(pluck_field(by_plan, "total"), ["800.00", "50.00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn tax_is_net_of_refunds_and_equals_the_file() {
    let gym = TestGym::create().await;
    gym.update_settings(json!({"taxRate": "5"}))
        .await
        .expect_ok();
    let payment = create_payment(&gym, "1500", json!({})).await;
    refund_payment(&gym, &payment, "210").await;

    let report = get_report(&gym, "revenue", JANUARY).await;
    let rows = download_rows(&gym, "revenue", JANUARY).await;

    assert_eq!(report["tax"], "61.43");
    assert_eq!(sum_column(&rows, "Tax"), "61.43");
}

#[tokio::test(flavor = "multi_thread")]
async fn unpaid_sale_is_sold_and_outstanding_but_not_revenue() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let plan = gym.create_plan(json!({})).await;
    gym.sell_plan(&member, &plan, json!({"discount": "100"}))
        .await
        .expect_ok();

    let report = get_report(&gym, "revenue", JANUARY).await;

    let figures = ["total", "sold", "discounts", "outstanding"].map(|field| &report[field]);
    assert_eq!(figures, ["0.00", "900.00", "100.00", "900.00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn running_month_is_compared_with_the_same_days_of_the_last() {
    let gym = TestGym::create().await;
    create_payment(&gym, "100", json!({})).await;
    gym.set_date("2027-01-20");
    create_payment(&gym, "200", json!({})).await;
    gym.set_date("2027-02-15");

    let report = get_report(&gym, "revenue", "from=2027-02-01&to=2027-02-28").await;

    assert_eq!(
        report["previousPeriod"],
        json!({"from": "2027-01-01", "to": "2027-01-15"})
    );
    assert_eq!(report["previous"]["total"], "100.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn range_across_months_counts_each_date_once() {
    let gym = TestGym::create().await;
    for date in [
        "2027-01-10",
        "2027-01-31",
        "2027-02-01",
        "2027-03-01",
        "2027-03-02",
    ] {
        gym.set_date(date);
        create_payment(&gym, "10", json!({})).await;
    }

    let report = get_report(&gym, "revenue", "from=2027-01-11&to=2027-03-01").await;

    assert_eq!(report["total"], "30.00");
}

#[tokio::test(flavor = "multi_thread")]
async fn branch_filter_selects_one_branch_and_its_absence_all() {
    let gym = TestGym::create().await;
    let other_branch_id = gym.create_branch("Hillcrest").await;
    create_payment(&gym, "100", json!({})).await;
    create_payment(&gym, "20", json!({"branchId": other_branch_id})).await;
    create_payment(&gym.create_other_gym().await, "3", json!({})).await;

    let one = get_report(
        &gym,
        "revenue",
        &format!("{JANUARY}&branchId={other_branch_id}"),
    )
    .await;
    let all = get_report(&gym, "revenue", JANUARY).await;

    assert_eq!([&one["total"], &all["total"]], ["20.00", "120.00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn period_must_span_1_to_366_days() {
    let gym = TestGym::create().await;
    get_report(&gym, "revenue", "from=2028-01-01&to=2028-12-31").await;

    for query in [
        "from=2028-01-01&to=2029-01-01",
        "from=2027-01-02&to=2027-01-01",
    ] {
        let reply = gym.admin.get(&format!("/reports/revenue?{query}")).await;
        reply.assert_invalid_field("to");
    }
}
