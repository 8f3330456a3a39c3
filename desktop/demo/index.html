<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Camera Survey (demo)</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="main.css" />
  </head>
  <body>
    <aside dir="ltr">Demo: stand-in cameras and services</aside>
    <div id="app"></div>
    <script src="main.js"></script>
  </body>
</html>
