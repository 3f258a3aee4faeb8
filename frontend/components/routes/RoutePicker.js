import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import RouteOff from "lucide-react-native/icons/route-off";
import { useState } from "react";

import LinkRow from "../common/LinkRow.js";
import Sheet from "../common/Sheet.js";
import RouteList from "./RouteList.js";
import RouteRow from "./RouteRow.js";

/** A row that shows the chosen route (`value`, or null) and opens the list to choose from. */
export default function RoutePicker({ value, onChange }) {
    const navigation = useNavigation();
    const [open, setOpen] = useState(false);

    function choose(route) {
        setOpen(false);
        onChange(route);
    }

    function makeRoute() {
        setOpen(false);
        navigation.navigate("Routes");
    }

    return (
        <>
            {value ? (
                <RouteRow route={value} label={`Route: ${value.name}`} onPress={() => setOpen(true)} />
            ) : (
                <LinkRow icon={Route} title="Route" value="None" label="Route: none" onPress={() => setOpen(true)} />
            )}
            <Sheet open={open} onClose={() => setOpen(false)} title="Follow a route" flush>
                {value && <LinkRow icon={RouteOff} title="No route" chevron={false} onPress={() => choose(null)} />}
                <RouteList compact onChoose={choose} />
                <LinkRow icon={Plus} title="Make a route" onPress={makeRoute} />
            </Sheet>
        </>
    );
}
