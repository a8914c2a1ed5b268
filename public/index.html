<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The browser itself refuses a request to any other origin. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' 'unsafe-inline' 'unsafe-eval' blob: data:; form-action 'none'"
    />
    <!-- The keyboard shrinks the page, so that Save stays above it. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F6F1" />
    <title>Helper Ledger</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f7f6f1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #101514;
        }
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Helper Ledger needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
