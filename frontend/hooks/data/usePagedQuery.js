import { useMemo, useState } from "react";
import { cursorOf } from "../../../shared/data/querySpec.js";
import useSources from "./useSources.js";

const FIRST_PAGE = { cursors: [], shown: [] };

// A page that has a successor is bounded by cursors, not by a count, so a new row never pushes one into a gap.
const pagesOf = (spec, cursors) => [
    ...cursors.map((until, index) => ({ ...spec, limit: undefined, after: cursors[index - 1], until })),
    { ...spec, after: cursors.at(-1) },
];

/** Like useQuery, with `loadMore` and `hasMore`. The spec's `limit` is the size of a page; every page stays live. */
export default function usePagedQuery(spec, options) {
    const description = JSON.stringify(spec);
    const [paging, setPaging] = useState(FIRST_PAGE);
    const { cursors, shown } = paging.description === description ? paging : FIRST_PAGE;
    const pages = useSources(spec ? pagesOf(spec, cursors) : [], options);

    const data = useMemo(() => {
        const isRebounding = pages.slice(0, -1).some(({ status }) => status !== "ready" && status !== "denied");
        return isRebounding ? shown : pages.flatMap((page) => page.data);
    }, [pages, shown]);

    const last = pages.at(-1);
    const hasMore = last?.status === "ready" && last.data.length >= spec.limit;
    return {
        data,
        status: data.length > 0 ? "ready" : (last?.status ?? "ready"),
        hasMore,
        loadingMore: cursors.length > 0 && last.status === "loading",
        loadMore() {
            if (hasMore)
                setPaging({ description, cursors: [...cursors, cursorOf(spec, last.data.at(-1))], shown: data });
        },
        retry: () => pages.forEach((page) => page.retry()),
    };
}
