import Plus from "lucide-react-native/icons/plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet } from "react-native";

import { MAX_ZONES } from "../../../shared/privacy/zones.js";
import { formatElevation } from "../../../shared/units/format.js";
import AppText from "../../components/common/AppText.js";
import Band from "../../components/common/Band.js";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import LinkRow from "../../components/common/LinkRow.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import TrackMap from "../../components/maps/TrackMap.js";
import useRecentTracks from "../../hooks/maps/useRecentTracks.js";
import usePrivacyZones from "../../hooks/privacy/usePrivacyZones.js";
import useUnits from "../../hooks/session/useUnits.js";

const EMPTY = {
    icon: ShieldCheck,
    color: "success",
    title: "No privacy zones yet",
    message: "Add one around your home or work, and others will not see where your activities start and end.",
};

export default function PrivacyZones({ navigation }) {
    const { zones, ...result } = usePrivacyZones();
    const backdrop = useRecentTracks();
    const units = useUnits();
    const isFull = zones.length >= MAX_ZONES;

    return (
        <Screen
            title="Privacy zones"
            footer={
                <Button
                    icon={isFull ? null : Plus}
                    label={isFull ? `At most ${MAX_ZONES} zones` : "Add a zone"}
                    disabled={isFull}
                    onPress={() => navigation.navigate("PrivacyZoneEditor")}
                />
            }
        >
            {result.data?.pending && (
                <Banner
                    inset
                    tone="warning"
                    title="Not in force yet"
                    message="Your change is waiting to sync. This phone publishes no new activity before it."
                />
            )}
            <Loaded result={{ ...result, data: zones }} empty={EMPTY}>
                {() => (
                    <>
                        <TrackMap
                            label="Map of your zones"
                            circles={zones}
                            backdrop={backdrop}
                            interactive={false}
                            style={styles.map}
                        />
                        <Band flush>
                            {zones.map((zone) => (
                                <LinkRow
                                    key={zone.id}
                                    icon={ShieldCheck}
                                    color="success"
                                    title={zone.name}
                                    subtitle={`${formatElevation(zone.radiusM, units)} radius`}
                                    onPress={() => navigation.navigate("PrivacyZoneEditor", { zoneId: zone.id })}
                                />
                            ))}
                        </Band>
                    </>
                )}
            </Loaded>
            <Band title="What a zone hides" term="privacyZone">
                <AppText color="secondary">
                    Others see no track, chart or split from inside a zone or just around it, on past activities too.
                    You always see everything.
                </AppText>
                <AppText color="secondary">
                    An activity’s totals and laps still reveal how long the hidden stretch is.
                </AppText>
            </Band>
        </Screen>
    );
}

const styles = StyleSheet.create({
    map: { height: 240 },
});
