html,
body,
#root {
    height: 100%;
}
body {
    margin: 0;
    overflow: hidden;
    background: #090909;
    color-scheme: dark;
    /* Spaces letters as a phone does, not by whole pixels. */
    text-rendering: geometricPrecision;
}
#root {
    display: flex;
    overflow: clip;
}
#root * {
    text-rendering: inherit;
    scrollbar-width: none;
}

.desk {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 48px;
    background: radial-gradient(circle at 35% 40%, #14233a, #07080b 70%);
}
.desk iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #23262d;
    border-radius: 36px;
    background: #090909;
    box-shadow: 0 24px 80px #000;
}

#controls {
    color: #eaf0f7;
    font:
        14px/1.4 Outfit_400Regular,
        system-ui,
        sans-serif;
}
#controls aside {
    position: fixed;
    inset: 0 24px 0 0;
    z-index: 1000;
    padding: 16px 16px 16px 24px;
    overflow-y: auto;
    box-sizing: border-box;
    background: #0e1016f2;
}
.desk #controls aside {
    position: static;
    width: 420px;
    max-height: min(860px, 100vh - 24px);
    padding: 0 8px 0 0;
    background: none;
    scrollbar-width: thin;
    scrollbar-color: #2e3138 transparent;
}
#controls header {
    margin-bottom: 14px;
}
#controls :is(h1, legend, strong) {
    font-family: Outfit_700Bold, system-ui, sans-serif;
    font-weight: normal;
}
#controls h1 {
    margin: 0;
    font-size: 25px;
}
#controls fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
    min-width: 0;
    margin: 0 0 10px;
    padding: 12px 16px 14px;
    border: 0;
    border-radius: 14px;
    background: #17171c;
}
#controls legend {
    float: left;
    width: 100%;
    padding: 0;
    color: #7fbeff;
}
#controls label {
    display: inline-flex;
    align-items: center;
    gap: 6px;
    max-width: 100%;
}
#controls p {
    flex-basis: 100%;
    margin: 0;
    color: #a5afbe;
}
#controls code {
    color: #eaf0f7;
    font: inherit;
    user-select: all;
}
#controls :is(button, select, input) {
    min-width: 0;
    font: inherit;
    accent-color: #2d9eff;
}
#controls :is(button, select),
#controls ::file-selector-button {
    font: inherit;
    padding: 6px 12px;
    border: 0;
    border-radius: 999px;
    background: #2e3138;
    color: inherit;
    cursor: pointer;
}
#controls button:is(:hover, [aria-pressed="true"]) {
    background: #1b2f4a;
}
#controls button:disabled {
    opacity: 0.5;
}
#controls .logins button {
    display: flex;
    flex-basis: 100%;
    flex-wrap: wrap;
    padding: 9px 14px;
    border-radius: 12px;
    text-align: left;
}
#controls .logins strong {
    width: 72px;
}
#controls .logins button code {
    margin-left: auto;
    color: #a5afbe;
    user-select: none;
}
#controls .fold {
    position: fixed;
    top: 42%;
    left: 0;
    z-index: 1001;
    padding: 8px 0;
    border-radius: 0 6px 6px 0;
    font-size: 8px;
    opacity: 0.7;
    writing-mode: vertical-rl;
}
