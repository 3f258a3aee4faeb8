import Flag from "lucide-react-native/icons/flag";
import { memo, useState } from "react";

import { turnWords } from "../../../shared/routes/cueWords.js";
import { formatDistance } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { mapColors } from "../../theme/mapLook.js";
import Band from "../common/Band.js";
import Button from "../common/Button.js";
import LinkRow from "../common/LinkRow.js";
import ListRow from "../common/ListRow.js";
import turnIcon from "./turnIcon.js";

const TURNS_AT_ONCE = 25;

function TurnList({ turns, distanceM, onShow }) {
    const units = useUnits();
    const [count, setCount] = useState(TURNS_AT_ONCE);

    return (
        <Band title="Turn by turn" flush>
            {turns.slice(0, count).map((turn) => (
                <LinkRow
                    key={turn.index}
                    icon={turnIcon(turn)}
                    color={mapColors.route}
                    title={turnWords(turn)}
                    value={formatDistance(turn.alongM, units)}
                    chevron={false}
                    onPress={() => onShow(turn)}
                />
            ))}
            {turns.length > count ? (
                <Button label="Show more turns" variant="plain" onPress={() => setCount(count + TURNS_AT_ONCE)} />
            ) : (
                <ListRow
                    icon={Flag}
                    color="success"
                    title="End of the route"
                    value={formatDistance(distanceM, units)}
                />
            )}
        </Band>
    );
}

export default memo(TurnList);
