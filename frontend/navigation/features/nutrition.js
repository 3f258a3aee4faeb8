import refreshWhenSent from "../../../backend/offline/refreshWhenSent.js";
import { latestBurns, latestFood } from "../../../shared/queries/nutrition.js";
import AddFoodScreen from "../../screens/nutrition/AddFoodScreen.js";
import EditFoodScreen from "../../screens/nutrition/EditFoodScreen.js";
import NutritionPage from "../../screens/nutrition/NutritionPage.js";

export default {
    routes: [
        { name: "AddFood", component: AddFoodScreen, path: "food/add", composer: true },
        { name: "EditFood", component: EditFoodScreen, path: "food/:day/:entryId", composer: true },
    ],
    pages: [{ tab: "Health", name: "Nutrition", label: "Nutrition", component: NutritionPage }],
    whileSignedIn: [refreshWhenSent(latestFood), refreshWhenSent(latestBurns)],
};
