import ErrorState from "../../components/common/ErrorState.js";

export default function MissingSettingsScreen({ names }) {
    return (
        <ErrorState
            title="This build has no Firebase project"
            message={`Set these in .env, as .env.example shows, and build again:\n\n${names.join("\n")}`}
        />
    );
}
