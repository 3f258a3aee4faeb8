export default function linkingFor(routes) {
    return {
        prefixes: ["tercet://"],
        config: {
            initialRouteName: routes[0].name,
            screens: Object.fromEntries(routes.map(({ name, path, screens }) => [name, screens ? { screens } : path])),
        },
    };
}
