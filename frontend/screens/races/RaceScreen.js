import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { deleteRace } from "../../../backend/races/raceEntries.js";
import Band from "../../components/common/Band.js";
import IconButton from "../../components/common/IconButton.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import RaceHeadline from "../../components/races/RaceHeadline.js";
import RaceResult from "../../components/races/RaceResult.js";
import RaceTarget from "../../components/races/RaceTarget.js";
import { RACE_IS_GONE } from "../../components/races/raceWords.js";
import RaceRoutines from "../../components/routines/RaceRoutines.js";
import useRace from "../../hooks/races/useRace.js";
import useToday from "../../hooks/session/useToday.js";
import useGoBack from "../../hooks/useGoBack.js";
import { sizes, space } from "../../theme/index.js";

export default function RaceScreen({ navigation, route }) {
    const { raceId } = route.params;
    const today = useToday();
    const goBack = useGoBack();
    const result = useRace(raceId);
    const edit = () => navigation.navigate("EditRace", { raceId });

    return (
        <Screen
            title="Race"
            actions={result.data && <IconButton icon={Pencil} size={sizes.icon} label="Edit race" onPress={edit} />}
        >
            <Loaded result={result} empty={RACE_IS_GONE}>
                {(race) => (
                    <>
                        <Band>
                            <RaceHeadline race={race} />
                            {race.date >= today && <RaceTarget race={race} />}
                        </Band>
                        {race.date <= today && <RaceResult race={race} />}
                        <RaceRoutines race={race} />
                        <View style={styles.foot}>
                            <DeleteButton
                                noun="race"
                                message="Its ticks go with it. Your activities and routines stay."
                                onDelete={() => deleteRace(race).then(goBack)}
                            />
                        </View>
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    foot: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
