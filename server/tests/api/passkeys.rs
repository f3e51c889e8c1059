use actix_web::test::{TestRequest, call_and_read_body_json, call_service, init_service};
use diesel::QueryDsl;
use diesel_async::RunQueryDsl;
use frontrack_server::db::schema::passkeys;
use frontrack_server::domain::passkeys::RelyingParty;
use frontrack_server::http::build_app;
use frontrack_test_support::passkeys::{IOS_ORIGIN, SoftwareAuthenticator};

use crate::support::*;

const EMAIL: &str = "owner@example.com";
/// The unpadded base64url form of the byte 0xFB, 32 times.
const ANDROID_ORIGIN: &str = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s";

/// An authenticator with one registered passkey.
struct Phone {
    authenticator: SoftwareAuthenticator,
    credential_id: String,
    passkey: Value,
}

impl Phone {
    async fn register(client: &Client) -> Self {
        let authenticator = SoftwareAuthenticator::default();
        let request = build_registration(client, &authenticator).await;
        Self {
            authenticator,
            credential_id: get_id(&request["credential"]).to_owned(),
            passkey: client.post("/passkeys", request).await.expect_ok(),
        }
    }

    async fn build_assertion(&self, server: &TestServer, origin: &str) -> Value {
        let reply = server.anonymous.post("/auth/passkey/challenge", json!({}));
        let challenge = reply.await.expect_ok();
        let options = challenge["options"].clone();
        let credential =
            (self.authenticator).create_assertion(origin, &self.credential_id, options);
        json!({"ceremonyId": challenge["ceremonyId"], "credential": credential.unwrap()})
    }

    async fn sign_in(&self, server: &TestServer) -> Reply {
        verify_assertion(server, self.build_assertion(server, IOS_ORIGIN).await).await
    }
}

async fn build_registration(client: &Client, authenticator: &SoftwareAuthenticator) -> Value {
    let reply = client.post("/passkeys/challenge", json!({}));
    let challenge = reply.await.expect_ok();
    let credential = authenticator.create_credential(IOS_ORIGIN, challenge["options"].clone());
    json!({"ceremonyId": challenge["ceremonyId"], "name": "iPhone", "credential": credential.unwrap()})
}

async fn verify_assertion(server: &TestServer, request: Value) -> Reply {
    server.anonymous.post("/auth/passkey/verify", request).await
}

async fn sign_in_owner(server: &TestServer, email: &str) -> Client {
    server.create_owner(email).await;
    server.sign_in(email).await
}

async fn start_with_passkey() -> (TestServer, Client, Phone) {
    let server = TestServer::start().await;
    let owner = sign_in_owner(&server, EMAIL).await;
    let phone = Phone::register(&owner).await;
    (server, owner, phone)
}

#[tokio::test(flavor = "multi_thread")]
async fn passkey_signs_in_as_its_account_on_any_instance() {
    let (server, owner, phone) = start_with_passkey().await;
    let request = phone.build_assertion(&server, IOS_ORIGIN).await;

    let reply = verify_assertion(&server.start_second_instance(), request).await;

    let client = server
        .anonymous
        .with_token(&reply.expect_ok()["accessToken"]);
    assert_eq!(client.get("/me").await.expect_ok()["email"], EMAIL);
    assert!(owner.list("/passkeys").await[0]["lastUsedAt"].is_string());
}

#[tokio::test(flavor = "multi_thread")]
async fn assertion_from_the_android_app_is_accepted() {
    let (server, _, phone) = start_with_passkey().await;
    let request = phone.build_assertion(&server, ANDROID_ORIGIN).await;

    assert_eq!(verify_assertion(&server, request).await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn replayed_assertion_is_refused_because_its_ceremony_is_deleted() {
    let (server, _, phone) = start_with_passkey().await;
    let request = phone.build_assertion(&server, IOS_ORIGIN).await;
    verify_assertion(&server, request.clone()).await.expect_ok();

    let reply = verify_assertion(&server, request).await;

    reply.assert_error(409, "passkey_refused");
    // A synced passkey has no signature counter, so the counter must not be what refuses it.
    assert_eq!(
        reply.body["message"],
        "ceremonyId is unknown, used or expired"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn assertion_for_another_challenge_is_refused() {
    let (server, _, phone) = start_with_passkey().await;
    let other_request = phone.build_assertion(&server, IOS_ORIGIN).await;
    let mut request = phone.build_assertion(&server, IOS_ORIGIN).await;
    request["ceremonyId"] = other_request["ceremonyId"].clone();

    let reply = verify_assertion(&server, request).await;

    reply.assert_error(409, "passkey_refused");
}

#[tokio::test(flavor = "multi_thread")]
async fn assertion_from_a_foreign_origin_is_refused() {
    let (server, _, phone) = start_with_passkey().await;

    for origin in ["https://other.test", "android:apk-key-hash:AAAA"] {
        let request = phone.build_assertion(&server, origin).await;
        let reply = verify_assertion(&server, request).await;
        reply.assert_error(409, "passkey_refused");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn assertion_signed_with_a_foreign_key_is_refused() {
    let (server, _, phone) = start_with_passkey().await;
    let other_phone = Phone::register(&sign_in_owner(&server, "other@example.com").await).await;
    let mut request = other_phone.build_assertion(&server, IOS_ORIGIN).await;
    request["credential"]["id"] = json!(phone.credential_id);
    request["credential"]["rawId"] = json!(phone.credential_id);

    let reply = verify_assertion(&server, request).await;

    reply.assert_error(409, "passkey_refused");
}

#[tokio::test(flavor = "multi_thread")]
async fn challenge_expires_after_five_minutes() {
    let (server, _, phone) = start_with_passkey().await;
    let request = phone.build_assertion(&server, IOS_ORIGIN).await;
    server.set_time("2027-01-10T04:35:00Z");

    let reply = verify_assertion(&server, request).await;

    reply.assert_error(409, "passkey_refused");
}

#[tokio::test(flavor = "multi_thread")]
async fn passkey_signs_in_while_codes_are_locked() {
    let (server, _, phone) = start_with_passkey().await;
    for _ in 0..5 {
        let body = json!({"email": EMAIL, "code": "wrong!"});
        server.anonymous.post("/auth/verify", body).await;
    }
    let reply = server.anonymous.post("/auth/code", json!({"email": EMAIL}));
    reply.await.assert_error(429, "account_locked");

    assert_eq!(phone.sign_in(&server).await.status, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn removed_passkey_does_not_sign_in() {
    let (server, owner, phone) = start_with_passkey().await;

    let path = format!("/passkeys/{}", get_id(&phone.passkey));
    owner.delete(&path).await.expect_ok();

    let reply = phone.sign_in(&server).await;
    reply.assert_error(409, "passkey_unknown");
}

#[tokio::test(flavor = "multi_thread")]
async fn passkey_of_a_deactivated_user_does_not_sign_in() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let phone = Phone::register(&staff).await;
    let user = staff.get("/me").await.expect_ok();

    let reply = gym.update_user(&user, json!({"active": false}));
    reply.await.expect_ok();

    let reply = phone.sign_in(&gym.server).await;
    reply.assert_error(404, "account_not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn another_account_neither_lists_nor_removes_a_passkey() {
    let (server, owner, phone) = start_with_passkey().await;
    let other = sign_in_owner(&server, "other@example.com").await;

    let path = format!("/passkeys/{}", get_id(&phone.passkey));
    let reply = other.delete(&path).await;

    reply.assert_error(404, "not_found");
    assert!(other.list("/passkeys").await.is_empty());
    assert_eq!(owner.list("/passkeys").await, [phone.passkey]);
}

#[tokio::test(flavor = "multi_thread")]
async fn registration_challenge_of_another_account_is_refused() {
    let (server, owner, phone) = start_with_passkey().await;
    let other = sign_in_owner(&server, "other@example.com").await;
    let request = build_registration(&owner, &phone.authenticator).await;

    let reply = other.post("/passkeys", request).await;

    reply.assert_error(409, "passkey_refused");
    assert!(other.list("/passkeys").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn registration_requires_a_resident_key() {
    let (_server, owner, _) = start_with_passkey().await;

    let reply = owner.post("/passkeys/challenge", json!({})).await;

    let selection = &reply.body["options"]["authenticatorSelection"];
    assert_eq!(selection["residentKey"], "required");
}

#[tokio::test(flavor = "multi_thread")]
async fn credential_id_is_not_stored() {
    let (server, _, phone) = start_with_passkey().await;
    phone.sign_in(&server).await.expect_ok();

    let mut connection = server.state.get_connection().await.unwrap();
    let query = passkeys::table.select(passkeys::credential);
    let stored: String = query.get_result(&mut connection).await.unwrap();

    assert!(!stored.contains(&phone.credential_id));
}

#[tokio::test(flavor = "multi_thread")]
async fn well_known_files_name_the_apps() {
    let server = TestServer::start().await;

    let apple = (server.anonymous).get("/.well-known/apple-app-site-association");
    let android = server.anonymous.get("/.well-known/assetlinks.json");

    let expected = json!({"webcredentials": {"apps": ["DEVTEAM000.app.frontrack"]}});
    assert_eq!(apple.await.expect_ok(), expected);
    let target = &android.await.expect_ok()[0]["target"];
    assert_eq!(target["package_name"], "app.frontrack");
    assert_eq!(target["sha256_cert_fingerprints"][0], ["FB"; 32].join(":"));
}

#[tokio::test(flavor = "multi_thread")]
async fn unconfigured_server_offers_no_passkeys() {
    let server = TestServer::start().await;
    let mut state = server.state.clone();
    state.relying_party = None;
    let app = init_service(build_app(state)).await;

    let request = TestRequest::get().uri("/auth/methods");
    let request = request.peer_addr(([127, 0, 0, 1], 1).into());
    let methods: Value = call_and_read_body_json(&app, request.to_request()).await;
    let request = TestRequest::get().uri("/.well-known/assetlinks.json");
    let asset_links = call_service(&app, request.to_request()).await;

    assert_eq!(methods, json!({"passkeyPlatforms": []}));
    assert_eq!(asset_links.status().as_u16(), 404);
}

#[test]
fn malformed_settings_are_refused() {
    let app_id = Some("TEAM.app.frontrack".to_owned());

    assert!(RelyingParty::new("https://gym.example.com", app_id, None).is_err());
    assert!(RelyingParty::new("gym.example.com", None, Some("AB:CD".to_owned())).is_err());
    assert!(RelyingParty::new("gym.example.com", None, None).is_err());
}
