const itself = (value) => value;

export const sum = (items, valueOf = itself) => items.reduce((total, item, index) => total + valueOf(item, index), 0);

export const mean = (items, valueOf) => sum(items, valueOf) / items.length;

export function median(values) {
    const sorted = [...values].sort((a, b) => a - b);
    return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** The standard deviation of a sample. */
export function spreadOf(values) {
    const centre = mean(values);
    return Math.sqrt(sum(values, (value) => (value - centre) ** 2) / (values.length - 1));
}

export const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export const roundToStep = (value, step) => Math.round(value / step) * step;
