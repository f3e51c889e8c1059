//! What every handler module imports.

pub use actix_web::web::{Json, Path};
pub use actix_web::{HttpResponse, delete, get, patch, post, put};
pub use serde::{Deserialize, Serialize};
pub use utoipa::{IntoParams, ToSchema};

pub use super::input::{BranchFilter, JsonBody, QueryParams};
pub(crate) use super::page::define_page;
pub use super::scope::{AdminScope, DeskScope};
pub use super::service_config::ServiceConfig;
pub use crate::domain::access::AccessScope;
pub use crate::domain::pagination::PageRequest;
pub use crate::error::{AppError, AppResult};
pub use crate::{db, services};

pub type State = actix_web::web::Data<crate::services::state::AppState>;
