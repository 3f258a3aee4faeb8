export default {
    fuel: {
        title: "Fuel",
        text: "The ring fills as what you eat covers what you burn. The bars show carbohydrate (C), protein (P) and fat (F) against a guide for that day: 1.6 g of protein for each kilogram you weigh (0.7 g a pound), a quarter of the energy as fat and the rest as carbohydrate, so a hard day asks for more.",
    },
    eatenKcal: {
        title: "Calories eaten",
        text: "The sum of the food you logged on this day. Where you left a food's calories empty, they come from its macros: 4 kcal a gram of carbohydrate or protein, and 9 a gram of fat.",
    },
    basalKcal: {
        title: "Basal calories",
        text: "What your body burns in a whole day at rest. It comes from the Mifflin–St Jeor equation, with your height and sex, and your weight and age on that day.",
    },
    activityKcal: {
        title: "Activity calories",
        text: "What this day's activities burned, net of resting burn. Basal calories already cover those hours, so they are not counted twice, and this figure is a little lower than the one on the activity.",
    },
    energyBalance: {
        title: "Balance",
        text: "Calories eaten, minus basal and activity calories. Below zero, you ate less than you burned. Everyday movement that you did not record is not counted, so most people hold their weight somewhat above zero. A day without logged food has no balance.",
    },
};
