<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dito</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
      }
      /* Unlike `hidden`, `clip` does not scroll to a field that is focused while its sheet opens. */
      body {
        overflow: clip;
        background: #1b1e19;
      }
      /* A phone's width, with the transform making it the containing block of sheets. */
      body {
        max-width: 430px;
        margin: 0 auto;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Inter is the closest to the phones' system fonts. Icons set their font inline. */
      [dir]:not([style*='font-family']),
      input,
      textarea {
        font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, sans-serif !important;
      }
      input,
      textarea {
        outline: none;
        min-width: 0;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #ffffff !important;
      }
      * {
        scrollbar-width: none;
      }
      /* Stand-ins for system prompts. */
      dialog {
        width: 240px;
        padding: 20px 20px 8px;
        border: 0;
        border-radius: 20px;
        color-scheme: light dark;
        font:
          15px/20px Inter,
          system-ui;
        text-align: center;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      dialog h2 {
        margin: 0;
        font-size: 17px;
      }
      dialog button {
        width: 100%;
        height: 44px;
        border: 0;
        border-top: 1px solid #8884;
        outline: none;
        background: none;
        font: inherit;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
