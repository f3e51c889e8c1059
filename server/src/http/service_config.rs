//! Lets one list of routes either serve requests or describe them.

use actix_web::dev::HttpServiceFactory;
use actix_web::{Route, web};
use utoipa_actix_web::{OpenApiFactory, service_config};

/// utoipa's own configuration always collects the OpenAPI document, which would cost every worker
/// thread several megabytes.
pub enum ServiceConfig<'a, 'b> {
    Serving(&'a mut web::ServiceConfig),
    Documenting(&'a mut service_config::ServiceConfig<'b>),
}

impl ServiceConfig<'_, '_> {
    pub fn service(
        &mut self,
        handler: impl HttpServiceFactory + OpenApiFactory + 'static,
    ) -> &mut Self {
        match self {
            Self::Serving(config) => {
                config.service(handler);
            }
            Self::Documenting(config) => {
                config.service(handler);
            }
        }
        self
    }

    /// Adds a route that the OpenAPI document leaves out.
    pub fn route(&mut self, path: &str, route: Route) -> &mut Self {
        if let Self::Serving(config) = self {
            config.route(path, route);
        }
        self
    }
}
