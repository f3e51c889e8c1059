//! Deciding, for each row, whether it is created, matched or rejected.

use std::cmp::Reverse;
use std::collections::{HashMap, HashSet};
use std::sync::Arc;

use super::memberships::PlanCatalog;
use crate::db::member_imports::{ExistingMembers, ImportOrigin, ImportedMember};
use crate::db::plans::Plan;
use crate::domain::ids::{BranchId, MemberId};
use crate::domain::ledger::{Ledger, LedgerAdjustment};
use crate::domain::member_imports::columns::ImportField;
use crate::domain::member_imports::file::ParsedFile;
use crate::domain::member_imports::rows::{
    MemberValues, Rejection, RejectionCause, build_comparison_key,
};
use crate::domain::member_summary::derive_member_summary;
use crate::domain::memberships::Membership;
use crate::domain::money::Money;

pub struct ImportOutcome {
    /// In the file's order.
    pub members: Vec<ImportedMember>,
    pub new_plans: Vec<Plan>,
    pub matched_count: usize,
    /// By index in the file's rows, in order.
    pub rejections: Vec<(usize, Rejection)>,
}

/// The same phone and name is the same person.
type PersonKey<'a> = (&'a str, String);

fn build_person_key<'a>(phone: &'a str, name: &str) -> PersonKey<'a> {
    (phone, build_comparison_key(name))
}

/// A row whose values are valid.
struct Candidate<'a> {
    row_index: usize,
    row_number: usize,
    person: PersonKey<'a>,
    values: &'a Arc<MemberValues>,
}

pub fn resolve_rows(
    file: &ParsedFile,
    existing: &ExistingMembers,
    plans: Vec<Plan>,
    origin: ImportOrigin,
) -> ImportOutcome {
    let (mut candidates, mut rejections) = (Vec::new(), Vec::new());
    for (row_index, row) in file.rows.iter().enumerate() {
        match &row.values {
            Ok(values) => candidates.push(Candidate {
                row_index,
                row_number: row.source.number,
                person: build_person_key(&values.phone, values.name.as_str()),
                values,
            }),
            Err(rejection) => rejections.push((row_index, *rejection)),
        }
    }

    let mut resolver = RowResolver::new(existing, plans, origin);
    let (mut members, mut matched_count) = (Vec::with_capacity(candidates.len()), 0);
    for candidate in sort_current_plan_first(&candidates) {
        match resolver.resolve_row(candidate) {
            Ok(Some(member)) => members.push(member),
            Ok(None) => matched_count += 1,
            Err(rejection) => rejections.push((candidate.row_index, rejection)),
        }
    }
    members.sort_unstable_by_key(|member| member.row_number);
    rejections.sort_unstable_by_key(|(row_index, _)| *row_index);
    ImportOutcome {
        members,
        new_plans: resolver.catalog.new_plans,
        matched_count,
        rejections,
    }
}

/// Keeps people in the file's order, and puts each one's row with the latest plan first.
fn sort_current_plan_first<'a>(candidates: &'a [Candidate<'a>]) -> Vec<&'a Candidate<'a>> {
    let mut first_indexes = HashMap::new();
    for candidate in candidates {
        let entry = first_indexes.entry(&candidate.person);
        entry.or_insert(candidate.row_index);
    }
    let mut sorted: Vec<_> = candidates.iter().collect();
    sorted.sort_by_cached_key(|Candidate { person, values, .. }| {
        let is_open_ended = values.end_date.is_none() && values.sessions_left > Some(0);
        (
            first_indexes[person],
            Reverse((is_open_ended, values.end_date)),
        )
    });
    sorted
}

/// What the gym and the earlier rows already hold.
struct RowResolver<'a> {
    origin: ImportOrigin,
    catalog: PlanCatalog,
    existing_people: HashSet<PersonKey<'a>>,
    created_balances: HashMap<&'a PersonKey<'a>, Money>,
    biometric_ids: HashSet<(BranchId, &'a str)>,
}

impl<'a> RowResolver<'a> {
    fn new(existing: &'a ExistingMembers, plans: Vec<Plan>, origin: ImportOrigin) -> Self {
        Self {
            origin,
            catalog: PlanCatalog::new(plans, origin),
            existing_people: (existing.phones_and_names.iter())
                .map(|(phone, name)| build_person_key(phone, name))
                .collect(),
            created_balances: HashMap::new(),
            biometric_ids: (existing.biometric_ids.iter())
                .map(|(branch_id, id)| (*branch_id, id.as_str()))
                .collect(),
        }
    }

    /// Returns `None` when the person is already in the gym or in an earlier row.
    fn resolve_row(&mut self, row: &'a Candidate<'a>) -> Result<Option<ImportedMember>, Rejection> {
        use {ImportField as Field, RejectionCause as Cause};
        let values = row.values;
        if self.existing_people.contains(&row.person) {
            return Ok(None);
        }
        if let Some(balance) = self.created_balances.get(&row.person) {
            if ![*balance, Money::ZERO].contains(&values.balance) {
                return Err(Cause::ConflictingBalance.attribute_to(Field::Balance));
            }
            return Ok(None);
        }
        let biometric_id = (values.biometric_id.as_ref()).map(|id| (values.branch_id, id.as_str()));
        if biometric_id.is_some_and(|id| self.biometric_ids.contains(&id)) {
            return Err(Cause::DuplicateBiometricId.attribute_to(Field::BiometricId));
        }

        let id = MemberId::generate();
        let membership = self.catalog.build_membership(id, values)?;
        self.created_balances.insert(&row.person, values.balance);
        self.biometric_ids.extend(biometric_id);
        let member = build_member(id, row.row_number, values, membership, self.origin);
        Ok(Some(member))
    }
}

fn build_member(
    member_id: MemberId,
    row_number: usize,
    values: &Arc<MemberValues>,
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
