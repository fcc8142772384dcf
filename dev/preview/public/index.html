<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rafters preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 0 48px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #17131f;
        color: #b3a8c4;
        font:
          13px/1.5 Inter-Regular,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 94vh);
        border: 12px solid #05000a;
        border-radius: 40px;
        outline: 2px solid #3a3348;
      }
      aside {
        width: 360px;
        max-height: 90vh;
        overflow-y: auto;
        color-scheme: dark;
        padding: 16px;
      }
      h1 {
        margin: 0;
        color: #fff;
        font: 32px BarlowCondensed-Bold;
        letter-spacing: 2px;
      }
      h2 {
        margin: 22px 0 6px;
        color: #ffb444;
        font: 11px Inter-Bold;
        letter-spacing: 1px;
        text-transform: uppercase;
      }
      dl {
        margin: 0;
      }
      dl:empty::after {
        content: 'None yet';
      }
      dd {
        margin: 0 0 8px;
        color: #fff;
        font: 15px Inter-SemiBold;
        overflow-wrap: anywhere;
        user-select: all;
      }
      button {
        margin: 16px 8px 0 0;
        padding: 10px 16px;
        border: 0;
        border-radius: 20px;
        background: #8b3dff;
        color: #fff;
        font: 13px Inter-SemiBold;
        cursor: pointer;
      }
      @media (max-width: 500px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border: 0;
          border-radius: 0;
          outline: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/phone.html" title="Rafters"></iframe>
    <aside>
      <h1>RAFTERS PREVIEW</h1>
      <h2>Test logins</h2>
      <dl id="logins"></dl>
      <h2>Sign-in codes</h2>
      <dl id="codes"></dl>
      <h2>Leagues to link</h2>
      <dl id="linkHints"></dl>
      <div id="controls"></div>
      <p id="controlResult" role="status"></p>
    </aside>
    <script type="module" src="/panel.js"></script>
  </body>
</html>
