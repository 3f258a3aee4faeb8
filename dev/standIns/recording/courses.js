// A course is columns of lat, lng and altitudeM against `along`: seconds if it is `timed`, otherwise metres.
import readGpx from "../../../shared/files/gpx/readGpx.js";
import { metresApart } from "../../../shared/recording/motion.js";
import { valueAt } from "../../../shared/samples/columns.js";
import { DEMO_HOME } from "../../seed/demoDrafts.js";
import loopFrom from "../../seed/drafts/loop.js";
import seededRandom from "../../seed/drafts/random.js";
import { useCourse, useOutdoors } from "./outdoors.js";

const LOOP_M = 5000;
const COLUMNS = ["lat", "lng", "altitudeM"];
const loop = loopFrom(DEMO_HOME, LOOP_M, seededRandom(7));

const columnsBy = (read) => Object.fromEntries(COLUMNS.map((name) => [name, read(name)]));

export function chooseCourse(course) {
    useOutdoors.setState({ progress: 0 });
    useCourse.setState({ course });
}

export function followPoints(points, name = "Points") {
    let coveredM = 0;
    const along = points.map((point, index) => (coveredM += metresApart(points[index - 1] ?? point, point)));
    chooseCourse({ name, timed: false, along, ...columnsBy((column) => points.map((point) => point[column] ?? 0)) });
}

/** A recorded track plays at its own pace, and a route at the chosen speed. */
export function followGpx(text, name = "GPX file") {
    const { activities, routes } = readGpx(text);
    const samples = activities.find((draft) => draft.samples?.lat)?.samples;
    if (!samples && routes.length === 0) throw new Error("This file holds no track.");
    if (!samples) return followPoints(routes[0].points, name);
    const placed = [...samples.timeSec.keys()].filter((index) => !Number.isNaN(samples.lat[index]));
    const columnOf = (column) => placed.map((index) => samples[column]?.[index] || 0);
    chooseCourse({ name, timed: true, along: columnOf("timeSec"), ...columnsBy(columnOf) });
}

export function placeOnCourse() {
    const { course } = useCourse.getState();
    const { progress } = useOutdoors.getState();
    return course ? columnsBy((name) => valueAt(course[name], course.along, progress)) : loop(progress % LOOP_M);
}

export function hasTrackEnded() {
    const { course } = useCourse.getState();
    return Boolean(course?.timed) && useOutdoors.getState().progress >= course.along.at(-1);
}
