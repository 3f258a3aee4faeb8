// Food is the athlete's alone: no coach or follower reads it.

match /users/{uid}/foodEntries/{id} {
    function hasNutrients(food) {
        return isBetween(food.kcal, 0, 10000)
            && isNullOrBetween(food.carbsG, 0, 1000)
            && isNullOrBetween(food.proteinG, 0, 1000)
            && isNullOrBetween(food.fatG, 0, 1000);
    }

    function isFoodEntry(entry) {
        return isDay(entry.date)
            && entry.meal in ['breakfast', 'lunch', 'dinner', 'snack', 'training']
            && entry.loggedAt is int
            && isText(entry.name, 1, 80)
            && isList(entry.searchTerms, 100)
            && isBetween(entry.portions, 0.05, 50)
            && entry.perPortion.keys().hasOnly(['kcal', 'carbsG', 'proteinG', 'fatG'])
            && hasNutrients(entry.perPortion)
            && hasNutrients(entry);
    }

    allow read: if isUser(uid);
    allow create, update: if isFoodEntry(incoming()) && savesLogEntry(uid, id, ['date', 'meal', 'loggedAt', 'name',
        'searchTerms', 'portions', 'perPortion', 'kcal', 'carbsG', 'proteinG', 'fatG']);
    allow delete: if writesAs(uid);
}

match /users/{uid}/foodMonths/{month} {
    allow read: if isUser(uid);
}
