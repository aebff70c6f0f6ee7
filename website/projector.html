<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Projector</title>
    <link rel="icon" href="/src/common/icon.svg?no-inline" />
    <script type="module" src="/src/projector/main.tsx"></script>
  </head>
  <body></body>
</html>
