function readsHealthOf(uid) {
    return isUser(uid) || coachesWithHealth(uid);
}

match /users/{uid}/healthDays/{day} {
    function isReading(readings, name, keys, lowest, highest) {
        return !(name in readings)
            || (readings[name].keys().hasOnly(keys) && readings[name].at is int
                && isNullOrBetween(readings[name].value, lowest, highest)
                && isText(readings[name].get('importId', ''), 0, 64));
    }

    function areReadings(readings) {
        let keys = ['value', 'at', 'importId'];
        return readings.keys().hasOnly(['sleepMin', 'hrvMs', 'restingHr', 'stress', 'bodyEnergy', 'weightKg', 'bodyFatPct'])
            && isReading(readings, 'sleepMin', keys, 0, 1440)
            && isReading(readings, 'hrvMs', keys.concat(['method']), 3, 300)
            && (!('hrvMs' in readings) || readings.hrvMs.method in ['rmssd', 'sdnn'])
            && isReading(readings, 'restingHr', keys, 25, 150)
            && isReading(readings, 'stress', keys, 0, 100)
            && isReading(readings, 'bodyEnergy', keys, 0, 100)
            && isReading(readings, 'weightKg', keys, 20, 350)
            && isReading(readings, 'bodyFatPct', keys, 2, 70);
    }

    // A write changes one source, so an import cannot touch what was typed. The watch's part is the server's.
    function changesSource(changed, source) {
        return changed.hasOnly(['date', 'isHistory', source]) && source in incoming() && areReadings(incoming()[source]);
    }

    function changesOneSource() {
        let changed = incoming().diff(resource == null ? {} : resource.data).affectedKeys();
        return changesSource(changed, 'manual') || changesSource(changed, 'file') || changesSource(changed, 'healthStore');
    }

    allow read: if readsHealthOf(uid);
    allow create, update: if writesAs(uid) && isDay(day) && incoming().date == day && incoming().isHistory is bool
        && changesOneSource();
}

match /users/{uid}/healthYears/{year} {
    allow read: if readsHealthOf(uid);
}

match /users/{uid}/healthSummary/recent {
    allow get: if readsHealthOf(uid);
}
