export default function backOffMs(failures) {
    return Math.min(1000 * 2 ** failures, 60_000);
}
