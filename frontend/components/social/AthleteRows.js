import { View } from "react-native";
import Loaded from "../common/Loaded.js";
import AthleteRow from "./AthleteRow.js";
import FollowPill from "./FollowPill.js";
import ShowMore from "./ShowMore.js";

/** Draws a paged result whose `data` are user ids, each with an `Action` at the right. */
export default function AthleteRows({ paged, empty, compact = true, Action = FollowPill }) {
    return (
        <Loaded compact={compact} result={paged} empty={empty}>
            {(uids) => (
                <View role="list">
                    {uids.map((uid) => (
                        <AthleteRow key={uid} uid={uid}>
                            <Action uid={uid} />
                        </AthleteRow>
                    ))}
                    <ShowMore paged={paged} />
                </View>
            )}
        </Loaded>
    );
}
