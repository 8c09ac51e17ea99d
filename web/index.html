<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#93b5b3" />
    <title>Sermon Library</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app"><noscript>Sermon Library needs JavaScript.</noscript></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
