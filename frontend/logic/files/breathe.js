/** Lets the app draw and take touches. */
export default function breathe() {
    return new Promise((resolve) => setTimeout(resolve));
}
