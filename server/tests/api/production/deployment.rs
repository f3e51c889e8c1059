use std::sync::Arc;

use super::process::{ServerProcess, build_command};
use super::smtp_sink::SmtpSink;
use crate::support::*;

pub const OWNER_EMAIL: &str = "owner@example.com";

/// The production binary with a gym whose owner signed in with a code that came by SMTP.
pub struct Deployment {
    pub process: ServerProcess,
    /// `gym.admin` sends to `process`. `gym.server` only gives access to the database.
    pub gym: TestGym,
    pub smtp_sink: SmtpSink,
    pub tokens: Value,
}

impl Deployment {
    pub async fn start() -> Self {
        let server = Arc::new(TestServer::start().await);
        server.create_owner(OWNER_EMAIL).await;
        let smtp_sink = SmtpSink::start();
        let (process, client) = start_process(&server, &smtp_sink).await;

        let body = json!({"email": OWNER_EMAIL});
        client.post("/auth/code", body).await.expect_ok();
        let body = json!({"email": OWNER_EMAIL, "code": smtp_sink.find_code(OWNER_EMAIL)});
        let tokens = client.post("/auth/verify", body).await.expect_ok();

        let admin = client.with_token(&tokens["accessToken"]);
        let setup = admin.post("/gym", TestGym::build_setup_request());
        setup.await.expect_ok();
        let branch_id = get_id(&admin.get("/me").await.expect_ok()["branches"][0]).to_owned();
        let gym = TestGym {
            server,
            admin,
            branch_id,
        };
        Self {
            process,
            gym,
            smtp_sink,
            tokens,
        }
    }

    pub async fn restart(&mut self) {
        let (process, client) = start_process(&self.gym.server, &self.smtp_sink).await;
        self.process = process;
        self.gym.admin = client.with_token(&self.tokens["accessToken"]);
    }
}

async fn start_process(server: &TestServer, smtp_sink: &SmtpSink) -> (ServerProcess, Client) {
    let mut process = ServerProcess::spawn(&mut build_command(&server.database, &smtp_sink.url));
    let base_url = process.wait_until_listening().await;
    (process, Client::new(&base_url, server.state.clone()))
}
