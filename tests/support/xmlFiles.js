import { START_AT, eachSecond, steady } from "./fitFiles.js";

const timeAt = (second) => new Date(START_AT + second * 1000).toISOString();

export const gpxPoint = (second, { tag = "trkpt", time = timeAt(second), lat = steady(second).lat } = {}) =>
    `<${tag} lat="${lat.toFixed(7)}" lon="8.0"><ele>400.5</ele>${time ? `<time>${time}</time>` : ""}` +
    `<extensions><ns3:TrackPointExtension><ns3:hr>150</ns3:hr><ns3:cad>85</ns3:cad></ns3:TrackPointExtension></extensions></${tag}>`;

export const gpxTrack = (segments, { name = "Läufchen à deux", type = "running" } = {}) =>
    `<trk><name>${name}</name><type>${type}</type>\n` +
    `${segments.map((points) => `<trkseg>\n${points.join("\n")}\n</trkseg>`).join("")}</trk>`;

export const gpxFile = (...content) =>
    '<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"' +
    ` xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">\n${content.join("\n")}\n</gpx>\n`;

/** A steady run that starts `from` seconds after START_AT. */
export const runGpx = ({ from = 0, seconds = 60, ...named } = {}) =>
    gpxFile(gpxTrack([eachSecond(0, seconds, (second) => gpxPoint(second, { time: timeAt(from + second) }))], named));

export const routeGpx = (name) =>
    gpxFile(gpxTrack([eachSecond(0, 400, (second) => gpxPoint(second, { time: "" }))], { name }));

export const tcxPoint = (second) =>
    `<Trackpoint><Time>${timeAt(second)}</Time><Position><LatitudeDegrees>${steady(second).lat.toFixed(7)}</LatitudeDegrees>` +
    `<LongitudeDegrees>8.0</LongitudeDegrees></Position><DistanceMeters>${3 * second}.0</DistanceMeters>` +
    "<HeartRateBpm>\n<Value>150</Value>\n</HeartRateBpm><Extensions><TPX><Watts>250</Watts></TPX></Extensions></Trackpoint>";

export const tcxLap = (from, to, { intensity = "Active", avgHr = 150, tag = "Lap" } = {}) =>
    `<${tag} StartTime="${timeAt(from)}"><TotalTimeSeconds>${to - from}</TotalTimeSeconds>` +
    `<DistanceMeters>${3 * (to - from)}</DistanceMeters><AverageHeartRateBpm><Value>${avgHr}</Value></AverageHeartRateBpm>` +
    `<Intensity>${intensity}</Intensity><Track>\n${eachSecond(from, to, tcxPoint).join("\n")}\n</Track></${tag}>`;

export const tcxActivity = (sport, ...laps) =>
    `<Activity Sport="${sport}">\n${laps.join("\n")}\n<Notes>Très bien</Notes><Creator><Name>Watch</Name></Creator></Activity>`;

export const tcxFile = (...content) =>
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">\n' +
    `<Activities>${content.join("\n")}</Activities>\n</TrainingCenterDatabase>\n`;
