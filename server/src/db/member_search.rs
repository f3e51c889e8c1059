//! Lists of members: by name, by search term, by status and by phone number.

use diesel::dsl::not;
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
/// The `search_name` and id of the last member of the previous page.
type NameCursor = (String, MemberId);

enum SearchTerm {
    Name { key: String },
    Phone { digits: String },
}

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

/// Lists members by name. In a search by name, those whose name starts with the term come first.
pub async fn list_members(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &MemberFilter,
    page: &PageRequest,
) -> AppResult<Page<Member>> {
    let branch_ids = scope.select_branches(filter.branch_id)?;
    let select_candidates = || {
        let query = select_members(scope.gym.id, branch_ids.clone());
        match filter.status {
            Some(status) => query.filter(members::status.eq(status)),
            None => query,
        }
    };
    let (cursor, limit) = (page.decode_cursor()?, page.fetch_limit());
    let rows = match filter.search.as_ref().map(parse_search_term) {
        None => {
            let query = select_page(select_candidates(), cursor, limit);
            query
                .select(Member::as_select())
                .load(&mut &*connection)
                .await?
        }
        Some(SearchTerm::Phone { digits }) => {
            let query = select_candidates().filter(members::phone.like(format!("%{digits}%")));
            load_matches(connection, select_page(query, cursor, limit)).await?
        }
        Some(SearchTerm::Name { key }) => {
            search_by_name(connection, select_candidates, &key, cursor, limit).await?
        }
    };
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

fn parse_search_term(search: &ShortText) -> SearchTerm {
    let key = build_search_key(search.as_str());
    let is_phone = key.contains(|character: char| character.is_ascii_digit())
        && key
            .chars()
            .all(|character| "0123456789+-(). ".contains(character));
    if !is_phone {
        return SearchTerm::Name { key };
    }
    // A national or international prefix of zeros is not part of the stored number.
    let digits: String = key.chars().filter(char::is_ascii_digit).collect();
    SearchTerm::Phone {
        digits: digits.trim_start_matches('0').to_owned(),
    }
}

/// Names that start with `key` are one range of the name index, and they fill the page for a common
/// term. A single query would read every name that sorts before that range.
async fn search_by_name<'a>(
    mut connection: &AsyncPgConnection,
    select_candidates: impl Fn() -> MemberQuery<'a>,
    key: &str,
    mut cursor: Option<NameCursor>,
    limit: i64,
) -> AppResult<Vec<Member>> {
    let prefix_end = format!("{key}{}", char::MAX);
    let has_prefix = members::search_name.between(key.to_owned(), prefix_end);
    let mut rows = Vec::new();
    if (cursor.as_ref()).is_none_or(|(name, _)| name.starts_with(key)) {
        let query = select_candidates().filter(has_prefix.clone());
        let query = select_page(query, cursor.take(), limit).select(Member::as_select());
        rows = query.load(&mut connection).await?;
    }
    let remaining_count = limit - rows.len() as i64;
    if remaining_count == 0 {
        return Ok(rows);
    }

    let mut query = select_candidates().filter(not(has_prefix));
    for word in key.split(' ') {
        query = query.filter(members::search_name.like(format!("%{}%", escape_like_pattern(word))));
    }
    query = select_page(query, cursor, remaining_count);
    if key.contains(' ') {
        // The matches of several words share a first name, so they are adjacent in the name index,
        // where the planner assumes an even spread. No index has this order.
        query = query.order((members::search_name.concat(""), members::id));
    }
    rows.extend(load_matches(connection, query).await?);
    Ok(rows)
}

/// Orders `query` by name, and limits it to the page after `cursor`.
pub fn select_page(
    mut query: MemberQuery<'_>,
    cursor: Option<NameCursor>,
    limit: i64,
) -> MemberQuery<'_> {
    if let Some((name, id)) = cursor {
        query = query
            .filter(members::search_name.ge(name.clone()))
            .filter(members::search_name.gt(name).or(members::id.gt(id)));
    }
    query
        .order((members::search_name, members::id))
        .limit(limit)
}

/// Plans each call anew: a rare pattern needs the trigram index, and a common one the name index.
async fn load_matches(
    mut connection: &AsyncPgConnection,
    query: MemberQuery<'_>,
) -> AppResult<Vec<Member>> {
    let query = query.select(Member::as_select()).cache_statement_if(false);
    Ok(query.load(&mut connection).await?)
}

fn escape_like_pattern(text: &str) -> String {
    text.replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_")
}
