<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Swingtag</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        display: flex;
        align-items: center;
        justify-content: center;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }

      /* Unlike "hidden", "clip" cannot be scrolled by focusing a field in a sheet that is sliding in. */
      #root {
        display: flex;
        width: 100%;
        overflow: clip;
        user-select: none;
      }

      /* The app's fields draw their own focus state. */
      input,
      textarea {
        outline: none;
      }

      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }

      /* A word that is wider than its row breaks, as on a phone. */
      :where([dir='auto']) {
        min-width: 0;
      }

      /* A mouse drag on a photo swipes the card instead of dragging the image. */
      img {
        pointer-events: none;
      }

      * {
        scrollbar-width: none;
      }

      @media (min-width: 500px) {
        body {
          background: #e6e0d2;
        }

        #root {
          width: 390px;
          height: min(844px, 100% - 24px);
          border-radius: 28px;
          box-shadow: 0 16px 48px rgb(28 26 23 / 20%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
