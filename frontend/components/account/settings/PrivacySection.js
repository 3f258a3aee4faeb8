import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";

import useAthleteSetting from "../../../hooks/account/useAthleteSetting.js";
import ActionSheet from "../../common/ActionSheet.js";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";
import { VISIBILITY_OPTIONS } from "../../activities/visibilities.js";

export default function PrivacySection() {
    const navigation = useNavigation();
    const visibility = useAthleteSetting("defaultVisibility");
    const [choosing, setChoosing] = useState(false);
    const choices = VISIBILITY_OPTIONS.map(({ value, label, icon, hint }) => ({
        label,
        icon,
        subtitle: hint,
        selected: value === visibility.value,
        onPress: () => visibility.onChange(value),
    }));

    return (
        <Band flush title="Privacy">
            <LinkRow
                icon={Eye}
                title="Default visibility"
                subtitle="For new activities"
                value={choices.find(({ selected }) => selected).label}
                onPress={() => setChoosing(true)}
            />
            <LinkRow
                icon={MapPinOff}
                title="Privacy zones"
                subtitle="Hide your track near home or work"
                onPress={() => navigation.navigate("PrivacyZones")}
            />
            <ActionSheet
                open={choosing}
                onClose={() => setChoosing(false)}
                title="Who sees new activities"
                actions={choices}
            />
        </Band>
    );
}
