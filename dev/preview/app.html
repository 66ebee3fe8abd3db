<!doctype html>
<html lang="en">
  <head>
    <title>Shelfway</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <style>
      /* A phone falls back to Devanagari of the same weight; a browser needs to be told. */
      @font-face {
        font-family: Inter-SemiBold;
        src: local('Noto Sans Devanagari Bold');
        unicode-range: U+0900-097F;
      }
      @font-face {
        font-family: Inter-Bold;
        src: local('Noto Sans Devanagari Bold');
        unicode-range: U+0900-097F;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      select {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
