import FeedPage from "../../screens/social/FeedPage.js";

export default { routes: [], pages: [{ tab: "Feed", name: "Feed", label: "Feed", component: FeedPage }] };
