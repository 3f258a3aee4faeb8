import { Component } from "react";
import Button from "../common/Button.js";
import ErrorState from "../common/ErrorState.js";

/**
 * Keeps a crash to its screen, or with a `fallback` to a part of one. Recording and the outbox live outside React, so
 * both carry on.
 */
export default class CrashBoundary extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    render() {
        const { children, fallback, onBack } = this.props;
        if (!this.state.crashed) return children;
        if (fallback) return fallback;
        return (
            <ErrorState
                title="This screen ran into a problem"
                message="Your data is safe, and a running recording carries on."
                onRetry={() => this.setState({ crashed: false })}
            >
                {onBack && <Button label="Go back" variant="plain" onPress={onBack} />}
            </ErrorState>
        );
    }
}
