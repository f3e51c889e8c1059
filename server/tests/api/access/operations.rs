//! The operations of the OpenAPI document, and how to send a request to one.

use std::collections::BTreeMap;

use frontrack_server::http::openapi::build_openapi;
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use crate::support::*;

pub struct Operation {
    pub method: Method,
    pub is_public: bool,
    /// The JSON pointer, in a rule's request, of every UUID that the operation takes.
    pub id_pointers: Vec<String>,
    path: String,
    required_query_names: Vec<String>,
    is_multipart: bool,
}

/// Returns the operations by `operationId`.
pub fn list_operations() -> BTreeMap<String, Operation> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = BTreeMap::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            let name = format_scalar(&definition["operationId"]);
            operations.insert(name, parse_operation(&document, path, method, definition));
        }
    }
    operations
}

fn parse_operation(document: &Value, path: &str, method: &str, definition: &Value) -> Operation {
    let (mut id_pointers, mut required_query_names) = (Vec::new(), Vec::new());
    for parameter in definition["parameters"].as_array().into_iter().flatten() {
        let name = format_scalar(&parameter["name"]);
        let pointer = format!("/{}/{name}", format_scalar(&parameter["in"]));
        id_pointers.extend(find_id_pointers(document, &parameter["schema"], &pointer));
        if parameter["in"] == "query" && parameter["required"] == true {
            required_query_names.push(name);
        }
    }
    let content = &definition["requestBody"]["content"];
    for media_type in content
        .as_object()
        .into_iter()
        .flat_map(|types| types.values())
    {
        id_pointers.extend(find_id_pointers(document, &media_type["schema"], "/body"));
    }
    Operation {
        method: method.to_uppercase().parse().unwrap(),
        is_public: definition["security"] == json!([{}]),
        id_pointers,
        path: path.to_owned(),
        required_query_names,
        is_multipart: content["multipart/form-data"].is_object(),
    }
}

fn find_id_pointers(document: &Value, schema: &Value, pointer: &str) -> Vec<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        return find_id_pointers(
            document,
            document.pointer(&reference[1..]).unwrap(),
            pointer,
        );
    }
    if schema["format"] == "uuid" {
        return vec![pointer.to_owned()];
    }
    let mut children = Vec::new();
    for keyword in ["oneOf", "allOf", "anyOf"] {
        let variants = schema[keyword].as_array().into_iter().flatten();
        children.extend(variants.map(|variant| (variant, pointer.to_owned())));
    }
    let properties = schema["properties"].as_object().into_iter().flatten();
    children.extend(properties.map(|(name, property)| (property, format!("{pointer}/{name}"))));
    children.extend(
        schema
            .get("items")
            .map(|item| (item, format!("{pointer}/0"))),
    );
    children
        .into_iter()
        .flat_map(|(child, pointer)| find_id_pointers(document, child, &pointer))
        .collect()
}

impl Operation {
    /// Returns `request` without its optional query parameters, or `None` when it has none.
    pub fn remove_filters(&self, request: &Value) -> Option<Value> {
        let mut unfiltered = request.clone();
        let query = unfiltered["query"].as_object_mut().unwrap();
        query.retain(|name, _| self.required_query_names.contains(name));
        (unfiltered != *request).then_some(unfiltered)
    }

    pub async fn send_request(&self, client: &Client, request: &Value) -> Reply {
        let mut path = self.path.clone();
        for (name, value) in list_fields(&request["path"]) {
            path = path.replace(&format!("{{{name}}}"), &value);
        }
        let builder = client
            .build_request(self.method.clone(), &path)
            .query(&list_fields(&request["query"]));
        Reply::receive(match request.get("body") {
            Some(body) if self.is_multipart => builder.multipart(build_form(body)),
            Some(body) => builder.json(body),
            None => builder,
        })
        .await
    }
}

fn build_form(body: &Value) -> Form {
    let fields = list_fields(body).into_iter();
    fields.fold(Form::new(), |form, (name, value)| match name.as_str() {
        "file" => form.part(name, Part::text(value).file_name("file.csv")),
        _ => form.text(name, value),
    })
}

fn list_fields(object: &Value) -> Vec<(String, String)> {
    let fields = object.as_object().unwrap().iter();
    fields
        .map(|(name, value)| (name.clone(), format_scalar(value)))
        .collect()
}

fn format_scalar(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
