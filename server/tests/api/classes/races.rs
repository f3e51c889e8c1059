use diesel::dsl::sql;
use diesel::sql_types::BigInt;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use frontrack_server::db::connection::connect;
use futures_util::future::join3;
use rand::prelude::*;

use crate::support::*;

async fn wait_until_blocked(gym: &TestGym, expected_count: i64) {
    let mut connection = connect(&gym.server.database.url).await.unwrap();
    let query = diesel::select(sql::<BigInt>(
        "(SELECT count(*) FROM pg_stat_activity
          WHERE datname = current_database() AND wait_event_type = 'Lock')",
    ));
    wait_until("the requests are blocked", async || {
        let blocked_count = query.clone().get_result::<i64>(&mut connection).await;
        blocked_count.unwrap() >= expected_count
    })
    .await;
}

/// Holds every slot's lock until both requests are blocked, so that each has made its unlocked
/// reads before either writes. `first` is ahead of `second` in the queue for the lock.
async fn race_requests(
    gym: &TestGym,
    first: impl Future<Output = Reply>,
    second: impl Future<Output = Reply>,
) -> (Reply, Reply) {
    let mut connection = connect(&gym.server.database.url).await.unwrap();
    connection
        .batch_execute("BEGIN; SELECT FROM slots FOR NO KEY UPDATE")
        .await
        .unwrap();
    let delayed_second = async {
        wait_until_blocked(gym, 1).await;
        second.await
    };
    let release = async {
        wait_until_blocked(gym, 2).await;
        connection.batch_execute("COMMIT").await.unwrap();
    };
    let (first_reply, second_reply, ()) = join3(first, delayed_second, release).await;
    (first_reply, second_reply)
}

async fn create_plan_holders(gym: &TestGym, count: usize, plan_overrides: Value) -> Vec<Value> {
    let plan = gym.create_plan(plan_overrides).await;
    let mut members = Vec::new();
    for _ in 0..count {
        members.push(gym.create_plan_holder(&plan).await);
    }
    members
}

#[tokio::test(flavor = "multi_thread")]
async fn acceptance_check_3_two_members_race_for_a_slot_of_capacity_1() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 1})).await;
    let members = create_plan_holders(&gym, 2, json!({})).await;

    let (first, second) = race_requests(
        &gym,
        gym.book_slot(&slot, &members[0]),
        gym.book_slot(&slot, &members[1]),
    )
    .await;

    first.expect_ok();
    second.assert_error(409, "class_full");
    assert_eq!(gym.get_slot(&slot).await["bookedCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn race_of_200_members_for_a_capacity_of_20_gives_20_bookings_and_180_refusals() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 20})).await;
    let members = create_plan_holders(&gym, 200, json!({})).await;

    let replies = join_all(members.iter().map(|member| gym.book_slot(&slot, member))).await;

    let booked_count = replies.iter().filter(|reply| reply.status == 200).count();
    let full_count = replies
        .iter()
        .filter(|reply| reply.body["code"] == "class_full")
        .count();
    assert_eq!((booked_count, full_count), (20, 180));
    let roster = gym.get_roster(&slot).await;
    assert_eq!(roster["slot"]["bookedCount"], 20);
    assert_eq!(roster["booked"].as_array().unwrap().len(), 20);
}

#[tokio::test(flavor = "multi_thread")]
async fn race_for_the_last_booking_of_the_week_admits_one() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym
        .create_bookable_member(json!({"maxBookingsPerWeek": 1}))
        .await;

    let (first, second) = race_requests(
        &gym,
        gym.book_slot(&slots[1], &member),
        gym.book_slot(&slots[2], &member),
    )
    .await;

    first.expect_ok();
    second.assert_error(409, "weekly_limit_reached");
}

#[tokio::test(flavor = "multi_thread")]
async fn race_for_the_last_session_of_a_sessions_membership_admits_one() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({})).await)
        .await;
    let member = gym.create_sessions_member(1).await;

    let (first, second) = race_requests(
        &gym,
        gym.book_slot(&slots[1], &member),
        gym.book_slot(&slots[2], &member),
    )
    .await;

    first.expect_ok();
    second.assert_error(409, "no_sessions_left");
}

#[tokio::test(flavor = "multi_thread")]
async fn race_of_one_member_for_one_slot_books_once() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;

    let (first, second) = race_requests(
        &gym,
        gym.book_slot(&slot, &member),
        gym.book_slot(&slot, &member),
    )
    .await;

    first.expect_ok();
    second.assert_error(409, "already_booked");
    assert_eq!(gym.get_slot(&slot).await["bookedCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn race_of_a_slot_cancellation_and_a_booking_refuses_the_booking() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;

    let (cancellation, booking) =
        race_requests(&gym, gym.cancel_slot(&slot), gym.book_slot(&slot, &member)).await;

    cancellation.expect_ok();
    booking.assert_error(409, "slot_cancelled");
    assert_eq!(gym.get_slot(&slot).await["bookedCount"], 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn race_of_a_booking_and_a_slot_cancellation_cancels_the_booking() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({})).await;
    let member = gym.create_bookable_member(json!({})).await;

    let (booking, cancellation) =
        race_requests(&gym, gym.book_slot(&slot, &member), gym.cancel_slot(&slot)).await;

    assert_eq!((booking.status, cancellation.status), (200, 200));
    assert_eq!(gym.list_booking_states(&member).await, ["cancelled"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn race_of_a_booking_and_a_capacity_cut_refuses_the_cut() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 2})).await;
    gym.add_booked_member(&slot).await;
    let member = gym.create_bookable_member(json!({})).await;

    let cut = gym.update_slot(&slot, json!({"capacity": 1}));
    let (booking, cut) = race_requests(&gym, gym.book_slot(&slot, &member), cut).await;

    booking.expect_ok();
    cut.assert_error(409, "capacity_below_booked");
}

#[tokio::test(flavor = "multi_thread")]
async fn race_of_a_cancellation_and_a_waitlist_entry_books_the_entry() {
    let gym = TestGym::create().await;
    let slot = gym.create_slot(json!({"capacity": 1})).await;
    let (_, booking) = gym.add_booked_member(&slot).await;
    let member = gym.create_bookable_member(json!({})).await;

    let (cancellation, entry) = race_requests(
        &gym,
        gym.cancel_booking(&booking),
        gym.join_waitlist(&slot, &member),
    )
    .await;

    cancellation.expect_ok();
    assert_eq!(entry.expect_ok()["state"], "booked");
}

/// Books, waits and cancels at random for `member`, and returns every reply's status.
async fn send_random_requests(
    gym: &TestGym,
    slots: &[Value],
    member: &Value,
    seed: u64,
) -> Vec<u16> {
    let mut rng = StdRng::seed_from_u64(seed);
    let (mut bookings, mut statuses) = (Vec::new(), Vec::new());
    for _ in 0..15 {
        let slot = slots.choose(&mut rng).unwrap();
        let reply = match rng.random_range(0..5) {
            0 | 1 if !bookings.is_empty() => {
                let booking = bookings.swap_remove(rng.random_range(0..bookings.len()));
                gym.cancel_booking(&booking).await
            }
            2 => gym.book_slot(slot, member).await,
            _ => gym.join_waitlist(slot, member).await,
        };
        statuses.push(reply.status);
        if reply.status == 200 && reply.body["state"] != "cancelled" {
            bookings.push(reply.body);
        }
    }
    statuses
}

#[tokio::test(flavor = "multi_thread")]
async fn random_mix_of_simultaneous_requests_keeps_counts_equal_to_the_rosters() {
    let gym = TestGym::create().await;
    let slots = gym
        .list_batch_slots(&gym.create_batch(json!({"capacity": 3})).await)
        .await;
    let slots = &slots[1..4];
    let members = create_plan_holders(&gym, 16, json!({"maxBookingsPerWeek": 2})).await;

    let runs = members
        .iter()
        .zip(0..)
        .map(|(member, seed)| send_random_requests(&gym, slots, member, seed));
    let statuses = join_all(runs).await.concat();

    assert!(
        statuses.iter().all(|status| [200, 409].contains(status)),
        "{statuses:?}"
    );
    let push_titles = gym.server.list_push_titles();
    assert!(
        push_titles
            .iter()
            .any(|title| title.starts_with("You have a spot"))
    );
    for slot in slots {
        let roster = gym.get_roster(slot).await;
        let count_entries = |list: &str| roster[list].as_array().unwrap().len();
        assert_eq!(roster["slot"]["bookedCount"], count_entries("booked"));
        assert_eq!(roster["slot"]["waitlistCount"], count_entries("waitlist"));
    }
}
