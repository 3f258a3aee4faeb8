/** Two files' readings for one day as one. A watch starts a new monitoring file at every sync. */
export default function combineReadings(a, b) {
    if (!a) return b;
    const [earlier, later] = a.measuredAt <= b.measuredAt ? [a, b] : [b, a];
    const combined = { ...earlier, ...later };
    for (const name of ["sleepMin", "bodyEnergy"]) if (a[name] && b[name]) combined[name] = Math.max(a[name], b[name]);
    if (a.stressCount && b.stressCount) {
        combined.stressCount = a.stressCount + b.stressCount;
        combined.stress = (a.stress * a.stressCount + b.stress * b.stressCount) / combined.stressCount;
    }
    return combined;
}
