use frontrack_server::domain::access::Role;

use crate::access::rule::*;
use crate::access::site::Site;
use crate::support::*;

/// Today's slot starts in half an hour, so it can be booked and its roster can be marked.
pub async fn create_records(site: &mut Site) {
    let overrides = json!({"trainerId": site.get_id("$trainer"), "startTime": "10:30"});
    let batch = site.gym.create_batch(overrides).await;
    let slot = site.gym.list_batch_slots(&batch).await.remove(0);
    let member = site.get_record("$member");
    let booking = site.gym.book_slot(&slot, &member).await.expect_ok();
    let closure = site.gym.close_branch(json!({})).await.expect_ok();

    site.add_branch_record("$closure", &closure["id"]);
    site.add_branch_record("$batch", &batch["id"]);
    site.add_branch_record("$slot", &slot["id"]);
    site.add_branch_record("$booking", &booking["id"]);
}

/// A plan is valid at every branch, so a member sees the schedule of each.
fn share_schedule(rule: Rule) -> Rule {
    let placeholders = ["$branch", "$batch", "$slot"].into_iter();
    placeholders.fold(rule, |rule, placeholder| {
        rule.with_shared(&[Role::Member], placeholder)
    })
}

pub fn list_rules() -> Vec<Rule> {
    let batch = json!({
        "id": "$new", "branchId": "$branch", "name": "Yoga", "trainerId": "$trainer",
        "weekdays": [1], "startTime": "07:00", "durationMin": 60, "capacity": 5,
    });
    let booking = json!({"id": "$new", "slotId": "$slot", "memberId": "$member"});
    let closure = json!({
        "id": "$new", "branchId": "$branch", "startDate": "2027-01-20", "endDate": "2027-01-20",
        "reason": "Holiday", "extendsPlans": true,
    });
    let branch_filter = json!({"branchId": "$branch"});
    let slot_filter = json!({
        "from": "2027-01-10", "to": "2027-01-10", "branchId": "$branch", "trainerId": "$trainer",
    });
    let member_slot_filter =
        json!({"from": "2027-01-10", "to": "2027-01-10", "memberId": "$member"});
    vec![
        allow_roles("list_batches", EMPLOYEES).with_query(branch_filter.clone()),
        allow_roles("get_batch", EMPLOYEES).with_id("$batch"),
        allow_roles("create_batch", DESK).with_body(batch.clone()),
        allow_roles("update_batch", DESK)
            .with_id("$batch")
            .with_body(batch),
        allow_roles("end_batch", DESK)
            .with_id("$batch")
            .with_body(json!({})),
        share_schedule(allow_roles("list_slots", EVERY_ROLE).with_query(slot_filter)),
        // Without memberId, the branch's own employees get their usual schedule.
        share_schedule(allow_roles("list_slots", &[Role::Member]).with_query(member_slot_filter))
            .with_shared(EMPLOYEES, "$batch")
            .with_shared(EMPLOYEES, "$slot"),
        share_schedule(allow_roles("get_schedule_options", EVERY_ROLE)),
        share_schedule(allow_roles("get_slot", EVERY_ROLE).with_id("$slot")),
        allow_roles("update_slot", DESK)
            .with_id("$slot")
            .with_body(json!({"trainerId": "$staff", "capacity": 5})),
        allow_roles("cancel_slot", DESK)
            .with_id("$slot")
            .with_body(json!({"reason": "Trainer is ill"})),
        allow_roles("get_roster", EMPLOYEES).with_id("$slot"),
        allow_roles("mark_roster", EMPLOYEES)
            .with_id("$slot")
            .with_body(json!({"bookingIds": ["$booking"], "state": "attended"})),
        allow_roles("list_trainers", DESK),
        allow_roles("get_teaching_summary", EMPLOYEES),
        allow_roles("list_bookings", DESK_AND_MEMBER).with_query(json!({"memberId": "$member"})),
        allow_roles("get_booking_week", DESK_AND_MEMBER)
            .with_query(json!({"memberId": "$member", "date": "2027-01-10"})),
        share_schedule(allow_roles("create_booking", DESK_AND_MEMBER).with_body(booking.clone())),
        share_schedule(allow_roles("join_waitlist", DESK_AND_MEMBER).with_body(booking)),
        allow_roles("cancel_booking", DESK_AND_MEMBER).with_id("$booking"),
        allow_roles("list_closures", DESK).with_query(branch_filter),
        allow_roles("preview_closure", DESK).with_body(closure.clone()),
        allow_roles("create_closure", DESK).with_body(closure),
        allow_roles("reopen_closure", DESK).with_id("$closure"),
    ]
}
