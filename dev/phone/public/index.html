<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Homebell</title>
    <style>
      /* In a wide window the app keeps a phone's width. The transform keeps its sheets inside. */
      html {
        height: 100%;
        max-width: 430px;
        margin: auto;
        background: #1e293b;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        contain: paint;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
