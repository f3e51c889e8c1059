use frontrack_server::http::rate_limits::{MAX_DEVICE_REQUESTS, MAX_SIGN_IN_REQUESTS};
use reqwest::{Method, Response};

use crate::support::*;

const EMAIL: &str = "owner@example.com";
const MAX_SENT_CODE_COUNT: usize = 10;

async fn post_from(server: &TestServer, address: &str, path: &str) -> Response {
    let request = server.anonymous.build_request(Method::POST, path);
    let request = request.header("X-Forwarded-For", address);
    request.send().await.unwrap()
}

/// Returns the number of admitted requests and the first 429. A window may end on the way.
async fn exhaust_limit(server: &TestServer, path: &str, limit: u64) -> (u64, Response) {
    for admitted_count in 0..limit * 3 {
        let response = post_from(server, "203.0.113.1", path).await;
        if response.status() == 429 {
            return (admitted_count, response);
        }
    }
    panic!("{path} was never limited");
}

async fn request_all_codes(server: &TestServer) -> String {
    server.create_owner(EMAIL).await;
    for _ in 1..MAX_SENT_CODE_COUNT {
        server.request_code(EMAIL).await;
    }
    server.request_code(EMAIL).await
}

#[tokio::test(flavor = "multi_thread")]
async fn sign_in_past_the_rate_returns_429_with_retry_after() {
    let server = TestServer::start().await.start_proxied_instance();

    // The router decodes %61 to "a".
    let (count, response) = exhaust_limit(&server, "/%61uth/code", MAX_SIGN_IN_REQUESTS).await;

    assert!(count >= MAX_SIGN_IN_REQUESTS);
    assert!(response.headers().contains_key("retry-after"));
    let body: Value = response.json().await.unwrap();
    assert_eq!(body["code"], "rate_limited");
}

#[tokio::test(flavor = "multi_thread")]
async fn exhausted_rate_leaves_other_addresses_and_routes_alone() {
    let server = TestServer::start().await.start_proxied_instance();
    exhaust_limit(&server, "/auth/code", MAX_SIGN_IN_REQUESTS).await;

    for (address, path, expected_status) in [
        ("203.0.113.2", "/auth/code", 422),
        ("203.0.113.1", "/device/punch", 422),
        ("203.0.113.1", "/payments", 401),
    ] {
        let response = post_from(&server, address, path).await;
        assert_eq!(response.status(), expected_status, "{address} {path}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn device_route_is_limited_at_its_own_rate() {
    let server = TestServer::start().await.start_proxied_instance();

    let (count, _) = exhaust_limit(&server, "/device/punch", MAX_DEVICE_REQUESTS).await;

    assert!(count >= MAX_DEVICE_REQUESTS);
}

#[tokio::test(flavor = "multi_thread")]
async fn code_past_the_cap_is_refused_and_the_last_one_still_works() {
    let server = TestServer::start().await;
    let code = request_all_codes(&server).await;

    let reply = server.anonymous.post("/auth/code", json!({"email": EMAIL}));

    reply.await.assert_error(429, "rate_limited");
    let mail = server.mailer.list_mail(Some(EMAIL));
    assert_eq!(mail.len(), MAX_SENT_CODE_COUNT);
    let body = json!({"email": EMAIL, "code": code});
    let reply = server.anonymous.post("/auth/verify", body);
    reply.await.expect_ok();
}

#[tokio::test(flavor = "multi_thread")]
async fn code_cap_ends_when_the_last_code_expires() {
    let server = TestServer::start().await;
    request_all_codes(&server).await;

    server.set_time("2027-01-10T04:40:00Z");

    let reply = server.anonymous.post("/auth/code", json!({"email": EMAIL}));
    assert_eq!(reply.await.status, 204);
}
