export const routesPage = ({ uid }) => ({ from: `users/${uid}/routes`, orderBy: [["createdAt", "desc"]], limit: 50 });
