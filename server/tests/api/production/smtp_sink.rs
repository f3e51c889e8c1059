use std::io::{self, BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};
use std::sync::{Arc, Mutex};
use std::thread;

use frontrack_test_support::mailer::find_sign_in_code;

/// An SMTP server on a loopback port that accepts and keeps every message.
pub struct SmtpSink {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpSink {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let messages = Arc::new(Mutex::new(Vec::new()));
        let shared_messages = messages.clone();
        thread::spawn(move || {
            for stream in listener.incoming().flatten() {
                let messages = shared_messages.clone();
                thread::spawn(move || serve_client(&stream, &messages));
            }
        });
        Self { url, messages }
    }

    /// Returns the six-digit word in the subject of the latest message to `email`.
    pub fn find_code(&self, email: &str) -> String {
        let messages = self.messages.lock().unwrap();
        let recipient_header = format!("To: {email}");
        let message = messages.iter().rfind(|m| m.contains(&recipient_header));
        let subject = message.unwrap().lines().find(|l| l.starts_with("Subject:"));
        find_sign_in_code(subject.unwrap()).unwrap().to_owned()
    }
}

fn serve_client(mut stream: &TcpStream, messages: &Mutex<Vec<String>>) -> io::Result<()> {
    let mut lines = BufReader::new(stream).lines().map_while(Result::ok);
    stream.write_all(b"220 sink\r\n")?;
    while let Some(command) = lines.next() {
        if command == "DATA" {
            stream.write_all(b"354 continue\r\n")?;
            let message: Vec<_> = lines.by_ref().take_while(|line| line != ".").collect();
            messages.lock().unwrap().push(message.join("\n"));
        }
        stream.write_all(b"250 ok\r\n")?;
    }
    Ok(())
}
