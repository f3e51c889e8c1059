/// Declares the named reply of a list. A generic type would inline `$item` in the OpenAPI file.
macro_rules! define_page {
    ($name:ident, $item:ident) => {
        #[derive(serde::Serialize, utoipa::ToSchema)]
        #[serde(rename_all = "camelCase")]
        pub struct $name {
            pub items: Vec<$item>,
            #[schema(required = true)]
            pub next_cursor: Option<String>,
        }

        impl From<$crate::domain::pagination::Page<$item>> for $name {
            fn from(page: $crate::domain::pagination::Page<$item>) -> Self {
                let (items, next_cursor) = (page.items, page.next_cursor);
                Self { items, next_cursor }
            }
        }

        /// A list that is short by nature is a single page.
        impl From<Vec<$item>> for $name {
            fn from(items: Vec<$item>) -> Self {
                let next_cursor = None;
                Self { items, next_cursor }
            }
        }
    };
}

pub(crate) use define_page;
