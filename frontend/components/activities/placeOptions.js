/** The choices for `indoor`, in the sport's own words. */
export default function placeOptions(sport) {
    return [
        { value: false, label: sport === "swimming" ? "Open water" : "Outdoor" },
        { value: true, label: sport === "swimming" ? "Pool" : "Indoor" },
    ];
}
