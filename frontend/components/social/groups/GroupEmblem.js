import IconDisc from "../../common/IconDisc.js";
import SportIcon from "../../common/SportIcon.js";

export default function GroupEmblem({ view, sport, size }) {
    return sport ? <SportIcon disc sport={sport} size={size} /> : <IconDisc icon={view.icon} size={size} />;
}
