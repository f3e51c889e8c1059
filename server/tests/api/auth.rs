use crate::support::*;

pub const EMAIL: &str = "owner@example.com";
const WRONG_CODE: &str = "wrong!";

pub async fn start_with_owner() -> TestServer {
    let server = TestServer::start().await;
    server.create_owner(EMAIL).await;
    server
}

async fn verify_code(server: &TestServer, code: &str) -> Reply {
    let body = json!({"email": EMAIL, "code": code});
    server.anonymous.post("/auth/verify", body).await
}

async fn fail_verification(server: &TestServer, failure_count: usize) {
    for _ in 0..failure_count {
        verify_code(server, WRONG_CODE)
            .await
            .assert_error(401, "invalid_code");
    }
}

pub async fn get_me(server: &TestServer, token: &Value) -> Reply {
    server.anonymous.with_token(token).get("/me").await
}

#[tokio::test(flavor = "multi_thread")]
async fn new_owner_signs_in_as_an_admin_with_no_gym() {
    let server = start_with_owner().await;
    let tokens = server.fetch_tokens(EMAIL).await;

    let me = get_me(&server, &tokens["accessToken"]).await.expect_ok();

    assert_eq!((&me["role"], &me["gym"]), (&json!("admin"), &Value::Null));
}

#[tokio::test(flavor = "multi_thread")]
async fn request_code_returns_404_for_an_unknown_email() {
    let server = start_with_owner().await;

    let body = json!({"email": "stranger@example.com"});
    let reply = server.anonymous.post("/auth/code", body).await;

    reply.assert_error(404, "account_not_found");
    assert!(server.mailer.list_mail(None).is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn request_code_ignores_case_and_spaces_in_the_email() {
    let server = start_with_owner().await;

    let body = json!({"email": " Owner@Example.COM "});
    server.anonymous.post("/auth/code", body).await.expect_ok();

    assert_eq!(server.mailer.list_mail(Some(EMAIL)).len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn request_code_returns_503_when_mail_fails() {
    let server = start_with_owner().await;
    server.mailer.set_failing(true);

    let reply = server
        .anonymous
        .post("/auth/code", json!({"email": EMAIL}))
        .await;

    reply.assert_error(503, "mail_unavailable");
}

#[tokio::test(flavor = "multi_thread")]
async fn code_works_once() {
    let server = start_with_owner().await;
    let code = server.request_code(EMAIL).await;
    verify_code(&server, &code).await.expect_ok();

    verify_code(&server, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test(flavor = "multi_thread")]
async fn code_expires_after_10_minutes() {
    let server = start_with_owner().await;
    let code = server.request_code(EMAIL).await;

    server.clock.advance(SignedDuration::from_mins(10));

    verify_code(&server, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test(flavor = "multi_thread")]
async fn new_code_cancels_the_old_one() {
    let server = start_with_owner().await;
    let old_code = server.request_code(EMAIL).await;

    server.request_code(EMAIL).await;

    verify_code(&server, &old_code)
        .await
        .assert_error(401, "invalid_code");
}

#[tokio::test(flavor = "multi_thread")]
async fn five_failures_lock_the_email() {
    let server = start_with_owner().await;
    let code = server.request_code(EMAIL).await;

    fail_verification(&server, 5).await;

    verify_code(&server, &code)
        .await
        .assert_error(429, "account_locked");
}

#[tokio::test(flavor = "multi_thread")]
async fn new_code_keeps_the_failure_count() {
    let server = start_with_owner().await;
    server.request_code(EMAIL).await;
    fail_verification(&server, 4).await;

    let code = server.request_code(EMAIL).await;
    fail_verification(&server, 1).await;

    verify_code(&server, &code)
        .await
        .assert_error(429, "account_locked");
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_guesses_get_only_five_attempts() {
    let server = start_with_owner().await;
    server.request_code(EMAIL).await;

    let replies = join_all((0..12).map(|_| verify_code(&server, WRONG_CODE))).await;

    assert_eq!(
        replies.iter().filter(|reply| reply.status == 401).count(),
        5
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn lock_ends_after_15_minutes() {
    let server = start_with_owner().await;
    fail_verification(&server, 5).await;

    server.clock.advance(SignedDuration::from_mins(15));

    let code = server.request_code(EMAIL).await;
    assert_eq!(verify_code(&server, &code).await.status, 200);
}
