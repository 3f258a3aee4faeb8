// Courses are laid out in metres east (x) and north (y) of home.
const METRES_PER_DEGREE = 111_195;
const CORNERS = 9;

/** One rolling landscape for every course, so that a road is as steep on each visit. */
const heightAt = ({ x, y }) =>
    510 + 55 * Math.sin(x / 3100 + 1) * Math.cos(y / 2700) + 13 * Math.sin(x / 430 + y / 610) + 3 * Math.cos(y / 190);

function cornersAroundHome(random) {
    const bearing = random.between(0, 2 * Math.PI);
    const stretch = random.between(0.55, 1.1);
    const corners = Array.from({ length: CORNERS - 1 }, (_, index) => {
        const angle = (2 * Math.PI * (index + 1 + random.between(-0.25, 0.25))) / CORNERS;
        const radius = random.between(0.7, 1.2);
        const [out, across] = [1 - radius * Math.cos(angle), stretch * radius * Math.sin(angle)];
        return {
            x: out * Math.cos(bearing) - across * Math.sin(bearing),
            y: out * Math.sin(bearing) + across * Math.cos(bearing),
        };
    });
    return [{ x: 0, y: 0 }, ...corners, { x: 0, y: 0 }];
}

/** Breaks every stretch in two at a point pushed sideways: a strong push makes junctions, a weak one bends. */
const withBends = (points, push, random) =>
    points.flatMap((to, index) => {
        if (index === 0) return [to];
        const from = points[index - 1];
        const [along, aside] = [random.between(0.35, 0.65), random.between(-push, push)];
        const [east, north] = [to.x - from.x, to.y - from.y];
        return [{ x: from.x + east * along - north * aside, y: from.y + north * along + east * aside }, to];
    });

/** Goes from each point to the next along two streets of a grid. */
function alongStreets(points, random) {
    const turn = random.between(0, Math.PI);
    return points.flatMap((to, index) => {
        if (index === 0 || random.chance(0.25)) return [to];
        const from = points[index - 1];
        const [east, north] = [Math.cos(turn), Math.sin(turn)];
        const run = (to.x - from.x) * east + (to.y - from.y) * north;
        return [{ x: from.x + run * east, y: from.y + run * north }, to];
    });
}

/** A closed course of the given length, as a function from metres covered to `{ lat, lng, altitudeM }`. */
export default function loopFrom(home, lengthM, random, inTown = false) {
    const junctions = withBends(cornersAroundHome(random), 0.38, random);
    const roads = inTown ? alongStreets(junctions, random) : withBends(junctions, 0.14, random);
    const points = withBends(roads, 0.06, random);
    const reached = [0];
    points.slice(1).forEach(({ x, y }, index) => {
        reached.push(reached[index] + Math.hypot(x - points[index].x, y - points[index].y));
    });
    const scale = lengthM / reached.at(-1);

    return (coveredM) => {
        const along = Math.min(coveredM / scale, reached.at(-1));
        const end = reached.findIndex((length, index) => index > 0 && length >= along);
        const share = (along - reached[end - 1]) / (reached[end] - reached[end - 1]);
        const [x, y] = ["x", "y"].map(
            (axis) => scale * (points[end - 1][axis] * (1 - share) + points[end][axis] * share),
        );
        return {
            lat: home.lat + y / METRES_PER_DEGREE,
            lng: home.lng + x / (METRES_PER_DEGREE * Math.cos((home.lat * Math.PI) / 180)),
            altitudeM: heightAt({ x, y }),
        };
    };
}
