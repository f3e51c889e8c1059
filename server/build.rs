fn main() {
    // `embed_migrations!` cannot report its input files to Cargo.
    println!("cargo:rerun-if-changed=migrations");
}
