import adoptImportedWeight from "./adoptImportedWeight.js";
import summariseHealthDays from "./summariseHealthDays.js";

export default {
    async onHealthDay(context, change) {
        await summariseHealthDays(context, change.uid, [change.day]);
        await adoptImportedWeight(context, change);
    },
};
