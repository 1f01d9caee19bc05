<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #14284b;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #3b7ded;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Tabard needs JavaScript. Switch it on, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
