<!doctype html>
<html lang="en" style="background: #000">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Whatever the app does not colour itself is red on black, and so safe in safelight. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        color: #eb0000;
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Film Development Assistant needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
