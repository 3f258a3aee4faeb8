export const lapsOf = ({ activityId }) => ({ from: `activities/${activityId}/laps`, orderBy: [["index", "asc"]] });

export const samplePartsOf = ({ activityId }) => ({ from: `activities/${activityId}/samples` });
