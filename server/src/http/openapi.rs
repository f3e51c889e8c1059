//! The OpenAPI document, collected from the handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use super::errors::ErrorResponse;
use super::live::{LiveClientMessage, LiveServerMessage};
use super::service_config::ServiceConfig;

/// Lists the schemas that no request or reply body refers to.
#[derive(OpenApi)]
#[openapi(
    info(title = "Frontrack API"),
    components(schemas(ErrorResponse, LiveClientMessage, LiveServerMessage, crate::domain::time::InputDate, crate::services::exports::ExportKind)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(|config| super::configure_routes(&mut ServiceConfig::Documenting(config)))
        .split_for_parts();
    document.info.license = None;
    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("bearer", bearer);

    let error_content = Content::new(Some(Ref::from_schema_name("ErrorResponse")));
    let error_response = ResponseBuilder::new()
        .description("The request failed")
        .content("application/json", error_content)
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
