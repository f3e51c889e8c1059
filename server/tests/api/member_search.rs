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
