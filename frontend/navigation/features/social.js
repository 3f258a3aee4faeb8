import PushBanner from "../../components/social/inbox/PushBanner.js";
import AthleteProfile from "../../screens/social/AthleteProfile.js";
import BlockedAthletes from "../../screens/social/BlockedAthletes.js";
import Challenge from "../../screens/social/Challenge.js";
import Club from "../../screens/social/Club.js";
import ClubsAndChallenges from "../../screens/social/ClubsAndChallenges.js";
import FeedPage from "../../screens/social/FeedPage.js";
import Follows from "../../screens/social/Follows.js";
import Inbox from "../../screens/social/Inbox.js";
import NewChallenge from "../../screens/social/NewChallenge.js";
import NewClub from "../../screens/social/NewClub.js";
import Search from "../../screens/social/Search.js";

export default {
    routes: [
        { name: "Search", component: Search, path: "search" },
        { name: "Inbox", component: Inbox, path: "inbox" },
        { name: "AthleteProfile", component: AthleteProfile, path: "athletes/:uid" },
        { name: "Follows", component: Follows, path: "circle/:list" },
        { name: "BlockedAthletes", component: BlockedAthletes, path: "settings/blocked" },
        { name: "ClubsAndChallenges", component: ClubsAndChallenges, path: "clubs" },
        { name: "NewClub", component: NewClub, path: "clubs/new", composer: true },
        { name: "Club", component: Club, path: "clubs/:clubId" },
        { name: "NewChallenge", component: NewChallenge, path: "challenges/new", composer: true },
        { name: "Challenge", component: Challenge, path: "challenges/:challengeId" },
    ],
    pages: [{ tab: "Feed", name: "Feed", label: "Feed", component: FeedPage }],
    overlays: [PushBanner],
};
