<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Trilane</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="phone"><div id="root"></div></div>
    <aside id="controls" aria-label="Development controls"></aside>
    <script src="/sqlite/sqlite3.js"></script>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
