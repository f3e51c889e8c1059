use std::process::{Child, Command, ExitStatus};

use tempfile::NamedTempFile;

use crate::support::database::TestDatabase;
use crate::support::wait_until;

pub const JWT_SECRET: &str = "production-test-secret-of-at-least-32-bytes";

/// A running `frontrack-server serve`, killed with this value.
pub struct ServerProcess {
    child: Child,
    output_file: NamedTempFile,
}

/// Returns the command with valid settings and no others.
pub fn build_command(database: &TestDatabase, smtp_url: &str) -> Command {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".to_owned());
    let mut database_url = url::Url::parse(&server_url).unwrap();
    database_url.set_path(&database.name);
    let mut command = Command::new(env!("CARGO_BIN_EXE_frontrack-server"));
    command.arg("serve").env_clear().envs([
        ("DATABASE_URL", database_url.as_str()),
        ("DATABASE_POOL_SIZE", "4"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("JWT_SECRET", JWT_SECRET),
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM", "desk@example.com"),
    ]);
    command
}

impl ServerProcess {
    pub fn spawn(command: &mut Command) -> Self {
        let output_file = NamedTempFile::new().unwrap();
        let open_output = || output_file.as_file().try_clone().unwrap();
        let child = command.stdout(open_output()).stderr(open_output()).spawn();
        Self {
            child: child.unwrap(),
            output_file,
        }
    }

    pub fn read_output(&self) -> String {
        std::fs::read_to_string(self.output_file.path()).unwrap()
    }

    /// Waits until the server logs its port, and returns its base URL.
    pub async fn wait_until_listening(&mut self) -> String {
        let mut address = None;
        wait_until("the server listens", async || {
            let output = self.read_output();
            assert!(self.child.try_wait().unwrap().is_none(), "exited: {output}");
            let rest = output.split_once("listening on: ").map(|(_, rest)| rest);
            address = rest.and_then(|rest| Some(rest.split_once('"')?.0.to_owned()));
            address.is_some()
        })
        .await;
        format!("http://{}", address.unwrap())
    }

    pub fn send_signal(&self, name: &str) {
        let script = format!("kill -s {name} {}", self.child.id());
        let status = Command::new("sh").args(["-c", &script]).status();
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || {
            self.child.try_wait().unwrap().is_some()
        })
        .await;
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
