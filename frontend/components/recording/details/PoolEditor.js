import { StyleSheet, View } from "react-native";

import { numberField } from "../../../../shared/input/fields.js";
import { DETAIL_LIMITS, usualPool } from "../../../../shared/recording/details.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { space } from "../../../theme/index.js";
import FieldFrame from "../../forms/FieldFrame.js";
import Stepper from "../../forms/Stepper.js";
import AmountInput from "./AmountInput.js";
import PoolPicker from "./PoolPicker.js";

const LENGTHS = numberField({ whole: true, max: DETAIL_LIMITS.lengths });

export default function PoolEditor({ value, onChange }) {
    const units = useUnits();
    const pool = value ?? { ...usualPool(units), lengths: null };
    const setLengths = (lengths) => onChange({ ...pool, lengths });
    return (
        <View style={styles.editor}>
            <PoolPicker value={pool} onChange={(size) => onChange({ ...pool, ...size })} />
            <FieldFrame label="Lengths" term="poolLengths">
                <Stepper
                    labels={["One length fewer", "One length more"]}
                    value={pool.lengths || 0}
                    min={0}
                    max={DETAIL_LIMITS.lengths}
                    onChange={setLengths}
                >
                    <AmountInput
                        label="Lengths"
                        placeholder="0"
                        field={LENGTHS}
                        value={pool.lengths}
                        onChange={setLengths}
                    />
                </Stepper>
            </FieldFrame>
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: space.lg },
});
