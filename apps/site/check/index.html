<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Check a result · Tallyword</title>
    <meta name="description" content="See whether a result e-mail was changed after the test." />
    <link rel="icon" href="/src/assets/icon.svg" />
    <script type="module" src="/src/features/check/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript.</noscript>
  </body>
</html>
