import { PLATFORM_NAME } from "./remote.js";

const page = (body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${PLATFORM_NAME}</title>
<link rel="icon" href="data:,">
<style>
    body { max-width: 340px; margin: 0 auto; padding: 22px 24px; background: white; color: #1a1d24; font: 15px/1.45 system-ui, sans-serif }
    header { color: #0b6b53; font-weight: 800; letter-spacing: 0.08em; text-transform: uppercase }
    h1 { margin: 14px 0; font-size: 23px; line-height: 1.2 }
    ul { margin: 0 0 14px; padding: 0; list-style: none }
    li { padding: 11px 0; border-bottom: 1px solid #e3e5ea }
    label { display: flex; align-items: center; gap: 8px; min-height: 44px; font-size: 13px; accent-color: #0b6b53 }
    button { width: 100%; min-height: 46px; margin-top: 10px; border: 0; border-radius: 10px; background: #e8eaee; color: inherit; font: inherit; font-weight: 600; cursor: pointer }
    [value="allow"] { background: #0b6b53; color: white }
</style>
<header>${PLATFORM_NAME}</header>
${body}`;

export const CONSENT_PAGE = page(`
<h1>Share your data with Tercet?</h1>
<ul>
    <li>Read your workouts and routes</li>
    <li>Read your sleep and daily health</li>
    <li>Send workouts to your watch</li>
</ul>
<form method="post">
    <label><input type="checkbox" name="withPast" checked>Give an empty account a made-up past</label>
    <button name="choice" value="allow">Allow</button>
    <button name="choice" value="deny">Deny</button>
</form>`);

/** Hands the app its address: as a message where a browser stands in for the phone, and as a link on a phone. */
export const returnPage = (url) =>
    page(`
<h1>Returning to Tercet…</h1>
<script>
    const url = decodeURIComponent("${encodeURIComponent(url)}");
    if (parent === window) location.href = url;
    else parent.postMessage({ returnUrl: url }, "*");
</script>`);
