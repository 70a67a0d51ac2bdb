<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Kithmap</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0a0a0f;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      /* As on a phone, a multiline input grows and shrinks with its text. */
      textarea {
        field-sizing: content;
      }
      /* As on a phone, a covered screen keeps its layout, and so its lists keep their position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web drops the inline "box-none" of the toast's containers, so they take taps. */
      [style*='position: fixed']:has([role='status']),
      [style*='position: fixed'] :has([role='status']) {
        pointer-events: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
