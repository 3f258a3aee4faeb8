import { useNavigation } from "@react-navigation/native";
import { isActive } from "../../../shared/coaching/links.js";
import useProfile from "../../hooks/session/useProfile.js";
import Avatar from "../common/Avatar.js";
import LinkRow from "../common/LinkRow.js";
import Tag from "../common/Tag.js";

/** A coach of the user's, or someone who offers to be. It leads to what they can see. */
export default function CoachRow({ link }) {
    const navigation = useNavigation();
    const coach = useProfile(link.coachId);
    const shared = link.sharesHealth ? "Your coach · sees training and health" : "Your coach · sees training";
    return (
        <LinkRow
            leading={<Avatar profile={coach} size={36} />}
            title={coach?.displayName ?? "Coach"}
            subtitle={isActive(link) ? shared : "Offers to coach you"}
            onPress={() => navigation.navigate("CoachAccess", { coachId: link.coachId })}
        >
            {!isActive(link) && <Tag label="Answer" color="accent" />}
        </LinkRow>
    );
}
