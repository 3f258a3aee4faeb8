import { StyleSheet, View } from "react-native";
import { joinGroup } from "../../../../backend/social/groups.js";
import { groupPath, membershipPath } from "../../../../shared/social/groups.js";
import useSources from "../../../hooks/data/useSources.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useAction from "../../../hooks/useAction.js";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Button from "../../common/Button.js";
import Loaded from "../../common/Loaded.js";
import Screen from "../../common/Screen.js";
import WaitingTag from "../../common/WaitingTag.js";
import GroupEmblem from "./GroupEmblem.js";
import MembershipMenu from "./MembershipMenu.js";

/**
 * The frame of a club or a challenge: its name and description, then `children(group, membership)`, and a way to join
 * while `isOpen(group)`.
 */
export default function GroupScreen({ view, groupId, title, isOpen = () => true, children }) {
    const { kind, icon } = view;
    const [result, own] = useSources([groupPath(kind, groupId), membershipPath(kind, groupId, useAthlete().id)]);
    const [group, membership] = [result.data, own.data];
    const join = useAction(() => joinGroup(kind, group));
    const mayJoin = group && own.status === "ready" && !membership && isOpen(group);
    const gone = { icon, title: `This ${kind.noun} is gone`, message: "Search for another to join." };

    return (
        <Screen
            title={title}
            actions={group && membership && <MembershipMenu kind={kind} group={group} />}
            footer={mayJoin && <Button label={`Join ${kind.noun}`} busy={join.busy} onPress={join.run} />}
        >
            <Loaded result={result} empty={gone}>
                {() => (
                    <>
                        <View style={styles.introduction}>
                            <GroupEmblem view={view} sport={group.sport} size={68} />
                            <AppText role="heading" variant="display" align="center">
                                {group[kind.nameField]}
                            </AppText>
                            {Boolean(group.description) && (
                                <AppText color="secondary" align="center">
                                    {group.description}
                                </AppText>
                            )}
                            {(group.pending || membership?.pending) && <WaitingTag />}
                        </View>
                        {children(group, membership)}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: {
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.xl,
        paddingTop: space.xs,
        paddingBottom: space.lg,
    },
});
