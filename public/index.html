<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background-color: #101319;
      }
      #root {
        display: flex;
      }
      /* Matches React Native, where flex items do not shrink by default. */
      svg {
        flex-shrink: 0;
      }
      noscript {
        color: #e6e8ee;
      }
    </style>
  </head>
  <body>
    <noscript>Magpie needs JavaScript. Magpie 需要启用 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
