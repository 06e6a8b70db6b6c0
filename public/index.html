<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        background-color: #000;
        /* The app has its own pull-to-refresh and horizontal swipes. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      ::selection {
        color: #000;
        background-color: #fff;
      }
      /* Drawn inside, so that a list cannot clip it. The white ring shows on
         dark surfaces, and the black ring on amber or white ones. A text field
         shows focus on its own frame. */
      :focus-visible:not(input) {
        outline: 2px solid #fff;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #000;
      }
    </style>
  </head>
  <body>
    <noscript>Rightaway needs JavaScript to show live departures.</noscript>
    <div id="root"></div>
  </body>
</html>
