//! Values at and past the edges of each field of an operation.

use frontrack_server::domain::pagination::encode_cursor;

use super::reply_schema::{list_items, resolve_schema};
use crate::support::*;

const FAR_DATES: [&str; 5] = [
    "-009999-01-03",
    "0000-01-01",
    "1900-01-01",
    "2199-12-31",
    "9999-12-30",
];

/// Lists each field's JSON pointer in a rule's request, with the values to try there.
pub fn list_fields(document: &Value, operation: &Value) -> Vec<(String, Vec<Value>)> {
    let mut fields = Vec::new();
    for parameter in list_items(&operation["parameters"]) {
        let (location, name) = (&parameter["in"], &parameter["name"]);
        let pointer = format!("/{}/{}", location.as_str().unwrap(), name.as_str().unwrap());
        collect_fields(document, &parameter["schema"], &pointer, &mut fields);
    }
    let content = operation["requestBody"]["content"].as_object();
    for media_type in content.into_iter().flat_map(|types| types.values()) {
        collect_fields(document, &media_type["schema"], "/body", &mut fields);
    }
    fields
}

fn collect_fields(
    document: &Value,
    schema: &Value,
    pointer: &str,
    fields: &mut Vec<(String, Vec<Value>)>,
) {
    let schema = resolve_schema(document, schema);
    let parts = [list_items(&schema["oneOf"]), list_items(&schema["allOf"])].concat();
    if let Some(properties) = schema["properties"].as_object() {
        for (name, property) in properties {
            collect_fields(document, property, &format!("{pointer}/{name}"), fields);
        }
    } else if !parts.is_empty() {
        for part in parts.iter().filter(|part| part["type"] != "null") {
            collect_fields(document, part, pointer, fields);
        }
    } else if pointer == "/query/cursor" {
        fields.push((pointer.to_owned(), list_cursors()));
    } else {
        fields.push((pointer.to_owned(), list_values(document, schema)));
    }
}

fn list_values(document: &Value, schema: &Value) -> Vec<Value> {
    if let Some(item) = schema.get("items") {
        let items = list_values(document, resolve_schema(document, item));
        let arrays = items.into_iter().map(|item| json!([item, item]));
        return arrays.chain([json!([])]).collect();
    }
    let mut values = vec![json!("a\0b")];
    let type_names = schema["type"].to_string();
    match schema["format"].as_str() {
        Some("uuid") => values.push(json!(uuid::Uuid::max())),
        Some("date") => values.extend(FAR_DATES.map(|date| json!(date))),
        Some("date-time") => values.extend(FAR_DATES.map(|d| json!(format!("{d}T00:00:00Z")))),
        _ if type_names.contains("integer") => {
            values.extend([-1, 0, i32::MAX.into(), i64::MAX].map(|number| json!(number)));
            values.extend(schema.get("maximum").cloned());
        }
        _ if type_names.contains("boolean") => values.extend([json!(true), json!(false)]),
        _ if schema["enum"].is_array() => values.extend_from_slice(list_items(&schema["enum"])),
        _ if schema["pattern"].is_string() => {
            let amounts = ["0", "99999999.99", "-99999999.99", &"9".repeat(40)];
            values.extend(amounts.map(|amount| json!(amount)));
        }
        _ => {
            let max_length = schema["maxLength"].as_u64().unwrap_or(200) as usize;
            let texts = ["", "%_\\'\"", &"𝔘".repeat(max_length), &"9".repeat(5000)];
            values.extend(texts.map(|text| json!(text)));
        }
    }
    values
}

/// One cursor for each shape of sort key, with values that PostgreSQL cannot hold.
fn list_cursors() -> Vec<Value> {
    let (id, date) = (uuid::Uuid::max(), FAR_DATES[0]);
    let (time, valid_time) = (format!("{date}T00:00:00Z"), "2027-01-10T00:00:00Z");
    let keys = [
        json!(["a\0b", id]),
        json!([valid_time, "a\0b"]),
        json!([time, id]),
        json!([date, id]),
        json!([date, time, id]),
        json!([true, time, id]),
        json!([time, id, "1"]),
        json!([valid_time, format!("{date}T00:00:00"), "1"]),
        json!(["2027-01-10", i64::MAX]),
        json!([[i64::MAX, id], id]),
    ];
    let cursors = keys.iter().map(|key| json!(encode_cursor(key).unwrap()));
    cursors.collect()
}
