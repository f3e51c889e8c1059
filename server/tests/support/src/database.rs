//! Creates and drops development and test databases.

use anyhow::Context;
use diesel::sql_types::{Bool, Text};
use diesel::{QueryResult, dsl};
use diesel_async::{AsyncPgConnection, RunQueryDsl, SimpleAsyncConnection};
use frontrack_server::config::read_optional;
use frontrack_server::db::connection::{DatabaseUrl, connect};

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/frontrack_dev";

pub fn read_database_url() -> anyhow::Result<DatabaseUrl> {
    read_optional("DATABASE_URL")?.map_or_else(|| DEFAULT_DATABASE_URL.parse(), Ok)
}

pub fn get_database_name(url: &DatabaseUrl) -> anyhow::Result<&str> {
    let name = url.config.get_dbname();
    name.context("DATABASE_URL must name a database")
}

/// Connects to the maintenance database of the server at `url`.
pub async fn connect_to_server(url: &DatabaseUrl) -> anyhow::Result<AsyncPgConnection> {
    connect(&url.with_database("postgres")).await
}

pub async fn has_database(server: &mut AsyncPgConnection, name: &str) -> QueryResult<bool> {
    let condition = dsl::sql::<Bool>("EXISTS (SELECT FROM pg_database WHERE datname = ")
        .bind::<Text, _>(name)
        .sql(")");
    diesel::select(condition).get_result(server).await
}

pub async fn create_database(
    server: &mut AsyncPgConnection,
    name: &str,
    template: &str,
) -> QueryResult<()> {
    let (name, template) = (quote_identifier(name), quote_identifier(template));
    let statement = format!("CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'");
    server.batch_execute(&statement).await
}

pub async fn drop_database(server: &mut AsyncPgConnection, name: &str) -> QueryResult<()> {
    let name = quote_identifier(name);
    let statement = format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)");
    server.batch_execute(&statement).await
}

/// PostgreSQL waits up to five seconds for the database's connections to close.
pub async fn rename_database(
    server: &mut AsyncPgConnection,
    name: &str,
    new_name: &str,
) -> QueryResult<()> {
    let (name, new_name) = (quote_identifier(name), quote_identifier(new_name));
    let statement = format!("ALTER DATABASE {name} RENAME TO {new_name}");
    server.batch_execute(&statement).await
}

fn quote_identifier(name: &str) -> String {
    format!("\"{}\"", name.replace('"', "\"\""))
}
