//! Runs PostgreSQL's `pg_dump` and `pg_restore`. The functions block.

use std::fs::File;
use std::io::{self, Read, Seek, Write};
use std::process::{Child, Command, Stdio};

use anyhow::{Context, ensure};
use tokio_postgres::config::Host;

use super::connection::DatabaseUrl;

/// Writes a consistent dump of the database, in PostgreSQL's compressed format, to `output`.
pub fn dump_database(url: &DatabaseUrl, output: &mut impl Write) -> anyhow::Result<()> {
    let mut command = build_command("pg_dump", url)?;
    command.arg("--format=custom").stdout(Stdio::piped());
    let (mut child, log) = spawn_command(&mut command)?;
    let mut stdout = child.stdout.take().context("pg_dump has no stdout")?;
    let copy_result = io::copy(&mut stdout, output);
    drop(stdout);
    let exit_result = wait_for_exit(child, log).context("pg_dump failed");
    copy_result.context("cannot write the dump")?;
    exit_result
}

/// Loads the dump in `input` in one transaction, so a failure leaves the database as it was.
pub fn restore_database(url: &DatabaseUrl, input: &mut impl Read) -> anyhow::Result<()> {
    let mut command = build_command("pg_restore", url)?;
    // An empty name makes pg_restore connect to the database that the environment names.
    command
        .args(["--dbname=", "--single-transaction", "--no-owner"])
        .args(["--no-privileges", "--no-comments"])
        .stdin(Stdio::piped());
    let (mut child, log) = spawn_command(&mut command)?;
    let mut stdin = child.stdin.take().context("pg_restore has no stdin")?;
    let copy_result = io::copy(input, &mut stdin);
    drop(stdin);
    wait_for_exit(child, log).context("pg_restore failed")?;
    copy_result.context("cannot read the dump")?;
    Ok(())
}

/// Passes the connection in the environment, which keeps the password out of the process list.
fn build_command(program: &str, url: &DatabaseUrl) -> anyhow::Result<Command> {
    let config = &url.config;
    let hosts = config.get_hosts().iter().map(|host| match host {
        Host::Tcp(name) => name.clone(),
        #[cfg(unix)]
        Host::Unix(path) => path.display().to_string(),
    });
    let ports = config.get_ports().iter().map(u16::to_string);
    let password = config.get_password().map(str::from_utf8).transpose()?;

    let mut command = Command::new(program);
    command
        .arg("--no-password")
        .env("PGHOST", hosts.collect::<Vec<_>>().join(","))
        .env("PGPORT", ports.collect::<Vec<_>>().join(","))
        .envs(config.get_user().map(|user| ("PGUSER", user)))
        .envs(password.map(|password| ("PGPASSWORD", password)))
        .envs(config.get_dbname().map(|name| ("PGDATABASE", name)))
        .envs(config.get_options().map(|options| ("PGOPTIONS", options)));
    if url.uses_tls() {
        let authorities = openssl_probe::probe().cert_file;
        command.env("PGSSLMODE", "verify-full").env(
            "PGSSLROOTCERT",
            authorities.context("no certificate authorities were found; set SSL_CERT_FILE")?,
        );
    } else {
        command.env("PGSSLMODE", "disable");
    }
    Ok(command)
}

/// Returns the child and the file that receives its stderr. A pipe could fill and block the child.
fn spawn_command(command: &mut Command) -> anyhow::Result<(Child, File)> {
    let log = tempfile::tempfile()?;
    let child = command.stderr(log.try_clone()?).spawn().with_context(|| {
        let program = command.get_program().display();
        format!("cannot run {program}; PostgreSQL's client programs must be on PATH")
    })?;
    Ok((child, log))
}

fn wait_for_exit(mut child: Child, mut log: File) -> anyhow::Result<()> {
    let status = child.wait()?;
    log.rewind()?;
    ensure!(status.success(), "{}", io::read_to_string(log)?.trim());
    Ok(())
}
