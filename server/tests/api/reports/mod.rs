mod agreement;
mod attendance;
mod cash_reconciliations;
mod exports;
mod members;
mod revenue;
mod staff;
mod totals;

use std::collections::HashMap;

use frontrack_server::domain::money::Money;

use crate::support::*;

const JANUARY: &str = "from=2027-01-01&to=2027-01-31";

type CsvRow = HashMap<String, String>;

async fn get_report(gym: &TestGym, name: &str, query: &str) -> Value {
    let path = format!("/reports/{name}?{query}");
    gym.admin.get(&path).await.expect_ok()
}

async fn download_rows(gym: &TestGym, kind: &str, query: &str) -> Vec<CsvRow> {
    let file = get_report(gym, &format!("{kind}.csv"), query).await;
    let mut reader = csv::Reader::from_reader(file.as_str().unwrap().as_bytes());
    reader.deserialize().map(Result::unwrap).collect()
}

fn sum_column(rows: &[CsvRow], column: &str) -> String {
    let amounts = rows.iter().map(|row| row[column].parse::<Money>().unwrap());
    amounts.sum::<Money>().to_string()
}

/// Records a payment of a new member.
async fn create_payment(gym: &TestGym, amount: &str, overrides: Value) -> Value {
    let member = gym.create_member(json!({})).await;
    let reply = gym.record_payment(&member, amount, overrides).await;
    reply.expect_ok()
}

async fn refund_payment(gym: &TestGym, payment: &Value, amount: &str) {
    let body = json!({"id": generate_id(), "amount": amount, "reason": "Moved away"});
    let path = format!("/payments/{}/refunds", get_id(payment));
    gym.admin.post(&path, body).await.expect_ok();
}
