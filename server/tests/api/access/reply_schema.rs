//! Checks JSON against the subset of JSON Schema that the OpenAPI document uses.

use crate::support::*;

pub fn resolve_schema<'a>(document: &'a Value, schema: &'a Value) -> &'a Value {
    match schema["$ref"].as_str() {
        Some(reference) => resolve_schema(document, document.pointer(&reference[1..]).unwrap()),
        None => schema,
    }
}

pub fn list_items(value: &Value) -> &[Value] {
    value.as_array().map_or(&[], Vec::as_slice)
}

/// Returns the first way in which `reply` is not one of the responses of `operation`.
pub fn validate_reply(document: &Value, operation: &Value, reply: &Reply) -> Result<(), String> {
    let key = match reply.status {
        500.. => return Err("server error".to_owned()),
        400.. => "default".to_owned(),
        status => status.to_string(),
    };
    let response = operation["responses"].get(key).ok_or("unlisted status")?;
    let schema = &response["content"]["application/json"]["schema"];
    validate_value(document, schema, &reply.body)
}

fn validate_value(document: &Value, schema: &Value, value: &Value) -> Result<(), String> {
    let schema = resolve_schema(document, schema);
    let validate_part = |part| validate_value(document, part, value);
    list_items(&schema["allOf"])
        .iter()
        .try_for_each(validate_part)?;
    let variants = list_items(&schema["oneOf"]);
    if !variants.is_empty() && variants.iter().all(|part| validate_part(part).is_err()) {
        return Err(format!("{value} matches no variant"));
    }
    if !has_type(schema, value) || !meets_constraints(schema, value) {
        return Err(format!("{value} is outside {schema}"));
    }
    if let Some(fields) = value.as_object() {
        let mut required_names = list_items(&schema["required"]).iter();
        if let Some(name) = required_names.find(|n| !fields.contains_key(n.as_str().unwrap())) {
            return Err(format!("{name} is missing"));
        }
        for (name, field) in fields {
            validate_value(document, &schema["properties"][name], field)
                .map_err(|fault| format!("{name}: {fault}"))?;
        }
    }
    let mut items = list_items(value).iter();
    items.try_for_each(|item| validate_value(document, &schema["items"], item))
}

fn has_type(schema: &Value, value: &Value) -> bool {
    let is_of_type = |name: &Value| match value {
        Value::Null => name == "null",
        Value::Bool(_) => name == "boolean",
        Value::Number(number) => name == "number" || (name == "integer" && !number.is_f64()),
        Value::String(_) => name == "string",
        Value::Array(_) => name == "array",
        Value::Object(_) => name == "object",
    };
    match &schema["type"] {
        Value::Null => true,
        Value::Array(names) => names.iter().any(is_of_type),
        name => is_of_type(name),
    }
}

fn meets_constraints(schema: &Value, value: &Value) -> bool {
    let is_within = |number: f64, min_keyword: &str, max_keyword: &str| {
        schema[min_keyword].as_f64().is_none_or(|min| number >= min)
            && schema[max_keyword].as_f64().is_none_or(|max| number <= max)
    };
    match value {
        Value::Number(number) => is_within(number.as_f64().unwrap(), "minimum", "maximum"),
        Value::String(text) => {
            // RFC 3339 has no signed years, which jiff would parse.
            let has_format = match schema["format"].as_str() {
                Some("uuid") => text.parse::<uuid::Uuid>().is_ok(),
                Some("date") => text.len() == 10 && text.parse::<jiff::civil::Date>().is_ok(),
                Some("date-time") => {
                    !text.starts_with('-') && text.parse::<jiff::Timestamp>().is_ok()
                }
                _ => true,
            };
            has_format
                && is_within(text.chars().count() as f64, "minLength", "maxLength")
                && schema["enum"].as_array().is_none_or(|v| v.contains(value))
        }
        _ => true,
    }
}
