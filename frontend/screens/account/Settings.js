import AccountSection from "../../components/account/settings/AccountSection.js";
import DataSection from "../../components/account/settings/DataSection.js";
import PreferencesSection from "../../components/account/settings/PreferencesSection.js";
import PrivacySection from "../../components/account/settings/PrivacySection.js";
import ProfileSection from "../../components/account/settings/ProfileSection.js";
import CoachingSettings from "../../components/coaching/CoachingSettings.js";
import Screen from "../../components/common/Screen.js";
import InsightsSettings from "../../components/insights/InsightsSettings.js";
import SocialSettings from "../../components/social/SocialSettings.js";
import WatchSettings from "../../components/watch/WatchSettings.js";

export default function Settings() {
    return (
        <Screen title="Settings">
            <ProfileSection />
            <PrivacySection />
            <SocialSettings />
            <WatchSettings />
            <CoachingSettings />
            <InsightsSettings />
            <PreferencesSection />
            <DataSection />
            <AccountSection />
        </Screen>
    );
}
