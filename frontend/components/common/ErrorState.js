import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import EmptyState from "./EmptyState.js";

/** An EmptyState for a failure, with "Try again" when `onRetry` is given. */
export default function ErrorState({ onRetry, ...stateProps }) {
    return (
        <EmptyState
            icon={TriangleAlert}
            color="warning"
            title="This did not load"
            message="Nothing is lost. Try again in a moment."
            action={onRetry && { label: "Try again", variant: "secondary", onPress: () => onRetry() }}
            {...stateProps}
        />
    );
}
