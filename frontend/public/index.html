<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Levelpitch</title>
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
      }
      * {
        scrollbar-width: thin;
      }
      /*
       * The outline straddles the edge, so that a scrolling parent cannot clip all of it.
       * :where() has no specificity, so a text input can move the outline to its container.
       */
      :where(:focus-visible),
      input[type='date']:focus-within {
        outline: 3px solid CanvasText;
        outline-offset: -1px;
      }
      /* Keeps the focused control clear of a floating button. */
      [role]:focus-visible {
        scroll-margin: 4px 16px 80px;
      }
      /* Scroll areas fill their parent. */
      div:not([role]):focus-visible {
        outline-offset: -3px;
      }
      /* Titles take the focus for screen readers, and are not controls. */
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      input:placeholder-shown,
      textarea:placeholder-shown {
        direction: inherit;
        text-overflow: ellipsis;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
