<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shared with you · Tallyword</title>
    <meta name="description" content="Open this word list or class test in Tallyword." />
    <link rel="icon" href="/src/assets/icon.svg" />
    <script type="module" src="/src/features/open/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript.</noscript>
  </body>
</html>
