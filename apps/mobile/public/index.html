<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <base href="/" />
    <!-- resizes-content keeps bottom bars above a phone browser's keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fcfded" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171515" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <title>Mistake Journal</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #fcfded;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171515;
        }
      }
      :focus-visible {
        outline: 2px solid #8b5cf6;
        outline-offset: 1px;
      }
      /* Text areas grow with their text, as they do on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Mistake Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
