export default {
    routeDistance: { title: "Route distance", text: "The length of the route from its start to its end." },
    routeTurns: {
        title: "Turns",
        text: "Tercet finds turns in the shape of the route: a sudden change of direction counts, a sweeping bend does not. It knows no street names, and cannot see a fork that the route takes almost straight on.",
    },
    routeClimb: {
        title: "Route climb",
        text: "The height that you gain along the route, from the activity or file that it came from. A route drawn by hand has no heights.",
    },
};
