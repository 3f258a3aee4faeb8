// Finds and works the app's controls by their accessible names. A `scope` is a page or a locator.

export const named = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const button = (scope, name) => named(scope, "button", name);

export const figure = (scope, name) => named(scope, "group", name);

export const textbox = (scope, name) => named(scope, "textbox", name);

/** Any labelled input, such as a date. The screens underneath keep theirs, hidden. */
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const press = (scope, name, role = "button") => named(scope, role, name).click();

export const pick = (scope, name) => press(scope, name, "radio");

export const type = (scope, name, text) => textbox(scope, name).fill(text);
