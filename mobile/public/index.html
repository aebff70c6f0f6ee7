<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F2F2F7" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
    <link rel="apple-touch-icon" href="/app/touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* A pull to refresh or a double-tap zoom would interrupt the show. */
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #f2f2f7;
      }
      #root {
        display: flex;
      }
      /* The website's typefaces. React Native's own list ends in Arial. */
      body :is([dir='auto'], input, textarea) {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, system-ui, sans-serif;
      }
      [role='button'],
      [role='radio'],
      [role='switch'] {
        -webkit-user-select: none;
        user-select: none;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Slam Scoring needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
