<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/src/common/mark.svg" />
    <title>Homebell support</title>
  </head>
  <body>
    <div id="page"></div>
    <noscript>The console needs JavaScript.</noscript>
    <script type="module" src="/src/console/main.tsx"></script>
  </body>
</html>
