//! Member photos are re-encoded, which bounds their size and removes their metadata.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageReader, ImageResult, Limits};

pub const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;
const MAX_INPUT_SIDE_PIXELS: u32 = 8192;
const OUTPUT_SIDE_PIXELS: u32 = 400;
const JPEG_QUALITY: u8 = 80;

/// Converts a JPEG, PNG or WebP image to an upright, square JPEG.
pub fn encode_photo(input: &[u8]) -> ImageResult<Vec<u8>> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_INPUT_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_INPUT_SIDE_PIXELS);
    let mut reader = ImageReader::new(Cursor::new(input)).with_guessed_format()?;
    reader.limits(limits);

    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    let image = DynamicImage::from_decoder(decoder)?;
    // Crop before scaling: scaling a 1 × 8192 image to fill the square would allocate gigabytes.
    let side = image.width().min(image.height());
    let (left, top) = ((image.width() - side) / 2, (image.height() - side) / 2);
    let mut square = image
        .crop_imm(left, top, side, side)
        .thumbnail_exact(OUTPUT_SIDE_PIXELS, OUTPUT_SIDE_PIXELS);
    square.apply_orientation(orientation);

    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&square.to_rgb8())?;
    Ok(jpeg)
}
