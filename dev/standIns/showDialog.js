export const BUTTON_STYLE =
    "min-height: 44px; border: 0; border-radius: 10px; font: inherit; font-weight: 600; cursor: pointer";

/** Covers the app with what the phone or another party would show. `closed` resolves with the dialog element. */
export default function showDialog(ariaLabel, innerHTML, style = "width: 270px; padding: 24px") {
    const dialog = Object.assign(document.createElement("dialog"), { innerHTML, ariaLabel });
    dialog.style.cssText = `${style}; border: 0; border-radius: 18px; color-scheme: light; box-shadow: 0 0 0 100vmax #000a`;
    document.body.append(dialog);
    dialog.showModal();
    const closed = new Promise((resolve) => dialog.addEventListener("close", () => resolve(dialog)));
    return { close: (value) => dialog.close(value), closed: closed.finally(() => dialog.remove()) };
}
