<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Six-week plans that take you from any level toward 20 pull-ups." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f4f2ee" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171613" media="(prefers-color-scheme: dark)" />
    <title>Pull-Up Coach</title>
    <link rel="stylesheet" href="/fonts/fonts.css" />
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
        background: var(--page);
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* Catches a stray tap: see strayTaps.web.ts. */
      .tap-shield {
        position: fixed;
        z-index: 10000;
        cursor: pointer;
        touch-action: none;
        -webkit-tap-highlight-color: transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Pull-Up Coach needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
