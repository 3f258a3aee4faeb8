export default function CoachingSettings() {
    return null;
}
