import Bike from "lucide-react-native/icons/bike";
import Kayak from "lucide-react-native/icons/kayak";
import Mountain from "lucide-react-native/icons/mountain";
import Package from "lucide-react-native/icons/package";
import Shirt from "lucide-react-native/icons/shirt";
import Snowflake from "lucide-react-native/icons/snowflake";
import SportShoe from "lucide-react-native/icons/sport-shoe";

export const GEAR_ICONS = {
    shoes: SportShoe,
    bike: Bike,
    wetsuit: Shirt,
    skis: Snowflake,
    boat: Kayak,
    climbingShoes: Mountain,
    other: Package,
};
