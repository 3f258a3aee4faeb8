import { useMemo } from "react";
import { distinctFoods } from "../../../shared/nutrition/foods.js";
import { foodMatching, latestFood, latestFoodAtMeal } from "../../../shared/queries/nutrition.js";
import { matchesSearch, queryTerm } from "../../../shared/text/searchTerms.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** Recent foods, the likeliest for the meal first. A search also looks through the whole history, when online. */
export default function useFoodsEatenBefore(meal, search) {
    const { id: uid } = useAthlete();
    const term = queryTerm(search);
    const latest = useQuery(latestFood({ uid }));
    const atMeal = useQuery(latestFoodAtMeal({ uid, meal }));
    const found = useQuery(term ? foodMatching({ uid, term }) : null, { keep: false });

    const foods = useMemo(() => {
        const entries = [...latest.data, ...atMeal.data, ...found.data];
        return distinctFoods(entries, meal).filter((entry) => matchesSearch(entry.name, search));
    }, [latest.data, atMeal.data, found.data, meal, search]);

    return { foods, isLoading: [latest, found].some(({ status }) => status === "loading") };
}
