//! Conventions that hold for every route.

use reqwest::Method;

use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn health_returns_200_when_the_database_answers() {
    let server = TestServer::start().await;

    assert_eq!(server.anonymous.get("/health").await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn unknown_route_returns_a_json_404() {
    let server = TestServer::start().await;

    server
        .anonymous
        .get("/nothing")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn malformed_path_id_returns_a_json_404() {
    let gym = TestGym::create().await;

    gym.admin
        .get("/members/42")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn malformed_json_returns_422() {
    let server = TestServer::start().await;

    let request = server
        .anonymous
        .build_request(Method::POST, "/auth/code")
        .body("{");

    Reply::receive(request)
        .await
        .assert_error(422, "invalid_field");
}

#[tokio::test(flavor = "multi_thread")]
async fn missing_nested_field_is_named_by_its_path() {
    let gym = TestGym::create().await;
    let record = json!({"id": generate_id()});

    let payment = json!({"id": generate_id(), "method": "cash"});
    let reply = gym
        .sell_plan(&record, &record, json!({"payment": payment}))
        .await;

    reply.assert_invalid_field("payment.amount");
}

#[tokio::test(flavor = "multi_thread")]
async fn invalid_query_parameter_is_named() {
    let gym = TestGym::create().await;

    for (name, value) in [("limit", "201"), ("cursor", "x"), ("status", "gone")] {
        gym.admin
            .get(&format!("/members?{name}={value}"))
            .await
            .assert_invalid_field(name);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn oversized_body_returns_413() {
    let server = TestServer::start().await;

    let body = json!({"email": "a".repeat(70_000)});

    server
        .anonymous
        .post("/auth/code", body)
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test(flavor = "multi_thread")]
async fn id_of_a_record_that_the_server_created_returns_409() {
    let gym = TestGym::create().await;
    let device = gym.create_device(json!({})).await;
    let member = gym.create_enrolled_member("42").await;
    gym.set_date("2027-01-11");
    gym.post_punch(&device, "42", "2027-01-11T04:00:00Z")
        .await
        .expect_ok();
    let attendance = gym.admin.list("/attendance/open").await.remove(0);
    gym.set_date("2027-01-12");

    let reply = gym.check_in(&member, json!({"id": attendance["id"]})).await;

    reply.assert_error(409, "idempotency_conflict");
}

#[tokio::test(flavor = "multi_thread")]
async fn reply_forbids_caching() {
    let gym = TestGym::create().await;

    let request = gym.admin.build_request(Method::GET, "/members");
    let response = request.send().await.unwrap();

    assert_eq!(response.headers()["cache-control"], "no-store");
}
