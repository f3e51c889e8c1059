use crate::access::rule::*;
use crate::access::site::Site;
use crate::support::*;

pub async fn create_records(site: &mut Site) {
    let (gym, member) = (&site.gym, site.get_record("$member"));
    let freeze = json!({"id": generate_id(), "startDate": "2027-02-01", "dayCount": 2});
    let freeze_path = format!("/memberships/{}/freezes", site.get_id("$membership"));
    gym.admin
        .post(&freeze_path, freeze.clone())
        .await
        .expect_ok();
    let overrides = json!({"method": "bank", "isPending": true});
    let pending_payment = gym
        .record_payment(&member, "50", overrides)
        .await
        .expect_ok();
    let deleted_member = gym.create_member(json!({})).await;
    let member_path = format!("/members/{}", get_id(&deleted_member));
    gym.admin.delete(&member_path).await.expect_ok();

    site.add_branch_record("$freeze", &freeze["id"]);
    site.add_branch_record("$pending_payment", &pending_payment["id"]);
    site.add_branch_record("$deleted_member", &deleted_member["id"]);
}

pub fn list_rules() -> Vec<Rule> {
    let allow_on_membership = |operation, body| {
        allow_roles(operation, DESK)
            .with_id("$membership")
            .with_body(body)
    };
    let freeze = json!({"id": "$new", "startDate": "2027-01-20", "dayCount": 2});
    let unfreeze = json!({"id": "$new", "freezeId": "$freeze"});
    vec![
        allow_on_membership("preview_freeze", freeze.clone()),
        allow_on_membership("freeze_membership", freeze),
        allow_on_membership("preview_unfreeze", unfreeze.clone()),
        allow_on_membership("unfreeze_membership", unfreeze),
        allow_on_membership("preview_cancellation", json!({})),
        allow_on_membership("cancel_membership", json!({"reason": "Moved away"})),
        allow_on_membership("preview_plan_change", json!({"planId": "$plan"})),
        allow_on_membership(
            "change_plan",
            json!({
                "id": "$new", "planId": "$plan", "branchId": "$branch",
                "payment": {"id": "$new", "amount": "10", "method": "cash"},
            }),
        ),
        allow_roles("get_statement", DESK_AND_MEMBER).with_id("$member"),
        allow_roles("add_adjustment", DESK).with_body(json!({
            "id": "$new", "memberId": "$member", "kind": "joining_fee", "amount": "10",
            "reason": "Joining fee",
        })),
        allow_roles("get_payment_details", DESK_AND_MEMBER).with_id("$payment"),
        allow_roles("refund_payment", ADMIN)
            .with_id("$payment")
            .with_body(json!({"id": "$new", "amount": "10", "reason": "Overcharged"})),
        allow_roles("correct_payment", DESK)
            .with_id("$payment")
            .with_body(json!({
                "id": "$new", "memberId": "$member", "amount": "40", "method": "card",
                "reason": "Mistyped",
            })),
        allow_roles("confirm_payment", DESK).with_id("$pending_payment"),
        allow_roles("fail_payment", DESK).with_id("$pending_payment"),
        allow_roles("delete_member", ADMIN).with_id("$member"),
        allow_roles("list_deleted_members", ADMIN),
        allow_roles("erase_member", ADMIN).with_id("$deleted_member"),
        allow_roles("restore_member", ADMIN).with_id("$deleted_member"),
    ]
}
