//! `GET /live`: the WebSocket of live events. The only module that uses actors.

use std::collections::BTreeSet;
use std::time::{Duration, Instant};

use actix::{Actor, ActorContext, ActorFutureExt, AsyncContext, StreamHandler, WrapFuture};
use actix_web::{HttpRequest, web};
use actix_web_actors::ws::{self, CloseCode, CloseReason, WebsocketContext};

use super::prelude::*;
use crate::domain::live_events::LiveTopic;
use crate::error::ErrorCode;
use crate::services::live::{Subscription, subscribe_caller};

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const IDLE_TIMEOUT: Duration = Duration::from_secs(75);
const MAX_FRAME_BYTES: usize = 4096;
/// The access token was refused. The client refreshes it before reconnecting.
const UNAUTHENTICATED_CLOSE_CODE: CloseCode = CloseCode::Other(4401);

pub fn configure(config: &mut ServiceConfig) {
    config.route("/live", web::get().to(open_socket));
}

/// A text frame that the client sends on the WebSocket at `/live`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveClientMessage {
    /// Must be the first frame. A token in the URL would reach access logs.
    #[serde(rename_all = "camelCase")]
    Authenticate {
        access_token: String,
    },
    Ping,
}

/// A text frame that the server sends on the WebSocket at `/live`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveServerMessage {
    /// Every later change is reported. Data fetched before this message may be stale.
    Ready,
    Changed {
        topics: Vec<LiveTopic>,
    },
    Pong,
}

#[derive(Clone, Copy, PartialEq, Eq)]
enum Phase {
    AwaitingToken,
    Authenticating,
    Subscribed,
}

struct LiveSocket {
    state: State,
    phase: Phase,
    last_frame_at: Instant,
}

type SocketContext = WebsocketContext<LiveSocket>;

async fn open_socket(
    state: State,
    request: HttpRequest,
    payload: web::Payload,
) -> AppResult<HttpResponse> {
    let socket = LiveSocket {
        state,
        phase: Phase::AwaitingToken,
        last_frame_at: Instant::now(),
    };
    ws::WsResponseBuilder::new(socket, &request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| AppError::invalid_field("upgrade", error.to_string()))
}

impl Actor for LiveSocket {
    type Context = SocketContext;

    fn started(&mut self, context: &mut SocketContext) {
        context.run_later(AUTHENTICATION_TIMEOUT, |socket, context| {
            if socket.phase != Phase::Subscribed {
                close_socket(context, CloseCode::Again, "authentication timed out");
            }
        });
        context.run_interval(PING_INTERVAL, |socket, context| {
            if socket.last_frame_at.elapsed() > IDLE_TIMEOUT {
                close_socket(context, CloseCode::Away, "no pong was received");
            } else {
                context.ping(b"");
            }
        });
    }
}

impl StreamHandler<Result<ws::Message, ws::ProtocolError>> for LiveSocket {
    fn handle(
        &mut self,
        frame: Result<ws::Message, ws::ProtocolError>,
        context: &mut SocketContext,
    ) {
        self.last_frame_at = Instant::now();
        match frame {
            Ok(ws::Message::Text(text)) => self.handle_text(&text, context),
            Ok(ws::Message::Ping(bytes)) => context.pong(&bytes),
            Ok(ws::Message::Pong(_) | ws::Message::Nop) => {}
            Ok(ws::Message::Close(_)) => close_socket(context, CloseCode::Normal, ""),
            Ok(ws::Message::Binary(_) | ws::Message::Continuation(_)) => {
                let reason = "frames must be unfragmented text";
                close_socket(context, CloseCode::Unsupported, reason);
            }
            Err(ws::ProtocolError::Overflow) => {
                let reason = format!("frame must be at most {MAX_FRAME_BYTES} bytes");
                close_socket(context, CloseCode::Size, &reason);
            }
            Err(_) => close_socket(context, CloseCode::Protocol, "frame is invalid"),
        }
    }
}

impl StreamHandler<BTreeSet<LiveTopic>> for LiveSocket {
    fn handle(&mut self, topics: BTreeSet<LiveTopic>, context: &mut SocketContext) {
        let topics = topics.into_iter().collect();
        send_message(context, &LiveServerMessage::Changed { topics });
    }

    fn finished(&mut self, context: &mut SocketContext) {
        close_socket(context, CloseCode::Restart, "reconnect and refetch");
    }
}

impl LiveSocket {
    /// `text` may hold a token, so neither it nor its parse error is logged or echoed.
    fn handle_text(&mut self, text: &str, context: &mut SocketContext) {
        match (serde_json::from_str(text), self.phase) {
            (Ok(LiveClientMessage::Authenticate { access_token }), Phase::AwaitingToken) => {
                self.phase = Phase::Authenticating;
                let state = self.state.clone();
                let subscribing = async move { subscribe_caller(&state, &access_token).await };
                context.spawn(subscribing.into_actor(self).map(|result, socket, context| {
                    socket.finish_authentication(result, context);
                }));
            }
            (Ok(LiveClientMessage::Ping), Phase::Subscribed) => {
                send_message(context, &LiveServerMessage::Pong);
            }
            _ => close_socket(context, CloseCode::Policy, "message is unexpected"),
        }
    }

    fn finish_authentication(
        &mut self,
        result: AppResult<Subscription>,
        context: &mut SocketContext,
    ) {
        match result {
            Ok(subscription) => {
                self.phase = Phase::Subscribed;
                send_message(context, &LiveServerMessage::Ready);
                context.add_stream(subscription);
            }
            Err(error) if error.code() == ErrorCode::Unauthenticated => {
                close_socket(context, UNAUTHENTICATED_CLOSE_CODE, "token was refused");
            }
            Err(error) => {
                tracing::warn!(%error, "cannot subscribe a WebSocket");
                close_socket(context, CloseCode::Again, "cannot subscribe");
            }
        }
    }
}

fn send_message(context: &mut SocketContext, message: &LiveServerMessage) {
    context.text(serde_json::json!(message).to_string());
}

fn close_socket(context: &mut SocketContext, code: CloseCode, reason: &str) {
    context.close(Some(CloseReason::from((code, reason))));
    context.stop();
}
