<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Kyokacho preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #475569;
      }
      #root {
        display: flex;
        margin: auto;
      }
      #root * {
        scrollbar-width: none;
      }
      #root :is(input, textarea) {
        outline: none;
      }
      /* As on a phone, a covered screen keeps its layout, and so a list keeps its scroll position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A desktop window shows the app at the width of a phone. */
      @media (orientation: landscape) {
        #root {
          max-width: 390px;
        }
      }
      #share-preview {
        width: 340px;
        padding: 16px;
        border-radius: 14px;
      }
      #share-preview textarea {
        width: 100%;
        height: 50vh;
        font-size: 14px;
        outline: none;
      }
      #share-preview button {
        width: 100%;
        height: 44px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
