/** Production runs a failed trigger again. The emulator does not, though it also fails contended transactions. */
export default function withSecondTry(run) {
    return (...event) => Promise.resolve(run(...event)).catch(() => run(...event));
}
