//! Overrides Diesel's decision whether a connection keeps a statement prepared.

use diesel::QueryResult;
use diesel::pg::Pg;
use diesel::query_builder::{AstPass, Query, QueryFragment, QueryId};
use diesel::query_dsl::RunQueryDslSupport;

pub struct CacheOverride<T> {
    statement: T,
    is_cached: bool,
}

pub trait StatementCacheDsl: QueryFragment<Pg> + Sized {
    /// Diesel prepares an UPDATE, an INSERT of a slice and raw SQL again on every call, which
    /// costs a round trip. The cache never evicts, so the SQL must have only a few variants.
    fn cache_statement(self) -> CacheOverride<Self> {
        self.cache_statement_if(true)
    }

    /// With `false`, PostgreSQL plans each call for its own parameters.
    fn cache_statement_if(self, is_cached: bool) -> CacheOverride<Self> {
        CacheOverride {
            statement: self,
            is_cached,
        }
    }
}

impl<T: QueryFragment<Pg>> StatementCacheDsl for T {}

impl<T: QueryFragment<Pg>> QueryFragment<Pg> for CacheOverride<T> {
    fn walk_ast<'b>(&'b self, pass: AstPass<'_, 'b, Pg>) -> QueryResult<()> {
        self.statement.walk_ast(pass)
    }

    fn is_safe_to_cache_prepared(&self, _: &Pg) -> QueryResult<bool> {
        Ok(self.is_cached)
    }
}

/// With no static id, the cache key is the SQL and the types of its parameters.
impl<T> QueryId for CacheOverride<T> {
    type QueryId = ();
    const HAS_STATIC_QUERY_ID: bool = false;
}

impl<T: Query> Query for CacheOverride<T> {
    type SqlType = T::SqlType;
}

impl<T> RunQueryDslSupport for CacheOverride<T> {}
