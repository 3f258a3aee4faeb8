export default function WatchSettings() {
    return null;
}
