mod access;

use std::io::Cursor;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage};

use crate::support::*;

fn build_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(width, height)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    png.into_inner()
}

async fn upload_photo(gym: &TestGym, member: &Value, bytes: &[u8]) -> Reply {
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

/// Uploads a JPEG with a white top half, whose Exif data asks for a clockwise quarter turn and ends
/// in `comment`. Returns the JPEG that is served.
async fn convert_rotated_jpeg(comment: &[u8]) -> Vec<u8> {
    const EXIF: &[u8] = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let image = RgbImage::from_fn(64, 64, |_, y| Rgb([if y < 32 { 255 } else { 0 }; 3]));
    let mut input = Vec::new();
    let mut encoder = JpegEncoder::new(&mut input);
    encoder.set_exif_metadata([EXIF, comment].concat()).unwrap();
    encoder.encode_image(&image).unwrap();

    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let member = upload_photo(&gym, &member, &input).await.expect_ok();
    let photo = gym.admin.get(&build_photo_path(&member)).await.expect_ok();
    let base64 = photo["base64"].as_str().unwrap();
    BASE64_STANDARD.decode(base64).unwrap()
}

#[tokio::test(flavor = "multi_thread")]
async fn photo_loses_its_metadata() {
    let jpeg = convert_rotated_jpeg(b"12.97N 77.59E").await;

    let text = String::from_utf8_lossy(&jpeg);
    assert!(!text.contains("Exif") && !text.contains("12.97N"));
}

#[tokio::test(flavor = "multi_thread")]
async fn photo_is_rotated_by_its_exif_orientation() {
    let jpeg = convert_rotated_jpeg(b"").await;

    let image = image::load_from_memory(&jpeg).unwrap();
    let is_white = |x, y| image.get_pixel(x, y)[0] > 128;
    assert_eq!((is_white(50, 50), is_white(350, 350)), (false, true));
}
