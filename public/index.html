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
      :focus-visible {
        outline: 2px solid var(--link);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>请启用 JavaScript。This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
