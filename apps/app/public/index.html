<!DOCTYPE html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #f6f1e8; }
      #root { display: flex; }
      input { text-overflow: ellipsis; }
      nav * { scrollbar-width: thin; scrollbar-color: #97857a transparent; }
      /* Two tones, so that the ring shows on sand and on mahogany alike. */
      [tabindex="0"]:not(input, textarea):focus-visible {
        outline: 2px solid #261a15;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fffdf9;
      }
      [data-state-layer] { cursor: pointer; touch-action: manipulation; --ink: 38 26 21; }
      @media (hover: hover) {
        [data-state-layer]:hover { background-image: linear-gradient(rgb(var(--ink) / 0.06) 0 0); }
      }
      [data-state-layer]:active { background-image: linear-gradient(rgb(var(--ink) / 0.16) 0 0); }
      @media (prefers-color-scheme: dark) {
        [data-state-layer] { --ink: 241 231 223; }
        body { background: #1a1412; }
      }
    </style>
  </head>
  <body>
    <noscript>Mostrador necesita JavaScript. Actívelo en el navegador y recargue la página.</noscript>
    <div id="root"></div>
  </body>
</html>
