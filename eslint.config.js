import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const FRONTEND_VIEWS = ["./frontend/screens", "./frontend/components", "./frontend/hooks"];

// Imports run one way: screens → components and hooks → state and logic → backend → shared, and functions → shared.
const LAYERS = [
    { target: "./shared", from: ["./frontend", "./backend", "./functions"] },
    { target: "./backend", from: ["./frontend", "./functions"] },
    { target: "./functions", from: ["./frontend", "./backend"] },
    { target: "./frontend", from: "./functions" },
    { target: ["./frontend/state", "./frontend/logic", "./frontend/utils"], from: FRONTEND_VIEWS },
    { target: ["./frontend/components", "./frontend/hooks"], from: "./frontend/screens" },
    { target: ["./App.js", "./frontend/!(services)/**"], from: "./frontend/services" },
    {
        target: ["./index.js", "./App.js", "./frontend", "./backend", "./shared", "./functions"],
        from: ["./dev", "./tests", "./scripts"],
    },
];

const QUERY_MESSAGE = "Declare the query in shared/queries, from which the indexes are built.";
const QUERY_CALLS = [
    { selector: "CallExpression[callee.property.name=/^(where|orderBy|collectionGroup)$/]", message: QUERY_MESSAGE },
    { selector: "CallExpression[callee.name=/^(where|orderBy|collectionGroup)$/]", message: QUERY_MESSAGE },
];
const WHOLE_ICON_SET = { name: "lucide-react-native", message: "Import the one icon: the whole set adds 2 MB." };
const ZOD_4 = { name: "zod", message: "Import zod/v3: version 4 and its translations add 0.5 MB." };
const forbidImports = (...group) => ["error", { paths: [WHOLE_ICON_SET, ZOD_4], patterns: [{ group }] }];

export default defineConfig([
    globalIgnores(["**/build/", "**/dist/", "**/.expo/", ".cache/"]),
    expo,
    {
        // Packages are not parsed: several ship Flow, or export by platform. The bundles check their names instead.
        settings: { "import/ignore": ["node_modules"] },
        rules: {
            "import/named": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": ["error", { zones: LAYERS }],
            "no-empty": "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error",
        },
    },
    {
        files: ["{frontend,backend,shared,functions}/**"],
        ignores: ["**/buildQuery.js"],
        rules: { "no-console": "error", "no-restricted-syntax": ["error", ...QUERY_CALLS] },
    },
    { files: ["frontend/**", "App.js"], rules: { "no-restricted-imports": forbidImports("firebase", "firebase/*") } },
    {
        files: ["shared/**"],
        rules: {
            "no-restricted-imports": forbidImports(
                "/firebase*",
                "/react",
                "/react-native*",
                "/expo",
                "/expo-*",
                "node:*",
            ),
            "no-restricted-properties": ["error", { object: "Date", property: "now" }],
        },
    },
    { files: ["{functions,scripts,tests,dev}/**", "*.config.{js,cjs}"], languageOptions: { globals: globals.node } },
    { files: ["tests/native/**"], languageOptions: { globals: globals.jest } },
]);
