/** Changes with each edit by the plan's author. One that is merged after a later one shows only in `edits`. */
export default function versionOf(plan) {
    return plan && [plan.editedAt, ...Object.entries(plan.edits ?? {}).sort()].join(" ");
}
