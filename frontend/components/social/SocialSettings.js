import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import UserCheck from "lucide-react-native/icons/user-check";
import updateProfile from "../../../backend/account/updateProfile.js";
import { formatNumber } from "../../../shared/units/format.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useProfile from "../../hooks/session/useProfile.js";
import useCircle from "../../hooks/social/useCircle.js";
import useAction from "../../hooks/useAction.js";
import Band from "../common/Band.js";
import LinkRow from "../common/LinkRow.js";
import SwitchRow from "../common/SwitchRow.js";

export default function SocialSettings() {
    const navigation = useNavigation();
    const profile = useProfile(useAthlete().id);
    const { blocked } = useCircle();
    const setApproval = useAction((approvesFollowers) => updateProfile(profile, { approvesFollowers }));
    const approves = profile?.approvesFollowers ?? true;

    return (
        <Band flush title="Followers">
            <SwitchRow
                icon={UserCheck}
                title="Approve new followers"
                subtitle={
                    approves
                        ? "You decide who follows you."
                        : "Anyone can follow you and see what you share with followers."
                }
                value={approves}
                disabled={!profile}
                onChange={setApproval.run}
            />
            <LinkRow
                icon={Ban}
                title="Blocked athletes"
                value={blocked.length > 0 && formatNumber(blocked.length)}
                onPress={() => navigation.navigate("BlockedAthletes")}
            />
        </Band>
    );
}
