//! Lists of members: by name, by search term, by status and by phone number.

use diesel::pg::Pg;
use serde::Deserialize;
use utoipa::IntoParams;

use super::members::Member;
use super::prelude::*;
use super::schema::members;
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, GymId, MemberId};
use crate::domain::member_summary::MemberStatus;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::text::{ShortText, build_search_key};

const MAX_PHONE_MATCHES: i64 = 20;

pub type MemberQuery<'a> = members::BoxedQuery<'a, Pg>;

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct MemberFilter {
    /// Words of a name, or digits of a phone number.
    #[param(inline)]
    pub search: Option<ShortText>,
    pub status: Option<MemberStatus>,
    pub branch_id: Option<BranchId>,
}

/// Starts a query of the members of `branch_ids` who are not deleted.
pub fn select_members<'a>(gym_id: GymId, branch_ids: Vec<BranchId>) -> MemberQuery<'a> {
    let query = members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::deleted_at.is_null())
        .into_boxed();
    // PostgreSQL reads an index in order only for `=`, not for `= ANY`.
    match branch_ids[..] {
        [branch_id] => query.filter(members::branch_id.eq(branch_id)),
        _ => query.filter(members::branch_id.eq_any(branch_ids)),
    }
}

pub async fn list_members(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &MemberFilter,
    page: &PageRequest,
) -> AppResult<Page<Member>> {
    let mut query = select_members(scope.gym.id, scope.select_branches(filter.branch_id)?);
    if let Some(status) = filter.status {
        query = query.filter(members::status.eq(status));
    }
    if let Some(search) = &filter.search {
        query = filter_by_search(query, search.as_str());
    }
    if let Some((name, id)) = page.decode_cursor::<(String, MemberId)>()? {
        query = query
            .filter(members::search_name.ge(name.clone()))
            .filter(members::search_name.gt(name).or(members::id.gt(id)));
    }
    let rows = query
        .order((members::search_name, members::id))
        .limit(page.fetch_limit())
        .select(Member::as_select())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |member| (member.search_name.clone(), member.id))
}

/// Lists the members of every branch whose number is `phone`, in E.164. The caller checks access.
pub async fn list_members_by_phone(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    phone: &str,
) -> AppResult<Vec<Member>> {
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::phone.eq(phone))
        .filter(members::deleted_at.is_null())
        .order(members::created_at)
        .limit(MAX_PHONE_MATCHES)
        .select(Member::as_select())
        .load(&mut connection)
        .await?)
}

fn filter_by_search<'a>(query: MemberQuery<'a>, search: &str) -> MemberQuery<'a> {
    let key = build_search_key(search);
    let is_phone = key.contains(|character: char| character.is_ascii_digit())
        && key
            .chars()
            .all(|character| "0123456789+-(). ".contains(character));
    if is_phone {
        // A national or international prefix of zeros is not part of the stored number.
        let digits: String = key.chars().filter(char::is_ascii_digit).collect();
        let significant_digits = digits.trim_start_matches('0');
        return query.filter(members::phone.like(format!("%{significant_digits}%")));
    }
    key.split(' ').fold(query, |query, word| {
        query.filter(members::search_name.like(format!("%{}%", escape_like_pattern(word))))
    })
}

fn escape_like_pattern(text: &str) -> String {
    text.replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_")
}
