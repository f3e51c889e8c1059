use super::deployment::{Deployment, OWNER_EMAIL};
use super::process::JWT_SECRET;
use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn log_holds_no_code_token_key_or_search_term() {
    let deployment = Deployment::start().await;
    let (client, tokens) = (&deployment.gym.admin, &deployment.tokens);
    let device = deployment.gym.create_device(json!({})).await;
    let code = deployment.smtp_sink.find_code(OWNER_EMAIL);
    let (access_token, refresh_token) = (&tokens["accessToken"], &tokens["refreshToken"]);
    let device_key = &device["deviceKey"];

    // Refused requests are the ones that are logged, and a parser's error quotes its input.
    for path in [
        "/members?search=Quraishi&limit=0",
        "/members?status=Quraishi",
        "/members/Quraishi",
    ] {
        assert!(client.get(path).await.status >= 400, "{path}");
    }
    for (path, body) in [
        ("/auth/verify", json!({"email": OWNER_EMAIL, "code": code})),
        ("/auth/verify", json!(format!("code={code}"))),
        ("/auth/refresh", refresh_token.clone()),
        ("/auth/refresh", json!({"refreshToken": access_token})),
        ("/device/punch", device_key.clone()),
    ] {
        assert!(client.post(path, body).await.status >= 400, "{path}");
    }

    let output = deployment.process.read_output();
    assert!(output.contains("/device/punch"), "{output}");
    let secrets = [access_token, refresh_token, device_key].map(|value| value.as_str().unwrap());
    for secret in secrets.into_iter().chain(["Quraishi", JWT_SECRET]) {
        assert!(!output.contains(secret), "{secret} is in {output}");
    }
    // A timestamp's microseconds are six digits too, so compare whole numbers.
    let mut numbers = output.split(|c: char| !c.is_ascii_digit() && c != '.');
    assert!(!numbers.any(|number| number == code), "{output}");
}
