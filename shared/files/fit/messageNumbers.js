/** The messages that fit-file-parser decodes for us, under its names for them. */
export const SUMMARY_MESSAGES = {
    file_id: 0,
    sport: 12,
    session: 18,
    lap: 19,
    event: 21,
    workout: 26,
    workout_step: 27,
    weight_scale: 30,
    course: 31,
    activity: 34,
    length: 101,
    monitoring_info: 103,
    timestamp_correlation: 162,
    field_description: 206,
    monitoring_hr_data: 211,
    set: 225,
    exercise_title: 264,
    sleep_level: 275,
    hrv_status_summary: 370,
    hrv_value: 371,
};

// Read as columns, because they come by the thousand or carry fields that the parser's profile lacks.
export const RECORD = 20;
export const HEARTBEATS = 132;
export const STRESS = 227;
export const SPLIT = 312;

// The first of the numbers that FIT leaves to makers. Other apps skip it.
export const TERCET_NOTE = 0xff00;
