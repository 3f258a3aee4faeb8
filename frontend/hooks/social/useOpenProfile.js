import { useNavigation } from "@react-navigation/native";

export default function useOpenProfile() {
    const navigation = useNavigation();
    return (uid) => navigation.push("AthleteProfile", { uid });
}
