export const activityPath = (activityId) => `activities/${activityId}`;
export const segmentPath = (activityId, order) => `activities/${activityId}/segments/${order}`;
export const lapPath = (activityId, index) => `activities/${activityId}/laps/${index}`;
export const samplesPath = (activityId, part) => `activities/${activityId}/samples/${part}`;
export const ownTrackPath = (activityId) => `activities/${activityId}/own/track`;
export const ownAnalysisPath = (activityId) => `activities/${activityId}/own/analysis`;
