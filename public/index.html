<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#9d26f2" />
    <link rel="manifest" href="/manifest.json" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn its first screen. */
      #root:empty {
        background: #9d26f2 url('/icon.png') center / 160px no-repeat;
      }
      /* React Native's defaults, for lib/platform/primitives.web.tsx. Any class overrides them. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        min-width: 0;
        min-height: 0;
      }
      /* Only where it matters: a positioned box is a layer, which each frame has to walk. */
      :where(.box:has(> .absolute)),
      :where(.absolute) ~ :where(.box) {
        position: relative;
      }
      /* A plain column, which the browser lays out in one pass where flex takes two. */
      :where(.flow) {
        display: flow-root;
      }
      :where(.flow) > :where(.run) {
        display: block;
      }
      :where(.run) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
        min-width: 0;
      }
      :where(button) {
        text-align: start;
      }
      .full-run {
        font-family: inherit;
      }
      :where(.run) .full-run {
        font: inherit;
        color: inherit;
      }
      :where(.one-line) {
        max-width: 100%;
        overflow: clip;
        text-overflow: ellipsis;
        white-space: pre;
        max-height: 1lh;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: hidden;
      }
      :where(.pressable) {
        cursor: pointer;
        user-select: none;
        touch-action: manipulation;
      }
      /* Naming the Chinese fonts spares the browser a search for each new character. */
      body {
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Arial, 'PingFang SC',
          'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif;
      }
      :focus-visible {
        outline: 2px solid var(--link);
        outline-offset: -2px;
      }
      /* The outline alone is lost on a violet button. */
      .pressable:focus-visible {
        box-shadow: inset 0 0 0 4px var(--card);
      }
      .word:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>请启用 JavaScript。This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
