<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Run a live poetry slam from your phone." />
    <title>Slam Scoring</title>
    <link rel="icon" href="/src/common/icon.svg?no-inline" />
    <script type="module" src="/src/site/main.tsx"></script>
  </head>
  <body></body>
</html>
