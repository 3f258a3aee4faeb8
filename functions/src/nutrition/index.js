import totalFoodDay from "./totalFoodDay.js";

export default {
    triggers: {
        foodEntryWritten: {
            document: "users/{uid}/foodEntries/{entryId}",
            async run(context, { params: { uid }, before, after }) {
                for (const day of new Set([before?.date, after?.date].filter(Boolean))) {
                    await totalFoodDay(context, uid, day);
                }
            },
        },
    },
};
