const MOST_POINTS = 1000;

/** The track so far as lines for a map, thinned so that drawing costs the same at any length. */
export default function liveTrack({ gps: { track, lineStarts } }) {
    const count = track.lat.length;
    const stride = Math.ceil(count / MOST_POINTS);
    const pointAt = (index) => ({ lat: track.lat[index], lng: track.lng[index] });
    return lineStarts.map((first, lineIndex) => {
        const last = (lineStarts[lineIndex + 1] ?? count) - 1;
        const line = [];
        for (let index = first; index < last; index += stride) line.push(pointAt(index));
        line.push(pointAt(last));
        return line;
    });
}
