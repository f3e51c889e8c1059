use crate::access::rule::*;
use crate::support::*;

const EXPORT_KINDS: [&str; 6] = [
    "revenue",
    "accounting",
    "attendance",
    "members",
    "dues",
    "staff",
];

pub fn list_rules() -> Vec<Rule> {
    let branch = || json!({"branchId": "$branch"});
    let month = || json!({"from": "2027-01-01", "to": "2027-01-31", "branchId": "$branch"});
    let mut rules = vec![
        allow_roles("get_revenue_report", ADMIN).with_query(month()),
        allow_roles("get_attendance_report", ADMIN).with_query(month()),
        allow_roles("get_member_report", ADMIN).with_query(month()),
        allow_roles("get_staff_report", ADMIN).with_query(month()),
        allow_roles("list_member_attendance", ADMIN).with_query(month()),
        allow_roles("list_absent_members", ADMIN).with_query(branch()),
        allow_roles("get_daily_revenue", DESK).with_query(branch()),
        allow_roles("list_cash_reconciliations", DESK).with_query(branch()),
        allow_roles("create_cash_reconciliation", DESK).with_body(json!({
            "id": "$new", "branchId": "$branch", "date": "2027-01-10", "countedCash": "100",
        })),
    ];
    for kind in EXPORT_KINDS {
        for operation in ["get_export_summary", "download_export"] {
            let rule = allow_roles(operation, ADMIN).with_path(json!({"kind": kind}));
            rules.push(rule.with_query(month()));
        }
    }
    rules
}
