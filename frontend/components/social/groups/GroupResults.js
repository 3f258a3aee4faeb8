import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { matchesSearch, queryTerm } from "../../../../shared/text/searchTerms.js";
import usePagedQuery from "../../../hooks/data/usePagedQuery.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useToday from "../../../hooks/session/useToday.js";
import ActionPill from "../../common/ActionPill.js";
import Band from "../../common/Band.js";
import Loaded from "../../common/Loaded.js";
import ShowMore from "../ShowMore.js";
import GroupRow from "./GroupRow.js";

const PAGE_SIZE = 20;

function Matches({ view, typed, onCreate }) {
    const { kind, icon } = view;
    const term = queryTerm(typed);
    const paged = usePagedQuery(term && view.queries.matching({ term, limit: PAGE_SIZE }), { keep: false });
    const data = paged.data.filter((group) => matchesSearch(group[kind.nameField], typed));
    const empty = {
        icon,
        title: `No ${view.value} found`,
        message: "Check the spelling, or start your own.",
        action: { label: `Create a ${kind.noun}`, onPress: onCreate },
    };

    return (
        <>
            <Loaded result={{ ...paged, data }} empty={empty}>
                {(groups) => groups.map((group) => <GroupRow key={group.id} view={view} group={group} />)}
            </Loaded>
            <ShowMore paged={paged} />
        </>
    );
}

function Overview({ view, onCreate }) {
    const { kind, icon, queries } = view;
    const joined = usePagedQuery(queries.joined({ uid: useAthlete().id, limit: PAGE_SIZE }));
    const largest = usePagedQuery(queries.largest({ fromDay: useToday(), limit: PAGE_SIZE }));
    const others = largest.data.filter(({ id }) => !joined.data.some((membership) => membership[kind.idField] === id));
    const noneJoined = { icon, title: `Join or create a ${kind.noun}`, message: view.pitch };

    return (
        <>
            <Band
                flush
                title={`Your ${view.value}`}
                action={<ActionPill icon={Plus} label={`New ${kind.noun}`} onPress={onCreate} />}
            >
                <Loaded compact result={joined} empty={noneJoined}>
                    {(rows) => rows.map((row) => <GroupRow key={row.path} view={view} membership={row} />)}
                </Loaded>
                <ShowMore paged={joined} />
            </Band>
            {others.length > 0 && (
                <Band flush title="Discover">
                    {others.map((group) => (
                        <GroupRow key={group.id} view={view} group={group} />
                    ))}
                    <ShowMore paged={largest} />
                </Band>
            )}
        </>
    );
}

/** The clubs or challenges that match what was typed, or before any typing the athlete's own and the largest. */
export default function GroupResults({ view, typed }) {
    const navigation = useNavigation();
    const Results = typed ? Matches : Overview;
    return <Results view={view} typed={typed} onCreate={() => navigation.navigate(view.newRoute)} />;
}
