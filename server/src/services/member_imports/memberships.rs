//! The membership of an imported row, and the plan that it belongs to.

use std::collections::HashMap;

use jiff::civil::Date;

use crate::db::member_imports::ImportOrigin;
use crate::db::plans::Plan;
use crate::domain::ids::{MemberId, MembershipId, PlanId};
use crate::domain::member_imports::columns::ImportField;
use crate::domain::member_imports::rows::{
    MemberValues, Rejection, RejectionCause, build_comparison_key,
};
use crate::domain::memberships::Membership;
use crate::domain::money::Money;
use crate::domain::plans::{PlanType, calculate_end_date};

const DEFAULT_PLAN_NAME: &str = "Imported plan";

/// The gym's plans by name, and those that the import adds.
pub struct PlanCatalog {
    origin: ImportOrigin,
    existing_plans: HashMap<String, Plan>,
    /// Indexes in `new_plans`, by name and whether the plan is measured in sessions.
    new_plan_indexes: HashMap<(String, bool), usize>,
    pub new_plans: Vec<Plan>,
}

impl PlanCatalog {
    /// Of two `plans` with one name, the earlier is used.
    pub fn new(plans: Vec<Plan>, origin: ImportOrigin) -> Self {
        let plans = plans.into_iter().rev();
        Self {
            origin,
            existing_plans: plans
                .map(|plan| (build_plan_key(&plan.name), plan))
                .collect(),
            new_plan_indexes: HashMap::new(),
            new_plans: Vec::new(),
        }
    }

    /// Returns `None` for a row with neither an end date nor sessions.
    pub fn build_membership(
        &mut self,
        member_id: MemberId,
        values: &MemberValues,
    ) -> Result<Option<Membership>, Rejection> {
        let ImportOrigin { today, now, .. } = self.origin;
        let name = values
            .plan_name
            .as_ref()
            .map_or(DEFAULT_PLAN_NAME, |name| name.as_str());
        let named_plan = values
            .plan_name
            .as_ref()
            .and(self.existing_plans.get(&build_plan_key(name)));
        let sessions_left = resolve_sessions_left(values, named_plan, today)?;
        if values.end_date.is_none() && sessions_left.is_none() {
            return Ok(None);
        }
        let plan = self.find_or_add_plan(name, sessions_left);
        let start_date = values
            .start_date
            .or(values.end_date.filter(|end| *end < today))
            .unwrap_or(today);
        let (plan_type, duration_value) = match (sessions_left, plan.plan_type) {
            (Some(count), PlanType::Sessions) => {
                (PlanType::Sessions, count.max(plan.duration_value))
            }
            (Some(count), _) => (PlanType::Sessions, count.max(1)),
            (None, PlanType::Sessions) => (PlanType::CalendarMonth, 1),
            (None, plan_type) => (plan_type, plan.duration_value),
        };
        Ok(Some(Membership {
            id: MembershipId::generate(),
            member_id,
            plan_id: plan.id,
            plan_name: plan.name.clone(),
            plan_type,
            duration_value,
            max_bookings_per_week: plan.max_bookings_per_week,
            start_date,
            end_date: values
                .end_date
                .unwrap_or_else(|| calculate_sessions_end_date(start_date, today)),
            sessions_left,
            price: Money::ZERO,
            discount: Money::ZERO,
            created_at: now,
            cancelled_at: None,
        }))
    }

    /// A new plan is inactive, because the file gives neither its price nor its length.
    fn find_or_add_plan(&mut self, name: &str, sessions_left: Option<i32>) -> &Plan {
        let key = build_plan_key(name);
        if let Some(plan) = self.existing_plans.get(&key) {
            return plan;
        }
        let index = self
            .new_plan_indexes
            .entry((key, sessions_left.is_some()))
            .or_insert_with(|| {
                self.new_plans.push(Plan {
                    gym_id: self.origin.gym_id,
                    id: PlanId::generate(),
                    name: name.to_owned(),
                    plan_type: sessions_left
                        .map_or(PlanType::CalendarMonth, |_| PlanType::Sessions),
                    duration_value: 1,
                    price: Money::ZERO,
                    max_bookings_per_week: None,
                    active: false,
                });
                self.new_plans.len() - 1
            });
        let plan = &mut self.new_plans[*index];
        plan.duration_value = plan.duration_value.max(sessions_left.unwrap_or_default());
        plan
    }
}

/// Keeps `Gold+` apart from `Gold`.
fn build_plan_key(name: &str) -> String {
    build_comparison_key(&name.replace('+', "plus"))
}

/// Returns `None` when the membership is not measured in sessions.
fn resolve_sessions_left(
    values: &MemberValues,
    plan: Option<&Plan>,
    today: Date,
) -> Result<Option<i32>, Rejection> {
    let is_sessions_plan = plan.map(|plan| plan.plan_type == PlanType::Sessions);
    match (values.sessions_left, is_sessions_plan, values.end_date) {
        // Exports write 0 for a plan that counts no sessions, and for no plan.
        (Some(0), Some(false), _) => Ok(None),
        (Some(0), _, None) if values.plan_name.is_none() => Ok(None),
        (None, Some(true), Some(end_date)) if end_date < today => Ok(Some(0)),
        (None, Some(true), Some(_)) => {
            Err(RejectionCause::MissingSessions.attribute_to(ImportField::SessionsLeft))
        }
        (sessions_left, ..) => Ok(sessions_left),
    }
}

/// Sessions that the file lists as left stay usable, however long ago they were bought.
fn calculate_sessions_end_date(start_date: Date, today: Date) -> Date {
    let end_date = calculate_end_date(PlanType::Sessions, 1, start_date);
    if end_date < today {
        calculate_end_date(PlanType::Sessions, 1, today)
    } else {
        end_date
    }
}
