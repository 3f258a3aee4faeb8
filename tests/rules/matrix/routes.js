import { routeShape } from "../../../shared/routes/routeShape.js";
import { corners, placeAt } from "../../support/ground.js";
import { OWNER } from "../../support/rules.js";

const names = { name: "Loop", sport: null, source: "drawn", importId: null, createdAt: 1, editedAt: 5 };

export default [
    {
        path: "users/owner/routes/loop",
        data: { ...names, ...routeShape(corners("0,0 400,0 400,300").map(placeAt)) },
        change: { name: "River loop", sport: "running", editedAt: 6 },
        forged: [
            { name: "" },
            { sport: "flying" },
            { trackPolyline: "?".repeat(100_001) },
            { distanceM: -1 },
            { editedAt: 4 },
        ],
        ...{ get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    },
];
