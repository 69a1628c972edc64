<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Word lists · Tallyword</title>
    <meta name="description" content="Ready-made word lists to open in Tallyword and practise." />
    <link rel="icon" href="/src/assets/icon.svg" />
    <script type="module" src="/src/features/word-lists/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript.</noscript>
  </body>
</html>
