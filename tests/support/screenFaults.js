/** Runs in the page. Lists what is still loading, lacks a name or room for a thumb, or sticks out sideways. */
export default function screenFaults() {
    const TARGET = 44;
    const ROLES = ["button", "link", "tab", "switch", "checkbox", "radio", "slider", "combobox", "menuitem"];
    const CONTROLS = ["button", "a[href]", "input", "textarea", ...ROLES.map((role) => `[role=${role}]`)].join();

    const shown = (selector) =>
        [...document.querySelectorAll(`#root :is(${selector})`)].filter(
            (element) => element.checkVisibility() && !element.closest("[aria-hidden=true], [inert]"),
        );
    const nameOf = (element) => (element.ariaLabel || element.textContent).trim().slice(0, 60);
    const scrollsSideways = (element) =>
        element !== null && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));

    // An endless list always has a placeholder below its last row.
    const faults = shown("[role=progressbar][aria-label=Loading]")
        .filter((element) => element.getBoundingClientRect().top < innerHeight)
        .map(() => "still loading");
    for (const control of shown(CONTROLS)) {
        if (!nameOf(control)) faults.push(`no name: ${control.outerHTML.slice(0, 120)}`);
        // WCAG excepts a link inside a sentence.
        if (getComputedStyle(control).display === "inline") continue;
        const size = [control.offsetWidth, control.offsetHeight];
        if (Math.min(...size) < TARGET) faults.push(`${size.join("×")}: ${nameOf(control)}`);
    }
    for (const element of shown(`${CONTROLS}, [dir=auto]`)) {
        const { left, right } = element.getBoundingClientRect();
        const sticksOut = left < -1 || right > innerWidth + 1;
        if (sticksOut && !scrollsSideways(element.parentElement)) faults.push(`off the side: ${nameOf(element)}`);
    }
    return [...new Set(faults)];
}
