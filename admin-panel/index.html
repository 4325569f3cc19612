<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="robots" content="noindex" />
    <title>Levelpitch</title>
    <link rel="icon" href="/admin/styles/favicon.svg" />
    <link rel="stylesheet" href="/admin/styles/tokens.css" />
    <link rel="stylesheet" href="/admin/styles/base.css" />
    <link rel="stylesheet" href="/admin/styles/layout.css" />
    <link rel="stylesheet" href="/admin/styles/controls.css" />
    <link rel="stylesheet" href="/admin/styles/cards.css" />
    <script type="module" src="/admin/packages/ionicons/dist/ionicons/ionicons.esm.js"></script>
    <script type="module" src="/admin/src/main.js"></script>
  </head>
  <body></body>
</html>
