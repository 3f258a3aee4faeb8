import { useState } from "react";
import { isLoggableDay } from "../../../shared/health/loggableDay.js";
import { MEALS } from "../../../shared/nutrition/foods.js";
import { latestFood } from "../../../shared/queries/nutrition.js";
import FoodComposer from "../../components/nutrition/FoodComposer.js";
import FoodPicker from "../../components/nutrition/FoodPicker.js";
import useQuery from "../../hooks/data/useQuery.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";

export default function AddFoodScreen({ route: { params } }) {
    const today = useToday();
    const date = isLoggableDay(params?.day, today) ? params.day : today;
    const meal = Object.keys(MEALS).includes(params?.meal) ? params.meal : "snack";
    const latest = useQuery(latestFood({ uid: useAthlete().id }));
    const [composed, setComposed] = useState(null);
    // With nothing to pick from, the form opens at once, and stays should foods arrive.
    if (!composed && latest.status !== "loading" && latest.data.length === 0) setComposed({});

    if (composed) return <FoodComposer start={{ ...composed, date, meal }} />;
    return <FoodPicker date={date} meal={meal} onCompose={setComposed} />;
}
