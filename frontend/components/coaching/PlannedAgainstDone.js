export default function PlannedAgainstDone() {
    return null;
}
