<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Repair Shop</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      #root {
        display: flex;
      }
      /* Text follows the shop's direction, not its own first letter. */
      [dir='auto'] {
        direction: inherit;
      }
      /* Covered screens and tabs keep their layout, unseen and out of the keyboard's reach. With no layout, a list
         would measure its rows as 0 high and draw them all. */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        content-visibility: hidden;
        z-index: -1;
      }
    </style>
  </head>
  <body>
    <noscript>Repair Shop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
