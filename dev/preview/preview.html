<!doctype html>
<html lang="en">
  <head>
    <title>Shelfway preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 24px;
        background: #dde1ec;
        color: #1c2233;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: 844px;
        border: 0;
        border-radius: 32px;
        background: #f9f9ff;
      }
      #panel {
        flex: 0 1 680px;
        columns: 300px;
      }
      section {
        break-inside: avoid;
        margin-bottom: 12px;
        padding: 12px 16px;
        border-radius: 16px;
        background: #fff;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 14px;
      }
      label,
      p {
        display: block;
        margin: 6px 0;
      }
      pre {
        max-height: 160px;
        overflow: auto;
      }
      button {
        margin: 2px;
        padding: 6px 10px;
        border: 0;
        border-radius: 8px;
        background: #e8f2ff;
        color: #0066db;
        font: inherit;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe title="Shelfway" src="/preview/app"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
