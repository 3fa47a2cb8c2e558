<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone's splash screen: it needs no script, and the app removes it when it is ready. */
      #splash {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 12px;
        background: linear-gradient(135deg, #235495, #2f70c7);
        color: #fff;
        font:
          700 2rem system-ui,
          sans-serif;
      }
      noscript {
        font-size: 1rem;
      }
    </style>
  </head>
  <body>
    <div id="splash">
      <img src="/mark.svg" width="88" height="88" alt="" />
      City Cab
      <noscript>Turn on JavaScript to use this app.</noscript>
    </div>
    <div id="root"></div>
  </body>
</html>
