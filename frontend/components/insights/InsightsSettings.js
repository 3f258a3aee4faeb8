export default function InsightsSettings() {
    return null;
}
