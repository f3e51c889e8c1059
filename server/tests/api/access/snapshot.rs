//! A copy of every table, so that one database serves requests that would disturb each other.

use crate::support::*;

/// `restore_tables` empties and refills all tables in one statement each, because foreign keys are
/// checked at the end of a statement. Triggers are off, since their tables are restored too.
const SAVE_SQL: &str = r"
    CREATE SCHEMA snapshot;
    CREATE TABLE snapshot.table_columns AS
        SELECT table_name::text AS name, string_agg(quote_ident(column_name), ',') AS columns
        FROM information_schema.columns
        JOIN information_schema.tables USING (table_schema, table_name)
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
        GROUP BY table_name;
    DO $$ BEGIN
        EXECUTE (SELECT string_agg(format('CREATE TABLE snapshot.%1$I AS TABLE %1$I', name), ';')
            FROM snapshot.table_columns);
    END $$;
    CREATE FUNCTION snapshot.set_triggers(action text) RETURNS void LANGUAGE plpgsql AS $$ BEGIN
        EXECUTE (SELECT string_agg(
                format('ALTER TABLE %s %s TRIGGER %I', tgrelid::regclass, action, tgname), ';')
            FROM pg_trigger WHERE NOT tgisinternal);
    END $$;
    CREATE FUNCTION snapshot.restore_tables() RETURNS void LANGUAGE plpgsql AS $$ BEGIN
        SET LOCAL synchronous_commit = off;
        SET CONSTRAINTS ALL IMMEDIATE;
        PERFORM snapshot.set_triggers('DISABLE');
        EXECUTE (SELECT 'WITH ' || string_agg(
                format('%I AS (DELETE FROM %I)', 'delete_' || name, name), ',') || ' SELECT'
            FROM snapshot.table_columns);
        EXECUTE (SELECT 'WITH ' || string_agg(format(
                '%I AS (INSERT INTO %2$I (%3$s) OVERRIDING SYSTEM VALUE SELECT %3$s FROM snapshot.%2$I)',
                'insert_' || name, name, columns), ',') || ' SELECT'
            FROM snapshot.table_columns);
        PERFORM snapshot.set_triggers('ENABLE');
    END $$;
";

pub async fn save_snapshot(server: &TestServer) {
    server.execute_sql(SAVE_SQL).await;
}

pub async fn restore_snapshot(server: &TestServer) {
    server.execute_sql("SELECT snapshot.restore_tables()").await;
}
