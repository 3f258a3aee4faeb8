import AccountSection from "../../components/account/settings/AccountSection.js";
import DataSection from "../../components/account/settings/DataSection.js";
import PreferencesSection from "../../components/account/settings/PreferencesSection.js";
import PrivacySection from "../../components/account/settings/PrivacySection.js";
import ProfileSection from "../../components/account/settings/ProfileSection.js";
import Screen from "../../components/common/Screen.js";
import SocialSettings from "../../components/social/SocialSettings.js";

export default function Settings() {
    return (
        <Screen title="Settings">
            <ProfileSection />
            <PrivacySection />
            <SocialSettings />
            <PreferencesSection />
            <DataSection />
            <AccountSection />
        </Screen>
    );
}
