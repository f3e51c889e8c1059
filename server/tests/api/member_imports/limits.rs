use std::io::{Cursor, Write};

use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

use super::*;

const SHEET_PATH: &str = "xl/worksheets/sheet2.xml";

async fn assert_exceeds_limit(file: impl Into<Vec<u8>>, expected_limit: &str) {
    let reply = send_import(&TestGym::create().await, file, json!({})).await;

    reply.assert_error(413, "payload_too_large");
    let message = reply.body["message"].as_str().unwrap();
    assert!(message.contains(expected_limit), "{message}");
}

/// Returns the workbook `fixture_name` with `content` as its entry at `path`.
fn replace_entry(fixture_name: &str, path: &str, content: &str) -> Vec<u8> {
    let mut archive = ZipArchive::new(Cursor::new(read_fixture(fixture_name))).unwrap();
    let replaced_index = archive.index_for_name(path).unwrap();
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for index in (0..archive.len()).filter(|index| *index != replaced_index) {
        writer
            .raw_copy_file(archive.by_index(index).unwrap())
            .unwrap();
    }
    writer
        .start_file(
            path,
            SimpleFileOptions::default().compression_level(Some(1)),
        )
        .unwrap();
    writer.write_all(content.as_bytes()).unwrap();
    writer.finish().unwrap().into_inner()
}

fn build_xlsx(rows: &str) -> Vec<u8> {
    let xml = format!("<worksheet><sheetData>{rows}</sheetData></worksheet>");
    replace_entry("members.xlsx", SHEET_PATH, &xml)
}

#[tokio::test(flavor = "multi_thread")]
async fn upload_over_10_mb_is_refused() {
    assert_exceeds_limit(vec![b'a'; 10 * 1024 * 1024 + 1], "10485760 bytes").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn more_than_50_000_rows_are_refused() {
    let file = format!("Name,Phone\n{}", "Meera,9876543210\n".repeat(50_001));
    assert_exceeds_limit(file, "50000 member rows").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn workbook_whose_text_inflates_past_10_mb_is_refused() {
    let text = "a".repeat(11 * 1024 * 1024);
    let file = build_xlsx(&format!(
        r#"<row><c r="A1" t="str"><v>{text}</v></c></row>"#
    ));
    assert_exceeds_limit(file, "10485760 bytes of text after decompression").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn workbook_whose_xml_inflates_past_the_limit_is_refused() {
    assert_exceeds_limit(build_xlsx(&" ".repeat(101 * 1024 * 1024)), "bytes of XML").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn xlsx_with_a_huge_sparse_range_is_refused() {
    let file =
        build_xlsx(r#"<row><c r="A1"><v>1</v></c></row><row><c r="XFD1048576"><v>1</v></c></row>"#);
    assert_exceeds_limit(file, "4000000 cells").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn xls_with_a_huge_sparse_range_is_refused() {
    assert_exceeds_limit(read_fixture("sparse.xls"), "4000000 cells").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn ods_with_a_huge_repeated_range_is_refused() {
    let xml = r#"<table:table><table:table-row table:number-rows-repeated="90000">
        <table:table-cell office:value="1" table:number-columns-repeated="1000"/>
        </table:table-row></table:table>"#;
    assert_exceeds_limit(
        replace_entry("members.ods", "content.xml", xml),
        "4000000 cells",
    )
    .await;
}

/// Returns an xls file in which `cell_count` cells refer to one string of 16,000 characters.
fn build_xls_with_repeated_string(cell_count: usize) -> Vec<u8> {
    let build_record = |kind: u16, data: &[u8]| {
        [
            &kind.to_le_bytes(),
            &(data.len() as u16).to_le_bytes(),
            data,
        ]
        .concat()
    };
    let table = [&[0; 8][..], &16_000_u16.to_le_bytes(), &[0], &[b'a'; 8000]].concat();
    let continuation = [&[0][..], &[b'a'; 8000]].concat();
    let records = [
        build_record(0x00FC, &table),
        build_record(0x003C, &continuation),
        build_record(0x00FD, &[0; 10]).repeat(cell_count),
    ];
    let mut file = cfb::CompoundFile::create(Cursor::new(Vec::new())).unwrap();
    let mut stream = file.create_stream("Workbook").unwrap();
    stream.write_all(&records.concat()).unwrap();
    drop(stream);
    file.into_inner().into_inner()
}

#[tokio::test(flavor = "multi_thread")]
async fn xls_that_repeats_a_long_string_is_refused() {
    assert_exceeds_limit(build_xls_with_repeated_string(1000), "bytes of text").await;
}
