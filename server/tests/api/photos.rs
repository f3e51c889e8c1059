use std::io::Cursor;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use image::{GenericImageView, ImageFormat, RgbImage};

use crate::support::*;

pub fn build_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(width, height)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    png.into_inner()
}

pub async fn upload_photo(gym: &TestGym, member: &Value, bytes: &[u8]) -> Reply {
    let path = format!("/members/{}/photo", get_id(member));
    gym.admin
        .put(&path, json!({"base64": BASE64_STANDARD.encode(bytes)}))
        .await
}

fn build_photo_path(member: &Value) -> String {
    format!("/photos/{}", member["photoId"].as_str().unwrap())
}

#[tokio::test(flavor = "multi_thread")]
async fn photo_is_stored_as_a_square_jpeg() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    let member = upload_photo(&gym, &member, &build_png(600, 450))
        .await
        .expect_ok();

    let photo = gym.admin.get(&build_photo_path(&member)).await.expect_ok();
    let jpeg = BASE64_STANDARD
        .decode(photo["base64"].as_str().unwrap())
        .unwrap();
    let image = image::load_from_memory_with_format(&jpeg, ImageFormat::Jpeg).unwrap();
    assert_eq!(image.dimensions(), (400, 400));
}

#[tokio::test(flavor = "multi_thread")]
async fn upload_rejects_a_file_that_is_not_an_image() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    upload_photo(&gym, &member, b"<svg/>")
        .await
        .assert_invalid_field("base64");

    assert_eq!(gym.get_member(&member).await["photoId"], Value::Null);
}

#[tokio::test(flavor = "multi_thread")]
async fn upload_rejects_an_image_past_the_pixel_limit() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;

    upload_photo(&gym, &member, &build_png(8193, 1))
        .await
        .assert_invalid_field("base64");
}

#[tokio::test(flavor = "multi_thread")]
async fn deleted_photo_is_no_longer_served() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let member = upload_photo(&gym, &member, &build_png(8, 8))
        .await
        .expect_ok();

    gym.admin
        .delete(&format!("/members/{}/photo", get_id(&member)))
        .await
        .expect_ok();

    gym.admin
        .get(&build_photo_path(&member))
        .await
        .assert_error(404, "not_found");
}
