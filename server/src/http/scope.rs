//! Extractors that authenticate the caller. A handler's signature states the roles that it admits.

use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;

use super::prelude::*;
use crate::db::sessions::Caller;
use crate::domain::access::Role;

/// Any signed-in user, including an owner whose gym is not set up.
impl FromRequest for Caller {
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let state: &State = request.app_data().context("AppState is not registered")?;
            let token = request
                .headers()
                .get(AUTHORIZATION)
                .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
                .ok_or_else(|| AppError::unauthenticated("a bearer token is required"))?;
            services::sessions::authenticate_caller(state, token).await
        })
    }
}

/// Any role.
impl FromRequest for AccessScope {
    type Error = AppError;
    type Future = LocalBoxFuture<'static, AppResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let caller = Caller::from_request(request, payload);
        Box::pin(async move { caller.await?.into_scope() })
    }
}

macro_rules! define_role_scope {
    ($name:ident, $roles:expr) => {
        pub struct $name(pub AccessScope);

        impl Deref for $name {
            type Target = AccessScope;

            fn deref(&self) -> &AccessScope {
                &self.0
            }
        }

        impl FromRequest for $name {
            type Error = AppError;
            type Future = LocalBoxFuture<'static, AppResult<Self>>;

            fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
                let scope = AccessScope::from_request(request, payload);
                Box::pin(async move {
                    let scope = scope.await?;
                    scope.require_role(&$roles)?;
                    Ok(Self(scope))
                })
            }
        }
    };
}

define_role_scope!(AdminScope, [Role::Admin]);
define_role_scope!(DeskScope, Role::DESK);
