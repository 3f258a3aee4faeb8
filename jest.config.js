// Packages that ship only as ES modules or JSX.
const TRANSFORMED = [
    "(jest-)?react-native",
    "@react-native",
    "@react-navigation",
    "expo",
    "@expo",
    "firebase",
    "@firebase",
    "lucide-react-native",
    "@gorhom",
    "@exodus",
    "@kingstinct",
    "cheap-ruler",
    "fit-file-parser",
    "saxen",
    "standard-navigation",
];

export default {
    preset: "jest-expo",
    roots: ["<rootDir>/tests/native"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/native/setup.js"],
    transform: {
        "\\.m?[jt]sx?$": [
            "babel-jest",
            { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform: "ios" } },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
    testTimeout: 120_000,
};
