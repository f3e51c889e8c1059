use frontrack_server::domain::ids::{BranchId, GymId};
use frontrack_server::domain::live_events::{Change, LiveEvent};
use frontrack_server::services::live::publish_events_during;
use frontrack_server::services::state::AppState;
use tokio::sync::broadcast;

use crate::support::live::LiveSocket;
use crate::support::*;

const RECONNECT_CODE: u16 = 1012;
const UNAUTHENTICATED_CODE: u16 = 4401;

async fn get_gym_id(gym: &TestGym) -> GymId {
    let me = gym.admin.get("/me").await.expect_ok();
    GymId(get_id(&me["gym"]).parse().unwrap())
}

async fn publish_change(gym: &TestGym, change: Change) {
    let gym_id = get_gym_id(gym).await;
    let events = &gym.server.state.committed_events;
    events.send(LiveEvent { gym_id, change }).unwrap();
}

/// Returns whether `topic` has arrived. `Change::Gym` reaches everyone, after any earlier event.
async fn has_received(gym: &TestGym, socket: &mut LiveSocket, topic: &str) -> bool {
    publish_change(gym, Change::Gym).await;
    let topics = socket.receive_topics_until("gym").await;
    topics.iter().any(|received| received == topic)
}

async fn check_in_with_override(gym: &TestGym, member: &Value) {
    let reply = gym.check_in(member, json!({"overrideReason": "Trial"}));
    reply.await.expect_ok();
}

async fn create_signed_in_member(gym: &TestGym) -> (Value, Client) {
    let email = "meera@example.com";
    let member = gym.create_member(json!({"email": email})).await;
    (member, gym.server.sign_in(email).await)
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_reaches_staff_of_the_branch() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let member = gym.create_member(json!({})).await;
    let mut socket = gym.server.subscribe(&staff).await;

    check_in_with_override(&gym, &member).await;

    assert!(has_received(&gym, &mut socket, "attendance").await);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_reaches_a_client_of_another_instance() {
    let gym = TestGym::create().await;
    let second_instance = gym.server.start_second_instance();
    let member = gym.create_member(json!({})).await;
    let mut socket = second_instance.subscribe(&gym.admin).await;

    check_in_with_override(&gym, &member).await;

    let topics = socket.receive_topics_until("attendance").await;
    assert!(topics.contains(&"attendance".to_owned()));
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_reaches_the_member() {
    let gym = TestGym::create().await;
    let (member, client) = create_signed_in_member(&gym).await;
    let mut socket = gym.server.subscribe(&client).await;

    check_in_with_override(&gym, &member).await;

    assert!(has_received(&gym, &mut socket, "attendance").await);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_reaches_nobody_outside_its_scope() {
    let gym = TestGym::create().await;
    let other_branch_id = gym.create_branch("Hillcrest").await;
    let other_staff = gym.create_user("staff", &other_branch_id).await;
    let trainer = gym.create_user("trainer", &gym.branch_id).await;
    let (_, other_member) = create_signed_in_member(&gym).await;
    let member = gym.create_member(json!({})).await;
    let clients = [&other_staff, &trainer, &other_member];
    let sockets = join_all(clients.map(|client| gym.server.subscribe(client))).await;

    check_in_with_override(&gym, &member).await;

    for mut socket in sockets {
        assert!(!has_received(&gym, &mut socket, "attendance").await);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_does_not_reach_another_gym() {
    let gym = TestGym::create().await;
    let other_gym = gym.create_other_gym().await;
    let member = gym.create_member(json!({})).await;
    let mut socket = gym.server.subscribe(&other_gym.admin).await;

    check_in_with_override(&gym, &member).await;

    assert!(!has_received(&other_gym, &mut socket, "attendance").await);
}

#[tokio::test(flavor = "multi_thread")]
async fn schedule_change_reaches_trainers_and_members_of_the_branch() {
    let gym = TestGym::create().await;
    let trainer = gym.create_user("trainer", &gym.branch_id).await;
    let (_, member) = create_signed_in_member(&gym).await;
    let sockets = join_all([&trainer, &member].map(|client| gym.server.subscribe(client))).await;

    let branch_id = BranchId(gym.branch_id.parse().unwrap());
    publish_change(&gym, Change::Schedule { branch_id }).await;

    for mut socket in sockets {
        assert!(has_received(&gym, &mut socket, "schedule").await);
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn refused_check_in_sends_no_event() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let mut socket = gym.server.subscribe(&gym.admin).await;

    let reply = gym.check_in(&member, json!({})).await;

    reply.assert_error(409, "no_active_plan");
    assert!(!has_received(&gym, &mut socket, "attendance").await);
}

#[tokio::test(flavor = "multi_thread")]
async fn sign_out_closes_the_socket_on_another_instance() {
    let gym = TestGym::create().await;
    let second_instance = gym.server.start_second_instance();
    create_signed_in_member(&gym).await;
    let tokens = gym.server.fetch_tokens("meera@example.com").await;
    let client = gym.server.anonymous.with_token(&tokens["accessToken"]);
    let mut socket = second_instance.subscribe(&client).await;

    let body = json!({"refreshToken": tokens["refreshToken"]});
    client.post("/auth/sign-out", body).await.expect_ok();

    assert_eq!(socket.receive_close_code().await, RECONNECT_CODE);
}

#[tokio::test(flavor = "multi_thread")]
async fn deactivation_closes_the_socket_on_another_instance_for_good() {
    let gym = TestGym::create().await;
    let second_instance = gym.server.start_second_instance();
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let path = format!("/users/{}", get_id(&staff.get("/me").await.expect_ok()));
    let mut socket = second_instance.subscribe(&staff).await;

    let body = json!({"active": false});
    let reply = gym.admin.send_json(reqwest::Method::PATCH, &path, body);
    reply.await.expect_ok();

    assert_eq!(socket.receive_close_code().await, RECONNECT_CODE);
    let mut socket = second_instance.open_socket().await;
    socket.send_token(&staff.get_access_token().unwrap()).await;
    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[tokio::test(flavor = "multi_thread")]
async fn expired_token_closes_the_socket() {
    let gym = TestGym::create().await;
    let token = gym.admin.get_access_token().unwrap();
    gym.set_date("2027-01-11");
    let mut socket = gym.server.open_socket().await;

    socket.send_token(&token).await;

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED_CODE);
}

#[tokio::test(flavor = "multi_thread")]
async fn socket_without_a_token_times_out() {
    let server = TestServer::start().await;

    let mut socket = server.open_socket().await;

    assert_eq!(socket.receive_close_code().await, 1013);
}

#[tokio::test(flavor = "multi_thread")]
async fn oversized_frame_closes_the_socket() {
    let server = TestServer::start().await;
    let mut socket = server.open_socket().await;

    socket.send_token(&"a".repeat(5000)).await;

    assert_eq!(socket.receive_close_code().await, 1009);
}

#[tokio::test(flavor = "multi_thread")]
async fn ping_is_answered() {
    let gym = TestGym::create().await;
    let mut socket = gym.server.subscribe(&gym.admin).await;

    socket.send_message(json!({"type": "ping"})).await;

    assert_eq!(socket.receive_message().await, json!({"type": "pong"}));
}

#[tokio::test(flavor = "multi_thread")]
async fn closed_socket_is_unsubscribed() {
    let gym = TestGym::create().await;
    let socket = gym.server.subscribe(&gym.admin).await;
    let hub = &gym.server.state.live_hub;
    assert_eq!(hub.count_subscribers(), 1);

    drop(socket);

    wait_until("the hub has no subscriber", async || {
        hub.count_subscribers() == 0
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn clients_reconnect_and_resume_after_the_listen_connection_is_cut() {
    let gym = TestGym::create().await;
    let second_instance = gym.server.start_second_instance();
    let mut socket = second_instance.subscribe(&gym.admin).await;

    let statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN %'";
    gym.server.execute_sql(statement).await;

    assert_eq!(socket.receive_close_code().await, RECONNECT_CODE);
    let mut socket = second_instance.subscribe(&gym.admin).await;
    assert!(has_received(&gym, &mut socket, "gym").await);
}

#[tokio::test(flavor = "multi_thread")]
async fn event_overflow_makes_clients_of_every_instance_reconnect() {
    let gym = TestGym::create().await;
    let second_instance = gym.server.start_second_instance();
    let mut local_socket = gym.server.subscribe(&gym.admin).await;
    let mut remote_socket = second_instance.subscribe(&gym.admin).await;
    let (gym_id, change) = (get_gym_id(&gym).await, Change::Members);
    let state = AppState {
        committed_events: broadcast::Sender::new(1),
        ..gym.server.state.clone()
    };

    publish_events_during(&state, async {
        for _ in 0..2 {
            let event = LiveEvent { gym_id, change };
            state.committed_events.send(event).unwrap();
        }
    })
    .await;

    assert_eq!(local_socket.receive_close_code().await, RECONNECT_CODE);
    assert_eq!(remote_socket.receive_close_code().await, RECONNECT_CODE);
}

#[tokio::test(flavor = "multi_thread")]
async fn one_off_command_publishes_its_events_before_it_returns() {
    let gym = TestGym::create().await;
    let mut socket = gym.server.subscribe(&gym.admin).await;
    let (gym_id, change) = (get_gym_id(&gym).await, Change::Members);
    let state = AppState {
        committed_events: broadcast::Sender::new(16),
        live_hub: Default::default(),
        ..gym.server.state.clone()
    };

    let work = async { state.committed_events.send(LiveEvent { gym_id, change }) };
    publish_events_during(&state, work).await.unwrap();

    assert_eq!(socket.receive_topics_until("members").await, ["members"]);
}
