import { useNavigation } from "@react-navigation/native";
import { CLUB, groupPath } from "../../../../shared/social/groups.js";
import { countOf } from "../../../../shared/text/plurals.js";
import useDocument from "../../../hooks/data/useDocument.js";
import useToday from "../../../hooks/session/useToday.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { sizes } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import LinkRow from "../../common/LinkRow.js";
import GroupEmblem from "./GroupEmblem.js";
import { challengeTiming, formatTarget, sportLabel } from "./groupWords.js";

/** A club or challenge in a list: either a `group`, or the athlete's `membership` of one. */
export default function GroupRow({ view, group: given, membership }) {
    const { kind } = view;
    const navigation = useNavigation();
    const units = useUnits();
    const today = useToday();
    const joined = useDocument(membership && groupPath(kind, membership[kind.idField])).data;
    const group = given ?? joined;
    if (!group) return null;

    const facts =
        kind === CLUB
            ? [countOf(group.memberCount, "member")]
            : [formatTarget(group, units), challengeTiming(group, today)];
    const percent = kind !== CLUB && membership ? Math.floor((100 * membership.progress) / group.target) : null;

    return (
        <LinkRow
            leading={<GroupEmblem view={view} sport={group.sport} size={sizes.target} />}
            title={group[kind.nameField]}
            subtitle={[sportLabel(group.sport), ...facts].join(" · ")}
            onPress={() => navigation.navigate(view.route, { [kind.idField]: group.id })}
        >
            {percent !== null && (
                <AppText variant="figureSmall" color={percent >= 100 ? "success" : "accent"}>
                    {percent >= 100 ? "Done" : `${percent} %`}
                </AppText>
            )}
        </LinkRow>
    );
}
