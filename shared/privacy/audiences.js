/** The values of `visibility`, narrowest first. */
export const AUDIENCES = ["private", "followers", "public"];
