mod formats;
mod limits;
mod memberships;
mod round_trip;
mod rows;
mod saving;

use reqwest::Method;
use reqwest::multipart::{Form, Part};

use crate::support::*;

fn read_fixture(name: &str) -> Vec<u8> {
    let directory = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/fixtures/member_imports");
    std::fs::read(format!("{directory}/{name}")).unwrap()
}

/// `fields` are added to the form or replace its defaults.
async fn send_import(gym: &TestGym, file: impl Into<Vec<u8>>, fields: Value) -> Reply {
    let fields = merge_json(json!({"branchId": gym.branch_id, "dryRun": false}), fields);
    let mut form = Form::new().part("file", Part::bytes(file.into()).file_name("members.csv"));
    for (name, value) in fields.as_object().unwrap() {
        let text = value.as_str().map_or(value.to_string(), str::to_owned);
        form = form.text(name.clone(), text);
    }
    let request = gym.admin.build_request(Method::POST, "/member-imports");
    Reply::receive(request.multipart(form)).await
}

async fn import_file(gym: &TestGym, file: impl Into<Vec<u8>>) -> Value {
    send_import(gym, file, json!({})).await.expect_ok()
}

async fn preview_file(gym: &TestGym, file: impl Into<Vec<u8>>) -> Value {
    send_import(gym, file, json!({"dryRun": true}))
        .await
        .expect_ok()
}

/// Returns one array of the values of `fields` for each of `items`.
fn select_fields(items: &Value, fields: &[&str]) -> Value {
    let select = |item: &Value| {
        fields
            .iter()
            .map(|field| item[field].clone())
            .collect::<Value>()
    };
    items.as_array().unwrap().iter().map(select).collect()
}

/// Sorted by name.
async fn list_members(gym: &TestGym, fields: &[&str]) -> Value {
    select_fields(&gym.admin.list("/members").await.into(), fields)
}

fn list_rejections(report: &Value) -> Value {
    select_fields(&report["rejectedRows"], &["rowNumber", "cause"])
}
