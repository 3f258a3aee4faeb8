import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import {
    challengeEntriesOf,
    challengesMatching,
    clubMembershipsOf,
    clubsMatching,
    largestClubs,
    largestOpenChallenges,
} from "../../../../shared/queries/social.js";
import { CHALLENGE, CLUB } from "../../../../shared/social/groups.js";

/** How each kind of group is listed and opened. They double as page tabs. */
export const CLUBS = {
    kind: CLUB,
    value: "clubs",
    label: "Clubs",
    icon: Users,
    route: "Club",
    newRoute: "NewClub",
    pitch: "Train with others and share a weekly and monthly leaderboard.",
    queries: { joined: clubMembershipsOf, matching: clubsMatching, largest: largestClubs },
};

export const CHALLENGES = {
    kind: CHALLENGE,
    value: "challenges",
    label: "Challenges",
    icon: Trophy,
    route: "Challenge",
    newRoute: "NewChallenge",
    pitch: "Take on a distance, a time or a number of activities by a set day.",
    queries: { joined: challengeEntriesOf, matching: challengesMatching, largest: largestOpenChallenges },
};
