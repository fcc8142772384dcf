<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rafters</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/preview/app.css" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        overflow: hidden;
        background: #05000a;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a multiline input grows with its text and a switch keeps its thumb colour. */
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview/app.js"></script>
  </body>
</html>
