//! Deciding, for each row, whether it is created, matched or rejected.

use std::cmp::Reverse;
use std::collections::{HashMap, HashSet};

use super::memberships::PlanCatalog;
use crate::db::member_imports::{ImportOrigin, ImportedMember, MemberIdentity};
use crate::db::plans::Plan;
use crate::domain::ids::MemberId;
use crate::domain::ledger::{Ledger, LedgerAdjustment};
use crate::domain::member_imports::columns::ImportField;
use crate::domain::member_imports::file::ParsedFile;
use crate::domain::member_imports::rows::{
    MemberValues, Rejection, RejectionCause, build_comparison_key,
};
use crate::domain::member_summary::derive_member_summary;
use crate::domain::memberships::Membership;
use crate::domain::money::Money;

pub struct Batch {
    /// In the file's order.
    pub members: Vec<ImportedMember>,
    pub new_plans: Vec<Plan>,
    pub matched_count: usize,
    /// By index in the file's rows, in order.
    pub rejections: Vec<(usize, Rejection)>,
}

/// The same phone and name is the same person.
fn build_person_key(phone: &str, name: &str) -> (String, String) {
    (phone.to_owned(), build_comparison_key(name))
}

pub fn build_batch(
    file: &ParsedFile,
    existing_members: Vec<MemberIdentity>,
    plans: Vec<Plan>,
    origin: ImportOrigin,
) -> Batch {
    let existing_people: HashSet<_> = (existing_members.iter())
        .map(|member| build_person_key(&member.phone, &member.name))
        .collect();
    let mut biometric_ids: HashSet<_> = (existing_members.iter())
        .filter_map(|member| Some((member.branch_id, member.biometric_id.as_deref()?)))
        .collect();

    let (mut candidates, mut rejections, mut matched_count) = (Vec::new(), Vec::new(), 0);
    for (index, row) in file.rows.iter().enumerate() {
        match &row.values {
            Ok(values) => candidates.push((index, values)),
            Err(rejection) => rejections.push((index, *rejection)),
        }
    }
    let keys: HashMap<usize, _> = (candidates.iter())
        .map(|(index, values)| {
            (
                *index,
                build_person_key(&values.phone, values.name.as_str()),
            )
        })
        .collect();
    sort_current_plan_first(&mut candidates, &keys);

    let mut catalog = PlanCatalog::new(plans, origin);
    let (mut members, mut created_balances) = (Vec::new(), HashMap::new());
    for (index, values) in candidates {
        let key = &keys[&index];
        let biometric_id = values
            .biometric_id
            .as_ref()
            .map(|id| (values.branch_id, id.as_str()));
        let outcome = match created_balances.get(key) {
            _ if existing_people.contains(key) => Ok(None),
            Some(balance) if [*balance, Money::ZERO].contains(&values.balance) => Ok(None),
            Some(_) => Err(RejectionCause::ConflictingBalance.attribute_to(ImportField::Balance)),
            None if biometric_id.is_some_and(|id| biometric_ids.contains(&id)) => {
                Err(RejectionCause::DuplicateBiometricId.attribute_to(ImportField::BiometricId))
            }
            None => {
                let member_id = MemberId::generate();
                let row_number = file.rows[index].source.number;
                catalog
                    .build_membership(member_id, values)
                    .map(|membership| {
                        Some(build_member(
                            member_id, row_number, values, membership, origin,
                        ))
                    })
            }
        };
        match outcome {
            Ok(Some(member)) => {
                created_balances.insert(key, values.balance);
                biometric_ids.extend(biometric_id);
                members.push(member);
            }
            Ok(None) => matched_count += 1,
            Err(rejection) => rejections.push((index, rejection)),
        }
    }
    members.sort_by_key(|member| member.row_number);
    rejections.sort_by_key(|(index, _)| *index);
    Batch {
        members,
        new_plans: catalog.new_plans,
        matched_count,
        rejections,
    }
}

/// Keeps people in the file's order, and puts each one's row with the latest plan first.
fn sort_current_plan_first(
    candidates: &mut [(usize, &MemberValues)],
    keys: &HashMap<usize, (String, String)>,
) {
    let mut first_indexes = HashMap::new();
    for (index, _) in candidates.iter() {
        first_indexes.entry(&keys[index]).or_insert(*index);
    }
    candidates.sort_by_cached_key(|(index, values)| {
        let is_open_ended = values.end_date.is_none() && values.sessions_left > Some(0);
        (
            first_indexes[&keys[index]],
            Reverse((is_open_ended, values.end_date)),
        )
    });
}

fn build_member(
    member_id: MemberId,
    row_number: usize,
    values: &MemberValues,
    membership: Option<Membership>,
    origin: ImportOrigin,
) -> ImportedMember {
    let mut ledger = Ledger::default();
    ledger.history.memberships.extend(membership.clone());
    ledger.adjustments.push(LedgerAdjustment {
        member_id,
        membership_id: None,
        amount: values.balance,
        local_date: origin.today,
    });
    let start_date = membership
        .as_ref()
        .map_or(origin.today, |membership| membership.start_date);
    ImportedMember {
        id: member_id,
        row_number,
        joined_on: values.joined_on.unwrap_or(start_date.min(origin.today)),
        values: values.clone(),
        summary: derive_member_summary(&ledger, origin.today),
        membership,
    }
}
