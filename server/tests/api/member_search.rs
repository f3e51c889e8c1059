use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn names_that_start_with_the_term_come_first_at_any_page_size() {
    let gym = TestGym::create().await;
    for name in [
        "Zoe Marsh",
        "Maya Rao",
        "Ben Cho",
        "Asha Kumar",
        "Marco Liu",
    ] {
        gym.create_member(json!({"name": name})).await;
    }

    for limit in 1..=5 {
        let path = format!("/members?search=ma&limit={limit}");
        let members = gym.admin.list_all_pages(&path).await;

        let expected = ["Marco Liu", "Maya Rao", "Asha Kumar", "Zoe Marsh"];
        assert_eq!(pluck_field(&members, "name"), expected, "limit {limit}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn pages_of_a_search_by_two_words_hold_each_match_once() {
    let gym = TestGym::create().await;
    for name in [
        "Rao Maya",
        "Maya Rao",
        "Maya Cho",
        "Amaya Rao",
        "Maya Devi Rao",
    ] {
        gym.create_member(json!({"name": name})).await;
    }

    let path = "/members?search=maya%20rao&limit=1";
    let members = gym.admin.list_all_pages(path).await;

    let expected = ["Maya Rao", "Amaya Rao", "Maya Devi Rao", "Rao Maya"];
    assert_eq!(pluck_field(&members, "name"), expected);
}

async fn search_names(gym: &TestGym, search: &str) -> Vec<Value> {
    let members = gym.admin.list(&format!("/members?search={search}")).await;
    pluck_field(&members, "name")
}

#[tokio::test(flavor = "multi_thread")]
async fn search_ignores_case_accents_and_word_order() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"name": "José Fernandes"})).await;
    gym.create_member(json!({"name": "Joseph King"})).await;

    assert_eq!(search_names(&gym, "FERN%20jose").await, ["José Fernandes"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn search_matches_a_phone_typed_with_its_trunk_prefix() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"name": "Meera", "phone": "9876543210"}))
        .await;
    gym.create_member(json!({"name": "Zoë", "phone": "9900112233"}))
        .await;

    assert_eq!(search_names(&gym, "098765-43").await, ["Meera"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn search_treats_wildcards_as_text() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"name": "Meera"})).await;
    gym.create_member(json!({"name": "100% Fit"})).await;

    assert_eq!(search_names(&gym, "%25").await, ["100% Fit"]);
}
