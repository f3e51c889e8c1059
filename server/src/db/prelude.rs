//! What every query module imports: Diesel's prelude with the asynchronous query methods.

pub use diesel::prelude::*;
pub use diesel_async::{AsyncPgConnection, RunQueryDsl};

pub use super::connection::statement_cache::StatementCacheDsl;
pub use crate::error::{AppError, AppResult};

/// Implements `Selectable` for a `domain` type, which cannot derive it without importing the
/// schema. List the columns in the order of the type's fields.
macro_rules! impl_selectable {
    ($name:ty, $table:ident { $($column:ident),+ $(,)? }) => {
        impl<DB: diesel::backend::Backend> diesel::Selectable<DB> for $name {
            type SelectExpression = ($($table::$column,)+);

            fn construct_selection() -> Self::SelectExpression {
                ($($table::$column,)+)
            }
        }
    };
}

pub(crate) use impl_selectable;
