<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Follow this ride live on a map." />
    <link rel="icon" href="/src/common/mark.svg" />
    <title>A Homebell ride</title>
  </head>
  <body>
    <div id="page"></div>
    <noscript>The live map needs JavaScript.</noscript>
    <script type="module" src="/src/share/main.tsx"></script>
  </body>
</html>
