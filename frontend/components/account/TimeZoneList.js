import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { getServices } from "../../state/services.js";
import { colors, sizes, space } from "../../theme/index.js";
import { findZones, zoneLabel } from "../../utils/timeZones.js";
import EmptyState from "../common/EmptyState.js";
import LinkRow from "../common/LinkRow.js";
import SearchField from "../common/SearchField.js";

export default function TimeZoneList({ value, onChoose }) {
    const { clock } = getServices();
    const phoneZone = clock.timeZone();
    const [query, setQuery] = useState("");
    const zones = findZones(query, [value, phoneZone], clock.now());

    return (
        <>
            <SearchField
                label="Search time zones"
                placeholder="City or continent"
                onSearch={setQuery}
                style={styles.search}
            />
            {zones.map(({ name, offset }) => (
                <LinkRow
                    key={name}
                    title={zoneLabel(name)}
                    subtitle={name === phoneZone ? `${offset} · This phone` : offset}
                    chevron={false}
                    onPress={() => onChoose(name)}
                >
                    {name === value && <Check size={sizes.icon} color={colors.primary} />}
                </LinkRow>
            ))}
            {(query === "" || zones.length === 0) && (
                <EmptyState
                    compact
                    icon={Search}
                    title={query && "No zone by that name"}
                    message="Search for the capital or the largest city in your time zone."
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
