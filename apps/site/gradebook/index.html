<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gradebook · Tallyword</title>
    <meta name="description" content="Turn a class’s result e-mails into a graded spreadsheet." />
    <link rel="icon" href="/src/assets/icon.svg" />
    <script type="module" src="/src/features/gradebook/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript.</noscript>
  </body>
</html>
