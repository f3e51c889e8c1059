use std::sync::Arc;

use frontrack_server::domain::ids::SessionId;
use frontrack_server::services::state::AppState;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

/// Sends requests as one user, or as nobody.
#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    base_url: Arc<str>,
    state: AppState,
    credential: Credential,
}

#[derive(Clone)]
enum Credential {
    None,
    Token(String),
    /// Signs a fresh access token for each request, so that a test can move the clock freely.
    Session(SessionId),
}

#[derive(Debug)]
pub struct Reply {
    pub status: u16,
    /// JSON, or a string for any other content type.
    pub body: Value,
}

impl Client {
    pub fn new(base_url: &str, state: AppState) -> Self {
        // Building a client otherwise parses every system certificate, which plain HTTP never uses.
        let http = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            http: http.build().unwrap(),
            base_url: base_url.into(),
            state,
            credential: Credential::None,
        }
    }

    pub fn with_token(&self, token: &Value) -> Self {
        let credential = Credential::Token(token.as_str().unwrap().to_owned());
        Self {
            credential,
            ..self.clone()
        }
    }

    pub fn with_session(&self, session_id: SessionId) -> Self {
        let credential = Credential::Session(session_id);
        Self {
            credential,
            ..self.clone()
        }
    }

    pub fn get_access_token(&self) -> Option<String> {
        match &self.credential {
            Credential::None => None,
            Credential::Token(token) => Some(token.clone()),
            Credential::Session(session_id) => {
                let now = self.state.clock.now();
                let tokens = self.state.token_keys.issue_tokens(*session_id, 1, now);
                Some(tokens.unwrap().access_token)
            }
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match self.get_access_token() {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Reply {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Reply {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Reply {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> Reply {
        Reply::receive(self.build_request(method, path).json(&body)).await
    }

    /// Returns the `items` of the first page at `path`.
    pub async fn list(&self, path: &str) -> Vec<Value> {
        let page = self.get(path).await.expect_ok();
        page["items"].as_array().unwrap().clone()
    }

    /// Follows `nextCursor` to the end. `path` must have a query string.
    pub async fn list_all_pages(&self, path: &str) -> Vec<Value> {
        let mut items = Vec::new();
        let mut page = self.get(path).await.expect_ok();
        loop {
            items.extend(page["items"].as_array().unwrap().clone());
            let Some(cursor) = page["nextCursor"].as_str() else {
                return items;
            };
            page = self
                .get(&format!("{path}&cursor={cursor}"))
                .await
                .expect_ok();
        }
    }
}

impl Reply {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let content_type = response.headers().get("content-type");
        let body = if content_type.is_some_and(|value| value == "application/json") {
            response.json().await.unwrap()
        } else {
            Value::String(response.text().await.unwrap())
        };
        Self { status, body }
    }

    #[track_caller]
    pub fn expect_ok(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "expected 2xx, got {self:?}"
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(actual, (status, Some(code)), "{}", self.body);
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(422, "invalid_field");
        assert!(self.body["fields"][field].is_string(), "{}", self.body);
    }
}
