use crate::auth::{EMAIL, get_me, start_with_owner};
use crate::support::*;

async fn refresh_tokens(server: &TestServer, tokens: &Value) -> Reply {
    let body = json!({"refreshToken": tokens["refreshToken"]});
    server.anonymous.post("/auth/refresh", body).await
}

#[tokio::test(flavor = "multi_thread")]
async fn access_token_expires_after_15_minutes() {
    let server = start_with_owner().await;
    let tokens = server.fetch_tokens(EMAIL).await;

    server.clock.advance(SignedDuration::from_mins(15));

    get_me(&server, &tokens["accessToken"])
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test(flavor = "multi_thread")]
async fn refresh_token_is_not_an_access_token() {
    let server = start_with_owner().await;
    let tokens = server.fetch_tokens(EMAIL).await;

    get_me(&server, &tokens["refreshToken"])
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test(flavor = "multi_thread")]
async fn refresh_token_stays_valid_until_its_successor_is_used() {
    let server = start_with_owner().await;
    let first = server.fetch_tokens(EMAIL).await;
    refresh_tokens(&server, &first).await.expect_ok();

    let retried = refresh_tokens(&server, &first).await.expect_ok();

    assert_eq!(refresh_tokens(&server, &retried).await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn reusing_a_superseded_refresh_token_revokes_the_family() {
    let server = start_with_owner().await;
    let first = server.fetch_tokens(EMAIL).await;
    let second = refresh_tokens(&server, &first).await.expect_ok();
    let third = refresh_tokens(&server, &second).await.expect_ok();

    refresh_tokens(&server, &first)
        .await
        .assert_error(401, "unauthenticated");

    refresh_tokens(&server, &third)
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test(flavor = "multi_thread")]
async fn sign_out_revokes_both_tokens() {
    let server = start_with_owner().await;
    let tokens = server.fetch_tokens(EMAIL).await;

    let body = json!({"refreshToken": tokens["refreshToken"]});
    server
        .anonymous
        .post("/auth/sign-out", body)
        .await
        .expect_ok();

    refresh_tokens(&server, &tokens)
        .await
        .assert_error(401, "unauthenticated");
    get_me(&server, &tokens["accessToken"])
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test(flavor = "multi_thread")]
async fn sign_out_everywhere_ends_only_the_sessions_of_the_account() {
    let server = start_with_owner().await;
    let owner = server.sign_in(EMAIL).await;
    let second_session = server.sign_in(EMAIL).await;
    server.create_owner("other@example.com").await;
    let other = server.sign_in("other@example.com").await;

    let reply = owner.post("/auth/sign-out-everywhere", json!({}));
    reply.await.expect_ok();

    assert_eq!(owner.get("/me").await.status, 401);
    assert_eq!(second_session.get("/me").await.status, 401);
    assert_eq!(other.get("/me").await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn sign_out_everywhere_closes_web_sockets() {
    let gym = TestGym::create().await;
    let mut socket = gym.server.subscribe(&gym.admin).await;

    let reply = gym.admin.post("/auth/sign-out-everywhere", json!({}));
    reply.await.expect_ok();

    assert_eq!(socket.receive_close_code().await, 1012);
}
