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
}
#root {
    display: flex;
    overflow: clip;
}
#root * {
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
        13px/1.4 system-ui,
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
    width: 380px;
    max-height: min(860px, 100vh - 24px);
    padding: 0 8px 0 0;
    background: none;
}
#controls h1 {
    margin: 0 0 12px;
    font-size: 18px;
}
#controls fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    min-width: 0;
    margin: 0 0 12px;
    padding: 10px 14px 14px;
    border: 1px solid #2e3138;
    border-radius: 14px;
}
#controls legend {
    padding: 0 6px;
    color: #7fbeff;
    font-weight: 600;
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
    user-select: all;
}
#controls :is(button, select, input) {
    min-width: 0;
    font: inherit;
    accent-color: #2d9eff;
}
#controls :is(button, select) {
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
