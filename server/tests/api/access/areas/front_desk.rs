use base64::prelude::{BASE64_STANDARD, Engine};

use crate::access::rule::*;
use crate::access::site::Site;
use crate::support::*;

/// `$member` has a photo and a partly paid monthly membership, and is checked in.
pub async fn create_records(site: &mut Site) {
    let (gym, member) = (&site.gym, site.get_record("$member"));
    let plan = gym.create_plan(json!({})).await;
    let membership = gym.sell_plan(&member, &plan, json!({})).await.expect_ok();
    let payment_request = gym.build_payment_request(&member, "400", json!({}));
    let payment = site
        .staff
        .post("/payments", payment_request)
        .await
        .expect_ok();
    let attendance = gym.check_in(&member, json!({})).await.expect_ok();
    let photo_path = format!("/members/{}/photo", get_id(&member));
    gym.admin.put(&photo_path, build_photo()).await.expect_ok();
    let member = gym.get_member(&member).await;

    site.add_gym_record("$plan", &plan["id"]);
    site.add_branch_record("$membership", &membership["id"]);
    site.add_branch_record("$payment", &payment["id"]);
    site.add_branch_record("$attendance", &attendance["id"]);
    site.add_branch_record("$photo", &member["photoId"]);
}

pub fn list_rules() -> Vec<Rule> {
    let branch = json!({"branchId": "$branch"});
    let member_and_branch = json!({"memberId": "$member", "branchId": "$branch"});
    let member = json!({"id": "$new", "branchId": "$branch", "name": "Jo", "phone": "98765 43211"});
    let plan =
        json!({"id": "$new", "name": "Week", "type": "days", "durationValue": 7, "price": "5"});
    vec![
        allow_roles("get_dashboard", DESK).with_query(branch.clone()),
        allow_roles("list_dues", DESK).with_query(branch.clone()),
        // Members
        allow_roles("list_members", DESK).with_query(branch.clone()),
        allow_roles("list_members", DESK).with_query(json!({"search": "Meera"})),
        allow_roles("get_member_totals", DESK).with_query(branch.clone()),
        allow_roles("get_member", DESK_AND_MEMBER).with_id("$member"),
        allow_roles("create_member", DESK).with_body(member.clone()),
        allow_roles("update_member", DESK)
            .with_id("$member")
            .with_body(member),
        allow_roles("replace_member_photo", DESK)
            .with_id("$member")
            .with_body(build_photo()),
        allow_roles("delete_member_photo", DESK).with_id("$member"),
        allow_roles("get_photo", EVERY_ROLE).with_id("$photo"),
        allow_roles("list_visitors", DESK)
            .with_query(json!({"phone": "98765 43210"}))
            .with_shared(DESK, "$member")
            .with_shared(DESK, "$photo"),
        // Plans and memberships
        allow_roles("list_plans", DESK),
        allow_roles("create_plan", ADMIN).with_body(plan.clone()),
        allow_roles("update_plan", ADMIN)
            .with_id("$plan")
            .with_body(plan),
        allow_roles("list_memberships", DESK_AND_MEMBER).with_id("$member"),
        allow_roles("quote_membership", DESK)
            .with_body(json!({"memberId": "$member", "planId": "$plan"})),
        allow_roles("sell_membership", DESK).with_body(json!({
            "id": "$new", "memberId": "$member", "planId": "$plan", "branchId": "$branch",
            "payment": {"id": "$new", "amount": "10", "method": "cash"},
        })),
        // Payments
        allow_roles("list_payments", DESK).with_query(branch.clone()),
        allow_roles("list_payments", DESK).with_query(member_and_branch.clone()),
        allow_roles("list_payments", DESK_AND_MEMBER).with_query(json!({"memberId": "$member"})),
        allow_roles("get_payment", DESK_AND_MEMBER).with_id("$payment"),
        allow_roles("get_receipt", DESK_AND_MEMBER).with_id("$payment"),
        allow_roles("record_payment", DESK).with_body(json!({
            "id": "$new", "memberId": "$member", "branchId": "$branch", "amount": "10",
            "method": "cash",
        })),
        // Attendance
        allow_roles("list_attendance", DESK).with_query(branch.clone()),
        allow_roles("list_attendance", DESK).with_query(member_and_branch),
        allow_roles("list_attendance", DESK_AND_MEMBER).with_query(json!({"memberId": "$member"})),
        allow_roles("list_open_attendance", DESK).with_query(branch.clone()),
        allow_roles("get_attendance_counts", DESK).with_query(branch),
        allow_roles("record_check_in", DESK)
            .with_body(json!({"id": "$new", "memberId": "$member", "branchId": "$branch"})),
        allow_roles("record_check_out", DESK)
            .with_body(json!({"id": "$new", "memberId": "$member"})),
        allow_roles("undo_check_in", DESK).with_id("$attendance"),
    ]
}

fn build_photo() -> Value {
    let mut png = std::io::Cursor::new(Vec::new());
    let image = image::RgbImage::new(8, 8);
    image.write_to(&mut png, image::ImageFormat::Png).unwrap();
    json!({"base64": BASE64_STANDARD.encode(png.into_inner())})
}
