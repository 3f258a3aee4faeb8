import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import moment from "moment";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { clamp } from "../../../shared/arithmetic.js";
import AppText from "../../components/common/AppText.js";
import Button from "../../components/common/Button.js";
import Sheet from "../../components/common/Sheet.js";
import Tappable from "../../components/common/Tappable.js";
import { colors, sizes, text } from "../../theme/index.js";

const MODES = {
    // Given only a latest day, Android's dialog turns every day before 1970 into 1 January 1970.
    date: { stored: "YYYY-MM-DD", shown: "D MMM YYYY", Icon: Calendar, earliest: "1900-01-01" },
    time: { stored: "HH:mm", shown: "HH:mm", Icon: Clock },
};

/** A box that opens the phone's own picker: a dialog on Android, wheels in a sheet on iOS. */
export default function DatePicker({ mode, label, value, onChange, min, max, opensOn, style }) {
    const { stored, shown, Icon, earliest } = MODES[mode];
    const [wheelDate, setWheelDate] = useState(null);
    const toDate = (written) => (written ? moment(written, stored).toDate() : undefined);
    const limits = { mode, minimumDate: toDate(min ?? earliest), maximumDate: toDate(max) };

    function choose(date) {
        setWheelDate(null);
        onChange(moment(date).format(stored));
    }

    function open() {
        const wanted = toDate(value || opensOn) ?? new Date();
        const first = new Date(clamp(wanted, limits.minimumDate ?? -Infinity, limits.maximumDate ?? Infinity));
        if (Platform.OS === "ios") setWheelDate(first);
        else {
            DateTimePickerAndroid.open({
                ...limits,
                value: first,
                startOnYearSelection: !value && moment().diff(first, "years") > 0,
                onValueChange: (_event, date) => choose(date),
            });
        }
    }

    const words = value ? moment(value, stored).format(shown) : "Choose";
    return (
        <>
            <Tappable label={`${label}, ${words}`} bounce={false} onPress={open} style={[style, styles.box]}>
                <AppText color={value ? "text" : "muted"} style={styles.words}>
                    {words}
                </AppText>
                <Icon size={sizes.icon} color={colors.secondary} />
            </Tappable>
            <Sheet open={wheelDate} onClose={() => setWheelDate(null)} title={label} dragContent={false}>
                {wheelDate && (
                    <DateTimePicker
                        {...limits}
                        value={wheelDate}
                        display="spinner"
                        themeVariant="dark"
                        onValueChange={(_event, date) => setWheelDate((shownDate) => shownDate && date)}
                        style={styles.wheels}
                    />
                )}
                <Button label="Done" onPress={() => choose(wheelDate)} />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    box: { flexDirection: "row", alignItems: "center" },
    words: { ...text.input, flex: 1 },
    wheels: { alignSelf: "center" },
});
