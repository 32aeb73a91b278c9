<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta
      name="description"
      content="Washington-area bus and rail arrivals, alerts and maps."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f2f8, #0b0b0d);
        font-synthesis: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Curbclock needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
