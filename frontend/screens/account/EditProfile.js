import { profilePath } from "../../../shared/account/paths.js";
import ProfileForm from "../../components/account/ProfileForm.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import useDocument from "../../hooks/data/useDocument.js";
import useAthlete from "../../hooks/session/useAthlete.js";

const TITLE = "Edit profile";

export default function EditProfile() {
    const athlete = useAthlete();
    const profile = useDocument(profilePath(athlete.id));

    if (profile.data) return <ProfileForm title={TITLE} athlete={athlete} profile={profile.data} />;
    return (
        <Screen title={TITLE}>
            <Loaded result={profile} empty={{ title: "No profile found", message: "Sign out and sign in again." }} />
        </Screen>
    );
}
