import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import Band from "../../components/common/Band.js";
import Button from "../../components/common/Button.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import { GEAR_ICONS } from "../../components/gear/gearIcons.js";
import GearRow from "../../components/gear/GearRow.js";
import GearSheet from "../../components/gear/GearSheet.js";
import useGear from "../../hooks/gear/useGear.js";

const EMPTY = {
    icon: GEAR_ICONS.shoes,
    title: "No gear yet",
    message: "Add your shoes or bike to see how far they have gone, and when to replace them.",
};

const GROUPS = [
    { title: "In use", term: "gearDistance", retired: false },
    { title: "Retired", retired: true },
];

export default function GearScreen() {
    const gear = useGear();
    const [edited, setEdited] = useState(null);

    function renderGroup({ retired, ...bandProps }) {
        const items = gear.data.filter((item) => item.retired === retired);
        if (items.length === 0) return null;
        return (
            <Band key={bandProps.title} flush {...bandProps}>
                {items.map((item) => (
                    <GearRow key={item.id} item={item} onPress={() => setEdited(item)} />
                ))}
            </Band>
        );
    }

    return (
        <Screen
            title="Gear"
            footer={<Button label="Add gear" icon={Plus} onPress={() => setEdited({ type: "shoes" })} />}
        >
            <Loaded result={gear} empty={EMPTY}>
                {() => GROUPS.map(renderGroup)}
            </Loaded>
            <GearSheet item={edited} onClose={() => setEdited(null)} />
        </Screen>
    );
}
