<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Koyomi Diary</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        position: relative;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      /* These match native views, which have no focus ring, text selection or shrinking SVG. */
      :focus {
        outline: none;
      }
      #root {
        user-select: none;
      }
      svg {
        flex-shrink: 0;
      }
      /* A native multiline TextInput grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
