import { useNavigation } from "@react-navigation/native";

import useAthlete from "../../../hooks/session/useAthlete.js";
import useProfile from "../../../hooks/session/useProfile.js";
import Avatar from "../../common/Avatar.js";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";

export default function ProfileSection() {
    const navigation = useNavigation();
    const athlete = useAthlete();
    const profile = useProfile(athlete.id);
    return (
        <Band flush>
            <LinkRow
                leading={<Avatar profile={profile ?? athlete} size={52} />}
                title={athlete.displayName}
                subtitle="Edit profile, sports, body and heart rate"
                onPress={() => navigation.navigate("EditProfile")}
            />
        </Band>
    );
}
