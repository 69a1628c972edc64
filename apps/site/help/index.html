<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Help · Tallyword</title>
    <meta
      name="description"
      content="How to practise, import words and run class tests with Tallyword."
    />
    <link rel="icon" href="/src/assets/icon.svg" />
    <script type="module" src="/src/features/help/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript.</noscript>
  </body>
</html>
