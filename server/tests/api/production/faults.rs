use std::sync::Mutex;

use diesel_async::SimpleAsyncConnection;
use frontrack_test_support::database::connect_to_server;
use reqwest::Method;

use super::deployment::Deployment;
use crate::support::*;

const SENDER_COUNT: usize = 4;
const PAYMENTS_BEFORE_FAULT: usize = 12;

struct PaymentStream {
    acknowledged_ids: Vec<Value>,
    /// The last request of each sender, and its status if a reply came.
    failures: Vec<(Value, Option<u16>)>,
}

/// Sends payments in parallel, runs `inject_fault` among them, and stops when every sender failed.
async fn stream_payments(gym: &TestGym, inject_fault: impl AsyncFnOnce()) -> PaymentStream {
    let acknowledged_ids = Mutex::new(Vec::new());
    let senders = (0..SENDER_COUNT).map(|_| gym.create_member(json!({})));
    let members = join_all(senders).await;
    let send_payments = async |member: &Value| loop {
        let body = gym.build_payment_request(member, "10", json!({}));
        let request = gym.admin.build_request(Method::POST, "/payments");
        let response = request.json(&body).send().await;
        match response.ok().map(|response| response.status().as_u16()) {
            Some(200) => acknowledged_ids.lock().unwrap().push(body["id"].clone()),
            status => return (body, status),
        }
    };
    let fault = async {
        wait_until("payments flow", async || {
            acknowledged_ids.lock().unwrap().len() >= PAYMENTS_BEFORE_FAULT
        })
        .await;
        inject_fault().await;
    };
    let senders = join_all(members.iter().map(send_payments));
    let (failures, ()) = tokio::join!(senders, fault);
    PaymentStream {
        acknowledged_ids: acknowledged_ids.into_inner().unwrap(),
        failures,
    }
}

/// Retries the failed requests as the app does, then expects each payment once and no receipt gap.
async fn assert_payments_intact(gym: &TestGym, stream: PaymentStream) {
    let mut expected_ids = stream.acknowledged_ids;
    for (body, _) in stream.failures {
        expected_ids.push(body["id"].clone());
        gym.admin.post("/payments", body).await.expect_ok();
    }
    let payments = gym.admin.list_all_pages("/payments?limit=200").await;
    let mut actual_ids = pluck_field(&payments, "id");
    actual_ids.sort_by_key(Value::to_string);
    expected_ids.sort_by_key(Value::to_string);
    assert_eq!(actual_ids, expected_ids);

    let mut receipt_numbers: Vec<usize> = (payments.iter())
        .map(|payment| payment["receiptNo"].as_str().unwrap())
        .map(|text| text.rsplit('-').next().unwrap().parse().unwrap())
        .collect();
    receipt_numbers.sort_unstable();
    assert_eq!(receipt_numbers, Vec::from_iter(1..=payments.len()));
}

async fn execute_on_database_server(server: &TestServer, sql: &str) {
    let mut connection = connect_to_server(&server.database.url).await.unwrap();
    connection.batch_execute(sql).await.unwrap();
}

#[tokio::test(flavor = "multi_thread")]
async fn killed_server_loses_no_acknowledged_payment() {
    let mut deployment = Deployment::start().await;

    let kill_server = async || deployment.process.send_signal("KILL");
    let stream = stream_payments(&deployment.gym, kill_server).await;

    deployment.restart().await;
    assert_payments_intact(&deployment.gym, stream).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn database_outage_returns_503_and_loses_no_acknowledged_payment() {
    let deployment = Deployment::start().await;
    let (gym, name) = (&deployment.gym, &deployment.gym.server.database.name);
    let allow_connections = async |is_allowed: bool| {
        let sql = format!("ALTER DATABASE {name} ALLOW_CONNECTIONS {is_allowed}");
        execute_on_database_server(&gym.server, &sql).await;
    };
    let terminate_sql =
        format!("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '{name}'");

    let stream = stream_payments(gym, async || {
        allow_connections(false).await;
        // Repeated, because a connection that was being opened is not listed yet.
        wait_until("no connection is left", async || {
            let mut connection = connect_to_server(&gym.server.database.url).await.unwrap();
            let query = diesel::sql_query(&terminate_sql);
            let count = diesel_async::RunQueryDsl::execute(query, &mut connection);
            count.await.unwrap() == 0
        })
        .await;
    })
    .await;

    for (_, status) in &stream.failures {
        assert_eq!(*status, Some(503), "{}", deployment.process.read_output());
    }
    let health = gym.admin.get("/health").await;
    health.assert_error(503, "database_unavailable");
    allow_connections(true).await;
    assert_payments_intact(gym, stream).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn sigterm_finishes_the_request_in_progress() {
    const IS_BLOCKED_SQL: &str = "SELECT count(*) > 0 FROM pg_locks
        WHERE NOT granted AND relation = 'receipt_counters'::regclass
        AND database = (SELECT oid FROM pg_database WHERE datname = current_database())";
    let mut deployment = Deployment::start().await;
    let (gym, process) = (&deployment.gym, &deployment.process);
    let member = gym.create_member(json!({})).await;
    let mut blocker = gym.server.state.get_connection().await.unwrap();
    let lock = blocker.batch_execute("BEGIN; LOCK receipt_counters");
    lock.await.unwrap();

    let (reply, ()) = tokio::join!(gym.record_payment(&member, "10", json!({})), async {
        wait_until("the payment is blocked", async || {
            gym.server.query_text(IS_BLOCKED_SQL).await == "true"
        })
        .await;
        process.send_signal("TERM");
        wait_until("the shutdown begins", async || {
            process.read_output().contains("graceful worker shutdown")
        })
        .await;
        blocker.batch_execute("COMMIT").await.unwrap();
    });

    assert_eq!(reply.status, 200);
    assert!(deployment.process.wait_for_exit().await.success());
}
