use std::net::TcpListener;
use std::sync::Arc;

use actix_web::HttpServer;
use actix_web::dev::ServerHandle;
use frontrack_server::db::connection::build_pool;
use frontrack_server::gateways::clock::Clock;
use frontrack_server::http::build_app;
use frontrack_server::services::live::run_event_relay;
use frontrack_server::services::state::AppState;
use frontrack_server::services::tokens::TokenKind;
use frontrack_server::services::users::create_owner;
use frontrack_test_support::clock::ManualClock;
use frontrack_test_support::mailer::{MemoryMailer, find_sign_in_code};
use frontrack_test_support::passkeys::build_relying_party;
use frontrack_test_support::push::MemoryPushGateway;
use serde_json::{Value, json};
use tokio::task::AbortHandle;

use super::Client;
use super::database::TestDatabase;

/// Sunday 10 January 2027, 10:00 in Asia/Kolkata.
const INITIAL_TIME: &str = "2027-01-10T04:30:00Z";
const JWT_SECRET: &str = "test-only-secret-of-at-least-32-bytes";
const POOL_SIZE: usize = 6;

/// One server instance on a loopback port, with a manual clock and mail held in memory.
pub struct TestServer {
    pub base_url: String,
    pub state: AppState,
    pub clock: Arc<ManualClock>,
    pub mailer: Arc<MemoryMailer>,
    /// The pushes of this instance only.
    pub push_gateway: Arc<MemoryPushGateway>,
    pub anonymous: Client,
    pub database: Arc<TestDatabase>,
    handle: ServerHandle,
    event_relay: AbortHandle,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_on(TestDatabase::create_migrated().await)
    }

    pub fn start_on(database: TestDatabase) -> Self {
        let clock = Arc::new(ManualClock::new(INITIAL_TIME.parse().unwrap()));
        Self::start_instance(Arc::new(database), clock, Arc::default(), "")
    }

    /// Starts another instance with the same database, clock and mailer.
    pub fn start_second_instance(&self) -> Self {
        self.start_instance_trusting("")
    }

    /// Starts another instance that takes the tests for a trusted reverse proxy.
    pub fn start_proxied_instance(&self) -> Self {
        self.start_instance_trusting("127.0.0.1")
    }

    fn start_instance_trusting(&self, trusted_proxies: &str) -> Self {
        Self::start_instance(
            self.database.clone(),
            self.clock.clone(),
            self.mailer.clone(),
            trusted_proxies,
        )
    }

    fn start_instance(
        database: Arc<TestDatabase>,
        clock: Arc<ManualClock>,
        mailer: Arc<MemoryMailer>,
        trusted_proxies: &str,
    ) -> Self {
        let pool = build_pool(&database.url, POOL_SIZE).unwrap();
        let mut state =
            AppState::new(pool, &JWT_SECRET.into(), clock.clone(), mailer.clone()).unwrap();
        state.trusted_proxies = trusted_proxies.parse().unwrap();
        state.relying_party = Some(build_relying_party().unwrap());
        let push_gateway = MemoryPushGateway::install(&mut state);
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let app_state = state.clone();
        let server = HttpServer::new(move || build_app(app_state.clone()))
            .workers(2)
            .disable_signals()
            .listen(listener)
            .unwrap()
            .run();
        let handle = server.handle();
        tokio::spawn(server);
        let relay_state = state.clone();
        let event_relay = tokio::spawn(async move { run_event_relay(&relay_state).await });
        Self {
            anonymous: Client::new(&base_url, state.clone()),
            base_url,
            state,
            clock,
            mailer,
            push_gateway,
            database,
            handle,
            event_relay: event_relay.abort_handle(),
        }
    }

    /// Sets the clock to an RFC 3339 instant.
    pub fn set_time(&self, time: &str) {
        self.clock.set(time.parse().unwrap());
    }

    pub async fn create_owner(&self, email: &str) {
        let connection = self.state.get_connection().await.unwrap();
        let email = email.parse().unwrap();
        create_owner(&connection, &email, self.clock.now())
            .await
            .unwrap();
    }

    /// Asks for a one-time code and reads it from the mail.
    pub async fn request_code(&self, email: &str) -> String {
        let reply = self.anonymous.post("/auth/code", json!({"email": email}));
        reply.await.expect_ok();
        let mail = self.mailer.list_mail(Some(email));
        let code = mail
            .iter()
            .find_map(|mail| find_sign_in_code(&mail.subject));
        code.unwrap().to_owned()
    }

    pub async fn fetch_tokens(&self, email: &str) -> Value {
        let body = json!({"email": email, "code": self.request_code(email).await});
        self.anonymous.post("/auth/verify", body).await.expect_ok()
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let tokens = self.fetch_tokens(email).await;
        let token = tokens["accessToken"].as_str().unwrap();
        let keys = &self.state.token_keys;
        let claims = keys.verify_token(token, TokenKind::Access, self.clock.now());
        self.anonymous.with_session(claims.unwrap().session_id)
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.event_relay.abort();
        tokio::task::block_in_place(|| {
            tokio::runtime::Handle::current().block_on(self.handle.stop(false));
        });
    }
}
