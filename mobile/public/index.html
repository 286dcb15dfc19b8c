<!doctype html>
<html lang="it">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F2EB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171412" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="La raccolta differenziata a Roma: dove si butta, il punto di raccolta più vicino, cosa esporre stasera."
    />
    <title>Dove va</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f2eb, #171412);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Attiva JavaScript per usare Dove va. Turn on JavaScript to use Dove va.</noscript>
    <div id="root"></div>
  </body>
</html>
