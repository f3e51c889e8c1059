//! The IP address of the client behind a request.

use std::net::{IpAddr, SocketAddr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use anyhow::Context;

use super::prelude::*;
use crate::domain::trusted_proxies::TrustedProxies;

/// Returns the peer's address. When the peer is a trusted proxy, returns the last address of
/// `X-Forwarded-For` that is not one: a client can forge only the entries before its own.
pub fn get_client_address(request: &HttpRequest) -> AppResult<IpAddr> {
    let state: &State = request.app_data().context("AppState is not registered")?;
    let peer = request.peer_addr().context("request has no peer address")?;
    let header_values = request.headers().get_all(X_FORWARDED_FOR);
    let entries: Vec<_> = header_values
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .collect();
    resolve_address(&state.trusted_proxies, peer.ip(), &entries)
        .ok_or_else(|| AppError::invalid_field("X-Forwarded-For", "must be a list of IP addresses"))
}

fn resolve_address(proxies: &TrustedProxies, peer: IpAddr, entries: &[&[u8]]) -> Option<IpAddr> {
    let mut address = peer.to_canonical();
    for entry in entries.iter().rev() {
        if !proxies.contains(address) {
            break;
        }
        address = parse_entry(str::from_utf8(entry).ok()?.trim())?.to_canonical();
    }
    Some(address)
}

/// Some proxies append the client's port.
fn parse_entry(entry: &str) -> Option<IpAddr> {
    let socket_address = entry.parse::<SocketAddr>().ok();
    socket_address
        .map(|address| address.ip())
        .or(entry.parse().ok())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_header(peer: &str, header: &str) -> Option<String> {
        let proxies = "10.0.0.0/8, 192.0.2.1".parse().unwrap();
        let entries: Vec<_> = header.split(',').map(str::as_bytes).collect();
        resolve_address(&proxies, peer.parse().unwrap(), &entries).map(|ip| ip.to_string())
    }

    #[test]
    fn header_of_an_untrusted_peer_is_ignored() {
        assert_eq!(
            resolve_header("203.0.113.9", "203.0.113.1").unwrap(),
            "203.0.113.9"
        );
    }

    #[test]
    fn entries_before_the_first_untrusted_hop_are_ignored() {
        let header = "forged, 203.0.113.1:5000, 192.0.2.1";
        assert_eq!(resolve_header("10.1.2.3", header).unwrap(), "203.0.113.1");
    }

    #[test]
    fn ipv4_mapped_peer_is_read_as_ipv4() {
        assert_eq!(
            resolve_header("::ffff:10.1.2.3", "203.0.113.1").unwrap(),
            "203.0.113.1"
        );
    }

    #[test]
    fn invalid_entry_of_a_trusted_proxy_is_refused() {
        assert_eq!(resolve_header("10.1.2.3", "unknown"), None);
    }
}
