use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Client, TestServer};

/// Only bounds a test that would otherwise hang.
const FRAME_TIMEOUT: Duration = Duration::from_secs(60);

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestServer {
    pub async fn open_socket(&self) -> LiveSocket {
        let url = format!("{}/live", self.base_url.replacen("http", "ws", 1));
        LiveSocket(connect_async(url).await.unwrap().0)
    }

    /// Opens a socket as the user of `client`, and waits until it is ready.
    pub async fn subscribe(&self, client: &Client) -> LiveSocket {
        let mut socket = self.open_socket().await;
        socket.send_token(&client.get_access_token().unwrap()).await;
        assert_eq!(socket.receive_message().await, json!({"type": "ready"}));
        socket
    }
}

impl LiveSocket {
    pub async fn send_message(&mut self, message: Value) {
        let frame = Message::text(message.to_string());
        self.0.send(frame).await.unwrap();
    }

    pub async fn send_token(&mut self, token: &str) {
        let message = json!({"type": "authenticate", "accessToken": token});
        self.send_message(message).await;
    }

    pub async fn receive_message(&mut self) -> Value {
        match self.receive_frame().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            frame => panic!("expected a text frame, got {frame:?}"),
        }
    }

    /// Waits for a message with `last_topic`, and returns every topic received until then.
    pub async fn receive_topics_until(&mut self, last_topic: &str) -> Vec<String> {
        let mut topics: Vec<String> = Vec::new();
        while !topics.iter().any(|topic| topic == last_topic) {
            let message = self.receive_message().await;
            topics.extend(serde_json::from_value::<Vec<_>>(message["topics"].clone()).unwrap());
        }
        topics
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_frame().await {
                return frame.unwrap().code.into();
            }
        }
    }

    async fn receive_frame(&mut self) -> Message {
        let receiving = async {
            loop {
                let frame = self.0.next().await.unwrap().unwrap();
                if !frame.is_ping() {
                    return frame;
                }
            }
        };
        tokio::time::timeout(FRAME_TIMEOUT, receiving)
            .await
            .unwrap()
    }
}
