//! Who may fetch a photo of a member of another branch.

use super::{build_png, upload_photo};
use crate::support::*;

/// A member of the first branch who has a plan and a photo, and the id of another branch.
struct Fixture {
    gym: TestGym,
    member: Value,
    other_branch_id: String,
}

impl Fixture {
    async fn create() -> Self {
        let gym = TestGym::create().await;
        let member = gym.create_member_with_plan(json!({})).await;
        Self {
            member: upload_photo(&gym, &member, &build_png(8, 8))
                .await
                .expect_ok(),
            other_branch_id: gym.create_branch("Hillcrest").await,
            gym,
        }
    }

    async fn create_other_staff(&self) -> Client {
        self.gym.create_user("staff", &self.other_branch_id).await
    }

    async fn get_photo_status(&self, client: &Client) -> u16 {
        let path = format!("/photos/{}", self.member["photoId"].as_str().unwrap());
        client.get(&path).await.status
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn lookup_by_phone_shows_the_photo_only_to_the_user_who_made_it() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_other_staff().await;
    let colleague = fixture.create_other_staff().await;

    staff.get("/visitors?phone=9876543210").await.expect_ok();

    assert_eq!(fixture.get_photo_status(&staff).await, 200);
    assert_eq!(fixture.get_photo_status(&colleague).await, 404);
}

#[tokio::test(flavor = "multi_thread")]
async fn lookup_expires_after_an_hour() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_other_staff().await;
    staff.get("/visitors?phone=9876543210").await.expect_ok();

    fixture.gym.set_local_time("2027-01-10", "11:00");

    assert_eq!(fixture.get_photo_status(&staff).await, 404);
}

#[tokio::test(flavor = "multi_thread")]
async fn lookup_by_pass_shows_the_photo() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_other_staff().await;
    let path = format!("/members/{}/check-in-token", get_id(&fixture.member));
    let pass = fixture.gym.admin.get(&path).await.expect_ok();

    staff
        .post("/check-in-tokens/preview", pass)
        .await
        .expect_ok();

    assert_eq!(fixture.get_photo_status(&staff).await, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn attendance_at_a_branch_shows_the_photo_to_its_staff_and_not_its_trainers() {
    let fixture = Fixture::create().await;
    let (gym, branch_id) = (&fixture.gym, &fixture.other_branch_id);
    let staff = fixture.create_other_staff().await;
    let trainer = gym.create_user("trainer", branch_id).await;

    let check_in = gym.check_in(&fixture.member, json!({"branchId": branch_id}));
    check_in.await.expect_ok();

    assert_eq!(fixture.get_photo_status(&staff).await, 200);
    assert_eq!(fixture.get_photo_status(&trainer).await, 404);
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_at_a_branch_shows_the_photo_to_its_staff() {
    let fixture = Fixture::create().await;
    let staff = fixture.create_other_staff().await;
    let overrides = json!({"branchId": fixture.other_branch_id});
    let slot = fixture.gym.create_slot(overrides).await;

    fixture
        .gym
        .book_slot(&slot, &fixture.member)
        .await
        .expect_ok();

    assert_eq!(fixture.get_photo_status(&staff).await, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn trainer_gets_the_photo_only_while_the_member_is_on_their_roster() {
    let fixture = Fixture::create().await;
    let gym = &fixture.gym;
    let (user, trainer) = gym.create_trainer("Tara").await;
    let slot = gym.create_slot(json!({"trainerId": user["id"]})).await;
    let booking = gym.book_slot(&slot, &fixture.member).await.expect_ok();
    assert_eq!(fixture.get_photo_status(&trainer).await, 200);

    gym.cancel_booking(&booking).await.expect_ok();

    assert_eq!(fixture.get_photo_status(&trainer).await, 404);
}
